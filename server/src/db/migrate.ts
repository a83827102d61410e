import {Migrator, sql, type Migration} from 'kysely';
import type {Database} from './tables';

// Applied in the order of their names. Add to the end, and never edit one that
// has been released.
const migrations: Record<string, Migration> = {
  '001-publications-and-records': {
    async up(db) {
      await sql`
        create table publications (
          id integer primary key,
          published_at timestamptz not null,
          editor text not null,
          action text not null,
          summary text not null
        );
        create table records (
          collection text collate "C" not null,
          key text collate "C" not null,
          position integer not null,
          data json not null,
          published_in integer not null,
          replaced_in integer check (replaced_in > published_in)
        );
        create unique index records_current on records (collection, key)
          where replaced_in is null;
        create index records_published_in on records (published_in);
        create index records_replaced_in on records (replaced_in)
          where replaced_in is not null;
      `.execute(db);
    },
  },
};

/** Kysely holds a lock meanwhile, so several processes may call this at once. */
export async function migrate(db: Database): Promise<void> {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
}

import {randomBytes} from 'node:crypto';
import {sql, type RawBuilder} from 'kysely';
import {openDatabase} from '../server/src/db';

const LOCAL_SERVER = 'postgres://127.0.0.1:5432/postgres';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Makes an empty database on the server at `DATABASE_URL`, or the local one. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const server = process.env.DATABASE_URL || LOCAL_SERVER;
  const name = `serambi_scratch_${randomBytes(6).toString('hex')}`;
  const address = new URL(server);
  address.pathname = name;

  async function run(statement: RawBuilder<unknown>): Promise<void> {
    const db = openDatabase(server, {silenceMs: 60_000});
    await statement.execute(db).finally(() => db.destroy());
  }

  await run(
    sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`,
  ).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot make a scratch database on the PostgreSQL server at ${address.host}: ` +
        `${cause.message || cause.code}. Start one, or set DATABASE_URL to a ` +
        'server and a user that may create databases.',
      {cause},
    );
  });
  return {
    url: address.href,
    drop: () => run(sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}

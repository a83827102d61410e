import {sql} from 'kysely';
import {groupBy} from '../../../src/model/lists';
import type {Collection, Database} from '../db/tables';
import {Draft, type Change, type Desk} from './draft';
import {summaryOf} from './report';
import {figure} from './wording';

const PUBLISHING_LOCK = 1448;
const BATCH = 10_000;

interface Request {
  editor: string;
  action: string;
  dryRun?: boolean;
}

async function takeTurn({db, progress}: Desk): Promise<void> {
  const {rows} = await sql<{taken: boolean}>`
    select pg_try_advisory_xact_lock(${PUBLISHING_LOCK}) as taken`.execute(db);
  if (!rows[0].taken) {
    progress('Waiting for another publication to finish');
    await sql`select pg_advisory_xact_lock(${PUBLISHING_LOCK})`.execute(db);
  }
}

/** A record keeps its first place in its list, even through a withdrawal. */
async function positionsIn(
  db: Database,
  collection: Collection,
): Promise<(key: string) => number> {
  const rows = await db
    .selectFrom('records')
    .select(['key', 'position'])
    .distinct()
    .where('collection', '=', collection)
    .execute();
  const positions = new Map(rows.map(row => [row.key, row.position]));
  let last = positions.size;
  return key => positions.get(key) ?? ++last;
}

async function save(
  {db, progress}: Desk,
  id: number,
  collection: Collection,
  changes: Change[],
): Promise<void> {
  const positionOf = await positionsIn(db, collection);
  for (let done = 0; done < changes.length; done += BATCH) {
    const batch = changes.slice(done, done + BATCH);
    const replaced = batch.filter(({before}) => before).map(({key}) => key);
    const versions = batch
      .filter(({after}) => after)
      .map(({key, after}) => ({key, position: positionOf(key), data: after}));
    await sql`
      update records set replaced_in = ${id}
      where collection = ${collection} and replaced_in is null
        and key = any(${replaced}::text[])`.execute(db);
    await sql`
      insert into records (collection, key, position, data, published_in)
      select ${collection}, key, position, data, ${id}
      from json_to_recordset(${JSON.stringify(versions)})
        as version(key text, position integer, data json)`.execute(db);
    if (changes.length > BATCH) {
      progress(
        `Saving ${figure(done + batch.length)} of ${figure(changes.length)}`,
      );
    }
  }
}

/**
 * Drafts and saves one publication in one transaction, one at a time, so that
 * each is checked against all before it. Gives its number if it was saved.
 */
export const publish = (
  desk: Desk,
  {editor, action, dryRun}: Request,
  compose: (draft: Draft) => Promise<void>,
): Promise<{draft: Draft; id?: number}> =>
  desk.db.transaction().execute(async db => {
    const draft = new Draft({...desk, db});
    await takeTurn(draft.desk);
    await compose(draft);
    if (dryRun || draft.problems.length > 0) {
      return {draft};
    }
    await draft.beforeSaving?.();
    if (draft.changes.length === 0) {
      return {draft};
    }
    const {id} = await db
      .insertInto('publications')
      .values({
        id: sql`(select coalesce(max(id), 0) + 1 from publications)`,
        published_at: new Date(desk.now),
        editor,
        action,
        summary: summaryOf(draft.changes),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const collections = groupBy(draft.changes, change => change.collection);
    for (const [collection, changes] of collections) {
      await save(draft.desk, id, collection, changes);
    }
    return {draft, id};
  });

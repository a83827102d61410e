import {sql} from 'kysely';
import type {Collection, Collections, Database} from './tables';

/** The published records of a collection by key, in list order: all, or those named. */
export async function readRecords<C extends Collection>(
  db: Database,
  collection: C,
  keys?: string[],
): Promise<Map<string, Collections[C]>> {
  const rows = await db
    .selectFrom('records')
    .select(['key', 'position', 'data'])
    .where('collection', '=', collection as Collection)
    .where('replaced_in', 'is', null)
    .$if(keys !== undefined, query =>
      query.where('key', '=', sql<string>`any(${keys}::text[])`),
    )
    .execute();
  // Sorted here, where PostgreSQL would spill a year of times to disk.
  rows.sort((a, b) => a.position - b.position);
  return new Map(rows.map(row => [row.key, row.data as Collections[C]]));
}

export const listRecords = async <C extends Collection>(
  db: Database,
  collection: C,
): Promise<Collections[C][]> => [
  ...(await readRecords(db, collection)).values(),
];

import {sql} from 'kysely';
import type {Collection, Collections, Database} from './tables';

/**
 * The published records of a collection by key, in list order. `only` narrows
 * them by the start of the key, up to any `/`: for times, by zone code.
 */
export async function readRecords<C extends Collection>(
  db: Database,
  collection: C,
  only?: string[],
): Promise<Map<string, Collections[C]>> {
  const rows = await db
    .selectFrom('records')
    .select(['key', 'position', 'data'])
    .where('collection', '=', collection as Collection)
    .where('replaced_in', 'is', null)
    .$if(only !== undefined, query =>
      query.where(sql<boolean>`split_part(key, '/', 1) = any(${only}::text[])`),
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

/** Each `<key> <time>` whose time in `field` a publication replaced with its own. */
export async function readRestamped(
  db: Database,
  collection: Collection,
  field: string,
): Promise<Set<string>> {
  const {rows} = await sql<{
    key: string;
    was: string;
    became: string;
    at: Date;
  }>`
    select key, earlier.data ->> ${field} as was,
      later.data ->> ${field} as became, published_at as at
    from records earlier
    join records later using (collection, key)
    join publications on id = later.published_in
    where collection = ${collection} and earlier.replaced_in = id`.execute(db);
  return new Set(
    rows
      .filter(({became, at}) => became === at.toISOString())
      .map(({key, was}) => `${key} ${was}`),
  );
}

/** Every query in `read` sees the same publication. */
export const readConsistently = <Result>(
  db: Database,
  read: (view: Database) => Promise<Result>,
): Promise<Result> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);

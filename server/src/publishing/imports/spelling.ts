import {groupBy} from '../../../../src/model/lists';
import type {Fields} from '../draft';
import type {Row} from '../table/readTable';

/**
 * The app would show "Puasa", "puasa" and "Puasa." as three groups, so each
 * row takes the commonest spelling among the rows and what stays published.
 */
export function unifySpelling(
  rows: Map<string, Row<Fields>>,
  published: Map<string, Fields>,
  field: string,
): void {
  const plain = (record: Fields): string =>
    `${record[field]}`.toLowerCase().replace(/\s+|\.$/g, '');
  const given = [...rows.values()].map(row => row.record);
  const staying = [...published]
    .filter(([key]) => !rows.has(key))
    .map(([, record]) => record);
  const named = [...staying, ...given].filter(record => record[field]);

  const usual = new Map<string, unknown>();
  for (const [name, alike] of groupBy(named, plain)) {
    const spellings = [...groupBy(alike, record => record[field])];
    usual.set(name, spellings.sort((a, b) => b[1].length - a[1].length)[0][0]);
  }
  for (const record of given.filter(each => each[field])) {
    record[field] = usual.get(plain(record));
  }
}

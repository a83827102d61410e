import {readRecords} from '../db/records';
import type {Collection, Collections, Database} from '../db/tables';
import type {Findings, Problem} from './problems';

export type Fields = Record<string, unknown>;

/** An addition has no `before`, and a removal no `after`. */
export interface Change {
  collection: Collection;
  key: string;
  before?: object;
  after?: object;
}

/** What a command works with. */
export interface Desk {
  db: Database;
  mediaDir: string;
  now: number;
  /** Tells the editor how long work is going. */
  progress(text: string): void;
}

export function changedFields(before: object, after: object): string[] {
  const [a, b] = [before as Fields, after as Fields];
  return Object.keys({...a, ...b}).filter(
    name =>
      a[name] !== b[name] &&
      JSON.stringify(a[name]) !== JSON.stringify(b[name]),
  );
}

export const isSame = (before?: object, after?: object): boolean =>
  before && after
    ? changedFields(before, after).length === 0
    : before === after;

/** A publication being put together. Nothing in it is saved until it is whole. */
export class Draft implements Findings {
  readonly changes: Change[] = [];
  readonly problems: Problem[] = [];
  readonly notes: string[] = [];
  /** Runs once the draft is known to be sound, and never in a dry run. */
  beforeSaving?: () => Promise<void>;

  constructor(readonly desk: Desk) {}

  /** Notes a change to a record, unless it leaves the record as it was. */
  change<C extends Collection>(
    collection: C,
    key: string,
    before: object | undefined,
    after: Collections[C] | undefined,
  ): void {
    if (!isSame(before, after)) {
      this.changes.push({collection, key, before, after});
    }
  }

  /** A collection as it will stand with the changes so far. */
  async read<C extends Collection>(
    collection: C,
    only?: string[],
  ): Promise<Map<string, Collections[C]>> {
    const records = await readRecords(this.desk.db, collection, only);
    for (const change of this.changes) {
      if (change.collection === collection && change.after) {
        records.set(change.key, change.after as Collections[C]);
      } else if (change.collection === collection) {
        records.delete(change.key);
      }
    }
    return records;
  }
}

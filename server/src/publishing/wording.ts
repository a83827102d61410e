import {addDays, type IsoDate} from '../../../src/model/calendar';
import {dateTextFor} from '../../../src/model/dateText';
import type {ZoneLife} from '../../../src/model/zone';

export const dateText = dateTextFor('en', true);

export const figure = (count: number): string => count.toLocaleString('en');

export const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A value from a file, on one short line. */
export function quoted(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? '');
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ');
  return `"${line.length > 60 ? `${line.slice(0, 59)}…` : line}"`;
}

export const listed = (items: string[], most = 8): string =>
  items.length > most
    ? `${items.slice(0, most).join(', ')} and ${figure(items.length - most)} more`
    : items.join(', ');

/** Splits ordered items into unbroken runs, each as its first and last. */
export function runsOf<Item>(
  items: Item[],
  after: (item: Item) => Item,
): [Item, Item][] {
  const runs: [Item, Item][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && after(run[1]) === item) {
      run[1] = item;
    } else {
      runs.push([item, item]);
    }
  }
  return runs;
}

export const span = ([first, last]: [unknown, unknown]): string =>
  first === last ? `${first}` : `${first} to ${last}`;

export const dateSpans = (dates: IsoDate[]): string =>
  listed(runsOf(dates, date => addDays(date, 1)).map(span));

/** SWK08 from 2027-01-01 */
export const lifeText = ({code, validFrom, validTo}: ZoneLife): string =>
  code +
  (validFrom ? ` from ${validFrom}` : '') +
  (validTo ? ` until ${validTo}` : '');

import {malaysiaDate, type IsoDate} from './calendar';
import type {ContentKind, ContentRecords, GlossaryTerm} from './content';
import type {Timestamp} from './fields';
import {fold} from './search/fold';

/** The day in Malaysia. A date or time that names no zone is Malaysian already. */
export const dateOf = (timestamp: Timestamp): IsoDate =>
  /^\d{4}-\d\d-\d\d(T[\d:.]+)?$/.test(String(timestamp))
    ? String(timestamp).slice(0, 10)
    : malaysiaDate(new Date(timestamp).getTime());

export function letterOf({term}: GlossaryTerm): string {
  const first = fold(term).trim().charAt(0).toUpperCase();
  return /[A-Z]/.test(first) ? first : '#';
}

const newestFirst = (timestamp: Timestamp): number =>
  -new Date(timestamp).getTime();

/** How a list is sorted. The kinds not named keep their editor's order. */
export const sortKeys: {
  [K in ContentKind]?: (record: ContentRecords[K]) => string | number;
} = {
  activities: ({date}) => newestFirst(date),
  infographics: ({publishedAt}) => newestFirst(publishedAt),
  glossary: ({term}) => fold(term).trim(),
  surahs: ({number}) => number,
};

import {
  contentSchemas,
  idOf,
  verseSchema,
  type ContentKind,
  type ContentRecords,
  type Verse,
} from '../../model/content';
import {sortKeys} from '../../model/contentOrder';
import type {Language} from '../../model/fields';
import type {Endpoint} from '../api/client';
import type {Schema} from '../storage/records';

/** A list that the service publishes in each language. */
export interface Resource<T> {
  /** Its path under `/content`. */
  name: string;
  schema: Schema<T>;
  idOf(item: T): string;
  sortKey?(item: T): string | number;
  /** A service may lack this endpoint, which then counts as an empty list. */
  isOptional?: boolean;
}

const schemas: {[K in ContentKind]: Schema<ContentRecords[K]>} = contentSchemas;

export const contentResource = <K extends ContentKind>(
  kind: K,
): Resource<ContentRecords[K]> => ({
  name: kind,
  schema: schemas[kind],
  idOf,
  sortKey: sortKeys[kind],
});

export const versesResource = (surah: number): Resource<Verse> => ({
  name: `surahs/${surah}/verses`,
  schema: verseSchema,
  idOf,
  sortKey: verse => verse.number,
  isOptional: true,
});

export const endpointOf = (
  {name}: {name: string},
  language: Language,
): Endpoint => ({
  path: `/content/${name}`,
  params: {lang: language},
});

/** Names one language's copy, in the cache and among the downloads. */
export const copyName = ({name}: {name: string}, language: Language): string =>
  `${name}:${language}`;

import type {Book, GlossaryTerm, QA, Supplication} from './content';
import {hasArabic, runsOf} from './paragraphs';
import {excerpt} from './search/textSearch';

/** The kinds that are searched by their words. */
export type Readable = QA | Supplication | Book | GlossaryTerm;

export function textOf(item: Readable): {title: string; body: string} {
  if ('question' in item) {
    return {title: item.question, body: item.answer};
  }
  if ('term' in item) {
    return {title: item.term, body: item.meaning};
  }
  if ('synopsis' in item) {
    return {title: item.title, body: item.synopsis};
  }
  const {title, occasion, translation, transliteration, arabic} = item;
  return {
    title: title || occasion,
    body: [translation, occasion, transliteration, arabic].join('\n'),
  };
}

export const titleOf = (item: Readable): string => textOf(item).title;

/** A passage for a list. Arabic needs more room than a row has, unless it was sought. */
export function glimpseOf(item: Readable, query: string): string {
  if ('translation' in item) {
    return item.translation;
  }
  return runsOf(excerpt(textOf(item).body, query))
    .map(run => (run.isArabic && !hasArabic(query) ? '…' : run.text))
    .join('')
    .replace(/…[ …]*…/g, '…');
}

/** 840 kB, or 12.5 MB. */
export const sizeText = (bytes: number): string =>
  bytes < 999_000
    ? `${Math.ceil(bytes / 1000)} kB`
    : `${(bytes / 1e6).toFixed(1)} MB`;

export const isVideo = (url: string): boolean =>
  /\.(mp4|m4v|mov|webm|m3u8)($|[?#])/i.test(url);

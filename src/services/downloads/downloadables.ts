import type {Book, Surah} from '../../model/content';
import {LANGUAGES} from '../../model/fields';
import type {Api} from '../api/client';
import {copyName, endpointOf, versesResource} from '../content/resources';

export interface RemoteFile {
  /** What it is, whichever edition: a new address replaces the earlier file. */
  key: string;
  url: string;
  format: 'pdf' | 'audio' | 'json';
}

export interface Downloadable extends RemoteFile {
  /** Saved with it, if the service has them. */
  companions: RemoteFile[];
}

export const bookDownload = (book: Book): Downloadable => ({
  key: `book:${book.id}`,
  url: book.pdfUrl,
  format: 'pdf',
  companions: [],
});

export const recitationKey = (surah: Surah): string => `surah:${surah.number}`;

/** The verses come in both languages, so that the language can change offline. */
export function surahDownload(
  surah: Surah,
  api: Pick<Api, 'urlOf'>,
): Downloadable {
  const verses = versesResource(surah.number);
  return {
    key: recitationKey(surah),
    url: surah.audioUrl,
    format: 'audio',
    companions: LANGUAGES.map(language => ({
      key: copyName(verses, language),
      url: api.urlOf(endpointOf(verses, language)),
      format: 'json',
    })),
  };
}

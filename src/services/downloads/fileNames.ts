import type {StoredFile} from '../../types/files';
import type {RemoteFile} from './downloadables';

// A file's name says what it is, so the folder needs no index to go stale.

export const PARTIAL = '.part';

const digest = (text: string): string =>
  [...text]
    .reduce(
      (sum, letter) => (sum * 131 + letter.charCodeAt(0)) % 68_719_476_731,
      0,
    )
    .toString(36);

/** Safe on any file system, whatever the key holds. */
const stemOf = (key: string): string =>
  `${key.replace(/[^a-z0-9]+/gi, '-').slice(0, 60)}.${digest(key)}.`;

export function fileNameOf({key, url, format}: RemoteFile): string {
  // iOS tells audio formats apart by their extension.
  const extension =
    format === 'audio'
      ? (/\.(m4a|aac|wav|ogg|opus|flac)($|[?#])/i.exec(url)?.[1] ?? 'mp3')
      : format;
  return `${stemOf(key)}${digest(url)}.${extension}`;
}

export function editionsOf(files: StoredFile[], key: string): StoredFile[] {
  const stem = stemOf(key);
  return files.filter(({name}) => name.startsWith(stem));
}

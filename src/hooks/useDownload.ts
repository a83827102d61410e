import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import type {Book, Surah} from '../model/content';
import {
  bookDownload,
  surahDownload,
  type Downloadable,
} from '../services/downloads/downloadables';
import type {DownloadJob} from '../services/downloads/downloads';
import {editionsOf, fileNameOf} from '../services/downloads/fileNames';
import {useAttempt} from './useAttempt';

export interface DownloadControl {
  job?: DownloadJob;
  /** Undefined until it is on the phone. */
  storedBytes?: number;
  /** The service has a newer file than the one on the phone. */
  isOutdated: boolean;
  start(): void;
  cancel(): void;
  remove(): void;
}

function useDownload(item: Downloadable): DownloadControl {
  const {downloads} = useCore();
  const attempt = useAttempt();
  const file = editionsOf(useStore(downloads.stored), item.key).at(0);
  return {
    job: useStore(downloads.jobs)[item.key],
    storedBytes: file?.bytes,
    isOutdated: file !== undefined && file.name !== fileNameOf(item),
    start: () => downloads.start(item),
    cancel: () => downloads.cancel(item.key),
    remove: () => attempt(downloads.remove(item)),
  };
}

export const useBookDownload = (book: Book): DownloadControl =>
  useDownload(bookDownload(book));

export const useSurahDownload = (surah: Surah): DownloadControl =>
  useDownload(surahDownload(surah, useCore().api));

import type BlobUtil from 'react-native-blob-util';
import {fileUri} from './files';
import {onceUnlessFailed} from './onceUnlessFailed';
import type {PhonePlatform} from './platform';

export interface PdfPage {
  uri: string;
  /** The one folder that an iOS web view may read. */
  readableFolder?: string;
}

const FILE_NAME = 'pdf-viewer.html';

/** Finds the bundled pdf.js page, in a place from which it can read downloads. */
export function createPdfPageLocator(
  {fs}: typeof BlobUtil,
  platform: PhonePlatform,
): () => Promise<PdfPage> {
  if (platform === 'android') {
    return async () => ({uri: `file:///android_asset/${FILE_NAME}`});
  }
  // The page must share that folder with the books, so it is copied there. It is
  // copied only when it has changed, so that books open on a full disk too.
  return onceUnlessFailed(async () => {
    const bundled = `${fs.dirs.MainBundleDir}/${FILE_NAME}`;
    const copy = `${fs.dirs.DocumentDir}/${FILE_NAME}`;
    const isCurrent =
      (await fs.exists(copy)) &&
      (await fs.hash(copy, 'sha256')) === (await fs.hash(bundled, 'sha256'));
    if (!isCurrent) {
      await fs.unlink(copy);
      await fs.cp(bundled, copy);
    }
    return {uri: fileUri(copy), readableFolder: fileUri(fs.dirs.DocumentDir)};
  });
}

import type BlobUtil from 'react-native-blob-util';
import type {TransferOptions, TransferReply} from '../../types/files';

function expectedBytesOf(headers: Record<string, string>): number | undefined {
  const header = (wanted: string) =>
    Object.entries(headers).find(
      ([name]) => name.toLowerCase() === wanted,
    )?.[1];
  const length = header('content-length');
  // A compressed reply's length is not that of the file it unpacks to.
  const isPlain = (header('content-encoding') ?? 'identity') === 'identity';
  return length && isPlain ? Number(length) : undefined;
}

/** Writes the body of the reply from `url` to `path`. */
export async function transfer(
  blobUtil: typeof BlobUtil,
  url: string,
  path: string,
  {signal, onProgress}: TransferOptions,
): Promise<TransferReply> {
  if (signal.aborted) {
    throw new Error('The transfer was cancelled.');
  }
  const task = blobUtil
    .config({path})
    .fetch('GET', url, {'Accept-Encoding': 'identity'});
  const cancel = () => {
    task.cancel();
  };
  signal.addEventListener('abort', cancel);
  task.progress((received, total) =>
    onProgress(received, total > 0 ? total : undefined),
  );
  try {
    const {status, headers} = (await task).info();
    return {status, expectedBytes: expectedBytesOf(headers ?? {})};
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

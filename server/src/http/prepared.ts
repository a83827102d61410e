import {createHash} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {promisify} from 'node:util';
import {gzip, gzipSync} from 'node:zlib';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A body that is ready to send, in both encodings. */
export interface Prepared {
  type: string;
  /** Made from the content alone, so that every copy of the service agrees. */
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

export type PrepareList = (records: object[]) => Promise<Prepared>;

/** Up to this size, compressing costs less than handing it to a thread. */
const SMALL_BYTES = 64 * 1024;
/** How long preparing may keep requests waiting. */
const SLICE_MS = 8;

const gzipInThread = promisify(gzip);

// Weak, since the two encodings share it.
const etagOf = (plain: Buffer): string =>
  `W/"${createHash('sha256').update(plain).digest('base64url').slice(0, 22)}"`;

export async function prepare(
  type: string,
  plain: Buffer,
  etag: string = etagOf(plain),
): Promise<Prepared> {
  const gzipped =
    plain.length <= SMALL_BYTES
      ? gzipSync(plain, {level: 9})
      : await gzipInThread(plain, {chunkSize: 4 * SMALL_BYTES});
  // zlib returns a view of its whole working buffer, which the copy lets go.
  return {type, etag, plain, gzipped: Buffer.from(gzipped)};
}

/**
 * Prepares JSON arrays a slice at a time, so that requests are answered in
 * between. Each goes into `made` by its ETag, and one that is already there or
 * in `earlier` is not compressed again.
 */
export function listPreparer(
  made: Map<string, Prepared>,
  earlier?: Map<string, Prepared>,
): PrepareList {
  let sliceEnd = 0;

  return async records => {
    const chunks: Buffer[] = [];
    let text = '[';
    for (const [index, record] of records.entries()) {
      text += (index > 0 ? ',' : '') + JSON.stringify(record);
      if (text.length > SMALL_BYTES) {
        chunks.push(Buffer.from(text));
        text = '';
      }
      if (performance.now() > sliceEnd) {
        await nextTurn();
        sliceEnd = performance.now() + SLICE_MS;
      }
    }
    const plain = Buffer.concat([...chunks, Buffer.from(`${text}]`)]);
    const etag = etagOf(plain);
    const prepared =
      made.get(etag) ??
      earlier?.get(etag) ??
      (await prepare(JSON_TYPE, plain, etag));
    made.set(etag, prepared);
    return prepared;
  };
}

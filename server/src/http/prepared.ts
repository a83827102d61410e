import {createHash} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {promisify} from 'node:util';
import {gzip, gzipSync} from 'node:zlib';
import {CACHE_CONTROL, headerList, JSON_TYPE} from './headers';

export interface Answer {
  status: number;
  headers: string[];
  /** A string holds one byte in each letter. */
  body: Buffer | string;
}

/** One body, ready to send in each form that a client may ask for. */
export interface Prepared {
  /** Made from the content alone, so that every copy of the service agrees. */
  tag: string;
  plain: Answer;
  gzipped: Answer;
  unchanged: Answer;
}

export type PrepareList = (records: object[]) => Promise<Prepared>;

/** Node joins a string to its headers, which is quicker up to this size. */
const TINY_BYTES = 1024;
/** Up to this size, compressing costs less than handing it to a thread. */
const SMALL_BYTES = 64 * 1024;
/** How long preparing may keep requests waiting. */
const SLICE_MS = 8;

const gzipInThread = promisify(gzip);

const tagOf = (plain: Buffer): string =>
  `"${createHash('sha256').update(plain).digest('base64url').slice(0, 22)}"`;

export async function prepare(
  type: string,
  plain: Buffer,
  tag: string = tagOf(plain),
): Promise<Prepared> {
  const gzipped =
    plain.length <= SMALL_BYTES
      ? gzipSync(plain, {level: 9, chunkSize: TINY_BYTES})
      : await gzipInThread(plain, {chunkSize: 4 * SMALL_BYTES});
  const caching = {
    'cache-control': CACHE_CONTROL,
    vary: 'Accept-Encoding',
    // Weak, since the two encodings share it.
    etag: `W/${tag}`,
  };
  const answer = (bytes: Buffer, more?: Record<string, string>): Answer => ({
    status: 200,
    headers: headerList({
      ...caching,
      'content-type': type,
      'content-length': String(bytes.length),
      ...more,
    }),
    body: bytes.length <= TINY_BYTES ? bytes.toString('latin1') : bytes,
  });
  return {
    tag,
    plain: answer(plain),
    // zlib returns a view of its whole working buffer, which the copy lets go.
    gzipped: answer(Buffer.from(gzipped), {'content-encoding': 'gzip'}),
    unchanged: {status: 304, headers: headerList(caching), body: ''},
  };
}

/**
 * Prepares JSON arrays a slice at a time, so that requests are answered in
 * between. Each goes into `made` by its tag, and one that is already there or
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
    const last = Buffer.from(`${text}]`);
    const plain = chunks.length > 0 ? Buffer.concat([...chunks, last]) : last;
    const tag = tagOf(plain);
    const prepared =
      made.get(tag) ??
      earlier?.get(tag) ??
      (await prepare(JSON_TYPE, plain, tag));
    made.set(tag, prepared);
    return prepared;
  };
}

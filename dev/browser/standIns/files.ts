import {createStore, del, entries, get, set} from 'idb-keyval';
import type {Files} from '../../../src/types/files';
import {simulation} from '../simulation';

const folder = createStore('serambi-downloads', 'files');

async function open(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, folder);
  if (!blob) {
    throw new Error(`There is no file ${name}.`);
  }
  return blob;
}

export const files: Files = {
  async transfer(url, name, {signal, onProgress}) {
    const {status, headers, body} = await fetch(url, {
      signal,
      credentials: 'omit',
      cache: 'no-store',
    });
    const type = headers.get('content-type') ?? '';
    // JSON comes gzipped, so its stated length is not its size.
    const expectedBytes =
      (!type.includes('json') && Number(headers.get('content-length'))) ||
      undefined;
    let received = 0;
    const counter = new TransformStream<Uint8Array>({
      transform(chunk, output) {
        received += chunk.length;
        onProgress(received, expectedBytes);
        output.enqueue(chunk);
      },
    });
    const blob = await new Response(body?.pipeThrough(counter), {
      headers,
    }).blob();
    await set(
      name,
      simulation.get().diskFull ? blob.slice(0, blob.size / 2) : blob,
      folder,
    );
    return {status, expectedBytes};
  },
  list: async () =>
    (await entries<string, Blob>(folder)).map(([name, blob]) => ({
      name,
      bytes: blob.size,
    })),
  readText: async name => (await open(name)).text(),
  readStart: async (name, count) => [
    ...new Uint8Array(await (await open(name)).slice(0, count).arrayBuffer()),
  ],
  async rename(from, to) {
    await set(to, await open(from), folder);
    await del(from, folder);
  },
  remove: name => del(name, folder),
  async freeBytes() {
    const {quota = Infinity, usage = 0} = await navigator.storage.estimate();
    return simulation.get().diskFull ? 0 : quota - usage;
  },
  uriOf: async name => URL.createObjectURL(await open(name)),
};

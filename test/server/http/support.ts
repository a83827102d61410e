import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {gunzipSync} from 'node:zlib';
import {SAMPLES_DIR} from '../../../dev/samples/files';
import {createApp, type AppOptions} from '../../../server/src/http/app';
import {snapshotBuilder} from '../../../server/src/http/snapshot';
import type {Published} from '../../../server/src/source';
import {published} from './records';

export const PUBLIC_URL = 'https://content.example.my';

/** Sends only the headers given, and keeps the body as it travelled. */
export async function ask(url: string, headers = {}, method = 'GET') {
  const sent = request(url, {headers, method, agent: false}).end();
  const [reply] = (await once(sent, 'response')) as [IncomingMessage];
  const bytes = await buffer(reply);
  const isPacked = reply.headers['content-encoding'] && bytes.length > 0;
  const text = String(isPacked ? gunzipSync(bytes) : bytes);
  const isJson = text && reply.headers['content-type']?.includes('json');
  const json = isJson ? JSON.parse(text) : undefined;
  return {status: reply.statusCode, headers: reply.headers, bytes, text, json};
}

/** Tries again until the check passes, and fails with its last complaint. */
export async function eventually(check: () => unknown) {
  for (let tries = 0; tries < 400; tries++) {
    try {
      return await check();
    } catch {
      await sleep(50);
    }
  }
  return check();
}

/** Gives a function that starts the HTTP layer over some records, for one test. */
export function setUpService() {
  const started: {close(): PromiseLike<unknown>}[] = [];
  afterEach(() => Promise.all(started.splice(0).map(app => app.close())));

  return async (
    records: Partial<Published> = {},
    options: Partial<AppOptions> = {},
  ) => {
    const build = snapshotBuilder(PUBLIC_URL);
    let count = 0;
    const load = async (latest: Partial<Published>) => ({
      snapshot: await build(published(latest)),
      version: String(++count),
      upToDate: true,
    });
    let served = await load(records);
    const logged: string[] = [];
    const app = await createApp({
      served: () => served,
      today: () => '2027-01-07',
      issuerName: {ms: 'Jabatan Contoh', en: 'Sample Department'},
      mediaDir: SAMPLES_DIR,
      publicUrl: PUBLIC_URL,
      log: line => logged.push(line),
      ...options,
    });
    started.push(app);
    const url = await app.listen({host: '127.0.0.1', port: 0});
    return {
      url,
      logged,
      get: (path: string, headers = {}) => ask(url + path, headers),
      json: async (path: string) => (await ask(url + path)).json,
      async publish(changes: Partial<Published>) {
        served = await load({...records, ...changes});
      },
    };
  };
}

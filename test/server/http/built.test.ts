import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {get} from 'node:http';
import {connect, createServer, type Socket} from 'node:net';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {Client} from 'pg';
import {SAMPLES_DIR} from '../../../dev/samples/files';
import {createScratchDatabase} from '../../../dev/scratchDatabase';
import {
  buildService,
  BUILT_SERVICE,
  freePort,
  launchService,
  LOOPBACK,
  runBuiltCommand,
} from '../../../dev/service/launch';
import {setUpEditor} from '../../support/database';
import {day, JANUARY, KUALA_LUMPUR} from './records';
import {ask, eventually} from './support';

const editor = setUpEditor();
const tidying: (() => unknown)[] = [];

beforeAll(buildService);
afterEach(async () => {
  for (const step of tidying.splice(0).reverse()) {
    await step();
  }
});

async function start(env = editor.env) {
  const service = await launchService(env);
  tidying.push(service.stop);
  const url = `http://${LOOPBACK}:${service.port}`;
  return {
    ...service,
    url,
    json: async (at: string) => (await ask(url + at)).json,
  };
}

/** A line to the test's database that can be cut and mended. */
async function breakableLine() {
  const address = new URL(editor.env.DATABASE_URL);
  const {host, port: realPort} = new Client(address.href);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${realPort}`}
    : {host, port: realPort};
  address.searchParams.delete('host');
  const sockets: Socket[] = [];
  const server = createServer(near => {
    const far = connect(target);
    sockets.push(
      near.on('error', () => far.destroy()),
      far.on('error', () => near.destroy()),
    );
    near.pipe(far).pipe(near);
  });
  const port = await freePort();
  address.host = `${LOOPBACK}:${port}`;
  const line = {
    url: address.href,
    mend: () => once(server.listen(port, LOOPBACK), 'listening'),
    cut() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
  tidying.push(line.cut);
  await line.mend();
  return line;
}

test("the build holds nothing from dev/ and none of the phone's packages", () => {
  const read = (name: string) =>
    readFileSync(path.join(BUILT_SERVICE, name), 'utf8');
  const folders = (read('serve.js') + read('content.js')).match(
    /(?<=^\/\/ )\w+\/[\w.]+/gm,
  );
  expect([...new Set(folders)].sort()).toEqual([
    'server/package.json',
    'server/src',
    'src/locales',
    'src/model',
  ]);
  const packages = Object.keys(JSON.parse(read('package-lock.json')).packages);
  expect(packages).toContain('node_modules/fastify');
  expect(
    packages.filter(name => /react|metro|adhan|jest|tsx/.test(name)),
  ).toEqual([]);
});

test('it starts on an empty database, and serves what the built command then publishes', async () => {
  const empty = await createScratchDatabase();
  tidying.push(empty.drop);
  const env = {...editor.env, DATABASE_URL: empty.url};
  const service = await start(env);
  expect(await service.json('/zones')).toEqual([]);

  await runBuiltCommand(['import', 'books', `${SAMPLES_DIR}/books.json`], env);
  await eventually(async () =>
    expect(await service.json('/content/books')).not.toEqual([]),
  );
  const [book] = await service.json('/content/books');
  expect(await ask(book.pdfUrl, {range: 'bytes=0-3'})).toMatchObject({
    status: 206,
    text: '%PDF',
  });
  expect((await ask(book.thumbUrl)).headers['content-type']).toBe('image/webp');
});

test('it answers without PostgreSQL, and then catches up', async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  await editor.imports('prayer-times', [day()]);
  const line = await breakableLine();
  const service = await start({DATABASE_URL: line.url});

  line.cut();
  await eventually(async () =>
    expect(await ask(`${service.url}/health`)).toMatchObject({
      status: 200,
      json: {status: 'degraded'},
    }),
  );
  await editor.imports('prayer-times', [day({asar: '16:46'})]);
  expect(await service.json(JANUARY)).toEqual([day()]);

  await line.mend();
  await eventually(async () =>
    expect(await service.json(JANUARY)).toEqual([day({asar: '16:46'})]),
  );
  expect(await service.json('/health')).toMatchObject({status: 'ok'});
  expect(service.output()).not.toContain('WLY01');
});

test('a month whose publication is taken back answers 410', async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  await editor.imports('prayer-times', [day()]);
  const {url} = await start();
  await editor.does('revert 2');
  await eventually(async () =>
    expect((await ask(url + JANUARY)).status).toBe(410),
  );
});

test('told to stop, it finishes a long reply to a slow phone, and ends cleanly', async () => {
  const answers = Array.from({length: 400}, (_, id) => ({
    id: String(id),
    category: 'Solat',
    question: 'Soalan?',
    answer: 'Jawapan.'.repeat(3_500),
  }));
  await editor.imports('qa', answers);
  const service = await start();
  const [unread] = await once(get(`${service.url}/content/qa`), 'response');

  const status = service.stop();
  await eventually(() => expect(service.json('/health')).rejects.toThrow());
  expect(await json(unread)).toHaveLength(answers.length);
  expect(await status).toBe(0);
});

test('it says what is wrong when it cannot start', async () => {
  await expect(
    start({DATABASE_URL: '', PUBLIC_URL: 'http://a.example'}),
  ).rejects.toThrow(
    /ended with 1:\n.*\nDATABASE_URL must .*\nPUBLIC_URL must /,
  );
  const line = await breakableLine();
  line.cut();
  await expect(start({DATABASE_URL: line.url})).rejects.toThrow(
    'The database at DATABASE_URL cannot be read: connect ECONNREFUSED',
  );
});

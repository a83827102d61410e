import {CONTENT_KINDS} from '../../../src/model/content';
import {day, JANUARY} from './records';
import {ask, PUBLIC_URL, setUpService} from './support';

const serve = setUpService();

describe('compression', () => {
  test.each([
    ['gzip', 'gzip'],
    ['br;q=1.0, GZIP;q=0.8', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0, identity', undefined],
    ['', undefined],
  ])('Accept-Encoding "%s" gets %s', async (accepted, encoding) => {
    const service = await serve();
    const {headers, bytes, json} = await service.get(JANUARY, {
      'accept-encoding': accepted,
    });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers).toMatchObject({
      vary: 'Accept-Encoding',
      'content-length': String(bytes.length),
    });
    expect(json).toEqual([day()]);
  });
});

describe('caching', () => {
  test.each([
    '/zones',
    JANUARY,
    '/prayer-times/sheet?zone=WLY01&month=2027-01',
    '/content/qa',
    '/content/surahs/1/verses',
  ])(
    'a phone revalidates %s, and any copy says that it is unchanged',
    async path => {
      const [one, other] = [await serve(), await serve()];
      const {etag} = (await one.get(path, {'accept-encoding': 'gzip'})).headers;
      expect(
        await other.get(path, {'if-none-match': `"old", ${etag}`}),
      ).toMatchObject({
        status: 304,
        text: '',
        headers: {
          etag,
          'cache-control': 'max-age=0, must-revalidate, s-maxage=5',
        },
      });
    },
  );

  test('a publication changes the ETags of only what it changed', async () => {
    const paths = [JANUARY, '/prayer-times?zone=WLY01&month=2027-02', '/zones'];
    const service = await serve({
      prayerDays: [day(), day({date: '2027-02-01'})],
    });
    const before = await Promise.all(paths.map(path => service.get(path)));
    await service.publish({
      prayerDays: [day({asar: '16:46'}), day({date: '2027-02-01'})],
    });
    const after = await Promise.all(
      paths.map((path, index) =>
        service.get(path, {'if-none-match': before[index].headers.etag}),
      ),
    );
    expect(after.map(reply => reply.status)).toEqual([200, 304, 304]);
  });
});

describe('browsers', () => {
  const origin = 'https://surau.example';

  test.each([
    JANUARY,
    '/zones?date=x',
    '/mosques?lat=3&lon=101&radius=1',
    '/media/media/tone.mp3',
    '/nothing',
  ])('may read %s and its ETag, and get no cookie', async path => {
    const {headers} = await (await serve()).get(path, {origin});
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'ETag',
    });
    expect(headers['set-cookie']).toBeUndefined();
  });

  test('may send If-None-Match', async () => {
    const {url} = await serve();
    const preflight = {
      origin,
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'if-none-match',
    };
    expect(await ask(url + JANUARY, preflight, 'OPTIONS')).toMatchObject({
      status: 204,
      headers: {'access-control-allow-headers': 'if-none-match'},
    });
  });
});

test('only reading is answered', async () => {
  const {url} = await serve();
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE']) {
    expect((await ask(url + JANUARY, {}, method)).status).toBe(404);
  }
  for (const path of [JANUARY, '/openapi.json']) {
    expect(await ask(url + path, {}, 'HEAD')).toMatchObject({
      status: 200,
      text: '',
    });
  }
});

describe('the log', () => {
  test('says nothing of requests, good or bad', async () => {
    const service = await serve();
    const paths = [
      JANUARY,
      '/mosques?lat=3.14',
      '/nothing?lat=3.14',
      '/media/%zz',
      `/media/${'a'.repeat(300)}`,
    ];
    const replies = await Promise.all(paths.map(path => service.get(path)));
    expect(replies.map(reply => reply.status)).toEqual([
      200, 400, 404, 400, 404,
    ]);
    expect(service.logged).toEqual([]);
  });

  test('names the route of a failure, but not what its error quotes', async () => {
    const service = await serve(
      {},
      {
        served: () => ({
          version: '1',
          upToDate: true,
          get snapshot(): never {
            throw new RangeError('Nothing\n    at 3.14159 for 127.0.0.1');
          },
        }),
      },
    );
    const reply = await service.get('/mosques?lat=3.14159&lon=101&radius=1');
    expect(reply).toMatchObject({
      status: 500,
      json: {message: 'The service failed. Try again.'},
    });
    expect(service.logged[0]).toMatch(
      /^Route \/mosques failed: RangeError\n {4}at /,
    );
    expect(service.logged.join()).not.toMatch(/3\.14159|127\.0\.0\.1/);
  });
});

test('the OpenAPI document has every endpoint, with the rules that its route applies', async () => {
  const {servers, paths} = await (await serve()).json('/openapi.json');
  expect(servers).toEqual([{url: PUBLIC_URL}]);
  expect(Object.keys(paths)).toEqual([
    '/zones',
    '/prayer-times',
    '/prayer-times/sheet',
    '/mosques',
    ...CONTENT_KINDS.map(kind => `/content/${kind}`),
    '/content/surahs/{number}/verses',
    '/health',
  ]);
  expect(paths['/mosques'].get.parameters[2]).toMatchObject({
    name: 'radius',
    required: true,
    schema: {type: 'number', maximum: 25_000},
  });
  const {responses} = paths['/prayer-times'].get;
  expect(Object.keys(responses)).toEqual(['200', '400', '404', '410']);
  expect(
    responses[200].content['application/json'].schema.items.required,
  ).toEqual(Object.keys(day()));
  expect(
    Object.keys(paths['/prayer-times/sheet'].get.responses[200].content),
  ).toEqual(['text/html']);
});

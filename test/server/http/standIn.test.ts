import {once} from 'node:events';
import {get} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {startStandIn, type StandIn} from '../../../dev/service';
import {day, JANUARY, KUALA_LUMPUR, published} from './records';
import {ask, eventually} from './support';

let standIn: StandIn;
const reply = (path: string, headers = {}) => ask(standIn.url + path, headers);
const list = async (path: string) => (await reply(path)).json;
const isHeld = (request: Promise<unknown>) =>
  Promise.race([request.then(() => false), sleep(300, true)]);

beforeAll(async () => {
  standIn = await startStandIn({today: '2027-01-07'});
});
beforeEach(() => standIn.setMode('normal'));
afterAll(() => standIn.close());

test('its times follow the month asked for, within ten years', async () => {
  const months = await Promise.all(
    ['2020-02', '2027-01', '2033-04', '2050-01'].map(month =>
      list(`/prayer-times?zone=WLY01&month=${month}`),
    ),
  );
  expect(months.map(days => days.length)).toEqual([29, 31, 30, 0]);
});

test('its printed timetable says that it is a sample', async () => {
  const {text} = await reply(
    '/prayer-times/sheet?zone=SBH07&month=2027-02&lang=en',
  );
  expect(text).toContain('sample data, not official times');
});

test('its links use the name by which it was reached', async () => {
  const [book] = (await reply('/content/books', {host: 'localhost:8000'})).json;
  expect(book.pdfUrl).toMatch(/^http:\/\/localhost:8000\/media\/.*\.pdf$/);
});

test('the panel sets and reads the mode, even when all else is unreachable', async () => {
  await ask(`${standIn.url}/stand-in/mode/unreachable`, {}, 'POST');
  await expect(reply('/zones')).rejects.toThrow('socket hang up');
  expect(await list('/stand-in/mode')).toEqual({mode: 'unreachable'});
});

test.each([
  JANUARY,
  '/zones',
  '/content/qa',
  '/content/surahs/1/verses',
  '/mosques?lat=3.14&lon=101.69&radius=5000',
])('%s can be empty or fail', async path => {
  expect(await list(path)).not.toEqual([]);
  standIn.setMode('empty');
  expect(await list(path)).toEqual([]);
  standIn.setMode('failing');
  expect(await reply(path)).toMatchObject({
    status: 500,
    headers: {'access-control-allow-origin': '*'},
  });
});

test('a slow reply is held, and let go when the mode changes', async () => {
  standIn.setMode('slow');
  const zones = list('/zones');
  expect(await isHeld(zones)).toBe(true);
  standIn.setMode('normal');
  expect(await zones).toHaveLength(69);
});

test('when bare, it has no ETags, optional fields or further endpoints', async () => {
  standIn.setMode('bare');
  const zones = await reply('/zones');
  const [first] = await list('/prayer-times?zone=SWK12&month=2027-01');
  const [surah] = await list('/content/surahs');
  expect(zones.headers.etag).toBeUndefined();
  expect(Object.keys(zones.json[0])).toEqual(Object.keys(KUALA_LUMPUR));
  expect(Object.keys(first)).toEqual(Object.keys(day()));
  expect((await reply('/content/surahs/1/verses')).status).toBe(404);
  expect((await ask(surah.audioUrl)).status).toBe(200);
});

test('only audio stalls, from its start', async () => {
  standIn.setMode('stalled');
  const [surah] = await list('/content/surahs');
  const audio = ask(surah.audioUrl);
  expect(await isHeld(audio)).toBe(true);
  standIn.setMode('normal');
  expect((await audio).status).toBe(200);
});

test('the radio stream keeps coming, and can stall midway', async () => {
  const [{streamUrl}] = await list('/content/radio');
  const [stream] = await once(get(streamUrl), 'response');
  standIn.setMode('stalled');
  let bytes = 0;
  stream.on('data', (chunk: Buffer) => (bytes += chunk.length));
  await sleep(200);
  const stalledAt = bytes;
  await sleep(1_100);
  expect(stalledAt).toBeGreaterThan(0);
  expect(bytes).toBe(stalledAt);

  standIn.setMode('normal');
  await eventually(() => expect(bytes).toBeGreaterThan(stalledAt));
  stream.destroy();
});

test('it serves the records handed to it, and their next publication at once', async () => {
  const own = await startStandIn({published: published()});
  const before = await ask(own.url + JANUARY);
  own.publish(published({prayerDays: [day({asar: '16:46'})]}));
  const after = await ask(own.url + JANUARY);
  await own.close();
  expect([before.json, after.json]).toEqual([[day()], [day({asar: '16:46'})]]);
});

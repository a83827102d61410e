import {computeTimetables, datesBetween} from '../../../dev/samples/timetables';
import {addMonths} from '../../../src/model/calendar';
import {day, JANUARY, KUALA_LUMPUR, KUCHING} from './records';
import {setUpService} from './support';

const serve = setUpService();

test('a month holds its own published days, in order and unaltered', async () => {
  const first = day({date: '2027-01-01', dhuha: '07:42'});
  const last = day({date: '2027-01-31'});
  const service = await serve({
    zones: [KUALA_LUMPUR, {...KUALA_LUMPUR, code: 'WLY02'}],
    prayerDays: [
      last,
      day({date: '2027-02-01'}),
      day({zoneCode: 'WLY02'}),
      first,
      day({date: '2026-01-05'}),
    ],
  });
  expect(await service.json(JANUARY)).toEqual([first, last]);
});

test.each([
  '/prayer-times?month=2027-01&zone=WLY01',
  '/prayer-times?zone=wly01&month=2027-01',
  '/prayer-times?zone=WLY01&month=2027%2D01&lang=en',
])('%s gets the very same reply as the usual spelling', async path => {
  const service = await serve();
  const usual = await service.get(JANUARY);
  expect(await service.get(path)).toEqual({
    ...usual,
    headers: {...usual.headers, date: expect.any(String)},
  });
});

test('an unpublished month is empty, and an unknown zone is not found', async () => {
  const service = await serve();
  expect(
    await service.get('/prayer-times?zone=WLY01&month=2028-01'),
  ).toMatchObject({status: 200, json: []});
  for (const zone of ['XYZ99', 'constructor']) {
    const reply = await service.get(`/prayer-times?zone=${zone}&month=2027-01`);
    expect(reply.status).toBe(404);
  }
});

test('a recalled month is gone, even for a phone that holds it, until it is corrected', async () => {
  const service = await serve();
  const {headers} = await service.get(JANUARY);
  await service.publish({
    prayerDays: [],
    recalledMonths: [{zoneCode: 'WLY01', month: '2027-01'}],
  });
  expect(
    await service.get(JANUARY, {'if-none-match': headers.etag}),
  ).toMatchObject({
    status: 410,
    headers: {'cache-control': headers['cache-control']},
  });

  await service.publish({prayerDays: [day({asar: '16:46'})]});
  expect(await service.json(JANUARY)).toEqual([day({asar: '16:46'})]);
});

test.each([
  ['/prayer-times', 'zone is required. month is required.'],
  ['/prayer-times?zone=&month=2027-01', 'zone is required.'],
  [`${JANUARY}&zone=WLY02`, 'zone must be given once.'],
  [
    '/prayer-times?zone=WLY01&month=2027-13',
    'month must be a month, as YYYY-MM.',
  ],
  [`${JANUARY}-07`, 'month must be a month, as YYYY-MM.'],
  ['/zones?date=2027-02-29', 'date must be a real date, as YYYY-MM-DD.'],
  ['/content/qa?lang=id', 'lang must be ms or en.'],
  ['/content/surahs/115/verses', 'number must be a number from 1 to 114.'],
  ['/content/surahs/1.5/verses', 'number must be a number from 1 to 114.'],
  ['/mosques?lat=&lon=101&radius=5000', 'lat must be a number from -90 to 90.'],
  [
    '/mosques?lat=101&lon=3&radius=5000',
    'lat must be a number from -90 to 90.',
  ],
  [
    '/mosques?lat=3&lon=101,7&radius=5000',
    'lon must be a number from -180 to 180.',
  ],
  [
    '/mosques?lat=3&lon=101&radius=25001',
    'radius must be a number from 1 to 25000.',
  ],
])('%s is refused: %s', async (path, message) => {
  const service = await serve();
  expect(await service.get(path)).toMatchObject({status: 400, json: {message}});
});

test("a zone's year is at most 7 kB, gzipped", async () => {
  const service = await serve({
    zones: [KUCHING],
    prayerDays: computeTimetables(
      [KUCHING],
      datesBetween('2027-01-01', '2027-12-31'),
    ),
  });
  const months = await Promise.all(
    Array.from({length: 12}, (_, index) =>
      service.get(
        `/prayer-times?zone=SWK12&month=${addMonths('2027-01', index)}`,
        {'accept-encoding': 'gzip'},
      ),
    ),
  );
  expect(months.flatMap(month => month.json)).toHaveLength(365);
  expect(
    Buffer.concat(months.map(month => month.bytes)).length,
  ).toBeLessThanOrEqual(7_000);
});

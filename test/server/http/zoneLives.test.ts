import fc from 'fast-check';
import {addDays, malaysiaDate} from '../../../src/model/calendar';
import {day, KUCHING, OLD_KUCHING, SIBU, wholeMonth} from './records';
import {setUpService} from './support';

const serve = setUpService();

const kuching = {name: 'Kuching', lat: 1.55, lon: 110.3333};
const sibu = {name: 'Sibu', lat: 2.3, lon: 111.8167};
const NEW_YEAR = '2027-01-01';
const lastOfKuching = day({
  zoneCode: 'SWK08',
  date: '2026-12-31',
  maghrib: '18:45',
});
const firstOfSibu = day({
  zoneCode: 'SWK08',
  date: NEW_YEAR,
  maghrib: '18:36',
  zoneValidFrom: NEW_YEAR,
});
const sarawak = {
  zones: [KUCHING, SIBU, OLD_KUCHING],
  towns: [
    {...kuching, zoneCode: 'SWK08'},
    {...kuching, zoneCode: 'SWK12', validFrom: NEW_YEAR},
    {...sibu, zoneCode: 'SWK08', validFrom: NEW_YEAR},
  ],
  prayerDays: [lastOfKuching, firstOfSibu],
};
const IN_2026 = [{...OLD_KUCHING, validTo: '2026-12-31', towns: [kuching]}];
const IN_2027 = [
  {...SIBU, towns: [sibu]},
  {...KUCHING, towns: [kuching]},
];
const month = (name: string) => `/prayer-times?zone=SWK08&month=${name}`;

test("the zones change at Malaysia's midnight, with no publication", async () => {
  let now = Date.parse('2026-12-31T15:59:59.999Z');
  const service = await serve(sarawak, {today: () => malaysiaDate(now)});
  const before = await service.get('/zones');
  expect(before.json).toEqual(IN_2026);

  now += 1;
  const after = await service.get('/zones', {
    'if-none-match': before.headers.etag,
  });
  expect(after.json).toEqual(IN_2027);
});

test('any other day can be asked for', async () => {
  const service = await serve(sarawak);
  expect(await service.json('/zones?date=1990-01-01')).toEqual(IN_2026);
  expect(await service.json('/zones?date=2026-12-31')).toEqual(IN_2026);
  expect(await service.json('/zones?date=9999-12-31')).toEqual(IN_2027);
});

test('a zone that ends on the last day of the calendar stays in force', async () => {
  const zones = [{...SIBU, validTo: '9999-12-31'}, KUCHING];
  const service = await serve({zones});
  expect(await service.json('/zones')).toEqual(zones);
});

test('a retired code leaves the list after its last day, and keeps its past', async () => {
  const retired = {...OLD_KUCHING, validTo: '2026-12-31'};
  const service = await serve({zones: [retired], prayerDays: [lastOfKuching]});
  expect(await service.json('/zones?date=2026-12-31')).toEqual([retired]);
  expect(await service.json('/zones?date=2027-01-01')).toEqual([]);
  expect(await service.json(month('2026-12'))).toEqual([lastOfKuching]);
});

test('each day says which life of its code it belongs to', async () => {
  const service = await serve(sarawak);
  expect(await service.json(month('2026-12'))).toEqual([lastOfKuching]);
  expect(await service.json(month('2027-01'))).toEqual([firstOfSibu]);
});

test("Kuching's 2027 times under its old code are recalled once the code means Sibu", async () => {
  const service = await serve({
    zones: [OLD_KUCHING],
    prayerDays: wholeMonth('2027-02', {zoneCode: 'SWK08'}),
  });
  expect(await service.json(month('2027-02'))).toHaveLength(28);
  await service.publish({zones: [OLD_KUCHING, SIBU]});
  expect((await service.get(month('2027-02'))).status).toBe(410);
});

test('whenever lives begin, each date has only the day of the life in force', async () => {
  const service = await serve();
  const starts = fc.uniqueArray(fc.integer({min: -2, max: 32}), {maxLength: 4});
  await fc.assert(
    fc.asyncProperty(starts, fc.nat(30), async (offsets, index) => {
      const froms = offsets.map(offset => addDays(NEW_YEAR, offset));
      const lives = [...froms, undefined];
      await service.publish({
        zones: lives.map(validFrom => ({...OLD_KUCHING, validFrom})),
        prayerDays: lives.flatMap(zoneValidFrom =>
          wholeMonth('2027-01', {zoneCode: 'SWK08', zoneValidFrom}),
        ),
      });
      const date = addDays(NEW_YEAR, index);
      const latest = froms
        .filter(from => from <= date)
        .sort()
        .pop();
      const days = await service.json(month('2027-01'));
      const zones = await service.json(`/zones?date=${date}`);
      expect([days.length, days[index].zoneValidFrom]).toEqual([31, latest]);
      expect([zones.length, zones[0].validFrom]).toEqual([1, latest]);
    }),
    {seed: 1448, numRuns: 60},
  );
});

import {closeLives} from '../../../server/src/zoneLives';
import {setUpEditor} from '../../support/database';
import {daysOf, KUALA_LUMPUR, KUCHING, OLD_KUCHING, SIBU} from './records';

const editor = setUpEditor();

const HEADINGS =
  'zoneCode,date,hijri,imsak,subuh,syuruk,dhuha,zohor,asar,maghrib,isyak';
const OLD_TOWN =
  'zoneCode,validFrom,name,lat,lon\nSWK08,,Kuching,1.55,110.3333';

async function importOld() {
  await editor.imports('zones', [OLD_KUCHING]);
  await editor.imports('towns', OLD_TOWN);
  await editor.imports(
    'prayer-times',
    `${HEADINGS}
SWK08,2026-12-31,1448-07-21,05:19,05:29,06:43,07:08,12:45,16:09,18:45,20:00`,
  );
}

async function importNew() {
  await editor.imports('zones', [SIBU, KUCHING]);
  await editor.imports(
    'prayer-times',
    `${HEADINGS}
SWK08,2027-01-01,1448-07-22,05:14,05:24,06:37,07:02,12:38,16:01,18:36,19:50
SWK12,2027-01-01,1448-07-22,05:19,05:29,06:43,07:08,12:46,16:09,18:45,20:00`,
  );
}

test.each([
  ['before', [importOld, importNew]],
  ['after', [importNew, importOld]],
])(
  "old Kuching imported %s 2027's files keeps its own days",
  async (_order, steps) => {
    for (const step of steps) {
      await step();
    }
    const {zones, prayerDays} = await editor.published();
    expect(closeLives(zones)).toEqual(
      expect.arrayContaining([
        {...OLD_KUCHING, validTo: '2026-12-31'},
        SIBU,
        KUCHING,
      ]),
    );
    expect(
      prayerDays
        .map(day => [day.zoneCode, day.date, day.zoneValidFrom, day.maghrib])
        .sort(),
    ).toEqual([
      ['SWK08', '2026-12-31', undefined, '18:45'],
      ['SWK08', '2027-01-01', '2027-01-01', '18:36'],
      ['SWK12', '2027-01-01', '2027-01-01', '18:45'],
    ]);
  },
);

test("Kuching's 2027 times are recalled, never relabelled, when the code comes to mean Sibu", async () => {
  const days = daysOf(OLD_KUCHING, '2026-12-31', '2027-01-02');
  await editor.imports('zones', [OLD_KUCHING]);
  await editor.imports('prayer-times', days);

  expect(await editor.imports('zones', [SIBU])).toContain(
    "SWK08's times for 2027-01-01 to 2027-01-02 are recalled",
  );
  const published = await editor.published();
  expect(published.prayerDays).toEqual(days.slice(0, 1));
  expect(published.recalledMonths).toEqual([
    {zoneCode: 'SWK08', month: '2027-01'},
  ]);

  await editor.does('revert 3');
  expect((await editor.published()).prayerDays).toEqual(days);
});

test("recalled days of the old zone cannot come back into the new one's time", async () => {
  await editor.imports('zones', [OLD_KUCHING]);
  await editor.imports('prayer-times', daysOf(OLD_KUCHING, '2027-01-01'));
  await editor.does('recall SWK08 2027-01');
  await editor.imports('zones', [SIBU]);
  expect(await editor.isRefused('revert 3')).toContain(
    'Times of SWK08 would be left without the zone',
  );
});

test('a code reused with no validFrom is refused', async () => {
  await editor.imports('zones', [OLD_KUCHING]);
  const moved = [{...SIBU, validFrom: undefined}];
  expect(await editor.cannotImport('zones', moved)).toMatch(
    /moves 212 km.*validFrom/,
  );
  expect(await editor.imports('zones', moved, '--accept SWK08')).toContain(
    '1 changed',
  );
});

test("a validFrom filled down the whole sheet does not recall the country's times", async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  expect(
    await editor.cannotImport('zones', [
      SIBU,
      {...KUALA_LUMPUR, validFrom: '2027-01-01'},
    ]),
  ).toContain('row 2: WLY01 is published already');
});

test('a retired code takes no later days, and stays retired when a file has no validTo column', async () => {
  await editor.imports('zones', [{...KUALA_LUMPUR, validTo: '2027-01-31'}]);
  expect(await editor.imports('zones', [KUALA_LUMPUR])).toMatch(
    /^Nothing changed/,
  );
  expect(
    await editor.cannotImport(
      'prayer-times',
      daysOf(KUALA_LUMPUR, '2027-02-01'),
    ),
  ).toContain('WLY01 does not exist on 2027-02-01');
  expect(
    await editor.cannotImport('zones', [{...SIBU, validTo: '2026-01-01'}]),
  ).toContain('ends before it begins');
});

test("the old zone's town never joins the new zone", async () => {
  await editor.imports('zones', [SIBU]);
  expect(await editor.cannotImport('towns', OLD_TOWN)).toContain(
    'row 2, column validFrom: there is no SWK08 without a validFrom, only SWK08 from 2027-01-01 (Sibu)',
  );
});

test('a zone is withdrawn by its life, with its towns, once it has no times', async () => {
  await importOld();
  await importNew();
  expect(await editor.isRefused('withdraw zones SWK08')).toContain(
    '"SWK08@first" or "SWK08@2027-01-01"',
  );
  expect(await editor.isRefused('withdraw zones SWK08@first')).toContain(
    'recall those times first',
  );
  await editor.does('recall SWK08 2026-12');
  await editor.does('withdraw zones SWK08@first');
  const {zones, towns} = await editor.published();
  expect([zones, towns]).toEqual([[SIBU, KUCHING], []]);
});

test('swapped or zero coordinates are refused by row', async () => {
  const report = await editor.cannotImport(
    'mosques',
    'id,name,lat,lon\na,Masjid A,3.14,101.69\nb,Masjid B,101.69,3.14\nc,Masjid C,0,0',
  );
  expect(report).toMatch(/row 3, column lat: .* look swapped/);
  expect(report).toContain('row 4, column lon: "0" is outside Malaysia');
  expect(report).not.toContain('row 2');
});

test("a mosque's distance is not stored", async () => {
  const mosque = {id: 'a', name: 'Masjid Negara', lat: 3.1419, lon: 101.6917};
  await editor.imports('mosques', [{...mosque, distanceM: 120}]);
  expect((await editor.published()).mosques).toEqual([mosque]);
});

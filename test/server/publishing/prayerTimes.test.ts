import {setUpEditor} from '../../support/database';
import {day as seventhOfJanuary} from '../http/records';
import {
  daysOf,
  JOHOR_BAHRU,
  KUALA_LUMPUR,
  KUCHING,
  SIBU,
  withLaterMaghrib,
} from './records';

const editor = setUpEditor();
const week = daysOf(KUALA_LUMPUR, '2027-01-01', '2027-01-07');
const edited = (at: number, fields: object) =>
  week.map((day, index) => (index === at ? {...day, ...fields} : day));
const publishedDays = async () => (await editor.published()).prayerDays;

const SEVENTH = seventhOfJanuary();
const ESOLAT_EXPORT = `Tarikh Miladi,Tarikh Hijri,Hari,Imsak,Subuh,Syuruk,Zohor,Asar,Maghrib,Isyak
07-Jan-2027,28-Rej-1448,Khamis,5:57 am,6:07 am,7:20 am,1:22 pm,4:45 pm,7:19 pm,8:34 pm`;

beforeEach(() => editor.imports('zones', [KUALA_LUMPUR, JOHOR_BAHRU, SIBU]));

describe('formats', () => {
  test("the API's own records come back as they went in, and again change nothing", async () => {
    const records = week.map(day => ({...day, fetchedAt: 1799280000000}));
    const report = await editor.imports('prayer-times', records);
    expect(report).toContain('prayer-times: 7 added, 0 changed');
    expect(report).toContain('WLY01: 2027-01-01 to 2027-01-07');
    expect(await publishedDays()).toEqual(week);
    expect(await editor.imports('prayer-times', records)).toMatch(
      /^Nothing changed/,
    );
  });

  test("e-Solat's JSON", async () => {
    const prayerTime = [
      {
        hijri: '1448-07-28',
        date: '07-Jan-2027',
        day: 'Thursday',
        imsak: '05:57:00',
        fajr: '06:07:00',
        syuruk: '07:20:00',
        dhuha: '07:45:00',
        dhuhr: '13:22:00',
        asr: '16:45:00',
        maghrib: '19:19:00',
        isha: '20:34:00',
      },
    ];
    await editor.imports('prayer-times', {
      prayerTime,
      status: 'OK!',
      zone: 'WLY01',
    });
    expect(await publishedDays()).toEqual([{...SEVENTH, dhuha: '07:45'}]);
  });

  test("e-Solat's export needs --zone, and leaves the published Dhuha", async () => {
    expect(await editor.cannotImport('prayer-times', ESOLAT_EXPORT)).toContain(
      '--zone',
    );
    await editor.imports('prayer-times', [
      {...SEVENTH, dhuha: '07:45', asar: '16:44'},
    ]);
    const report = await editor.imports(
      'prayer-times',
      ESOLAT_EXPORT,
      '--zone wly01',
    );
    expect(report).toContain('WLY01/2027-01-07: asar "16:44" → "16:45"');
    expect(await publishedDays()).toEqual([{...SEVENTH, dhuha: '07:45'}]);
  });

  test('a time that lacks its pm is refused for that cause alone', async () => {
    await editor.imports('prayer-times', week);
    expect(
      await editor.cannotImport('prayer-times', edited(2, {zohor: '1:20'})),
    ).toMatch(/row 3, column zohor: .* needs pm.*: 1 problem/s);
  });

  test('--zone does not relabel a file that names another zone', async () => {
    expect(
      await editor.cannotImport('prayer-times', week, '--zone JHR02'),
    ).toContain('it is for WLY01, but --zone says JHR02');
  });
});

describe('refused even with --accept', () => {
  test.each([
    [
      'times out of order',
      edited(2, {maghrib: '07:17'}),
      'prayer-times.json, row 3, column maghrib: WLY01 on 2027-01-03: Maghrib 07:17 is out of order',
    ],
    ['Dhuha at Syuruk', edited(0, {dhuha: week[0].syuruk}), 'column dhuha'],
    [
      'one date twice',
      [...week, week[1]],
      'row 8: WLY01/2027-01-02 is given twice',
    ],
    [
      'a repeated Hijri date',
      edited(6, {hijri: week[5].hijri}),
      'on 2027-01-07: Hijri dates skip or repeat',
    ],
    [
      'a skipped Hijri date',
      edited(5, {hijri: week[6].hijri}).slice(0, 6),
      'on 2027-01-06: Hijri dates skip or repeat',
    ],
    [
      'a month of 28 days',
      [{...SEVENTH}, {...SEVENTH, date: '2027-01-08', hijri: '1448-08-01'}],
      'skip or repeat',
    ],
    [
      'an unknown zone',
      edited(0, {zoneCode: 'XYZ01'}),
      'there is no zone XYZ01',
    ],
    [
      'a day before its zone began',
      [{...SEVENTH, zoneCode: 'SWK08', date: '2026-12-31'}],
      'SWK08 does not exist on 2026-12-31',
    ],
    [
      'a time that would need rounding',
      edited(0, {asar: '16:42:30'}),
      'has seconds',
    ],
  ])('%s', async (_name, days, message) => {
    expect(
      await editor.cannotImport('prayer-times', days, '--accept WLY01,SWK08'),
    ).toContain(message);
  });

  test('Hijri dates that do not join the published ones', async () => {
    await editor.imports('prayer-times', week.slice(1));
    const first = {...week[0], hijri: week[1].hijri};
    expect(await editor.cannotImport('prayer-times', [first])).toContain(
      'skip or repeat',
    );
  });

  test('but Imsak may equal Subuh', async () => {
    await editor.imports('prayer-times', [{...SEVENTH, imsak: '06:07'}]);
    expect(await publishedDays()).toMatchObject([
      {imsak: '06:07', subuh: '06:07'},
    ]);
  });
});

describe('refused until the zone is accepted', () => {
  const stepped = (minutes: number) => [
    SEVENTH,
    ...withLaterMaghrib(
      [{...SEVENTH, date: '2027-01-08', hijri: '1448-07-29'}],
      minutes,
    ),
  ];

  test('a step of 3 minutes, which once accepted is not asked about again', async () => {
    const report = await editor.cannotImport(
      'prayer-times',
      stepped(3),
      '--accept JHR02',
    );
    expect(report).toContain(
      'WLY01 on 2027-01-08: Maghrib 19:22 is 3 minutes from 19:19 the day before',
    );
    expect(report).toContain('--accept WLY01');
    expect(report).toContain('1 problem.');

    await editor.imports('prayer-times', stepped(3), '--accept WLY01');
    expect(await publishedDays()).toEqual(stepped(3));
    const corrected = stepped(3).map(day => ({...day, asar: '16:46'}));
    expect(await editor.imports('prayer-times', corrected)).toContain(
      '2 changed',
    );
  });

  test('but not a step of 2', async () => {
    expect(await editor.imports('prayer-times', stepped(2))).toContain(
      '2 added',
    );
  });

  test.each([
    [0, 1, 'the day before'],
    [1, 0, 'the day after'],
  ])(
    'a step from a day published earlier (%#)',
    async (first, second, message) => {
      await editor.imports('prayer-times', [stepped(3)[first]]);
      expect(
        await editor.cannotImport('prayer-times', [stepped(3)[second]]),
      ).toContain(message);
    },
  );

  test('a published time changed by over 2 minutes', async () => {
    await editor.imports('prayer-times', [SEVENTH]);
    expect(
      await editor.cannotImport('prayer-times', withLaterMaghrib([SEVENTH], 3)),
    ).toContain('Maghrib 19:22 is 3 minutes from the published 19:19');
    await editor.imports('prayer-times', withLaterMaghrib([SEVENTH], 2));
  });

  test.each([
    ["Kuching's table under Sibu's code", KUCHING, 'SWK08', 'after solar noon'],
    [
      "Johor Bahru's under Kuala Lumpur's",
      JOHOR_BAHRU,
      'WLY01',
      'before solar noon',
    ],
  ])('%s', async (_name, zone, zoneCode, message) => {
    const days = daysOf(zone, '2027-02-01', '2027-02-28').map(day => ({
      ...day,
      zoneCode,
    }));
    expect(await editor.cannotImport('prayer-times', days)).toMatch(
      new RegExp(`Zohor in February 2027 averages .* minutes ${message}`),
    );
    await editor.imports('prayer-times', days, `--accept ${zoneCode}`);
  });
});

test('one bad file stops the good ones, and every problem is told at once', async () => {
  await editor.write('good.json', daysOf(JOHOR_BAHRU, '2027-01-01'));
  await editor.write('bad.json', [
    {...week[0], subuh: 'enam'},
    {...week[3], isyak: '08:30'},
  ]);
  const report = await editor.isRefused(
    'import prayer-times good.json bad.json lost.csv',
  );
  expect(report).toContain(
    'bad.json, row 1, column subuh: "enam" must be a time',
  );
  expect(report).toContain('bad.json, row 2, column isyak');
  expect(report).toContain('lost.csv: there is no such file');
});

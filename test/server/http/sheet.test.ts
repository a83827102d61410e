import {day, KUALA_LUMPUR, OLD_KUCHING, SIBU} from './records';
import {setUpService} from './support';

const serve = setUpService();
const SHEET = '/prayer-times/sheet?zone=WLY01&month=2027-01';

const wordsOf = ({text}: {text: string}) =>
  text
    .slice(text.indexOf('<body'))
    .replace(/<span class="short">\w+|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('names the month, the zone and the issuer, in either language', async () => {
  const service = await serve();
  const malay = wordsOf(await service.get(SHEET));
  expect(malay).toContain(
    'Waktu Solat Januari 2027 Rejab 1448 Kuala Lumpur, Putrajaya Zon WLY01',
  );
  expect(malay).toContain(
    'Syuruk Zohor Asar Maghrib Isyak 7 Khamis 28 Rejab 5:57 6:07 7:20 1:22 4:45 7:19 8:34',
  );
  expect(malay).toContain('Diterbitkan oleh Jabatan Contoh');
  expect(wordsOf(await service.get(`${SHEET}&lang=en`))).toMatch(
    /Prayer Times January 2027 .* 7 Thursday .* Published by Sample Department/,
  );
});

test('has Dhuha where it is published, and keeps the columns where it is not', async () => {
  const service = await serve({
    prayerDays: [day({dhuha: '07:45'}), day({date: '2027-01-08'})],
  });
  expect(wordsOf(await service.get(SHEET))).toMatch(
    /Syuruk Dhuha Zohor .* 7:20 7:45 1:22 .* 7:20 – 1:22/,
  );
});

test('marks Imsak and Maghrib on the days of the fast only', async () => {
  const service = await serve({
    prayerDays: [
      day({date: '2027-02-07', hijri: '1448-08-29'}),
      day({
        date: '2027-02-08',
        hijri: '1448-09-01',
        imsak: '06:07',
        maghrib: '19:29',
      }),
    ],
  });
  const {text} = await service.get(SHEET.replace('-01', '-02'));
  expect(text.match(/(?<=<mark>)[\d:]+/g)).toEqual(['6:07', '7:29']);
});

test('follows a corrected time and a renamed zone', async () => {
  const service = await serve();
  await service.get(SHEET);
  await service.publish({zones: [{...KUALA_LUMPUR, name: 'Ibu Kota'}]});
  expect(wordsOf(await service.get(SHEET))).toContain('Ibu Kota');
  await service.publish({prayerDays: [day({asar: '16:46'})]});
  expect(wordsOf(await service.get(SHEET))).toContain('1:22 4:46 7:19');
});

test("puts each day under its own place's name when a code changes in mid-month", async () => {
  const validFrom = '2027-01-15';
  const service = await serve({
    zones: [{...SIBU, validFrom}, OLD_KUCHING],
    prayerDays: [
      day({zoneCode: 'SWK08', date: '2027-01-14', maghrib: '18:45'}),
      day({
        zoneCode: 'SWK08',
        date: validFrom,
        maghrib: '18:36',
        zoneValidFrom: validFrom,
      }),
    ],
  });
  const words = wordsOf(await service.get(SHEET.replace('WLY01', 'SWK08')));
  expect(words.match(/Kuching|Sibu|6:45|6:36/g)).toEqual([
    'Kuching',
    '6:45',
    'Sibu',
    '6:36',
  ]);
});

test.each([
  ['zone=XYZ99&month=2027-01', 404, 'This zone was not found'],
  ['zone=WLY01&month=2028-01', 404, 'not published yet'],
  ['zone=WLY01&month=2027-03', 410, 'Do not use any printed copy'],
])(
  '%s gets a page that says why there is no timetable',
  async (query, status, words) => {
    const service = await serve({
      recalledMonths: [{zoneCode: 'WLY01', month: '2027-03'}],
    });
    const reply = await service.get(`/prayer-times/sheet?${query}&lang=en`);
    expect(reply).toMatchObject({
      status,
      headers: {'content-type': 'text/html; charset=utf-8'},
    });
    expect(wordsOf(reply)).toContain(words);
  },
);

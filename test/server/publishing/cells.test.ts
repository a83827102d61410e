import fc from 'fast-check';
import {cellReader} from '../../../server/src/publishing/table/cells';
import {addDays} from '../../../src/model/calendar';
import {contentSchemas} from '../../../src/model/content';
import {dateTextFor} from '../../../src/model/dateText';
import {LANGUAGES} from '../../../src/model/fields';
import {mosqueSchema} from '../../../src/model/mosque';
import {prayerDaySchema} from '../../../src/model/prayerDay';
import {later} from './records';

const shape = {
  ...contentSchemas.books.shape,
  ...contentSchemas.qa.shape,
  ...contentSchemas.radio.shape,
  ...contentSchemas.activities.shape,
  ...mosqueSchema.shape,
  ...prayerDaySchema.shape,
};
const read = (field: string, cell: string) =>
  cellReader(field, shape[field as keyof typeof shape])(cell);

test.each([
  [
    'date',
    '2027-03-09',
    [
      '9/3/2027',
      '09-03-27',
      '9.3.2027',
      '2027/3/9',
      '09-Mac-2027',
      '9-Mar-27',
      'March 9, 2027',
      '9hb Mac 2027',
      '46455',
      '20270309',
      '9/3/2027 0:00',
    ],
  ],
  [
    'hijri',
    '1448-08-01',
    ['1/8/1448', "1 Sha'ban 1448", '1 Syaaban 1448H', '01-Syb-1448'],
  ],
  ['hijri', '1449-02-30', ['30 Safar 1449', '1449-2-30']],
  ['hijri', '1448-11-02', ['2 Zulkaedah 1448', "2 Dhu al-Qi'dah 1448"]],
  ['hijri', '1448-04-02', ["2 Rabi'ul Akhir 1448", '2 Rabi al-Thani 1448']],
  [
    'maghrib',
    '19:19',
    [
      '7:19 PM',
      '7:19:00 p.m.',
      '7.19 mlm',
      '7:19 PTG',
      '19:19:00',
      '19.19',
      '0.804861111',
    ],
  ],
  ['hijri', '1449-02-02', ['2 Shafar 1449 Hijrah', '2 Sapar 1449 H.']],
  [
    'hijri',
    '1449-03-02',
    ['2 R.Awal 1449', '2 Rab. Awwal 1449', '2 Rabi I 1449'],
  ],
  ['hijri', '1449-04-02', ['2 R. Akhir 1449', "2 Rabi' II 1449"]],
  ['hijri', '1449-05-02', ['2 J.Awal 1449', '2 Jumada I 1449']],
  ['hijri', '1449-06-02', ['2 Jam. Akhir 1449', '2 Jumada II 1449']],
  ['hijri', '1449-08-02', ['2 Syakban 1449']],
  ['hijri', '1449-11-02', ['2 Zulkaeddah 1449']],
  ['imsak', '06:00', ['0.25', '0,25']],
  ['zohor', '12:00', ['0.5', '12 tengahari']],
  ['start', '18:00', ['0.75', '6 ptg', '6PM']],
  ['start', '00:30', ['0.30', '12.30 malam']],
  ['zohor', '12:24', ['12:24 pm', '12.24 tengah hari']],
  ['zohor', '11:52', ['11:52 am', '11:52 tengah hari']],
  ['lat', 3.139, ['3,139', '+3.139', '3.139°', '3.139E+00']],
  ['pages', 1200, ['1,200', '1200.0', '1 200', '1.2E+03']],
  ['dayOfWeek', 5, ['5', 'Jumaat', 'FRI']],
  [
    'updatedAt',
    '2027-03-09T20:15:00+08:00',
    ['9/3/2027 8:15 pm', '2027-03-09T20:15:00', '2027-03-09 20:15:00+0800'],
  ],
  [
    'updatedAt',
    '2027-01-07T00:00:00.000Z',
    ['1799280000000', '1799280000', '2027-01-07T00:00:00.000Z'],
  ],
  [
    'imageUrls',
    ['a, b.jpg', 'c.png'],
    [
      'a, b.jpg | c.png',
      'a, b.jpg; c.png',
      'a, b.jpg\nc.png',
      '["a, b.jpg","c.png"]',
    ],
  ],
])('%s %j as people write it', (field, value, cells) => {
  expect(cells.map(cell => read(field, cell))).toEqual(
    cells.map(() => ({value})),
  );
});

test.each([
  ['date', '3/13/2027', 'month before its day'],
  ['date', '30/2/2027', 'real date'],
  ['date', '9 Mac', 'real date'],
  ['date', '9 Ju 2027', 'real date'],
  ['hijri', '31 Rejab 1448', 'Hijri date'],
  ['hijri', '2 Rabi 1448', 'one of these months: Muharam, Safar'],
  ['hijri', '2027-03-09', 'Hijri date'],
  ['subuh', '6.1', 'with a colon'],
  ['start', '0.25', 'could be 00:25 or, as a fraction of the day, 06:00'],
  ['start', '0.5', 'could be 00:50 or, as a fraction of the day, 12:00'],
  ['subuh', '18:07 am', 'must be a time'],
  ['subuh', '24:00', 'must be a time'],
  ['pages', '1.200', 'whole number'],
  ['lat', 'N/A', 'must be a number'],
  ['updatedAt', '2027-02-30T10:00:00Z', 'real date'],
  ['id', '1.23457E+11', 'garbled'],
  ['answer', '#NAME?', 'broken formula'],
  ['answer', '########', 'garbled'],
  ['answer', 'a\0b', 'control character'],
])('%s %j is refused', (field, cell, fault) => {
  expect(read(field, cell)).toEqual({fault: expect.stringContaining(fault)});
});

test('whatever the app writes as a date or a time reads back the same', () => {
  const two = (max: number) =>
    fc.integer({min: 1, max}).map(value => `${value}`.padStart(2, '0'));
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.nat(3650),
      fc.nat(1439),
      two(12),
      two(30),
      (language, days, minutes, month, day) => {
        const text = dateTextFor(language, false);
        const date = addDays('2025-01-01', days);
        const time = later('00:00', minutes);
        const hijri = `1448-${month}-${day}`;
        expect([
          read('date', text.fullDate(date)),
          read('date', text.shortDate(date)),
          read('subuh', text.time(time)),
          read('subuh', (minutes / 1440).toFixed(9).replace(/(?<=\d)0+$/, '')),
          read('hijri', text.hijri(hijri)),
          read('hijri', `${text.shortHijri(hijri)} 1448`),
        ]).toEqual(
          [date, date, time, time, hijri, hijri].map(value => ({value})),
        );
      },
    ),
    {seed: 1448, numRuns: 500},
  );
});

test('a name or id reads the same whatever space is in it, and prose stays as written', () => {
  for (const space of ['\u00a0', '  ', '\n']) {
    const cell = `Shah${space}Alam`;
    expect(['id', 'name', 'answer'].map(field => read(field, cell))).toEqual([
      {value: 'Shah Alam'},
      {value: 'Shah Alam'},
      {value: cell},
    ]);
  }
});

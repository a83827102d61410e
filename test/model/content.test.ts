import fc from 'fast-check';
import {en} from '../../src/locales/en';
import {ms} from '../../src/locales/ms';
import {dateOf, letterOf} from '../../src/model/contentOrder';
import {readsRightToLeft, runsOf} from '../../src/model/paragraphs';
import {onAir, programmesOn} from '../../src/model/radioSchedule';
import {typedLabelSchema, typedTargetSchema} from '../../src/model/tasbih';
import {programme} from '../fixtures/content';
import {at} from '../fixtures/timetables';
import {always} from '../support/property';

describe('the radio schedule', () => {
  const week = [
    programme('Thursday night', 4, '23:00', '01:00'),
    programme('Friday', 5, '07:00'),
    programme('Saturday night', 6, '23:30', '00:30'),
    programme('Sunday', 7, '06:00', '07:00'),
  ];

  test.each([
    ['2027-01-07 22:59', undefined, 'Thursday night'],
    ['2027-01-07 23:00', 'Thursday night', 'Friday'],
    ['2027-01-08 00:59', 'Thursday night', 'Friday'],
    ['2027-01-08 01:00', undefined, 'Friday'],
    ['2027-01-09 12:00', 'Friday', 'Saturday night'],
    ['2027-01-10 00:15', 'Saturday night', 'Sunday'],
    ['2027-01-10 06:30', 'Sunday', 'Thursday night'],
  ])('at %s has %s on and %s next', (now, current, next) => {
    const air = onAir(week, at(now));
    expect([air.current?.title, air.next.title]).toEqual([current, next]);
  });

  test('takes both 0 and 7 for Sunday', () => {
    expect(
      programmesOn([...week, programme('Dawn', 0, '05:00')], 0).map(
        ({title}) => title,
      ),
    ).toEqual(['Dawn', 'Sunday']);
  });
});

describe('text that mixes Malay and Arabic', () => {
  test('is split where the script changes', () => {
    expect(runsOf('Lafaz (بِسْمِ اللهِ) dibaca').map(({text}) => text)).toEqual([
      'Lafaz (',
      'بِسْمِ اللهِ',
      ') dibaca',
    ]);
  });

  test('loses no character', () => {
    always(
      fc.stringOf(fc.constantFrom(...'ab بِسم(1).')),
      text =>
        runsOf(text)
          .map(run => run.text)
          .join('') === text,
    );
  });

  test.each([
    ['«إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ» (1)', true],
    ['صوم bermaksud menahan diri', false],
    ['Dalil: إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ', false],
    ['123', false],
  ])('%s reads right to left: %s', (text, expected) => {
    expect(readsRightToLeft(runsOf(text))).toBe(expected);
  });
});

test('a timestamp falls on its Malaysian day', () => {
  expect(
    [
      '2027-01-07T17:00:00Z',
      '2027-01-07',
      '2027-01-07T23:00:00',
      at('2027-01-07 00:01'),
    ].map(dateOf),
  ).toEqual(['2027-01-08', '2027-01-07', '2027-01-07', '2027-01-07']);
});

test('a term is filed under its first plain letter', () => {
  expect(
    ['azan', '‘Iddah', 'Ḥaji', '5 waktu'].map(term => letterOf({term})),
  ).toEqual(['A', 'I', 'H', '#']);
});

test('a tasbih target is a whole number from 1 to 9999, and a label up to 40 characters', () => {
  const target = typed => typedTargetSchema.safeParse(typed).data;
  expect(['1', ' 100 ', '1,000', '9999'].map(target)).toEqual([
    1, 100, 1000, 9999,
  ]);
  expect(
    ['0', '10000', 'abc', '', '-3', '1.5', '1e3', '1,5'].filter(target),
  ).toEqual([]);
  expect(
    ['x'.repeat(40), '📿'.repeat(40), 'x'.repeat(41), '  '].map(
      label => typedLabelSchema.safeParse(label).success,
    ),
  ).toEqual([true, true, false, false]);
});

test('Malay and English have the same keys and fill in the same values', () => {
  const shape = words =>
    typeof words === 'string'
      ? (words.match(/{{\w+}}/g)?.sort() ?? [])
      : Object.fromEntries(
          Object.entries(words).map(([key, value]) => [key, shape(value)]),
        );
  expect(shape(en)).toEqual(shape(ms));
});

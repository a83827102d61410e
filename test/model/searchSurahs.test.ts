import fc from 'fast-check';
import inEnglish from 'quran-json/dist/chapters/en/index.json';
import surahs from '../../dev/samples/surahs.json';
import {searchSurahs} from '../../src/model/search/surahSearch';
import {always} from '../support/property';

const numbersFor = query =>
  searchSurahs(surahs, query).map(({number}) => number);

test.each([
  [
    36,
    [
      '36',
      ' 036 ',
      'surah 36',
      'yasin',
      'yaasiin',
      'Ya Sin',
      'yaseen',
      'yassin',
      'يس',
    ],
  ],
  [18, ['al kahfi', 'alkahfi', 'kahf', 'kahfi', 'الكهف', 'سورة الكَهْف']],
  [2, ['baqarah', 'surah baqarah', 'al-baqara', 'bakarah', 'baqoroh', 'بقرة']],
  [1, ['fatihah', 'al fateha']],
  [56, ['waqiah', "al-waqi'ah", 'wakiah']],
  [23, ['mukminun']],
  [89, ['fajar']],
  [94, ['insyirah', 'alam nasyrah']],
  [108, ['kausar', 'kautsar']],
  [114, ['nas', 'annas', 'al-nas']],
])('surah %d comes first for %j', (number, queries) => {
  expect(queries.filter(query => numbersFor(query)[0] !== number)).toEqual([]);
});

test.each([
  ['Malaysian', surahs.map(surah => surah.nameLatin)],
  ['Arabic', surahs.map(surah => surah.nameAr)],
  ['English', inEnglish.map(surah => surah.transliteration)],
])('every surah comes first for its %s spelling', (_, names) => {
  expect(names.map(name => numbersFor(name)[0])).toEqual(
    surahs.map(({number}) => number),
  );
});

test.each([
  '',
  '?',
  '0',
  '115',
  'solat',
  'puasa',
  'zakat',
  'doa',
  'nasi',
  'bola',
  'hukum talak',
])('"%s" finds no surah', query => expect(numbersFor(query)).toEqual([]));

test('a surah stays in the list while its name is typed', () =>
  always(
    fc.constantFrom(...surahs),
    fc.integer({min: 2, max: 12}),
    fc.constantFrom('', 'Surah '),
    (surah, length, lead) =>
      numbersFor(lead + surah.nameLatin.slice(0, length)).includes(
        surah.number,
      ),
  ));

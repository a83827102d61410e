import {readFileSync} from 'node:fs';
import path from 'node:path';
import {openSync} from 'fontkit';
import {sampleRecords, SAMPLES_DIR} from '../../dev/samples';
import {importFilesOf} from '../../dev/samples/importFiles';
import {CONTENT_KINDS} from '../../src/model/content';
import {setUpEditor} from '../support/database';
import {day as publishedDay} from '../server/http/records';

const samples = sampleRecords('2027-01-07');
const {content, quran} = samples;

describe('the sample timetables', () => {
  const days = samples.prayerDays.filter(day => day.zoneCode === 'WLY01');

  test('equal the published times of Kuala Lumpur on 7 January 2027', () => {
    expect(days.find(day => day.date === '2027-01-07')).toMatchObject(
      publishedDay(),
    );
  });

  test('have Ramadan from 8 February to 9 March', () => {
    const ramadan = days.filter(day => day.hijri.startsWith('1448-09'));
    expect([ramadan[0].date, ramadan.at(-1).date]).toEqual([
      '2027-02-08',
      '2027-03-09',
    ]);
  });

  test('run from two months ago to the end of next year', () => {
    expect([days[0].date, days.at(-1).date]).toEqual([
      '2026-11-01',
      '2028-12-31',
    ]);
  });
});

test('a book has as many pages as its record says', () => {
  for (const {pdfUrl, pages} of content.books.ms) {
    const pdf = readFileSync(path.join(SAMPLES_DIR, pdfUrl), 'latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(pages);
  }
});

test('each surah counts the verses that the text has', () => {
  expect(content.surahs.ms.map(surah => surah.verses)).toEqual(
    quran.ar.surahs.map(surah => surah.verses.length),
  );
});

test.each(content.supplications.ms.filter(({source}) => source))(
  'the supplication from $source quotes the text and its translation',
  ({id, arabic, source}) => {
    const [surah, first, last = first] = source.match(/\d+/g).map(Number);
    const passageIn = edition =>
      edition.surahs[surah - 1].verses.slice(first - 1, last).join(' ');
    const {translation} = content.supplications.en.find(en => en.id === id);

    expect(passageIn(quran.ar)).toContain(arabic);
    expect(`${passageIn(quran.en)}.`).toContain(
      translation.replaceAll('\n', ' '),
    );
  },
);

describe('the bundled fonts', () => {
  const missingFrom = (file, texts) => {
    const font = openSync(path.join(__dirname, '../../src/assets/fonts', file));
    return [...new Set(texts.join(''))].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
  };

  // Every character of Tanzil's Uthmani text, version 1.1.
  const TANZIL = `20 621 623 624 625 626 627 628 629 62a 62b 62c 62d 62e 62f 630
    631 632 633 634 635 636 637 638 639 63a 640 641 642 643 644 645 646 647 648
    649 64a 64b 64c 64d 64e 64f 650 651 652 653 654 670 671 6d6 6d7 6d8 6d9 6da
    6db 6dc 6df 6e0 6e2 6e3 6e5 6e6 6e7 6e8 6e9 6ea 6eb 6ec 6ed`
    .split(/\s+/)
    .map(code => String.fromCodePoint(parseInt(code, 16)));

  test.each([
    ["Tanzil's Quran", TANZIL],
    ['the sample Quran', quran.ar.surahs.flatMap(surah => surah.verses)],
    ["the surahs' names", content.surahs.ms.map(surah => surah.nameAr)],
    ['the supplications', content.supplications.ms.map(({arabic}) => arabic)],
  ])('Scheherazade New has every character of %s', (_, texts) => {
    expect(missingFrom('ScheherazadeNew-Regular.ttf', texts)).toEqual([]);
  });

  test('Noto Sans has the letters of transliteration, which Sora lacks', () => {
    const texts = [
      'ĀĪŪḤṢḌṬẒ',
      ...content.supplications.ms.map(({transliteration}) => transliteration),
    ];
    expect(missingFrom('NotoSans-Regular.ttf', texts)).toEqual([]);
    expect(missingFrom('Sora-Regular.ttf', texts)).toContain('ḥ');
  });
});

describe('importing the samples', () => {
  const editor = setUpEditor();
  const importSample = (kind, file, ...options) =>
    editor.does(['import', kind, path.join(SAMPLES_DIR, file), ...options]);

  test('passes every check, and publishes what the stand-in serves', async () => {
    for (const [name, text] of Object.entries(importFilesOf(samples))) {
      await editor.write(name, text);
    }
    await importSample('zones', 'zones.csv');
    await importSample('towns', 'towns.csv');
    await editor.does('import prayer-times prayer-times.csv');
    await editor.does('import mosques mosques.csv');
    await editor.does('import quran quran.ar.xml');
    await editor.does('import quran quran.en.xml --lang en');
    for (const kind of CONTENT_KINDS) {
      await importSample(kind, `${kind}.json`);
      await importSample(kind, `${kind}.en.json`, '--lang', 'en');
    }

    const published = await editor.published();
    const sizesOf = records =>
      [
        records.zones,
        records.towns,
        records.prayerDays,
        records.mosques,
        ...CONTENT_KINDS.flatMap(kind => [
          records.content[kind].ms,
          records.content[kind].en,
        ]),
      ].map(list => list.length);
    expect(sizesOf(published)).toEqual(sizesOf(samples));
    expect(published.quran.ar.surahs).toEqual(quran.ar.surahs);
    expect(published.quran.en).toEqual(quran.en);
  });
});

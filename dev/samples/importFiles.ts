import Papa from 'papaparse';
import type {Published, QuranEdition} from '../../server/src/source';
import {DAY_TIMES} from '../../src/model/prayerDay';

const attribute = (name: string, value?: string): string =>
  value
    ? ` ${name}="${value.replace(/[&<"]/g, sign => `&#${sign.charCodeAt(0)};`)}"`
    : '';

/** An edition in the shape of Tanzil's XML. */
function quranXml({credit, surahs}: QuranEdition, language: string): string {
  const lines = surahs.flatMap(({verses, basmala}, surah) => [
    `<sura index="${surah + 1}">`,
    ...verses.map((text, verse) => {
      const heading = attribute('bismillah', verse === 0 ? basmala : '');
      return `<aya index="${verse + 1}"${attribute('text', text)}${heading}/>`;
    }),
    '</sura>',
  ]);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    `<!--\n# ${language === 'ar' ? 'Source' : 'Translator'}: ${credit}\n-->`,
    '<quran>',
    ...lines,
    '</quran>\n',
  ].join('\n');
}

/** The text of the files that import these timetables, mosques and editions. */
export const importFilesOf = ({
  prayerDays,
  mosques,
  quran,
}: Published): Record<string, string> => ({
  'prayer-times.csv': Papa.unparse(prayerDays, {
    columns: ['zoneCode', 'date', 'hijri', ...DAY_TIMES],
  }),
  'mosques.csv': Papa.unparse(mosques),
  ...Object.fromEntries(
    Object.entries(quran).map(([language, edition]) => [
      `quran.${language}.xml`,
      quranXml(edition, language),
    ]),
  ),
});

import Papa from 'papaparse';
import type {Published} from '../../server/src/source';
import {DAY_TIMES} from '../../src/model/prayerDay';
import {tanzilXml} from './tanzilXml';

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
      tanzilXml(
        edition,
        `# ${language === 'ar' ? 'Source' : 'Translator'}: ${edition.credit}`,
      ),
    ]),
  ),
});

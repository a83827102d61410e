import type {QuranEdition} from '../../server/src/source';
import {readJson} from './files';

interface PackagedSurah {
  id: number;
  verses: {text: string; translation: string}[];
}

const AL_FATIHAH = 1;
const AT_TAUBAH = 9;

/** The quran-json package has no Malay translation, and none is made up. */
export function packagedQuran(): Record<'ar' | 'en', QuranEdition> {
  const surahs = readJson<PackagedSurah[]>(
    require.resolve('quran-json/dist/quran_en.json'),
  );
  const basmala = surahs[0].verses[0].text;
  return {
    ar: {
      credit: 'QuranEnc.com',
      surahs: surahs.map(({id, verses}) => ({
        verses: verses.map(verse => verse.text),
        ...(id !== AL_FATIHAH && id !== AT_TAUBAH && {basmala}),
      })),
    },
    en: {
      credit: 'Saheeh International',
      surahs: surahs.map(({verses}) => ({
        verses: verses.map(verse => verse.translation),
      })),
    },
  };
}

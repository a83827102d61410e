import type {Surah} from '../content';
import {fold} from './fold';

/** Other names by which Malaysians know a surah. */
const OTHER_NAMES: Record<number, string[]> = {
  9: ['Bara’ah'],
  17: ['Bani Israil'],
  40: ['Al-Mu’min'],
  67: ['Tabarak'],
  76: ['Ad-Dahr'],
  78: ['Amma'],
  94: ['Al-Insyirah', 'Asy-Syarh', 'Alam Nasyrah'],
  96: ['Iqra’'],
  99: ['Az-Zilzal'],
  111: ['Al-Lahab', 'Al-Masad'],
};

const THE_WORD_SURAH = /^(?:sura[ht]?\b|سوره)\s*/;
const ARTICLE = /^(?:a(?:l|[dnrstz][hy]?)[\s-]+|ال)(?=.)/;

/** One spelling for each sound, so that Yaa Seen and Yasin become the same. */
const soundOf = (folded: string): string =>
  folded
    .replace(/[^a-z0-9\u0621-\u064a]/g, '')
    .replace(/s[hy]|t[hs]/g, 's')
    .replace(/dz/g, 'z')
    .replace(/([dgkz])h/g, '$1')
    .replace(/q/g, 'k')
    .replace(/oo|w/g, 'u')
    .replace(/[ey]/g, 'i')
    .replace(/o/g, 'a')
    .replace(/k(?=[lmnr])/g, '')
    .replace(/(.)\1+/g, '$1');

/** A name's sound with its article and without. */
const soundsOf = (folded: string): string[] =>
  [folded, folded.replace(ARTICLE, '')].map(soundOf);

/** Endings come and go: Kahf and Kahfi, Baqara and Baqarah, Nisa’ and Nisak. */
const trimmed = (sound: string): string =>
  sound.replace(/(?<=...)(?:i|(?<=a)[hkt])$/, '');

/** From the closest kind of match to the loosest. */
const MATCHES: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => trimmed(name) === trimmed(typed),
  (name, typed) => name.startsWith(typed),
];

/** Surahs by number, name or meaning, best first. The name may be half typed. */
export function searchSurahs(surahs: readonly Surah[], query: string): Surah[] {
  const text = fold(query).trim().replace(THE_WORD_SURAH, '');
  if (/^\d+$/.test(text)) {
    return surahs.filter(surah => surah.number === Number(text));
  }
  const typed = soundsOf(text).filter(Boolean);
  return surahs
    .map(surah => {
      const names = [
        surah.nameLatin,
        surah.nameAr,
        ...(OTHER_NAMES[surah.number] ?? []),
      ]
        .map(fold)
        .flatMap(soundsOf);
      return {
        surah,
        rank: MATCHES.findIndex(matches =>
          names.some(name => typed.some(sound => matches(name, sound))),
        ),
      };
    })
    .filter(({rank}) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({surah}) => surah);
}

import type {Surah} from '../content';
import {fold} from './fold';

/** Other names by which Malaysians know a surah. */
const OTHER_NAMES: Record<number, string[]> = {
  3: ['Al-Imran'],
  9: ['Bara’ah'],
  17: ['Bani Israil'],
  40: ['Al-Mu’min'],
  51: ['Adh-Dhariyat'],
  58: ['Al-Mujadilah'],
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

/** A name's letters, with its article and without. */
const lettersOf = (folded: string): string[] =>
  [folded, folded.replace(ARTICLE, '')]
    .map(name => name.replace(/[^a-z0-9\u0621-\u064a]/g, ''))
    .filter(Boolean);

/** One spelling for each sound, so that Yaaseen and Yasin become the same. */
const soundOf = (letters: string): string =>
  letters
    .replace(/(?<=[dhqrstz])o(?!o)/g, 'a')
    .replace(/s[hy]|t[hs]/g, 's')
    .replace(/dz/g, 'z')
    .replace(/([dgkz])h/g, '$1')
    .replace(/q/g, 'k')
    .replace(/oo|w/g, 'u')
    .replace(/[ey]/g, 'i')
    .replace(/k(?=[lmnr])/g, '')
    .replace(/(.)\1+/g, '$1');

/** Endings come and go: Kahf(i), Baqara(h), Nisa(k), Faj(a)r. */
const stemOf = (sound: string): string =>
  sound.replace(/(?<=[^aiu]{2})i$|(?<=...a)[hkt]$|(?<=..)a(?=r$)/, '');

interface Name {
  letters: string;
  sound: string;
  stem: string;
}

const namesIn = (folded: string): Name[] =>
  lettersOf(folded).map(letters => {
    const sound = soundOf(letters);
    return {letters, sound, stem: stemOf(sound)};
  });

const knownNames = new WeakMap<Surah, Name[]>();

function namesOf(surah: Surah): Name[] {
  const names =
    knownNames.get(surah) ??
    [surah.nameLatin, surah.nameAr, ...(OTHER_NAMES[surah.number] ?? [])]
      .map(fold)
      .flatMap(namesIn);
  knownNames.set(surah, names);
  return names;
}

/** From the closest kind of match to the loosest. */
const MATCHES: ((name: Name, typed: Name) => boolean)[] = [
  (name, typed) => name.letters === typed.letters,
  (name, typed) => name.stem === typed.stem,
  (name, typed) => name.letters.startsWith(typed.letters),
  (name, typed) => typed.sound.length > 4 && name.sound.startsWith(typed.sound),
];

/** Surahs by number or by name, best first. The name may be half typed. */
export function searchSurahs(surahs: readonly Surah[], query: string): Surah[] {
  const folded = fold(query).trim();
  const text = folded.replace(THE_WORD_SURAH, '');
  if (/^\d+$/.test(text)) {
    return surahs.filter(surah => surah.number === Number(text));
  }
  if (text === '') {
    return folded === '' ? [] : [...surahs];
  }
  const typed = namesIn(text);
  const found = MATCHES.flatMap(matches =>
    surahs.filter(surah =>
      namesOf(surah).some(name => typed.some(other => matches(name, other))),
    ),
  );
  return [...new Set(found)];
}

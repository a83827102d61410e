import {APOSTROPHES, fold} from './fold';

/** Folds text, and spells the sounds of Arabic loans one way: qadha as kada. */
export const respell = (text: string): string =>
  fold(text).replaceAll('q', 'k').replaceAll('dh', 'd').replaceAll('sh', 'sy');

const AIN = new RegExp(`(?<=[aiu])[${APOSTROPHES}]`, 'gi');
const LOAN_LETTERS = /[fqz]|[dk]h|s[hy]|wu/i;

/** An apostrophe is left out, or written as k or a: i'tikaf, ka'bah. */
export const readingsOf = (typed: string): string[] => [
  ...new Set(['', 'k', 'a'].map(letter => respell(typed.replace(AIN, letter)))),
];

type Change = [from: RegExp, to: string];

const CHANGES: Change[] = [
  [/kor(?=[^aeiou])/, 'kur'], // korban, qurban
  [/kur(?=[^aeiou])/, 'kor'],
  [/^syo/, 'so'], // sholat
  [/dz|zh/, 'z'], // dzikir
  [/(?<=[aiu])th/, 's'], // kauthar
  [/([abdfjklmnrstwyz])\1(?!n$)/g, '$1'], // tayammum, but not keada-an
  [/(?<=.{4}|sun)ah$/, 'at'], // ibadah, ibadat
  [/(?<=.{4}|sun)at$/, 'ah'],
  [/(?<=^.?[ai])k(?=[dlmnrtwz]...)/, ''], // iktikaf, i'tikaf
];

// In Malay's own words a last k changes the meaning: masa, masak.
const LOAN_CHANGES: Change[] = [
  [/(?<=...[aiu])k$/, ''], // wuduk, wudhu
  [/(?<=...[aiu])$/, 'k'],
];

/** A respelt root, and the other ways in which it may be written. */
export function spellingsOf(root: string, typed: string): string[] {
  const changes = LOAN_LETTERS.test(typed)
    ? [...CHANGES, ...LOAN_CHANGES]
    : CHANGES;
  const spellings = new Set([root]);
  for (const [from, to] of changes) {
    [...spellings].forEach(known => spellings.add(known.replace(from, to)));
  }
  return [...spellings].filter(word => word === root || word.length > 3);
}

const NEAR_VOWELS: Record<string, string> = {
  a: '[aeo]',
  e: '[aei]',
  i: '[ei]',
  o: '[aou]',
  u: '[ou]',
};

/** A pattern for a word spelt by ear: sodaqoh for sedekah, magrib. */
export const patternByEar = (word: string): string =>
  word
    .replace(/(?<=[^aeiou])h|(.)(?=\1)/g, '')
    .replace(/./g, letter =>
      letter in NEAR_VOWELS ? `${NEAR_VOWELS[letter]}{1,2}` : `${letter}+h?`,
    );

import type {Form} from './finder';
import {SHORT_ROOTS, UNAFFIXED_WORDS} from './wordLists';

const isRoot = (text: string): boolean =>
  text.length >= 4 || SHORT_ROOTS.includes(text);

/** Each prefix, with the first letters of a root that it may have swallowed. */
const PREFIXES: [RegExp, string[]][] = [
  [/^(?:[bp]el|(?:mem|di)pel|pembel)(?=ajar)/, ['']],
  [/^(?:(?:mem|di)?per|[bt]er)(?=[aeiou])/, ['', 'r']],
  [/^(?:(?:mem|di)?per|[bt]er|di|ke(?=.*an$))/, ['']],
  [/^[mp]eng(?=[aeiou])/, ['', 'k']],
  [/^[mp]eny(?=[aeiou])/, ['s', 'ny']],
  [/^[mp]en(?=[aeiou])/, ['t', 'n']],
  [/^[mp]em(?=[aeiou])/, ['p', 'm']],
  [/^[mp]e(?:ng|n(?=[cdjstz])|m(?=[bfpv])|(?=[lrwy]))|^[bp]e(?=kerja)/, ['']],
];

/** Malay suffixes depend on the prefix: di-masa-kan, but ke-baik-an. */
function suffixesFor(word: string): RegExp[] {
  if (/^(?:me|di)/.test(word)) {
    return [/(?:kan|i)$/];
  }
  return /^(?:ke|pe)/.test(word) || !word.endsWith('kan')
    ? [/(?:an|ing|ed|(?<=[^aiosu])s)$/]
    : [/an$/, /kan$/];
}

/** What a word's root may be: tulis or nulis, for menuliskannya. */
export function rootsOf(typed: string): string[] {
  const word = typed.replace(/(?<=.{3})nya$/, '');
  if (UNAFFIXED_WORDS.includes(word)) {
    return [word];
  }
  const [prefix, firstLetters] = PREFIXES.find(([start]) =>
    start.test(word),
  ) ?? [/^/, ['']];
  const stems = firstLetters
    .map(letter => word.replace(prefix, letter))
    .filter(isRoot);
  const roots = suffixesFor(word)
    .flatMap(suffix => stems.map(stem => stem.replace(suffix, '')))
    .filter(isRoot);
  return [roots, stems].find(found => found.length > 0) ?? [typed];
}

const NASALS: [firstLetters: string, nasal: string][] = [
  ['bfpv', 'm'],
  ['cdjstz', 'n'],
  ['aeioughk', 'ng'],
];
const SWALLOWED: Record<string, string> = {k: 'ng', p: 'm', s: 'ny', t: 'n'};
const SUFFIXES = 'i?(?:k?an|nya|lah|kah)*';
// After optional groups, \b takes several times as long to compile.
const WORD_END = '(?!\\w)';

function prefixesFor(root: string): string {
  const nasal = NASALS.find(([letters]) => letters.includes(root[0]))?.[1];
  const r = /^(?:r|.er)/.test(root) ? 'r?' : root === 'ajar' ? 'l' : 'r';
  return `di|ke|se|[mp]e(?:${nasal ?? ''}|nge)|(?:[mp]em|di|ke|ber)?[bpt]e${r}`;
}

/** The forms in which a root appears in words: di-tulis-kan and me-nulis. */
export function formsOf(root: string): Form[] {
  if (!isRoot(root)) {
    return [{before: '\\b', core: root, after: '(?:nya)?\\b'}];
  }
  const english = /[aiou]$/.test(root) ? '' : '|e?[sd]|ing';
  const formOf = (prefixes: string, core: string): Form => {
    const lookalikes = UNAFFIXED_WORDS.filter(
      word => word !== root && word.includes(core),
    ).map(word => `(?<!\\b${word})`);
    return {
      before: `\\b${prefixes}`,
      core,
      after: `(?:${SUFFIXES}${english})${WORD_END}${lookalikes.join('')}`,
    };
  };

  const plain = formOf(`(?:${prefixesFor(root)})?`, root);
  return /^[kpst][aeiou]../.test(root)
    ? [plain, formOf('[mp]e', SWALLOWED[root[0]] + root.slice(1))]
    : [plain];
}

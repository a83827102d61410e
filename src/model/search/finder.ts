/** Letters to look for, between two regular expressions. */
export interface Form {
  before: string;
  core: string;
  after: string;
}

/**
 * Without a JIT, a regular expression crawls through megabytes while `indexOf`
 * runs natively. So a finder tries its pattern only where its anchor stands.
 */
export interface Finder {
  anchor: string;
  pattern: RegExp;
}

const COMMONEST_FIRST = 'anieukrtmsdlhgbpyojwcfzvx';
/** A consonant between vowels, which a loan may double: tayamum, tayammum. */
const MAY_DOUBLE = /(?<=[aeiou])([^aeiou])(?=[aeiou])/g;

const rarityOf = (letters: string): number =>
  [...letters, letters[0]].reduce(
    (sum, letter) => sum + 6 + COMMONEST_FIRST.indexOf(letter),
    0,
  );

/** The rarest run of letters that no doubled consonant would break. */
function anchorOf(core: string): string {
  const runs = core
    .replace(MAY_DOUBLE, '$1 $1')
    .split(' ')
    .filter(run => run.length >= 3 && core.length > 4);
  return runs.sort((a, b) => rarityOf(b) - rarityOf(a))[0] ?? core;
}

function patternAt(anchor: string, {before, core, after}: Form): string {
  const start = core.indexOf(anchor);
  const letters = core.replace(MAY_DOUBLE, '$1+').match(/.\+?/g) ?? [];
  const doubled = letters[start].endsWith('+') ? `${anchor[0]}?` : '';
  const head = letters.slice(0, start).join('') + doubled;
  return `(?=${letters.slice(start).join('')}${after})(?<=${before}${head})`;
}

/** As few finders as will find all the forms, since each costs one scan. */
export function findersFor(forms: Form[]): Finder[] {
  const patterns = new Map<string, Set<string>>();
  for (const form of [...forms].sort((a, b) => a.core.length - b.core.length)) {
    const anchor =
      [...patterns.keys()].find(known => form.core.includes(known)) ??
      anchorOf(form.core);
    const choices = patterns.get(anchor) ?? new Set();
    patterns.set(anchor, choices.add(patternAt(anchor, form)));
  }
  return [...patterns].map(([anchor, choices]) => ({
    anchor,
    pattern: new RegExp([...choices].join('|'), 'y'),
  }));
}

/** Where the next match's anchor stands, or -1. */
export function findIn(
  text: string,
  {anchor, pattern}: Finder,
  from: number = 0,
): number {
  let at = text.indexOf(anchor, from);
  while (at >= 0) {
    pattern.lastIndex = at;
    if (pattern.test(text)) {
      break;
    }
    at = text.indexOf(anchor, at + 1);
  }
  return at;
}

export function countIn(text: string, finders: Finder[], most: number): number {
  let count = 0;
  for (let index = 0; index < finders.length; index++) {
    let at = -1;
    while (count < most && (at = findIn(text, finders[index], at + 1)) >= 0) {
      count++;
    }
  }
  return count;
}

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

/** A consonant between vowels, which a loan may double: tayamum, tayammum. */
const MAY_DOUBLE = /(?<=[aeiou])([^aeiou])(?=[aeiou])/g;
const SHORTEST_ANCHOR = 3;
/** Runs of letters that Malay has too often for them to be anchors. */
const EVERYWHERE = `bag bah ber dak dal dan dar den har kan lah lam mak man mem
  meng ngan nya pad pem peng per rang seb tan ter tid yang`;
const COMMONEST_FIRST = 'anieukrtmsdlhgbpyojwcfzvx';

/** About what share of Malay text is this letter. */
const shareOf = (letter: string): number =>
  0.4 / (COMMONEST_FIRST.indexOf(letter) + 2);

/** Any scan costs; each first letter adds a little, and each hit far more. */
const costOf = (anchor: string): number =>
  0.05 +
  shareOf(anchor[0]) +
  300 * [...anchor].reduce((share, letter) => share * shareOf(letter), 1);

/** Runs of letters that no doubled consonant would break. */
function anchorsIn(core: string): string[] {
  const anchors = core
    .replace(MAY_DOUBLE, '$1 $1')
    .split(' ')
    .flatMap(run => [...run].map((_, start) => run.slice(start)))
    .filter(run => run.length >= SHORTEST_ANCHOR && !EVERYWHERE.includes(run));
  return anchors.length > 0 ? anchors : [core];
}

function patternAt(anchor: string, {before, core, after}: Form): string {
  const start = core.indexOf(anchor);
  const letters = core.replace(MAY_DOUBLE, '$1+').match(/.\+?/g) ?? [];
  const doubled = letters[start].endsWith('+') ? `${anchor[0]}?` : '';
  const head = letters.slice(0, start).join('') + doubled;
  return `(?=${letters.slice(start).join('')}${after})(?<=${before}${head})`;
}

/** Few and cheap finders for all the forms, since each costs one scan. */
export function findersFor(forms: Form[]): Finder[] {
  if (forms.length === 0) {
    return [];
  }
  const [{anchor, found}] = anchorsIn(forms[0].core)
    .map(letters => {
      const sharing = forms.filter(({core}) => core.includes(letters));
      const cores = new Set(sharing.map(({core}) => core));
      return {
        anchor: letters,
        found: sharing,
        cost: costOf(letters) / cores.size,
      };
    })
    .sort((a, b) => a.cost - b.cost);
  const patterns = new Set(found.map(form => patternAt(anchor, form)));
  return [
    {anchor, pattern: new RegExp([...patterns].join('|'), 'y')},
    ...findersFor(forms.filter(form => !found.includes(form))),
  ];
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

import {formsOf, rootsOf} from './affixes';
import {findersFor, type Finder} from './finder';
import {APOSTROPHES, fold} from './fold';
import {readingsOf, respell, spellingsOf} from './spelling';
import {FILLER_WORDS, SYNONYMS} from './wordLists';

const MAX_QUERY_LENGTH = 1_000;
const WORD =
  /[a-z0-9][a-z0-9']{0,31}|[\u0621-\u064a\u0671-\u06d3\u0750-\u077f]+/g;
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`);

export interface QueryWord {
  typed: string;
  /** The query ends in this word, so more letters may follow. */
  isOpen: boolean;
}

/** The words that matter in a query, each once. */
export function wordsOf(query: string): QueryWord[] {
  const text = query
    .slice(0, MAX_QUERY_LENGTH)
    .split(APOSTROPHE)
    .map(fold)
    .join("'");
  const all: string[] = text.match(WORD) ?? [];
  const last = all[all.length - 1];
  const telling = all.filter(word => !FILLER_WORDS.includes(word));
  return [...new Set(telling.length > 0 ? telling : all)].map(typed => ({
    typed,
    isOpen: typed === last && text.endsWith(last),
  }));
}

/** What to look for in respelt text. */
export interface WordFinders {
  /** The word as it was typed. */
  exact: Finder[];
  /** Its root or a synonym, with any affixes and in any spelling. */
  related: Finder[];
  /** Longer words that start with it, while it is still being typed. */
  longer: Finder[];
}

const SYNONYM_ROOTS = SYNONYMS.map(words => words.map(respell));

export function findersOf({typed, isOpen}: QueryWord): WordFinders {
  if (!/^\w/.test(typed)) {
    // Arabic joins its article, particles and pronouns to the word.
    const core = typed.replace(/^ال(?=...)/, '');
    const related = findersFor([{before: '', core, after: ''}]);
    return {exact: related, related, longer: []};
  }

  const readings = readingsOf(typed);
  const asTyped = (after: string): Finder[] =>
    findersFor(readings.map(core => ({before: '\\b', core, after})));
  const roots = readings
    .flatMap(rootsOf)
    .flatMap(root => spellingsOf(root, typed));
  const synonyms = SYNONYM_ROOTS.filter(group =>
    [...readings, ...roots].some(word => group.includes(word)),
  ).flat();

  return {
    exact: asTyped('\\b'),
    related: findersFor([
      ...[...new Set([...roots, ...synonyms])].flatMap(formsOf),
      ...readings.map(core => ({before: '\\b', core, after: '\\b'})),
    ]),
    longer: isOpen ? findersFor([{...formsOf(readings[0])[0], after: ''}]) : [],
  };
}

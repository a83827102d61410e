import {formsOf, rootsOf} from './affixes';
import {findersFor, type Finder, type Form} from './finder';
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
  const telling = all.filter(
    word => !FILLER_WORDS.includes(word) && !/^[a-z]$/.test(word),
  );
  return [...new Set(telling.length > 0 ? telling : all)].map(typed => ({
    typed,
    isOpen: typed === last && text.endsWith(last),
  }));
}

/** What to look for in respelt text. Each finds more than the one before. */
export interface WordFinders {
  /** The word as it was typed. */
  exact: Finder[];
  /** Its root, with any affixes and in any spelling. */
  sameRoot: Finder[];
  /** Its synonyms too. */
  related: Finder[];
  /** What it may become too, if it is still being typed. */
  longer: Finder[];
}

const SYNONYM_ROOTS = SYNONYMS.map(words => words.map(respell));

const synonymForms = (isMeant: (synonym: string) => boolean): Form[] =>
  SYNONYM_ROOTS.filter(group => group.some(isMeant))
    .flat()
    .flatMap(formsOf);

export function findersOf({typed, isOpen}: QueryWord): WordFinders {
  if (!/^\w/.test(typed)) {
    // Arabic joins its article, particles and pronouns to the word.
    const core = typed.replace(/^ال(?=...)/, '');
    const exact = findersFor([{before: '', core, after: ''}]);
    return {exact, sameRoot: exact, related: exact, longer: exact};
  }

  const readings = readingsOf(typed);
  const roots = readings
    .flatMap(rootsOf)
    .flatMap(root => spellingsOf(root, typed));
  const exact = readings.map(core => ({before: '\\b', core, after: '\\b'}));
  const sameRoot = [...roots.flatMap(formsOf), ...exact];
  const synonyms = synonymForms(
    synonym => readings.includes(synonym) || roots.includes(synonym),
  );
  const related = [...sameRoot, ...synonyms];

  const [start] = readings;
  const longer = [
    ...spellingsOf(start, typed).map(core => ({
      ...formsOf(core)[0],
      after: '',
    })),
    ...synonymForms(
      synonym =>
        start.length > 5 && synonym !== start && synonym.startsWith(start),
    ),
  ];

  return {
    exact: findersFor(exact),
    sameRoot: findersFor(sameRoot),
    related: findersFor(related),
    longer: isOpen ? findersFor([...related, ...longer]) : [],
  };
}

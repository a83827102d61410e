import {findIn, type Finder} from './finder';
import {findersOf, wordsOf, type QueryWord} from './query';
import {respell} from './spelling';
import {matchWord, type Texts, type WordMatch} from './wordMatch';

export interface TextSearch<T> {
  /** The relevant items, best first. The last word may be half typed. */
  search(query: string): T[];
}

// In a long question, later words are sought only in titles and openings.
const WORDS_SOUGHT_EVERYWHERE = 4;
const OPENING_LENGTH = 600;
const REMEMBERED_WORDS = 200;

const LEAST_SHARE_OF_QUERY = 0.3;
const LEAST_SHARE_OF_BEST = 0.3;
/** A list this short also has room for passing mentions of every word. */
const SHORT_LIST = 10;

const EXCERPT_WORDS = 24;
const EXCERPT_LEAD = 3;

/** Remembers recent words, so that a keystroke costs only the changed one. */
function matcherOf(texts: Texts[]): (word: QueryWord) => WordMatch {
  const recent = new Map<string, WordMatch>();
  return word => {
    const key = word.isOpen ? word.typed : `${word.typed} `;
    const match = recent.get(key) ?? matchWord(texts, word);
    recent.delete(key);
    recent.set(key, match);
    if (recent.size > REMEMBERED_WORDS) {
      recent.delete([...recent.keys()][0]);
    }
    return match;
  };
}

/** There is no index: building one takes longer than a session's scans. */
function prepare(originals: Texts[]): (words: QueryWord[]) => WordMatch[] {
  const texts = originals.map(({title, body}) => ({
    title: respell(title),
    body: respell(body),
  }));
  const everywhere = matcherOf(texts);
  const inOpenings = matcherOf(
    texts.map(({title, body}) => ({
      title,
      body: body.slice(0, OPENING_LENGTH),
    })),
  );
  return words =>
    words.map((word, index) =>
      index < WORDS_SOUGHT_EVERYWHERE ? everywhere(word) : inOpenings(word),
    );
}

function rank<T>(items: readonly T[], matches: WordMatch[]): T[] {
  const results = items.map(item => ({item, score: 0, rarity: 0, words: 0}));
  for (const {rarity, strengths} of matches) {
    for (let index = 0; index < strengths.length; index++) {
      if (strengths[index] > 0) {
        results[index].score += rarity * strengths[index];
        results[index].rarity += rarity;
        results[index].words++;
      }
    }
  }

  // However long a question is, its three rarest words are its subject.
  const subject = matches
    .map(match => match.rarity)
    .sort((a, b) => b - a)
    .slice(0, 3)
    .reduce((sum, rarity) => sum + rarity);
  return results
    .filter(({rarity}) => rarity >= LEAST_SHARE_OF_QUERY * subject)
    .sort((a, b) => b.score - a.score)
    .filter(
      ({score, words}, place, ranked) =>
        score >= LEAST_SHARE_OF_BEST * ranked[0].score ||
        (words === matches.length && place < SHORT_LIST),
    )
    .map(({item}) => item);
}

/** Reads nothing until the first query with a word in it. */
export function createTextSearch<T>(
  items: readonly T[],
  textOf: (item: T) => {title: string; body: string},
): TextSearch<T> {
  let matchAll: ReturnType<typeof prepare> | undefined;
  return {
    search(query) {
      const words = wordsOf(query);
      if (words.length === 0) {
        return [];
      }
      matchAll ??= prepare(items.map(item => textOf(item)));
      return rank(items, matchAll(words));
    },
  };
}

/** A short passage round the query's first match, or the start of the body. */
export function excerpt(body: string, query: string): string {
  const words = body.trim().split(/\s+/);
  const finders = wordsOf(query).map(findersOf);
  // Respelling changes lengths but keeps line breaks, so they count the words.
  const text = finders.length > 0 ? respell(words.join('\n')) : '';
  const firstOf = (some: Finder[]): number | undefined =>
    some
      .map(finder => findIn(text, finder))
      .filter(at => at >= 0)
      .sort((a, b) => a - b)[0];

  const at =
    firstOf(finders.flatMap(({related}) => related)) ??
    firstOf(finders.flatMap(({longer}) => longer)) ??
    0;
  const matched = text.slice(0, at).split('\n').length - 1;
  const start = matched > 2 * EXCERPT_LEAD ? matched - EXCERPT_LEAD : 0;
  const end = start + EXCERPT_WORDS;
  const passage = words.slice(start, end).join(' ');
  return `${start > 0 ? '…' : ''}${passage}${end < words.length ? '…' : ''}`;
}

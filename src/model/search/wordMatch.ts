import {countIn, type Finder} from './finder';
import {findersOf, type QueryWord} from './query';
import {patternByEar, respell} from './spelling';
import {FILLER_WORDS} from './wordLists';

export interface Texts {
  title: string;
  body: string;
}

export interface WordMatch {
  /** The fewer texts have the word, the more it says about them. */
  rarity: number;
  /** How much each text is about the word: 0 where it does not have it. */
  strengths: number[];
}

const HALF_TYPED_SHARE = 0.6;
const MOST_MENTIONS = 8;

/** A title outweighs any body, and a short title a long one. */
const titleStrength = (title: string): number => 1.8 / (1 + title.length / 100);

/** As in BM25: further mentions add ever less, and a long body needs more. */
const bodyStrength = (body: string, mentions: number): number =>
  mentions / (mentions + 0.3 + body.length / 5_000);

const isFound = (strengths: number[]): boolean => strengths.some(Boolean);

function strengthsOf(texts: Texts[], word: QueryWord): number[] {
  const {typed} = word;
  const {exact, sameRoot, related, longer} = findersOf(word);
  const has = (title: string, finders: Finder[]): number =>
    countIn(title, finders, 1);
  const closeness = (title: string): number =>
    has(title, related) &&
    0.7 + 0.25 * has(title, sameRoot) + 0.1 * has(title, exact);
  const inTitles = (shareOf: (title: string) => number): number[] =>
    texts.map(({title}) => {
      const share = shareOf(title);
      return share && share * titleStrength(title);
    });
  const inBodies = (finders: Finder[], among?: number[]): number[] =>
    texts.map(({body}, index) =>
      among?.[index] === 0
        ? 0
        : bodyStrength(body, countIn(body, finders, MOST_MENTIONS)),
    );

  const whole = inTitles(closeness);
  const begun = word.isOpen
    ? inTitles(title => HALF_TYPED_SHARE * has(title, longer))
    : whole;
  // Fillers and a word's first letters are all over the bodies, to no purpose.
  if (
    FILLER_WORDS.includes(typed) ||
    /^[a-z]{1,2}$/.test(typed) ||
    (typed.length === 3 && isFound(begun) && !isFound(whole))
  ) {
    return whole.map((strength, index) => strength || begun[index]);
  }

  const begunInBodies =
    word.isOpen && !isFound(begun) ? inBodies(longer) : undefined;
  const strengths = inBodies(related, begunInBodies).map((inBody, index) =>
    Math.max(whole[index] + inBody, begun[index]),
  );
  const found = [strengths, begunInBodies ?? []].find(isFound);
  if (found || !/^[a-z']{5,}$/.test(typed)) {
    return found ?? strengths;
  }
  const byEar = new RegExp(`\\b${patternByEar(respell(typed))}\\b`);
  return inTitles(title => Number(byEar.test(title)));
}

/** Looks for one word of a query in texts that are already respelt. */
export function matchWord(texts: Texts[], word: QueryWord): WordMatch {
  const strengths = strengthsOf(texts, word);
  const found = strengths.filter(Boolean).length;
  return {rarity: Math.log((texts.length + 2) / (found + 0.5)), strengths};
}

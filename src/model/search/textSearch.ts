import {countIn, findIn, type Finder} from './finder';
import {findersOf, wordsOf, type QueryWord} from './query';
import {patternByEar, respell} from './spelling';

export interface TextSearch<T> {
  search(query: string): T[];
}
export const P = {
  title: 1.5,
  exact: 0.2,
  k: 1.2,
  len: 5000,
  longer: 0.6,
  most: 8,
  cover: 0.3,
  rel: 0.6,
  tlen: 100,
};

export function createTextSearch<T>(
  items: readonly T[],
  textOf: (item: T) => {title: string; body: string},
): TextSearch<T> {
  let titles: string[];
  let bodies: string[];
  const cache = new Map<string, {rarity: number; strengths: number[]}>();
  function match(word: QueryWord) {
    const {exact, related, longer} = findersOf(word);
    const inTitle = (i: number) =>
      (P.title * 1.5 * P.tlen) / (P.tlen + titles[i].length);
    const strength = (finders: Finder[], i: number) => {
      const n = word.typed.length > 2 ? countIn(bodies[i], finders, P.most) : 0;
      return (
        n / (n + P.k * (0.25 + (0.75 * bodies[i].length) / P.len)) +
        (countIn(titles[i], finders, 1) &&
          inTitle(i) + P.exact * countIn(titles[i], exact, 1))
      );
    };
    let strengths = titles.map((_, i) => strength(related, i));
    let found = strengths.filter(Boolean).length;
    if (word.isOpen) {
      strengths = strengths.map((s, i) =>
        Math.max(s, P.longer * strength(longer, i)),
      );
      found ||= strengths.filter(Boolean).length;
    }
    if (!found && word.typed.length > 4) {
      const byEar = new RegExp(`\\b${patternByEar(respell(word.typed))}\\b`);
      strengths = titles.map((t, i) => (byEar.test(t) ? inTitle(i) : 0));
      found = strengths.filter(Boolean).length;
    }
    return {
      rarity: Math.log(1 + (items.length - found + 0.5) / (found + 0.5)),
      strengths,
    };
  }
  return {
    search(query) {
      const words = wordsOf(query);
      if (!words.length) {
        return [];
      }
      titles ??= items.map(item => respell(textOf(item).title));
      bodies ??= items.map(item => respell(textOf(item).body));
      const ms = words.map(w => {
        const key = w.typed + w.isOpen;
        const m = cache.get(key) ?? match(w);
        cache.set(key, m);
        return m;
      });
      const total = ms.reduce((s, m) => s + m.rarity, 0);
      return items
        .map((item, i) => ({
          item,
          score: ms.reduce((s, m) => s + m.rarity * m.strengths[i], 0),
          cover: ms.reduce((s, m) => s + (m.strengths[i] && m.rarity), 0),
        }))
        .filter(r => r.cover >= P.cover * total)
        .sort((a, b) => b.score - a.score)
        .map(r => r.item);
    },
  };
}

export function excerpt(body: string, query: string): string {
  const words = body.trim().split(/\s+/);
  const text = respell(words.join('\n'));
  const places = wordsOf(query)
    .flatMap(w => findersOf(w).related)
    .map(f => findIn(text, f))
    .filter(at => at >= 0);
  const start = places.length
    ? Math.max(0, text.slice(0, Math.min(...places)).split('\n').length - 4)
    : 0;
  return (start ? '… ' : '') + words.slice(start, start + 24).join(' ');
}

/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<T, K>(
  items: readonly T[],
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export interface Headed<T> {
  item: T;
  /** On the first item of each group. */
  heading?: string;
}

/** One flat list, in which each group's items stand together under a heading. */
export const withHeadings = <T>(
  items: readonly T[],
  headingOf: (item: T) => string,
): Headed<T>[] =>
  [...groupBy(items, headingOf)].flatMap(([heading, group]) =>
    group.map((item, index) => (index === 0 ? {item, heading} : {item})),
  );

/** A sorted copy, with each item's key worked out once. */
export const sortBy = <T>(
  items: readonly T[],
  keyOf: (item: T) => string | number,
): T[] =>
  items
    .map(item => ({item, key: keyOf(item)}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({item}) => item);

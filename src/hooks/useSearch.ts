import {useMemo} from 'react';
import {textOf, type Readable} from '../model/contentText';
import {createTextSearch, type TextSearch} from '../model/search/textSearch';

/** A list's search lasts as long as the list, whichever screen made it. */
const searches = new WeakMap<object, TextSearch<Readable>>();

function searchOf<T extends Readable>(items: T[]): TextSearch<T> {
  const search =
    searches.get(items) ?? createTextSearch<Readable>(items, textOf);
  searches.set(items, search);
  return search as TextSearch<T>;
}

/** The matches, best first, or undefined with no query. */
export function useSearch<T extends Readable>(
  items: T[] | undefined,
  query: string,
): T[] | undefined {
  return useMemo(
    () => (items && query.trim() ? searchOf(items).search(query) : undefined),
    [items, query],
  );
}

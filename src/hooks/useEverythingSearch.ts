import {useMemo} from 'react';
import type {Surah} from '../model/content';
import type {Readable} from '../model/contentText';
import {searchSurahs} from '../model/search/surahSearch';
import {useContent} from './useContent';
import {useSearch} from './useSearch';

export type SearchSection =
  'Surahs' | 'Questions' | 'Supplications' | 'Books' | 'Glossary';

export interface SearchGroup {
  section: SearchSection;
  /** Best first. */
  matches: (Surah | Readable)[];
}

interface EverythingSearch {
  groups: SearchGroup[];
  isLoading: boolean;
  isOffline: boolean;
  /** A list could not be fetched, and the phone has no whole copy of it. */
  isIncomplete: boolean;
  refresh(): Promise<unknown>;
}

/** Searches the lists on the phone. What is typed goes nowhere. */
export function useEverythingSearch(query: string): EverythingSearch {
  const surahs = useContent('surahs');
  const qa = useContent('qa');
  const supplications = useContent('supplications');
  const books = useContent('books');
  const glossary = useContent('glossary');
  const lists = [surahs, qa, supplications, books, glossary];

  const groups: SearchGroup[] = [
    {
      section: 'Surahs',
      matches: useMemo(
        () => (query.trim() ? searchSurahs(surahs.items ?? [], query) : []),
        [surahs.items, query],
      ),
    },
    {
      section: 'Supplications',
      matches: useSearch(supplications.items, query) ?? [],
    },
    {section: 'Questions', matches: useSearch(qa.items, query) ?? []},
    {section: 'Glossary', matches: useSearch(glossary.items, query) ?? []},
    {section: 'Books', matches: useSearch(books.items, query) ?? []},
  ];
  return {
    groups: groups.filter(({matches}) => matches.length > 0),
    isLoading: lists.some(list => list.isFetching && !list.isWhole),
    isOffline: lists.some(list => list.isOffline),
    isIncomplete: lists.some(list => list.isOffline && !list.isWhole),
    refresh: () => Promise.all(lists.map(list => list.refresh())),
  };
}

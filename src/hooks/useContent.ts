import {useQuery} from '@tanstack/react-query';
import {useCore} from '../contexts/CoreContext';
import {useSettings} from '../contexts/SettingsContext';
import {
  idOf,
  type ContentKind,
  type ContentRecords,
  type Verse,
} from '../model/content';
import type {List} from '../services/content/library';
import {
  contentResource,
  copyName,
  versesResource,
  type Resource,
} from '../services/content/resources';

export interface ListResult<T> {
  /** Undefined until the cache or the service has given anything. */
  items?: T[];
  isWhole: boolean;
  isFetching: boolean;
  /** The last request failed. */
  isOffline: boolean;
  fetchedAt?: number;
  refresh(): Promise<unknown>;
}

interface ListOptions {
  enabled?: boolean;
  refetchOnMount?: boolean;
}

/** Shows what is cached at once, and then what the service has. */
function useList<T>(
  resource: Resource<T>,
  options?: ListOptions,
): ListResult<T> {
  const {library} = useCore();
  const {language} = useSettings();
  const {data, isError, isFetching, refetch} = useQuery({
    ...options,
    queryKey: [copyName(resource, language)],
    async queryFn({client, queryKey}): Promise<List<T>> {
      const show = (list?: List<T>): List<T> | undefined =>
        client.setQueryData<List<T>>(queryKey, list);
      const known =
        client.getQueryData<List<T>>(queryKey) ??
        show(await library.restore(resource, language, show));
      return library.revalidate(resource, language, known);
    },
  });
  return {
    items: data?.items,
    isWhole: data?.isWhole ?? false,
    isFetching,
    isOffline: isError,
    fetchedAt: data?.fetchedAt,
    refresh: () => refetch({cancelRefetch: false}),
  };
}

export const useContent = <K extends ContentKind>(
  kind: K,
  options?: ListOptions,
): ListResult<ContentRecords[K]> => useList(contentResource(kind), options);

/** The list cut down to one record. A list that was just open is not asked for again. */
export function useContentItem<K extends ContentKind>(
  kind: K,
  id: string,
): ListResult<ContentRecords[K]> {
  const result = useContent(kind, {refetchOnMount: false});
  return {...result, items: result.items?.filter(item => idOf(item) === id)};
}

export const useVerses = (surah: number): ListResult<Verse> =>
  useList(versesResource(surah));

/** Offline is not deleted: only a whole list from a successful fetch can tell. */
export const isConclusive = (result: ListResult<unknown>): boolean =>
  result.isWhole && !result.isOffline && !result.isFetching;

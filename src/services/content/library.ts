import {LANGUAGES, type Language} from '../../model/fields';
import {sortBy} from '../../model/lists';
import type {Clock} from '../../types/device';
import type {Api} from '../api/client';
import type {Downloads} from '../downloads/downloads';
import type {ListCache} from '../storage/listCache';
import {copyName, endpointOf, type Resource} from './resources';

export interface List<T> {
  items: T[];
  /** False for the first rows of a long list, or one with a record unread. */
  isWhole: boolean;
  fetchedAt?: number;
  /** Only when the cache holds this very list, so that it need not come again. */
  etag?: string;
}

export interface Library {
  /**
   * What the phone already has: this language's copy, or else the other's.
   * `onFirstRows` hears of a long list before all of it is read.
   */
  restore<T>(
    resource: Resource<T>,
    language: Language,
    onFirstRows: (list: List<T>) => void,
  ): Promise<List<T> | undefined>;
  /** Asks the service, and caches the answer if it differs from `known`. */
  revalidate<T>(
    resource: Resource<T>,
    language: Language,
    known?: List<T>,
  ): Promise<List<T>>;
}

interface Parts {
  api: Api;
  cache: ListCache;
  downloads: Pick<Downloads, 'readList'>;
  clock: Clock;
}

export function createLibrary({api, cache, downloads, clock}: Parts): Library {
  /** Blanks each address that the app may not load. The record still shows. */
  function refuseAddresses(item: Record<string, unknown>): void {
    for (const [field, value] of Object.entries(item)) {
      if (field.endsWith('Urls')) {
        item[field] = (value as string[]).filter(api.allows);
      } else if (field.endsWith('Url') && !api.allows(value as string)) {
        item[field] = '';
      }
    }
  }

  function parse<T>(
    {schema, idOf, sortKey}: Resource<T>,
    records: unknown[],
  ): List<T> {
    const sound = records.flatMap(
      record => schema.safeParse(record).data ?? [],
    );
    sound.forEach(item => refuseAddresses(item as Record<string, unknown>));
    const items = [...new Map(sound.map(item => [idOf(item), item])).values()];
    return {
      items: sortKey ? sortBy(items, sortKey) : items,
      isWhole: sound.length === records.length,
    };
  }

  async function readCopy<T>(
    resource: Resource<T>,
    language: Language,
    onFirstRows: (list: List<T>) => void,
  ): Promise<List<T> | undefined> {
    const name = copyName(resource, language);
    const head = await cache.readHead(name);
    if (head?.parts.length && head.records.length) {
      onFirstRows({...parse(resource, head.records), isWhole: false});
    }
    const rows = head
      ? [head.records, ...(await cache.readParts(head))]
      : [undefined];
    const isIntact = rows.every(Boolean);
    const downloaded = isIntact ? undefined : await downloads.readList(name);
    if (downloaded || !head) {
      return downloaded && parse(resource, downloaded);
    }
    const list = parse(
      resource,
      rows.flatMap(row => row ?? []),
    );
    return {
      ...list,
      isWhole: list.isWhole && isIntact,
      fetchedAt: head.fetchedAt,
      etag: isIntact ? head.etag : undefined,
    };
  }

  return {
    async restore(resource, language, onFirstRows) {
      const own = await readCopy(resource, language, onFirstRows);
      if (own) {
        return own;
      }
      const [other] = LANGUAGES.filter(each => each !== language);
      const borrowed = await readCopy(resource, other, onFirstRows);
      return borrowed && {...borrowed, isWhole: false, etag: undefined};
    },

    async revalidate(resource, language, known) {
      const reply = await api.get(endpointOf(resource, language), known?.etag);
      const fetchedAt = clock.now();
      if (reply.status === 'unchanged' && known) {
        return {...known, fetchedAt};
      }
      if (
        reply.status === 'missing' &&
        resource.isOptional &&
        !known?.items.length
      ) {
        return {items: [], isWhole: true};
      }
      if (reply.status !== 'fresh') {
        throw new Error(`The service has no ${resource.name}.`);
      }
      const {etag, records} = reply;
      const list = parse(resource, records);
      if (list.items.length === 0 && records.length > 0) {
        throw new Error(`No record of ${resource.name} could be read.`);
      }
      // A service that sends no ETag is compared by content.
      if (
        known?.isWhole &&
        known.etag === etag &&
        (etag || JSON.stringify(known.items) === JSON.stringify(list.items))
      ) {
        return {...known, fetchedAt};
      }
      // Sorted, the first row stored holds the first rows shown. A reply with
      // unread records is kept as it came, so that it never passes for whole.
      cache.write(copyName(resource, language), {
        fetchedAt,
        etag,
        records: list.isWhole ? list.items : records,
      });
      return {...list, fetchedAt, etag};
    },
  };
}

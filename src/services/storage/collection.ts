import {createStore, type Store} from '../store';
import {createQueue} from '../tasks';
import type {Records, Schema} from './records';

/** A change shows at once, and is taken back if it cannot be stored. */
export interface Collection<T> extends Store<T[]> {
  load(): Promise<void>;
  put(item: T): Promise<void>;
  remove(item: T): Promise<void>;
}

/** Each item has its own row, so a damaged one costs no other. */
export function createCollection<T>(
  records: Records,
  prefix: string,
  schema: Schema<T>,
  keyOf: (item: T) => string,
): Collection<T> {
  const {get, set, subscribe} = createStore<T[]>([]);
  const stored = new Map<string, T | undefined>();
  const unwritten: [string, T | undefined][] = [];
  const enqueue = createQueue();

  const publish = (): void =>
    set(
      [...new Map([...stored, ...unwritten]).values()].filter(
        item => item !== undefined,
      ),
    );

  function change(key: string, item: T | undefined): Promise<void> {
    unwritten.push([key, item]);
    publish();
    return enqueue(async () => {
      try {
        await (item ? records.write(key, item) : records.remove([key]));
        stored.set(key, item);
        unwritten.shift();
      } catch (error) {
        unwritten.shift();
        publish();
        throw error;
      }
    });
  }

  return {
    get,
    subscribe,
    load: () =>
      enqueue(async () => {
        const keys = await records.keys(prefix);
        const items = await Promise.all(
          keys.map(key => records.read(key, schema)),
        );
        keys.forEach((key, index) => stored.set(key, items[index]));
        publish();
      }),
    put: item => change(prefix + keyOf(item), item),
    remove: item => change(prefix + keyOf(item), undefined),
  };
}

import {createStore, type Store} from '../store';
import {coalesce} from '../tasks';
import type {Records, Schema} from './records';

export interface SavedValue<T> extends Store<T> {
  load(): Promise<void>;
  /** Takes effect at once, and stays in memory even if the write then fails. */
  save(value: T): Promise<void>;
}

export function createSavedValue<T>(
  records: Records,
  key: string,
  schema: Schema<T>,
  initial: T,
): SavedValue<T> {
  const {get, set, subscribe} = createStore(initial);
  const write = coalesce(() => records.write(key, get()));
  return {
    get,
    subscribe,
    load: async () => set((await records.read(key, schema)) ?? get()),
    save(value) {
      set(value);
      return write();
    },
  };
}

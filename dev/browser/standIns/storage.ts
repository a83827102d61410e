import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {KeyValueStorage} from '../../../src/types/device';

// IndexedDB, as localStorage is too small for real content.
const rows = createStore('serambi', 'rows');

export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, rows)) ?? null,
  setItem: (key, value) => set(key, value, rows),
  multiRemove: doomed => delMany([...doomed], rows),
  getAllKeys: () => keys<string>(rows),
};

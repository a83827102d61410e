const ROW_LIMIT = 2_000_000;

/** AsyncStorage with Android's default limits. */
export function createFakeStorage(initial = {}) {
  const rows = new Map<string, string>(Object.entries(initial));
  const used = () =>
    [...rows.values()].reduce((sum, row) => sum + Buffer.byteLength(row), 0);
  /** A killed app never hears back. */
  const unlessKilled = write =>
    storage.writesUntilKill-- > 0 ? write() : new Promise(() => {});

  const storage = {
    rows,
    used,
    capacity: 6_000_000,
    writesUntilKill: Infinity,
    reads: [],
    writes: [],
    async getItem(key) {
      storage.reads.push(key);
      if (Buffer.byteLength(rows.get(key) ?? '') > ROW_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.get(key) ?? null;
    },
    setItem: async (key, value) =>
      unlessKilled(() => {
        if (
          used() -
            Buffer.byteLength(rows.get(key) ?? '') +
            Buffer.byteLength(value) >
          storage.capacity
        ) {
          throw new Error('database or disk is full');
        }
        storage.writes.push(key);
        rows.set(key, value);
      }),
    multiRemove: async keys =>
      unlessKilled(() => keys.forEach(key => rows.delete(key))),
    getAllKeys: async () => [...rows.keys()],
  };
  return storage;
}

export const row = data => JSON.stringify({version: 1, data});

import type {z} from 'zod';
import type {KeyValueStorage} from '../../types/device';

const FORMAT_VERSION = 1;

export const LIST_PREFIX = 'list:';
export const LIST_PART_PREFIX = 'list-part:';
/**
 * What can be fetched again, in the order in which it makes room. The books and
 * surahs go last, as downloads are opened from their lists.
 */
const EXPENDABLE = [
  /^list-part:(?!books:|surahs:)/,
  /^list:(?!books:|surahs:)/,
  /^list(-part)?:/,
];

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Versioned JSON rows in the phone's storage. */
export interface Records {
  /** Undefined for a row that is missing or damaged. */
  read<T>(key: string, schema: Schema<T>): Promise<T | undefined>;
  /** Drops cached lists if that is what it takes. */
  write(key: string, data: unknown): Promise<void>;
  /** Drops nothing, and rejects when there is no room. */
  writeIfRoom(key: string, data: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

export function createRecords(storage: KeyValueStorage): Records {
  const records: Records = {
    async read(key, schema) {
      try {
        const row = JSON.parse((await storage.getItem(key)) ?? '{}');
        return row.version === FORMAT_VERSION
          ? schema.parse(row.data)
          : undefined;
      } catch {
        return undefined;
      }
    },
    async write(key, data) {
      for (const kind of EXPENDABLE) {
        try {
          return await records.writeIfRoom(key, data);
        } catch {
          const keys = await records.keys('list');
          await records.remove(keys.filter(each => kind.test(each)));
        }
      }
      return records.writeIfRoom(key, data);
    },
    writeIfRoom: (key, data) =>
      storage.setItem(key, JSON.stringify({version: FORMAT_VERSION, data})),
    async remove(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys);
      }
    },
    async keys(prefix) {
      const all = await storage.getAllKeys().catch(() => []);
      return all.filter(key => key.startsWith(prefix));
    },
  };
  return records;
}

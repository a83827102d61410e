import {z} from 'zod';
import {uuid} from '../../model/uuid';
import {createQueue, ignore} from '../tasks';
import {LIST_PART_PREFIX, LIST_PREFIX, type Records} from './records';

/** In characters. A small first row opens a list of any length equally fast. */
const HEAD_SIZE = 100_000;
/** At three bytes a character, still well under Android's 2 MB for a row. */
const PART_SIZE = 500_000;

const partSchema = z.array(z.unknown());
const headSchema = z.object({
  fetchedAt: z.number(),
  etag: z.string().optional(),
  records: partSchema,
  /** The keys of the rows that hold the rest. */
  parts: z.array(z.string()),
});

export type ListHead = z.infer<typeof headSchema>;
export type WholeList = Omit<ListHead, 'parts'>;

/** Fetched lists. A write that finds no room is given up without a word. */
export interface ListCache {
  readHead(name: string): Promise<ListHead | undefined>;
  /** A part that was damaged, or dropped to make room, is undefined. */
  readParts(head: ListHead): Promise<(unknown[] | undefined)[]>;
  write(name: string, list: WholeList): Promise<void>;
}

function split(records: unknown[]): unknown[][] {
  const rows: unknown[][] = [[]];
  let room = HEAD_SIZE;
  for (const record of records) {
    const size = JSON.stringify(record).length;
    if (size > room) {
      rows.push([]);
      room = PART_SIZE;
    }
    rows[rows.length - 1].push(record);
    room -= size;
  }
  return rows;
}

export function createListCache(records: Records): ListCache {
  const enqueue = createQueue();
  const partsPrefix = (name: string): string => `${LIST_PART_PREFIX}${name}:`;

  async function dropParts(name: string, except: string[] = []): Promise<void> {
    const keys = await records.keys(partsPrefix(name));
    await records.remove(keys.filter(key => !except.includes(key)));
  }

  // The head goes last, so a kill midway leaves the earlier list whole.
  async function replace(name: string, list: WholeList): Promise<void> {
    const [first, ...rest] = split(list.records);
    const edition = partsPrefix(name) + uuid();
    const parts = rest.map((_, index) => `${edition}:${index}`);
    try {
      for (const [index, key] of parts.entries()) {
        await records.writeIfRoom(key, rest[index]);
      }
      await records.writeIfRoom(LIST_PREFIX + name, {
        ...list,
        records: first,
        parts,
      });
    } catch (error) {
      await records.remove(parts);
      throw error;
    }
    await dropParts(name, parts);
  }

  return {
    readHead: name => records.read(LIST_PREFIX + name, headSchema),
    async readParts(head) {
      const parts = [];
      // One at a time, so that the screen stays responsive in between.
      for (const key of head.parts) {
        parts.push(await records.read(key, partSchema));
      }
      return parts;
    },
    write: (name, list) =>
      enqueue(() =>
        replace(name, list)
          // There may be room for one copy, though not for two.
          .catch(() => dropParts(name).then(() => replace(name, list)))
          .catch(ignore),
      ),
  };
}

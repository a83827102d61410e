import {groupBy} from '../../../../src/model/lists';
import type {KindRules} from '../../contentKinds';
import type {Draft, Fields} from '../draft';
import {Refusal} from '../problems';
import {placeOf, type Row} from '../table/readTable';
import {figure, quoted} from '../wording';
import {inspectMedia, storeMedia, type MediaFile} from './media';

const AT_ONCE = 4;
const TELL_EVERY = 25;

async function workThrough<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
  tell: (done: string) => void,
): Promise<void> {
  const queue = items.entries();
  const worker = async (): Promise<void> => {
    for (const [at, item] of queue) {
      if (at > 0 && at % TELL_EVERY === 0) {
        tell(`${figure(at)} of ${figure(items.length)}`);
      }
      await work(item);
    }
  };
  await Promise.all(Array.from({length: AT_ONCE}, worker));
}

/** Renames the file, or each of the files, that a media field holds. */
export const mapFiles = (
  value: unknown,
  rename: (name: string) => string,
): unknown =>
  Array.isArray(value) ? value.map(rename) : value && rename(value as string);

/**
 * Puts each file's stored name in place of the name that its row gave, adds
 * `thumbUrl`, and has the draft store the files if it is published.
 */
export async function attachMedia(
  draft: Draft,
  rows: Row<Fields>[],
  {media = {}, thumbOf}: KindRules,
): Promise<void> {
  const {mediaDir, progress} = draft.desk;
  const idOf = (row: Row<Fields>, field: string, name: string): string =>
    [row.folder, field, name].join('\n');
  const namesIn = (row: Row<Fields>, field: string): string[] =>
    [row.record[field] ?? []].flat() as string[];
  const uses = rows.flatMap(row =>
    Object.keys(media).flatMap(field =>
      namesIn(row, field).map(name => ({row, field, name})),
    ),
  );

  const files = new Map<string, MediaFile>();
  await workThrough(
    [...groupBy(uses, ({row, field, name}) => idOf(row, field, name))],
    async ([id, alike]) => {
      const [{row, field, name}] = alike;
      const types = media[field] ?? [];
      try {
        files.set(id, await inspectMedia(row.folder, name, types, mediaDir));
      } catch (error) {
        const rule = Refusal.messageOf(error);
        const message = `${quoted(name)} ${rule}.`;
        for (const use of alike) {
          draft.problems.push({...placeOf(use.row, field), message, rule});
        }
      }
    },
    done => progress(`Checking media file ${done}`),
  );

  for (const row of rows) {
    for (const field of Object.keys(media).filter(name => name in row.record)) {
      const fileOf = (name: string) => files.get(idOf(row, field, name));
      if (field === thumbOf) {
        row.record.thumbUrl = fileOf(namesIn(row, field)[0])?.small?.name;
      }
      row.record[field] = mapFiles(
        row.record[field],
        name => fileOf(name)?.name ?? name,
      );
    }
  }
  draft.beforeSaving = () =>
    workThrough(
      [...files.values()],
      file => storeMedia(file, mediaDir),
      done => progress(`Storing media file ${done}`),
    );
}

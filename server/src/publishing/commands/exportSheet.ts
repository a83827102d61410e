import {existsSync} from 'node:fs';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {ContentKind} from '../../../../src/model/content';
import type {Language} from '../../../../src/model/fields';
import {contentKinds} from '../../contentKinds';
import {listRecords, readConsistently, readRecords} from '../../db/records';
import type {Database} from '../../db/tables';
import type {Desk, Fields} from '../draft';
import {mapFiles} from '../imports/attachMedia';
import {
  contentLayout,
  englishFieldsOf,
  isContentKind,
  layouts,
  type TableKind,
} from '../layouts';
import {Refusal} from '../problems';
import {tableFile} from '../table/writeTable';
import {counted} from '../wording';

const MANY_ROWS = 5_000;

interface Sheet {
  fields: string[];
  records: Fields[];
}

/** A row for every Malay record, so that what is untranslated shows as empty. */
async function englishSheet(db: Database, kind: ContentKind): Promise<Sheet> {
  const {key} = contentKinds[kind];
  const malay: Map<string, Fields> = await readRecords(db, kind);
  const english = await readRecords(db, `${kind}:en`);
  return {
    fields: englishFieldsOf(kind),
    records: [...malay].map(
      ([id, record]) => english.get(id) ?? {[key]: record[key]},
    ),
  };
}

async function sheetOf(db: Database, kind: TableKind): Promise<Sheet> {
  const {schema} = isContentKind(kind)
    ? contentLayout(kind, 'ms')
    : layouts[kind];
  const records = await listRecords(db, kind);
  return {fields: Object.keys(schema.shape), records: records as Fields[]};
}

/** Writes a sheet, and beside it a folder with the media that it names. */
export async function exportSheet(
  {db, mediaDir, progress}: Desk,
  kind: TableKind,
  file: string,
  {lang, overwrite}: {lang?: Language; overwrite?: boolean},
): Promise<string> {
  if (existsSync(file) && !overwrite) {
    throw new Refusal(
      `${file} is there already. Name another file, or add --overwrite.`,
    );
  }
  const {fields, records} = await readConsistently(db, view =>
    isContentKind(kind) && lang === 'en'
      ? englishSheet(view, kind)
      : sheetOf(view, kind),
  );

  const {dir, name: stem} = path.parse(file);
  const folder = `${stem}-media`;
  const media = new Set<string>();
  const mediaFields = (isContentKind(kind) && contentKinds[kind].media) || {};
  for (const field of Object.keys(mediaFields)) {
    for (const record of records) {
      record[field] = mapFiles(record[field], name => {
        media.add(name);
        return `${folder}/${name}`;
      });
    }
  }

  if (records.length > MANY_ROWS || media.size > 0) {
    progress(`Writing ${kind}`);
  }
  const contents = await tableFile(file, fields, records);
  await mkdir(dir, {recursive: true});
  for (const name of media) {
    await cp(path.join(mediaDir, name), path.join(dir, folder, name));
  }
  await writeFile(file, contents);

  if (records.length === 0) {
    return `Nothing is published yet, so ${file} has only the headings.`;
  }
  const withMedia = `, and ${counted(media.size, 'file')} to ${folder} beside it`;
  return `Wrote ${counted(records.length, 'row')} to ${file}${media.size > 0 ? withMedia : ''}.`;
}

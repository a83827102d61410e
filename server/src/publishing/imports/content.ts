import {z} from 'zod';
import {contentSchemas, type ContentKind} from '../../../../src/model/content';
import {contentKinds} from '../../contentKinds';
import {readRestamped} from '../../db/records';
import {changedFields, isSame, type Draft, type Fields} from '../draft';
import {contentLayout, englishFieldsOf} from '../layouts';
import {Refusal} from '../problems';
import {byKey, placeOf, readTable} from '../table/readTable';
import {listed, quoted} from '../wording';
import {attachMedia} from './attachMedia';
import type {ImportOptions} from './options';
import {unifySpelling} from './spelling';

/** `qa-en.csv`, `en.json` or `en/qa.csv` */
const ENGLISH_FILE =
  /[-_. /\\](en|english)\.\w+$|[/\\](en|english)[/\\][^/\\]+$/i;

function malayRecord(
  kind: ContentKind,
  given: Fields,
  before: Fields | undefined,
  now: number,
): Fields {
  const {mayBeEmpty = [], stamp} = contentKinds[kind];
  const shape: z.ZodRawShape = contentSchemas[kind].shape;
  const record = {...before, ...given};
  for (const field of mayBeEmpty) {
    record[field] ??= shape[field] instanceof z.ZodArray ? [] : '';
  }
  if (stamp) {
    const {field, when} = stamp;
    record[field] ??= before?.[field];
    // An exported sheet comes back edited, but with its old time still in it.
    const isStale =
      when === 'changed' &&
      record[field] === before?.[field] &&
      !isSame(before, record);
    if (isStale || record[field] === undefined) {
      record[field] = new Date(now).toISOString();
    }
  }
  return record;
}

/** Only what is English, so that the rest follows later changes to the Malay. */
function englishRecord(
  kind: ContentKind,
  given: Fields,
  malay: Fields,
): Fields | undefined {
  const {key, translated, perLanguage = [], thumbOf = ''} = contentKinds[kind];
  const differing = changedFields(malay, given);
  const own = [
    ...translated,
    ...perLanguage.filter(field => differing.includes(field)),
  ].filter(field => given[field] !== undefined);
  const kept = [key, ...own, ...(own.includes(thumbOf) ? ['thumbUrl'] : [])];
  return own.length > 0
    ? Object.fromEntries(kept.map(field => [field, given[field]]))
    : undefined;
}

export async function importContent(
  draft: Draft,
  kind: ContentKind,
  files: string[],
  options: ImportOptions,
): Promise<void> {
  const {lang = 'ms'} = options;
  if (!options.lang && files.some(file => ENGLISH_FILE.test(file))) {
    throw new Refusal(
      'By its name the file is in English, and it would replace the Malay. Add --lang en, or --lang ms if it is Malay.',
    );
  }
  const rules = contentKinds[kind];
  const rows = await readTable(files, contentLayout(kind, lang), draft);
  await attachMedia(draft, rows, rules);
  const keyed = byKey(rows, record => `${record[rules.key]}`, draft);
  const inMalay: Map<string, Fields> = await draft.read(kind);
  const inEnglish = await draft.read(`${kind}:en`);
  if (rules.groupedBy) {
    unifySpelling(keyed, lang === 'ms' ? inMalay : inEnglish, rules.groupedBy);
  }

  if (lang === 'ms') {
    const stamp = rules.stamp?.field;
    const restamped =
      stamp && (await readRestamped(draft.desk.db, kind, stamp));
    for (const [id, {record}] of keyed) {
      const before = inMalay.get(id);
      // The same sheet, imported again, must not bring its old time back.
      if (before && restamped && restamped.has(`${id} ${record[stamp]}`)) {
        delete record[stamp];
      }
      const after = malayRecord(kind, record, before, draft.desk.now);
      draft.change(kind, id, before, contentSchemas[kind].parse(after));
    }
    return;
  }

  const expected = [...englishFieldsOf(kind), 'thumbUrl', rules.stamp?.field];
  const leftOut = new Set<string>();
  for (const [id, row] of keyed) {
    const malay = inMalay.get(id);
    if (!malay) {
      draft.problems.push({
        ...placeOf(row, rules.key),
        message: `${quoted(id)} has no Malay record. Import the Malay first, under the same ${rules.key}.`,
        rule: 'no Malay',
      });
      continue;
    }
    const before = inEnglish.get(id);
    const after = englishRecord(kind, {...before, ...row.record}, malay);
    draft.change(`${kind}:en`, id, before, after);
    changedFields(malay, row.record)
      .filter(
        name => row.record[name] !== undefined && !expected.includes(name),
      )
      .forEach(name => leftOut.add(`${name} of ${id}`));
  }
  if (leftOut.size > 0) {
    draft.notes.push(
      `Left out ${listed([...leftOut])}: both languages take that from the Malay record.`,
    );
  }
}

import {monthOf, type IsoMonth} from '../../../../src/model/calendar';
import type {Language} from '../../../../src/model/fields';
import type {Collection} from '../../db/tables';
import {checkConsistency} from '../consistency';
import type {Draft} from '../draft';
import {isContentKind, type Kind} from '../layouts';
import {Refusal} from '../problems';
import {zoneKeyOf} from '../timetable';
import {quoted, span} from '../wording';

/** What an editor may call a record. The first name fits no other record. */
function namesOf(collection: Collection, key: string): string[] {
  if (collection !== 'zones' && collection !== 'towns') {
    return [key];
  }
  const [, code, from = '@first', town] = /^(\w+)(@[\d-]+)?(.*)$/s.exec(key)!;
  return [code + from + town, code + town, town.slice(1)].filter(Boolean);
}

function findKey(collection: Collection, keys: string[], id: string): string {
  const found = keys.filter(key =>
    namesOf(collection, key).some(
      name => name.toLowerCase() === id.toLowerCase(),
    ),
  );
  const names = found.map(key => namesOf(collection, key)[0]);
  if (found.length === 1 || names.includes(id)) {
    return found[Math.max(names.indexOf(id), 0)];
  }
  throw new Refusal(
    found.length === 0
      ? `${quoted(id)} is not published in ${collection}. An export shows what is.`
      : `${quoted(id)} could be ${names.map(quoted).join(' or ')}. Name one.`,
  );
}

export async function withdraw(
  draft: Draft,
  kind: Kind,
  ids: string[],
  lang?: Language,
): Promise<void> {
  if (kind === 'prayer-times') {
    throw new Refusal(
      'Times are taken back by the month, such as: recall WLY01 2027-03',
    );
  }
  const isEnglish = isContentKind(kind) && lang === 'en';
  const collection: Collection = isEnglish ? `${kind}:en` : kind;
  const records = await draft.read(collection);
  const keys = new Set(
    ids.map(id => findKey(collection, [...records.keys()], id)),
  );
  for (const key of keys) {
    draft.change(collection, key, records.get(key), undefined);
  }

  if (isContentKind(kind) && !isEnglish) {
    const english = await draft.read(`${kind}:en`);
    for (const key of keys) {
      draft.change(`${kind}:en`, key, english.get(key), undefined);
    }
  }
  if (kind === 'zones') {
    for (const [key, town] of await draft.read('towns')) {
      if (keys.has(zoneKeyOf(town))) {
        draft.change('towns', key, town, undefined);
      }
    }
  }
  await checkConsistency(draft);
}

/** Takes back whole months of the zones named, or of every zone for `ALL`. */
export async function recall(
  draft: Draft,
  zones: string[],
  first: IsoMonth,
  last = first,
): Promise<void> {
  const only = zones.includes('ALL') ? undefined : zones;
  for (const [key, day] of await draft.read('prayer-times', only)) {
    if (first <= monthOf(day.date) && monthOf(day.date) <= last) {
      draft.change('prayer-times', key, day, undefined);
    }
  }
  for (const zone of zones) {
    if (!draft.changes.some(({key}) => !only || key.startsWith(`${zone}/`))) {
      draft.problems.push({
        message: `No times are published for ${only ? zone : 'any zone'} in ${span([first, last])}.`,
      });
    }
  }
  if (draft.problems.length === 0) {
    draft.notes.push(
      'Phones drop these months and their reminders when they next connect. Import the right times as soon as you can.',
    );
  }
}

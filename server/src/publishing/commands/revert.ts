import {sql} from 'kysely';
import {groupBy} from '../../../../src/model/lists';
import type {PrayerDay} from '../../../../src/model/prayerDay';
import type {Collection, Collections, Database} from '../../db/tables';
import {checkConsistency} from '../consistency';
import {isSame, type Change, type Draft} from '../draft';
import {disputedDates, followSetMonths} from '../hijriCalendar';
import {Refusal} from '../problems';
import {byZone} from '../timetable';
import {dateSpans, listed} from '../wording';

async function changesOf(db: Database, id: number): Promise<Change[]> {
  const versions = await db
    .selectFrom('records')
    .select(['collection', 'key', 'data', 'published_in'])
    .where(is => is('published_in', '=', id).or('replaced_in', '=', id))
    .execute();
  const changes = new Map<string, Change>();
  for (const {collection, key, data, published_in} of versions) {
    const change = changes.get(`${collection} ${key}`) ?? {collection, key};
    change[published_in === id ? 'after' : 'before'] = data as object;
    changes.set(`${collection} ${key}`, change);
  }
  return [...changes.values()];
}

async function lastToChange(
  db: Database,
  collection: Collection,
  keys: string[],
): Promise<number> {
  const {rows} = await sql<{id: number}>`
    select max(greatest(published_in, replaced_in)) as id from records
    where collection = ${collection} and key = any(${keys}::text[])`.execute(
    db,
  );
  return rows[0].id;
}

/** A later moon sighting is no obstacle to taking back wrong times, and stays. */
function apartFromSighting(change: Change, current?: object): Change {
  const [before, after, now] = [change.before, change.after, current] as (
    PrayerDay | undefined
  )[];
  return change.collection === 'prayer-times' &&
    after &&
    now &&
    (before ?? after).hijri === after.hijri
    ? {
        ...change,
        before: before && {...before, hijri: now.hijri},
        after: {...after, hijri: now.hijri},
      }
    : change;
}

/** Zones imported since a sighting follow it, and undoing it would not move them. */
async function checkZonesAgree(draft: Draft): Promise<void> {
  const dates = disputedDates((await draft.read('prayer-times')).values());
  if (dates.length > 0) {
    draft.problems.push({
      message: `Zones would disagree on the Hijri dates of ${dateSpans(dates)}. Set the month back with hijri-month instead.`,
    });
  }
}

/** Times that come back must not undo a moon sighting announced meanwhile. */
async function redateRestored(draft: Draft): Promise<void> {
  const setMonths = await draft.read('hijri-months');
  const restored = draft.changes.flatMap(({collection, after}) =>
    collection === 'prayer-times' && after ? [after as PrayerDay] : [],
  );
  for (const days of byZone(restored).values()) {
    followSetMonths(days, setMonths).forEach(({hijri}, at) => {
      days[at].hijri = hijri;
    });
  }
}

/** Puts back what a publication replaced, unless later work would be lost. */
export async function revert(draft: Draft, id: number): Promise<void> {
  const {db} = draft.desk;
  const made = groupBy(await changesOf(db, id), change => change.collection);
  if (made.size === 0) {
    throw new Refusal(`There is no publication ${id}. See: history`);
  }
  for (const [collection, changes] of made) {
    const records = await draft.read(collection);
    const overtaken: string[] = [];
    for (const change of changes) {
      const current = records.get(change.key);
      const {before, after} = apartFromSighting(change, current);
      if (isSame(current, after) || isSame(current, before)) {
        const restored = before as Collections[Collection] | undefined;
        draft.change(collection, change.key, current, restored);
      } else {
        overtaken.push(change.key);
      }
    }
    if (overtaken.length > 0) {
      const later = await lastToChange(db, collection, overtaken);
      draft.problems.push({
        message: `These ${collection} have changed since publication ${id}: ${listed(overtaken.sort(), 3)}. Revert publication ${later} first, or import what is right.`,
      });
    }
  }
  if (draft.problems.length === 0) {
    await redateRestored(draft);
    await checkConsistency(draft);
    if (made.has('hijri-months')) {
      await checkZonesAgree(draft);
    }
  }
}

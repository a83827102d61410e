import {sql} from 'kysely';
import {monthOf} from '../../../src/model/calendar';
import {CONTENT_KINDS} from '../../../src/model/content';
import type {PrayerDay} from '../../../src/model/prayerDay';
import type {Published, Source} from '../source';
import {listRecords, readConsistently, readRecords} from './records';
import type {Collection, Collections, Database} from './tables';

interface Mark {
  id: number;
  /** With the time, since a restored backup uses the later numbers again. */
  version: string;
}

interface Snapshot extends Mark {
  published: Published;
}

async function recalledMonths(
  db: Database,
  days: PrayerDay[],
): Promise<Published['recalledMonths']> {
  const replaced = await db
    .selectFrom('records')
    .select(sql<string>`left(key, -3)`.as('zoneMonth'))
    .distinct()
    .where('collection', '=', 'prayer-times')
    .where('replaced_in', 'is not', null)
    .execute();
  const recalled = new Set(replaced.map(row => row.zoneMonth).sort());
  for (const day of days) {
    recalled.delete(`${day.zoneCode}/${monthOf(day.date)}`);
  }
  return [...recalled].map(zoneMonth => {
    const [zoneCode, month] = zoneMonth.split('/');
    return {zoneCode, month};
  });
}

/** The latest publication, or the one numbered `id`. */
async function markOf(db: Database, id?: number): Promise<Mark> {
  const found = await db
    .selectFrom('publications')
    .select(['id', 'published_at'])
    .$call(query => (id === undefined ? query : query.where('id', '=', id)))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return found
    ? {id: found.id, version: `${found.id}@${found.published_at.getTime()}`}
    : {id: 0, version: '0'};
}

async function changedSince(db: Database, id: number): Promise<Collection[]> {
  const rows = await db
    .selectFrom('records')
    .select('collection')
    .distinct()
    .where(is => is('published_in', '>', id).or('replaced_in', '>', id))
    .execute();
  return rows.map(row => row.collection);
}

async function takeSnapshot(db: Database, last?: Snapshot): Promise<Snapshot> {
  const follows = last && (await markOf(db, last.id)).version === last.version;
  const old = follows ? last.published : undefined;
  const changed = follows ? await changedSince(db, last.id) : [];

  const keep = <Value>(name: Collection, value?: Value): Value | undefined =>
    changed.includes(name) ? undefined : value;
  const list = async <C extends Collection>(
    name: C,
    records?: Collections[C][],
  ): Promise<Collections[C][]> => keep(name, records) ?? listRecords(db, name);

  const content = [];
  for (const kind of CONTENT_KINDS) {
    const before = old?.content[kind];
    const ms = await list(kind, before?.ms);
    const en = await list(`${kind}:en`, before?.en);
    content.push([
      kind,
      before?.ms === ms && before.en === en ? before : {ms, en},
    ]);
  }
  const prayerDays = await list('prayer-times', old?.prayerDays);
  const published = {
    zones: await list('zones', old?.zones),
    towns: await list('towns', old?.towns),
    prayerDays,
    recalledMonths:
      keep('prayer-times', old?.recalledMonths) ??
      (await recalledMonths(db, prayerDays)),
    mosques: await list('mosques', old?.mosques),
    content: Object.fromEntries(content),
    quran:
      keep('quran', old?.quran) ??
      Object.fromEntries(await readRecords(db, 'quran')),
  };
  return {...(await markOf(db)), published};
}

/** A load reads only the collections that changed, and hands back the rest as they were. */
export function postgresSource(db: Database): Source {
  let last: Snapshot | undefined;
  return {
    version: async () => (await markOf(db)).version,
    async load() {
      last = await readConsistently(db, view => takeSnapshot(view, last));
      return last.published;
    },
  };
}

import {sql} from 'kysely';
import {monthOf} from '../../../src/model/calendar';
import {CONTENT_KINDS} from '../../../src/model/content';
import type {PrayerDay} from '../../../src/model/prayerDay';
import type {Published, Source} from '../source';
import {listRecords, readRecords} from './records';
import type {Database} from './tables';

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

async function readPublished(db: Database): Promise<Published> {
  const content = [];
  for (const kind of CONTENT_KINDS) {
    const ms = await listRecords(db, kind);
    const en = await listRecords(db, `${kind}:en`);
    content.push([kind, {ms, en}]);
  }
  const prayerDays = await listRecords(db, 'prayer-times');
  return {
    zones: await listRecords(db, 'zones'),
    towns: await listRecords(db, 'towns'),
    prayerDays,
    recalledMonths: await recalledMonths(db, prayerDays),
    mosques: await listRecords(db, 'mosques'),
    content: Object.fromEntries(content),
    quran: Object.fromEntries(await readRecords(db, 'quran')),
  };
}

export const postgresSource = (db: Database): Source => ({
  async version() {
    const latest = await db
      .selectFrom('publications')
      .select(['id', 'published_at'])
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst();
    // With the time, since a restored backup uses the later numbers again.
    return latest ? `${latest.id}@${latest.published_at.getTime()}` : '0';
  },
  load: () =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(readPublished),
});

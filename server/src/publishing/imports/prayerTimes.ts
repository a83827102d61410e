import type {IsoDate} from '../../../../src/model/calendar';
import {groupBy} from '../../../../src/model/lists';
import type {PrayerDay} from '../../../../src/model/prayerDay';
import type {Draft} from '../draft';
import {followSetMonths} from '../hijriCalendar';
import {layouts} from '../layouts';
import {problemLines, type Problem} from '../problems';
import {byKey, placeOf, readTable, type Row} from '../table/readTable';
import {
  byZone,
  dayKey,
  inDateOrder,
  readLives,
  zoneOn,
  type Lives,
} from '../timetable';
import {dateSpans, lifeText} from '../wording';
import type {ImportOptions} from './options';
import {checkTimes, isAcceptable, solarNoons} from './timeChecks';

function zoneFault(
  day: PrayerDay,
  lives: Lives,
  named = day.zoneCode,
): string | undefined {
  const known = lives.get(day.zoneCode);
  const zone = zoneOn(lives, day);
  if (named !== day.zoneCode) {
    return `it is for ${day.zoneCode}, but --zone says ${named}.`;
  }
  if (!known) {
    return `there is no zone ${day.zoneCode}. Check the code, or import the zones first.`;
  }
  if (!zone) {
    return `${day.zoneCode} does not exist on ${day.date}. There is only ${known.map(lifeText).join(' and ')}.`;
  }
  if (day.zoneValidFrom && day.zoneValidFrom !== zone.validFrom) {
    return `it is for the ${day.zoneCode} that began on ${day.zoneValidFrom}, but ${day.date} belongs to ${lifeText(zone)}.`;
  }
}

/** The files' days, each marked with the life of its zone on that day. */
async function readDays(
  draft: Draft,
  files: string[],
  lives: Lives,
  named?: string,
): Promise<Row<PrayerDay>[]> {
  const rows = await readTable(files, layouts['prayer-times'], draft);
  const zoneless = new Set<string>();
  const placed = rows.filter((row): row is Row<PrayerDay> => {
    const day = Object.assign(row.record, {
      zoneCode: row.record.zoneCode ?? named ?? '',
    });
    if (!day.zoneCode && !row.columns.zoneCode) {
      zoneless.add(row.file);
      return false;
    }
    const message = day.zoneCode
      ? zoneFault(day, lives, named)
      : 'it must not be empty.';
    if (message) {
      const rule = `zone ${day.zoneCode}`;
      draft.problems.push({...placeOf(row, 'zoneCode'), message, rule});
    }
    day.zoneValidFrom = zoneOn(lives, day)?.validFrom;
    return !message;
  });
  for (const file of zoneless) {
    const message =
      'it has no zone column. Say which zone it is for, such as --zone WLY01.';
    draft.problems.push({file, message});
  }
  return [...byKey(placed, dayKey, draft).values()];
}

/** A file with no Dhuha column leaves the published one, while Syuruk stands. */
const withDhuha = (day: PrayerDay, published?: PrayerDay): PrayerDay =>
  !('dhuha' in day) && published?.syuruk === day.syuruk
    ? {...published, ...day}
    : day;

export async function importPrayerTimes(
  draft: Draft,
  files: string[],
  {zone, accept = []}: ImportOptions,
): Promise<void> {
  const lives = await readLives(draft);
  const zones = groupBy(
    await readDays(draft, files, lives, zone),
    row => row.record.zoneCode,
  );
  const stored = await draft.read('prayer-times', [...zones.keys()]);
  const publishedByZone = byZone(stored.values());
  const setMonths = await draft.read('hijri-months');
  const solarNoon = solarNoons();
  const redated = new Set<IsoDate>();
  const doubted = new Set<string>();
  const accepted: Problem[] = [];

  for (const [code, zoneRows] of zones) {
    const rows = new Map(zoneRows.map(row => [row.record.date, row]));
    const before = publishedByZone.get(code) ?? [];
    const published = new Map(before.map(day => [day.date, day]));
    const given = zoneRows.map(({record}) =>
      withDhuha(record, published.get(record.date)),
    );
    const days = followSetMonths(inDateOrder(given), setMonths);
    for (const day of days) {
      draft.change('prayer-times', dayKey(day), published.get(day.date), day);
      if (day.hijri !== rows.get(day.date)?.record.hijri) {
        redated.add(day.date);
      }
    }

    const kept = before.filter(day => !rows.has(day.date));
    const all = inDateOrder([...kept, ...days]);
    const faults = checkTimes(all, published, lives.get(code) ?? [], solarNoon);
    for (const fault of faults) {
      const row = rows.get(fault.day.date);
      const isAccepted = isAcceptable(fault) && accept.includes(code);
      (isAccepted ? accepted : draft.problems).push({
        ...(row && placeOf(row, fault.field)),
        message: `${code} on ${fault.day.date}: ${fault.message}`,
        rule: `${code} ${fault.rule}`,
      });
    }
    if (faults.length > 0 && faults.every(isAcceptable)) {
      doubted.add(code);
    }
  }

  accept.forEach(code => doubted.delete(code));
  if (doubted.size > 0) {
    draft.notes.push(
      `If the authority confirms these times, add --accept ${[...doubted].join(',')} to publish them as they are.`,
    );
  }
  if (draft.problems.length === 0) {
    draft.notes.push(...problemLines(accepted).map(line => `Accepted ${line}`));
  }
  if (redated.size > 0) {
    draft.notes.push(
      `The Hijri dates of ${dateSpans([...redated].sort())} follow the first day set with hijri-month, and not the file.`,
    );
  }
}

import {distanceBetween} from '../../../../src/model/geo';
import {centreOf, lifeKey, type Zone} from '../../../../src/model/zone';
import type {Draft} from '../draft';
import {layouts} from '../layouts';
import {byKey, placeOf, readTable} from '../table/readTable';
import {dayKey, readLives, strandedDays, zoneKeyOf} from '../timetable';
import {dateSpans, lifeText} from '../wording';
import type {ImportOptions} from './options';
import {unifySpelling} from './spelling';

/** About a minute of sun. A centre that moves further is another place. */
const MOST_CENTRE_MOVE_KM = 25;

/** Catches a `validFrom` that was left out, or filled in, by mistake. */
function doubtAbout(
  zone: Zone,
  published: Map<string, Zone>,
): string | undefined {
  const kmFrom = (other: Zone): number =>
    distanceBetween(centreOf(other), centreOf(zone)) / 1000;
  const before = published.get(lifeKey(zone));
  if (before && kmFrom(before) > MOST_CENTRE_MOVE_KM) {
    return `${zone.code}'s centre moves ${Math.round(kmFrom(before))} km. If the code now means another place, give the day of the change as validFrom.`;
  }
  const twin = [...published.values()].find(
    other =>
      other.code === zone.code &&
      other.name === zone.name &&
      kmFrom(other) === 0,
  );
  if (twin && !before) {
    return `${lifeText(twin)} is published already. Another validFrom would make it a new zone, with its own times and towns.`;
  }
}

export async function importZones(
  draft: Draft,
  files: string[],
  {accept = []}: ImportOptions,
): Promise<void> {
  const rows = await readTable(files, layouts.zones, draft);
  const published = await draft.read('zones');
  const keyed = byKey(rows, lifeKey, draft);
  unifySpelling(keyed, published, 'state');
  for (const [key, row] of keyed) {
    const before = published.get(key);
    const zone = {...before, ...row.record};
    const doubt = doubtAbout(zone, published);
    if (zone.validFrom && zone.validTo && zone.validTo < zone.validFrom) {
      draft.problems.push({
        ...placeOf(row, 'validTo'),
        message: `${lifeText(zone)} ends before it begins.`,
      });
    } else if (doubt && !accept.includes(zone.code)) {
      const message = `${doubt} If the row is right, add --accept ${zone.code}.`;
      draft.problems.push({...placeOf(row), message});
    } else {
      draft.change('zones', key, before, zone);
    }
  }
  if (draft.problems.length > 0) {
    return;
  }

  const codes = draft.changes.map(({key}) => key.split('@')[0]);
  for (const [code, lives] of await readLives(draft)) {
    if (lives.length > 1 && codes.includes(code)) {
      draft.notes.push(
        ...lives.map(life => `${lifeText(life)} is ${life.name}.`),
      );
    }
  }
  // Kuching's times must never be served as Sibu's, so they go with the change.
  for (const [code, days] of await strandedDays(draft, codes)) {
    for (const day of days) {
      draft.change('prayer-times', dayKey(day), day, undefined);
    }
    draft.notes.push(
      `${code}'s times for ${dateSpans(days.map(day => day.date))} are recalled, as the zone that they were for ends before then.`,
    );
  }
}

export async function importTowns(
  draft: Draft,
  files: string[],
): Promise<void> {
  const rows = await readTable(files, layouts.towns, draft);
  const lives = await readLives(draft);
  const published = await draft.read('towns');
  const keyed = byKey(rows, town => `${zoneKeyOf(town)}/${town.name}`, draft);
  for (const [key, row] of keyed) {
    const {zoneCode, validFrom} = row.record;
    const zones = lives.get(zoneCode) ?? [];
    if (zones.some(zone => zone.validFrom === validFrom)) {
      draft.change('towns', key, published.get(key), row.record);
      continue;
    }
    const others = zones.map(zone => `${lifeText(zone)} (${zone.name})`);
    draft.problems.push({
      ...placeOf(row, zones.length > 0 ? 'validFrom' : 'zoneCode'),
      message:
        zones.length > 0
          ? `there is no ${zoneCode} ${validFrom ? `from ${validFrom}` : 'without a validFrom'}, only ${others.join(' and ')}. Give that validFrom, or import the town's zone first.`
          : `there is no zone ${zoneCode}. Import the zones first.`,
      rule: 'no zone',
    });
  }
}

export async function importMosques(
  draft: Draft,
  files: string[],
): Promise<void> {
  const rows = await readTable(files, layouts.mosques, draft);
  const published = await draft.read('mosques');
  for (const [id, {record}] of byKey(rows, mosque => mosque.id, draft)) {
    draft.change('mosques', id, published.get(id), record);
  }
}

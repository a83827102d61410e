import {groupBy} from '../../../src/model/lists';
import type {PrayerDay} from '../../../src/model/prayerDay';
import {isInForce, lifeKey, type Zone} from '../../../src/model/zone';
import type {TownRecord} from '../source';
import {closeLives} from '../zoneLives';
import type {Draft} from './draft';

/** The lives of each zone code, each with its last day where it has one. */
export type Lives = Map<string, Zone[]>;

export const dayKey = ({zoneCode, date}: PrayerDay): string =>
  `${zoneCode}/${date}`;

export const zoneKeyOf = ({zoneCode, validFrom}: TownRecord): string =>
  lifeKey({code: zoneCode, validFrom});

export async function readLives(draft: Draft): Promise<Lives> {
  const zones = await draft.read('zones');
  return groupBy(closeLives([...zones.values()]), zone => zone.code);
}

export const inDateOrder = (days: PrayerDay[]): PrayerDay[] =>
  days.sort((a, b) => (a.date < b.date ? -1 : 1));

/** Each zone code's days, in date order. */
export function byZone(days: Iterable<PrayerDay>): Map<string, PrayerDay[]> {
  const zones = groupBy([...days], day => day.zoneCode);
  zones.forEach(inDateOrder);
  return zones;
}

export const zoneOn = (
  lives: Lives,
  {zoneCode, date}: PrayerDay,
): Zone | undefined => lives.get(zoneCode)?.find(life => isInForce(life, date));

/** Days that the draft leaves outside the life that they were published for. */
export async function strandedDays(
  draft: Draft,
  codes: string[],
): Promise<Map<string, PrayerDay[]>> {
  const lives = await readLives(draft);
  const days = await draft.read('prayer-times', codes);
  return byZone(
    [...days.values()].filter(day => {
      const zone = zoneOn(lives, day);
      return !zone || zone.validFrom !== day.zoneValidFrom;
    }),
  );
}

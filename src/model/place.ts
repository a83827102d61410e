import {z} from 'zod';
import {addDays, type IsoDate} from './calendar';
import {distanceBetween, type Position} from './geo';
import type {PrayerDay} from './prayerDay';
import {
  centreOf,
  isInForce,
  lifeKey,
  townSchema,
  zoneSchema,
  type Town,
  type Zone,
  type ZoneLife,
} from './zone';

const SHORT_NAME = 28;
const ANOTHER_PLACE_M = 25_000;

const placeSchema = z.object({
  zone: zoneSchema.omit({towns: true}),
  town: townSchema.optional(),
});
/** A zone that the user chose, with the town where one was picked. */
export type Place = z.infer<typeof placeSchema>;

/**
 * The chosen place, then each successor that the user confirmed for when it
 * ends. Moving over is a matter of the date, so a wrong clock rewrites nothing.
 */
export const placesSchema = z.array(placeSchema);

export const toPlace = (zone: Zone, town?: Town): Place =>
  placeSchema.parse({zone, town});

/** "Kuching · SWK12". With no town, a long zone name is cut to its first districts. */
export function labelOf({zone, town}: Place): string {
  const short =
    zone.name.length > SHORT_NAME
      ? `${zone.name.slice(0, SHORT_NAME).replace(/\s*(\([^)]*|,[^,]*)$/, '')}…`
      : zone.name;
  return `${town?.name ?? short} · ${zone.code}`;
}

export const positionOf = (place: Place): Position =>
  place.town ?? centreOf(place.zone);

export const hasEnded = (life: ZoneLife, date: IsoDate): boolean =>
  life.validTo !== undefined && life.validTo < date;

/** The place in force on a date, or the last one if all have ended. */
export const placeOn = (places: Place[], date: IsoDate): Place | undefined =>
  places.find(place => !hasEnded(place.zone, date)) ?? places.at(-1);

export const belongsTo = (day: PrayerDay, life: ZoneLife): boolean =>
  day.zoneCode === life.code &&
  isInForce(life, day.date) &&
  (day.zoneValidFrom ?? life.validFrom) === life.validFrom;

/** Ends a life on the eve of `date`, unless it is known to end sooner. */
export function endBefore(
  places: Place[],
  life: ZoneLife,
  date: IsoDate,
): Place[] {
  const index = places.findIndex(({zone}) => lifeKey(zone) === lifeKey(life));
  const place = places[index];
  if (!place || hasEnded(place.zone, date)) {
    return places;
  }
  const zone = {...place.zone, validTo: addDays(date, -1)};
  return [...places.slice(0, index), toPlace(zone, place.town)];
}

/**
 * A service with no `validFrom` gives one sign of a reused code: both the name
 * and the centre are another place's.
 */
export const isSameZone = (a: Zone, b: Zone): boolean =>
  lifeKey(a) === lifeKey(b) &&
  (a.name === b.name ||
    distanceBetween(centreOf(a), centreOf(b)) < ANOTHER_PLACE_M);

/** Brings the saved places in line with the zones that the service has today. */
export function reconcile(
  places: Place[],
  zones: Zone[],
  today: IsoDate,
): Place[] {
  for (const [index, place] of places.entries()) {
    const listed = zones.find(zone => isSameZone(zone, place.zone));
    if (listed) {
      // A successor was confirmed for one date, and lapses if that date moves.
      const successors =
        listed.validTo === place.zone.validTo ? places.slice(index + 1) : [];
      return [
        ...places.slice(0, index),
        toPlace(listed, place.town),
        ...successors,
      ];
    }
  }
  const gone = placeOn(places, today)?.zone;
  if (!gone) {
    return places;
  }
  const reusedFrom = zones.find(zone => zone.code === gone.code)?.validFrom;
  const isReused = reusedFrom && reusedFrom > (gone.validFrom ?? '');
  return endBefore(places, gone, isReused ? reusedFrom : today);
}

export interface ZoneChange {
  ending: Place;
  /** The first day that needs another zone. */
  from: IsoDate;
}

/** The published change that the user has yet to answer. */
export function pendingChange(places: Place[]): ZoneChange | undefined {
  const ending = places.at(-1);
  return ending?.zone.validTo
    ? {ending, from: addDays(ending.zone.validTo, 1)}
    : undefined;
}

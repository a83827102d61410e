import KDBush from 'kdbush';
import {
  distanceBetween,
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
  type Position,
} from '../../../../src/model/geo';
import type {Mosque} from '../../../../src/model/mosque';

/** Gives a JSON list, nearest first, with one byte of UTF-8 in each letter. */
export type MosquesNear = (centre: Position, radiusM: number) => string;

export function indexMosques(mosques: Mosque[]): MosquesNear {
  const index = new KDBush(mosques.length, 16);
  mosques.forEach(({lat, lon}) => index.add(lon, lat));
  index.finish();
  // Only the distance differs between replies, so the rest is written once.
  const openings = mosques.map(({id, name, lat, lon}) =>
    Buffer.from(JSON.stringify({id, name, lat, lon, distanceM: 0}))
      .toString('latin1')
      .slice(0, -'0}'.length),
  );

  return (centre, radiusM) => {
    const {lat, lon} = centre;
    // A metre more, so that rounding cannot drop a mosque on the very edge.
    const latSpan = toDegrees((radiusM + 1) / EARTH_RADIUS_M);
    const furthestLat = Math.min(90, Math.abs(lat) + latSpan);
    const lonSpan = latSpan / Math.cos(toRadians(furthestLat));
    const found = index
      .range(lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan)
      .map(at => ({at, metres: distanceBetween(centre, mosques[at])}))
      .filter(({metres}) => metres <= radiusM)
      .sort((a, b) => a.metres - b.metres || a.at - b.at)
      .map(({at, metres}) => `${openings[at]}${Math.round(metres)}}`);
    return `[${found.join(',')}]`;
  };
}

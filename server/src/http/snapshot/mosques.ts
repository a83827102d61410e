import KDBush from 'kdbush';
import {
  distanceBetween,
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
  type Position,
} from '../../../../src/model/geo';
import {MAX_MOSQUE_RADIUS_M, type Mosque} from '../../../../src/model/mosque';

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

  // Plain numbers sort far quicker than records, so each find's distance and
  // place in the table are packed into one, as finely as a double allows.
  const count = mosques.length;
  const stepsPerMetre = 2 ** 52 / count / MAX_MOSQUE_RADIUS_M;
  const ranks = new Float64Array(count);
  const metres = new Float64Array(count);

  return (centre, radiusM) => {
    const {lat, lon} = centre;
    // A metre more, so that rounding cannot drop a mosque on the very edge.
    const latSpan = toDegrees((radiusM + 1) / EARTH_RADIUS_M);
    const furthestLat = Math.min(90, Math.abs(lat) + latSpan);
    const lonSpan = latSpan / Math.cos(toRadians(furthestLat));
    const inBox = index.range(
      lon - lonSpan,
      lat - latSpan,
      lon + lonSpan,
      lat + latSpan,
    );
    let found = 0;
    for (const at of inBox) {
      metres[at] = distanceBetween(centre, mosques[at]);
      if (metres[at] <= radiusM) {
        ranks[found++] = Math.round(metres[at] * stepsPerMetre) * count + at;
      }
    }
    let list = '';
    for (const rank of ranks.subarray(0, found).sort()) {
      const at = rank % count;
      list += `${list && ','}${openings[at]}${Math.round(metres[at])}}`;
    }
    return `[${list}]`;
  };
}

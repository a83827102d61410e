export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Brings an angle into [0, 360). */
export const normaliseDegrees = (degrees: number): number =>
  ((degrees % 360) + 360) % 360;

/** The short way from one bearing to another: positive is to the right. */
export const turnBetween = (from: number, to: number): number =>
  normaliseDegrees(to - from + 180) - 180;

/** Great-circle distance in metres. */
export function distanceBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing, in degrees clockwise from true north. */
export function bearingBetween(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const span = toRadians(to.lon - from.lon);
  const east = Math.sin(span) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(span);
  return normaliseDegrees(toDegrees(Math.atan2(east, north)));
}

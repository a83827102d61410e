import {bearingBetween, distanceBetween, type Position} from './geo';
import type {Mosque, NearbyMosque} from './mosque';

export const RADII_M = [2000, 5000, 10_000];
export const DEFAULT_RADIUS_M = 5000;
/** Rounding to 0.01° moves a position by 787 m at the most. */
const ROUNDING_PAD_M = 800;

const rounded = (degrees: number): number => Math.round(degrees * 100) / 100;

/** What the service is told: a rough position, and a radius that covers for it. */
export const blurredQuery = (
  origin: Position,
  radiusM: number,
): Position & {radius: number} => ({
  lat: rounded(origin.lat),
  lon: rounded(origin.lon),
  radius: radiusM + ROUNDING_PAD_M,
});

/** Measures from the exact position, which stays on the phone. Nearest first. */
export const mosquesWithin = (
  mosques: Mosque[],
  origin: Position,
  radiusM: number,
): NearbyMosque[] =>
  mosques
    .map(mosque => ({...mosque, distanceM: distanceBetween(origin, mosque)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);

const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const directionTo = (
  from: Position,
  to: Position,
): (typeof DIRECTIONS)[number] =>
  DIRECTIONS[Math.round(bearingBetween(from, to) / 45) % DIRECTIONS.length];

/** 950 m, or 1.6 km. */
export function distanceText(metres: number): string {
  const near = Math.round(metres / 10) * 10;
  return near < 1000 ? `${near} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** iOS opens no `geo:` link. */
export function mapsLink(
  {name, lat, lon}: Mosque,
  platform: 'android' | 'ios',
): string {
  // A bare bracket would end the label of a geo: link.
  const label = encodeURIComponent(name)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

import {getPosition} from 'suncalc';
import {bearingBetween, turnBetween, type Position} from './geo';

const KAABA: Position = {lat: 21.4225, lon: 39.8262};
const ALIGNED_WITHIN = 3;
/** Wider than the way in, so that a trembling hand does not tick on and on. */
const ALIGNED_UNTIL = 5;
/** Higher than this, a shadow is too short to go by. */
const MAX_SUN_ALTITUDE = 65;

export const qiblaBearing = (from: Position): number =>
  bearingBetween(from, KAABA);

export const isAligned = (turn: number, wasAligned: boolean): boolean =>
  Math.abs(turn) <= (wasAligned ? ALIGNED_UNTIL : ALIGNED_WITHIN);

/** The angle nearest to `shown` that points at `heading`, past 360° if need be. */
export const unwrap = (shown: number, heading: number): number =>
  shown + turnBetween(shown, heading);

export interface SunGuide {
  azimuth: number;
  /** From the sun to the qibla: positive is to the right. */
  turn: number;
}

/** Where the qibla lies from the sun, while the sun casts a usable shadow. */
export function sunGuide(from: Position, now: number): SunGuide | undefined {
  const {azimuth, altitude} = getPosition(new Date(now), from.lat, from.lon);
  return altitude > 0 && altitude < MAX_SUN_ALTITUDE
    ? {azimuth, turn: turnBetween(azimuth, qiblaBearing(from))}
    : undefined;
}

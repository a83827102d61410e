import type {Position} from './geo';
import {sortBy} from './lists';
import {project, type MapViewport, type Point} from './mapViewport';
import type {Town} from './zone';

export const PIN_RADIUS = 13;
export const LABEL_SIZE = 11;
const MAX_PINS = 20;
/** Only the nearest few may stand aside. The rest get a pin where there is room. */
const NUDGED_PINS = 6;
/** How far a pin may stand from its mosque, and how far round from due outward. */
const NUDGES = [0, 18, 32, 46, 60].flatMap(length =>
  [0, 0.5, -0.5, 1, -1, 1.5, -1.5].map(turn => ({length, turn})),
);
/** The bottom right corner is kept for the map's credit. */
const CREDIT = {halfWidth: 104, halfHeight: 20};
const MAX_TOWN_LABELS = 6;

interface Pin extends Point {
  /** The mosque's place in the list, from 0. */
  index: number;
  /** Where the mosque is, which a crowded pin stands a little way from. */
  spot: Point;
}

interface Label extends Point {
  text: string;
}

interface MapLayout {
  /** The nearest mosques, numbered as in the list. None covers another. */
  pins: Pin[];
  /** Every mosque. */
  dots: Point[];
  /** Radii, in points. */
  rings: number[];
  labels: Label[];
}

interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
}

export function fitRadius(
  centre: Position,
  radiusM: number,
  width: number,
  height: number,
): MapViewport {
  const reach = Math.min(width, height) / 2 - PIN_RADIUS - 2;
  return {centre, width, height, metresPerPoint: radiusM / reach};
}

/** Gives the nearest mosques the first claim on the room, and towns the last. */
export function layOutMap(
  viewport: MapViewport,
  mosques: Position[],
  towns: Town[],
  ringsM: number[],
): MapLayout {
  const middle = project(viewport, viewport.centre);
  const taken: Box[] = [
    {...middle, halfWidth: 7, halfHeight: 7},
    {x: viewport.width, y: viewport.height, ...CREDIT},
  ];
  const claim = (
    {x, y}: Point,
    halfWidth: number,
    halfHeight: number,
  ): boolean => {
    const isFree =
      Math.abs(x - middle.x) + halfWidth <= middle.x &&
      Math.abs(y - middle.y) + halfHeight <= middle.y &&
      taken.every(
        box =>
          Math.abs(box.x - x) >= box.halfWidth + halfWidth ||
          Math.abs(box.y - y) >= box.halfHeight + halfHeight,
      );
    if (isFree) {
      taken.push({x, y, halfWidth, halfHeight});
    }
    return isFree;
  };
  const fits = (label: Label): boolean =>
    claim(label, label.text.length * LABEL_SIZE * 0.33, LABEL_SIZE * 0.7);

  const dots = mosques.map(mosque => project(viewport, mosque));
  const pins = dots.slice(0, MAX_PINS).flatMap((spot, index) => {
    const outward = Math.atan2(spot.y - middle.y, spot.x - middle.x);
    const place = (index < NUDGED_PINS ? NUDGES : NUDGES.slice(0, 1))
      .map(({length, turn}) => ({
        x: spot.x + length * Math.cos(outward + turn),
        y: spot.y + length * Math.sin(outward + turn),
      }))
      .find(point => claim(point, PIN_RADIUS, PIN_RADIUS));
    return place ? [{...place, index, spot}] : [];
  });

  const rings = ringsM.map(metres => metres / viewport.metresPerPoint);
  const ringLabels = rings.map((radius, index) => ({
    text: `${ringsM[index] / 1000} km`,
    x: middle.x + radius * Math.SQRT1_2 + 18,
    y: middle.y - radius * Math.SQRT1_2 - 8,
  }));
  const townLabels = towns.map(town => {
    const {x, y} = project(viewport, town);
    // Above the spot, which is the user's own marker when searching from a town.
    return {text: town.name, x, y: y - 22};
  });

  const labels = [
    ...ringLabels.filter(fits),
    ...sortBy(townLabels, ({x, y}) => Math.hypot(x - middle.x, y - middle.y))
      .filter(fits)
      .slice(0, MAX_TOWN_LABELS),
  ];
  return {pins, dots, rings, labels};
}

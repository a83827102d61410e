import type {Position} from './geo';
import {project, type MapViewport, type Point} from './mapViewport';
import type {Town} from './zone';

export const PIN_RADIUS = 13;
export const LABEL_SIZE = 11;
const MAX_PINS = 20;
const MAX_TOWN_LABELS = 6;

export interface Marker extends Point {
  /** The mosque's place in the list, from 0. */
  index: number;
}

export interface Label extends Point {
  text: string;
}

export interface MapLayout {
  /** Numbered as in the list. None covers another. */
  pins: Marker[];
  /** The mosques with no room for a number. */
  dots: Marker[];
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
  const taken: Box[] = [];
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

  const pins: Marker[] = [];
  const dots: Marker[] = [];
  mosques.forEach((mosque, index) => {
    const marker = {...project(viewport, mosque), index};
    const hasRoom =
      pins.length < MAX_PINS && claim(marker, PIN_RADIUS, PIN_RADIUS);
    (hasRoom ? pins : dots).push(marker);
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
  taken.push({...middle, halfWidth: PIN_RADIUS, halfHeight: PIN_RADIUS});
  const labels = [
    ...ringLabels.filter(fits),
    ...townLabels.filter(fits).slice(0, MAX_TOWN_LABELS),
  ];
  return {pins, dots, rings, labels};
}

import {EARTH_RADIUS_M, toRadians, type Position} from './geo';

export interface Point {
  x: number;
  y: number;
}

/** What a map shows: `centre` is in the middle of `width` × `height` points. */
export interface MapViewport {
  centre: Position;
  width: number;
  height: number;
  metresPerPoint: number;
}

/** Web Mercator, with the whole world spanning 0 to 1 on both axes. */
export function toMercator({lat, lon}: Position): Point {
  const stretched = Math.log(Math.tan(Math.PI / 4 + toRadians(lat) / 2));
  return {x: (lon + 180) / 360, y: 0.5 - stretched / (2 * Math.PI)};
}

/** How many points wide the whole world would be at this scale. */
export const worldSize = ({centre, metresPerPoint}: MapViewport): number =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(centre.lat))) /
  metresPerPoint;

/** Where a position falls, in points from the map's top left corner. */
export function project(viewport: MapViewport, position: Position): Point {
  const size = worldSize(viewport);
  const centre = toMercator(viewport.centre);
  const point = toMercator(position);
  return {
    x: viewport.width / 2 + (point.x - centre.x) * size,
    y: viewport.height / 2 + (point.y - centre.y) * size,
  };
}

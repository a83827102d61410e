import {toDegrees, type Position} from '../../model/geo';
import {
  toMercator,
  worldSize,
  type MapViewport,
  type Point,
} from '../../model/mapViewport';

/** A rectangle in Web Mercator. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Tile extends Area {
  fileName: string;
}

/** There is one zoom level, at which a tile is about 39 km wide. */
export const TILES_ACROSS = 2 ** 10;

export function tilesOver({left, top, right, bottom}: Area): Tile[] {
  const index = (edge: number) => Math.floor(edge * TILES_ACROSS);
  const tiles: Tile[] = [];
  for (let y = index(top); y <= index(bottom); y++) {
    for (let x = index(left); x <= index(right); x++) {
      tiles.push({
        fileName: `${x}-${y}.png`,
        left: x / TILES_ACROSS,
        top: y / TILES_ACROSS,
        right: (x + 1) / TILES_ACROSS,
        bottom: (y + 1) / TILES_ACROSS,
      });
    }
  }
  return tiles;
}

export function areaInView(viewport: MapViewport): Area {
  const {x, y} = toMercator(viewport.centre);
  const across = viewport.width / 2 / worldSize(viewport);
  const down = viewport.height / 2 / worldSize(viewport);
  return {left: x - across, top: y - down, right: x + across, bottom: y + down};
}

export const fromMercator = ({x, y}: Point): Position => ({
  lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
  lon: x * 360 - 180,
});

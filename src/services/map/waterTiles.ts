import bundled from '../../assets/tiles/index.json';
import type {MapViewport} from '../../model/mapViewport';
import {areaInView, tilesOver, type Tile} from './tileGrid';

/** Tiles show only water, so land is the app's own ground and needs no file. */
export const waterTilesIn = (viewport: MapViewport): Tile[] =>
  tilesOver(areaInView(viewport)).filter(({fileName}) =>
    bundled.includes(fileName),
  );

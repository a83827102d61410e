import type {ComponentType} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {worldSize, type MapViewport} from '../../model/mapViewport';
import type {MapViewProps} from '../../types/views';
import {areaInView, type Tile} from './tileGrid';
import {waterTilesIn} from './waterTiles';

function frameOf(tile: Tile, viewport: MapViewport) {
  const view = areaInView(viewport);
  // Neighbours must meet on a whole pixel, or a seam shows in the sea.
  const toPoints = (span: number) =>
    PixelRatio.roundToNearestPixel(span * worldSize(viewport));
  const left = toPoints(tile.left - view.left);
  const top = toPoints(tile.top - view.top);
  return {
    left,
    top,
    width: toPoints(tile.right - view.left) - left,
    height: toPoints(tile.bottom - view.top) - top,
  };
}

/** `uriOf` gives the address of a file in `src/assets/tiles`. */
export function createTileMap(
  uriOf: (fileName: string) => string,
): ComponentType<MapViewProps> {
  return function TileMap({viewport}) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.map]} aria-hidden>
        {waterTilesIn(viewport).map(tile => (
          <Image
            key={tile.fileName}
            source={{uri: uriOf(tile.fileName)}}
            style={[styles.tile, frameOf(tile, viewport)]}
            resizeMode="stretch"
            fadeDuration={0}
          />
        ))}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', pointerEvents: 'none'},
  tile: {position: 'absolute'},
});

import type {ComponentType} from 'react';
import {StyleSheet, useColorScheme, View} from 'react-native';
import type * as Maps from 'react-native-maps';
import type {MapViewport} from '../../../model/mapViewport';
import type {MapViewProps} from '../../../types/views';
import {areaInView, fromMercator, type Area} from '../../map/tileGrid';
import {waterTilesIn} from '../../map/waterTiles';

type Corner = [lat: number, lon: number];

function cornersOf(area: Area): [northEast: Corner, southWest: Corner] {
  const northEast = fromMercator({x: area.right, y: area.top});
  const southWest = fromMercator({x: area.left, y: area.bottom});
  return [
    [northEast.lat, northEast.lon],
    [southWest.lat, southWest.lon],
  ];
}

function regionOf(viewport: MapViewport): Maps.Region {
  const [[north, east], [south, west]] = cornersOf(areaInView(viewport));
  return {
    latitude: viewport.centre.lat,
    longitude: viewport.centre.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function createMapKitView(
  {default: MapKit, Overlay, UrlTile}: typeof Maps,
  uriOf: (fileName: string) => string,
): ComponentType<MapViewProps> {
  return function MapKitView({viewport}) {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const region = regionOf(viewport);
    return (
      <View style={[StyleSheet.absoluteFill, styles.still]} aria-hidden>
        <MapKit
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          region={region}>
          {/* One opaque picture for every place and zoom, so that Apple's map
              has no gap to fill and is never fetched. */}
          <UrlTile
            urlTemplate={uriOf(`ground-${scheme}.png`)}
            shouldReplaceMapContent
          />
          {waterTilesIn(viewport).map(tile => (
            <Overlay
              key={tile.fileName}
              image={{uri: uriOf(tile.fileName)}}
              bounds={cornersOf(tile)}
            />
          ))}
        </MapKit>
      </View>
    );
  };
}

const styles = StyleSheet.create({still: {pointerEvents: 'none'}});

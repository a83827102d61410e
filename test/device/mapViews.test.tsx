import {render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {Image, StyleSheet} from 'react-native';
import {project} from '../../src/model/mapViewport';
import {createMapKitView} from '../../src/services/device/views/mapKitView';
import {createTileMap} from '../../src/services/map/tileMap';

const uriOf = fileName => `tiles/${fileName}`;
const maps = {
  default: ({children}) => children,
  UrlTile: () => null,
  Overlay: () => null,
};
const TileMap = createTileMap(uriOf);
const MapKitView = createMapKitView(maps, uriOf);

const around = (lat, lon, metresPerPoint = 80) => ({
  centre: {lat, lon},
  width: 390,
  height: 280,
  metresPerPoint,
});
const propsOf = type => screen.UNSAFE_queryAllByType(type).map(it => it.props);

function draw(viewport) {
  render(
    <>
      <TileMap viewport={viewport} />
      <MapKitView viewport={viewport} />
    </>,
  );
}

test('George Town is drawn from the tile that holds it', () => {
  draw(around(5.4141, 100.3288, 16));
  expect(propsOf(Image).map(({source}) => source.uri)).toEqual([
    'tiles/797-496.png',
  ]);
});

test('both platforms put each tile where the markers expect it', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  const nearPenang = [
    between(5.2, 5.7),
    between(100.1, 100.4),
    between(14, 90),
  ];
  fc.assert(
    fc.property(...nearPenang, (lat, lon, metresPerPoint) => {
      const viewport = around(lat, lon, metresPerPoint);
      draw(viewport);
      const images = propsOf(Image);
      expect(images.length).toBeGreaterThan(0);
      images.forEach(({source, style}, index) => {
        const {image, bounds} = propsOf(maps.Overlay)[index];
        const {left, top, width, height} = StyleSheet.flatten(style);
        const [northEast, southWest] = bounds.map(corner =>
          project(viewport, {lat: corner[0], lon: corner[1]}),
        );
        const errors = [
          Math.hypot(northEast.x - left - width, northEast.y - top),
          Math.hypot(southWest.x - left, southWest.y - top - height),
        ];
        expect(image).toEqual(source);
        expect(Math.max(...errors)).toBeLessThan(1);
      });
    }),
    {seed: 1, numRuns: 30},
  );
});

test("iOS's region is the viewport", () => {
  const viewport = around(5.4141, 100.3288);
  draw(viewport);
  const [{region}] = propsOf(maps.default);
  const corner = project(viewport, {
    lat: region.latitude - region.latitudeDelta / 2,
    lon: region.longitude + region.longitudeDelta / 2,
  });
  expect([Math.round(corner.x), Math.round(corner.y)]).toEqual([390, 280]);
});

test("far from any tile the map is plain ground, and never Apple's", () => {
  draw(around(21.4225, 39.8262));
  expect([...propsOf(Image), ...propsOf(maps.Overlay)]).toEqual([]);
  expect(propsOf(maps.UrlTile)).toEqual([
    {urlTemplate: 'tiles/ground-light.png', shouldReplaceMapContent: true},
  ]);
});

import {statSync} from 'node:fs';
import sharp from 'sharp';
import listed from '../../src/assets/tiles/index.json';
import {toMercator} from '../../src/model/mapViewport';
import {TILES_ACROSS} from '../../src/services/map/tileGrid';
import {waterTilesIn} from '../../src/services/map/waterTiles';
import {palettes} from '../../src/utils/theme';
import {filesIn, inProject} from './projectFiles';

const FOLDER = 'src/assets/tiles';

async function pixelAt(fileName, across, down) {
  const picture = sharp(inProject(FOLDER, fileName));
  const {width} = await picture.metadata();
  const [left, top] = [across, down].map(share => Math.floor(share * width));
  return picture.extract({left, top, width: 1, height: 1}).raw().toBuffer();
}

async function isWater(centre) {
  const [tile] = waterTilesIn({centre, width: 0, height: 0, metresPerPoint: 1});
  if (!tile) {
    return false;
  }
  const {x, y} = toMercator(centre);
  const [across, down] = [x, y].map(value => (value * TILES_ACROSS) % 1);
  return (await pixelAt(tile.fileName, across, down))[3] > 0;
}

test('the index lists the tiles, which are few and small', () => {
  const files = filesIn(FOLDER, /\.png$/);
  const bytes = files.reduce(
    (sum, file) => sum + statSync(inProject(FOLDER, file)).size,
    0,
  );
  expect(files).toEqual([...listed, 'ground-dark.png', 'ground-light.png']);
  expect(files.length).toBeLessThan(400);
  expect(bytes).toBeLessThan(3_000_000);
});

test.each([
  ['George Town', 5.4141, 100.3288, false],
  ['the Penang Strait', 5.37, 100.34, true],
  ['Kuala Lumpur', 3.139, 101.6869, false],
  ['Kuala Terengganu', 5.3302, 103.1408, false],
  ['the sea 15 km off Kuala Terengganu', 5.38, 103.28, true],
  ['Kota Kinabalu', 5.9749, 116.0724, false],
  ['the sea off Miri', 4.42, 113.9, true],
  ['Singapore, across the strait', 1.4, 103.8, false],
])('%s at %f, %f is water: %s', async (_place, lat, lon, expected) => {
  expect(await isWater({lat, lon})).toBe(expected);
});

test.each(['light', 'dark'])("iOS's %s ground is the theme's", async scheme => {
  const pixel = await pixelAt(`ground-${scheme}.png`, 0, 0);
  expect(`#${pixel.toString('hex')}`.toUpperCase()).toBe(
    `${palettes[scheme].surface}FF`,
  );
});

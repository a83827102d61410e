import fc from 'fast-check';
import {distanceBetween} from '../../src/model/geo';
import {fitRadius, layOutMap, PIN_RADIUS} from '../../src/model/mapLayout';
import {
  blurredQuery,
  directionTo,
  distanceText,
  mapsLink,
  mosquesWithin,
  RADII_M,
} from '../../src/model/mosqueSearch';
import {always, inMalaysia, nearby} from '../support/property';

const radius = fc.constantFrom(...RADII_M);
const crowd = fc.array(nearby, {minLength: 300, maxLength: 300});
const around = (origin, offsets) =>
  offsets.map(({lat, lon}, index) => ({
    id: `m${index}`,
    name: 'Masjid',
    lat: origin.lat + lat,
    lon: origin.lon + lon,
  }));

test('a search from a rounded position finds just what an exact one would', () => {
  always(inMalaysia, radius, crowd, (origin, radiusM, offsets) => {
    const all = around(origin, offsets);
    const query = blurredQuery(origin, radiusM);
    const answered = all.filter(
      mosque => distanceBetween(query, mosque) <= query.radius,
    );
    expect(`${query.lat} ${query.lon}`).toMatch(
      /^\d+(\.\d\d?)? \d+(\.\d\d?)?$/,
    );
    expect(mosquesWithin(answered, origin, radiusM).map(({id}) => id)).toEqual(
      mosquesWithin(all, origin, radiusM).map(({id}) => id),
    );
  });
});

test('in a crowd of 300, pins stay on the map, clear of each other, and every mosque has a dot', () => {
  always(inMalaysia, radius, crowd, (origin, radiusM, offsets) => {
    const mosques = mosquesWithin(around(origin, offsets), origin, radiusM);
    const {pins, dots, rings} = layOutMap(
      fitRadius(origin, radiusM, 320, 290),
      mosques,
      [],
      [radiusM],
    );
    return (
      dots.length === mosques.length &&
      dots.every(({x, y}) => Math.hypot(x - 160, y - 145) <= rings[0] + 0.5) &&
      (mosques.length === 0 || pins[0].index === 0) &&
      pins.every(
        pin =>
          pin.spot === dots[pin.index] &&
          pin.y >= PIN_RADIUS &&
          pin.y <= 290 - PIN_RADIUS &&
          pins.every(
            other =>
              other === pin ||
              Math.hypot(other.x - pin.x, other.y - pin.y) >= 2 * PIN_RADIUS,
          ),
      )
    );
  });
});

test('distances and directions read as people say them', () => {
  expect([948, 996, 1620].map(distanceText)).toEqual([
    '950 m',
    '1.0 km',
    '1.6 km',
  ]);
  expect(
    [
      {lat: 3.1, lon: 100.99},
      {lat: 2.9, lon: 101.1},
    ].map(to => directionTo({lat: 3, lon: 101}, to)),
  ).toEqual(['n', 'se']);
});

test('a name stays text in a map link', () => {
  const mosque = {name: 'Surau (A&B) #2', lat: 3.1, lon: 101.6};
  expect(mapsLink(mosque, 'android')).toBe(
    'geo:3.1,101.6?q=3.1,101.6(Surau%20%28A%26B%29%20%232)',
  );
  expect(new URL(mapsLink(mosque, 'ios')).searchParams.get('q')).toBe(
    mosque.name,
  );
});

import fc from 'fast-check';
import {undatedRecords} from '../../../dev/samples';
import {distanceBetween} from '../../../src/model/geo';
import {setUpService} from './support';

const serve = setUpService();

test('the nearest come first, with metres, and no cache may keep the search', async () => {
  const national = {
    id: 'n',
    name: 'Masjid Negara مسجد نݢارا',
    lat: 3.1419,
    lon: 101.6917,
  };
  const jamek = {id: 'j', name: 'Masjid "Jamek"', lat: 3.1489, lon: 101.6956};
  const putra = {id: 'p', name: 'Masjid Putra', lat: 2.9361, lon: 101.6891};
  const service = await serve({mosques: [putra, jamek, national]});
  const reply = await service.get(
    '/mosques?lat=3.139&lon=101.6869&radius=5000',
  );
  expect(reply.json).toEqual([
    {...national, distanceM: 623},
    {...jamek, distanceM: 1465},
  ]);
  expect(reply.headers['cache-control']).toBe('no-store');
});

test('with none published, or none near, the list is empty', async () => {
  const service = await serve();
  expect(await service.json('/mosques?lat=3&lon=101&radius=25000')).toEqual([]);
  await service.publish({mosques: [{id: 'a', name: 'A', lat: 3, lon: 101}]});
  expect(await service.json('/mosques?lat=90&lon=-180&radius=25000')).toEqual(
    [],
  );
});

test('any search equals measuring every mosque, even with one on the very edge', async () => {
  const {towns, mosques} = undatedRecords();
  const service = await serve({mosques});
  const place = fc.nat(towns.length - 1).map(index => towns[index]);
  const reach = fc.integer({min: 1, max: 25_000});
  await fc.assert(
    fc.asyncProperty(
      place,
      reach,
      fc.boolean(),
      async (town, most, isOnEdge) => {
        const within = mosques
          .map(mosque => ({mosque, metres: distanceBetween(town, mosque)}))
          .filter(({metres}) => metres <= most)
          .sort((a, b) => a.metres - b.metres);
        const radius = (isOnEdge && within[within.length - 1]?.metres) || most;
        expect(
          await service.json(
            `/mosques?lat=${town.lat}&lon=${town.lon}&radius=${radius}`,
          ),
        ).toEqual(
          within.map(({mosque, metres}) => ({
            ...mosque,
            distanceM: Math.round(metres),
          })),
        );
      },
    ),
    {seed: 1448, numRuns: 100},
  );
});

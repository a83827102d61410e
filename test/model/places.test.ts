import fc from 'fast-check';
import {undatedRecords} from '../../dev/samples';
import {distanceBetween, turnBetween} from '../../src/model/geo';
import {labelOf} from '../../src/model/place';
import {createPlaceSearch} from '../../src/model/placeSearch';
import {isAligned, qiblaBearing, sunGuide, unwrap} from '../../src/model/qibla';
import {centreOf} from '../../src/model/zone';
import {proposeSuccessor, proposeZones} from '../../src/model/zoneProposal';
import {at} from '../fixtures/timetables';
import {oldKuching} from '../fixtures/zones';
import {always, inMalaysia} from '../support/property';

const {zones: bareZones, towns} = undatedRecords();
const zones = bareZones.map(zone => ({
  ...zone,
  towns: towns.filter(town => town.zoneCode === zone.code),
}));

describe('searching for a place', () => {
  const search = createPlaceSearch(zones);

  test.each([
    ['shah alam', 'SGR03'],
    ['  SHAHALAM ', 'SGR03'],
    ['KL', 'WLY01'],
    ['K.L.', 'WLY01'],
    ['jb', 'JHR02'],
    ['Penang', 'PNG01'],
    ['georgetown', 'PNG01'],
    ['kampung gajah', 'PRK05'],
    ['Kg. Gajah', 'PRK05'],
    ['sg petani', 'KDH02'],
    ['sungai siput', 'PRK02'],
    ['kota baru', 'KTN01'],
    ['johor bharu', 'JHR02'],
    ['johor bah', 'JHR02'],
    ['sbh07', 'SBH07'],
    ['SGR 3', 'SGR03'],
    ['kajang, selangor', 'SGR04'],
    ['kuching', 'SWK12'],
    ['ulu langat', 'SGR04'],
    ['malacca', 'MLK01'],
    ['bakelalan', 'SWK01'],
    ['klang', 'SGR08'],
  ])('"%s" finds %s first', (query, code) => {
    expect(search(query)[0].zone.code).toBe(code);
  });

  test('a state gives its zones first', () => {
    expect(
      search('selangor')
        .slice(0, 9)
        .map(({zone, town}) => town ?? zone.code),
    ).toEqual(
      zones.filter(zone => zone.state === 'Selangor').map(zone => zone.code),
    );
  });

  test('every town is found by its own name', () => {
    expect(
      towns.filter(
        town => !search(town.name).some(place => place.town === town),
      ),
    ).toEqual([]);
  });

  test('nonsense finds nothing, and no text breaks it', () => {
    expect(['zzzz', '(', 'constructor', ''].flatMap(search)).toEqual([]);
    always(fc.fullUnicodeString(), query => Array.isArray(search(query)));
  });
});

describe('proposing a zone', () => {
  const taiping = {lat: 4.85, lon: 100.7333};

  test('takes the nearest town, and offers two more zones', () => {
    expect(proposeZones(zones, {lat: 2.9264, lon: 101.6964})[0]).toMatchObject({
      zone: {code: 'WLY01'},
      town: {name: 'Putrajaya'},
    });
    const codes = proposeZones(zones, taiping).map(({zone}) => zone.code);
    expect([codes[0], new Set(codes).size]).toEqual(['PRK06', 3]);
  });

  test('proposes nothing for Makkah', () => {
    expect(proposeZones(zones, {lat: 21.3891, lon: 39.8579})).toEqual([]);
  });

  test('with no towns, is the nearest centre within 75 km', () => {
    expect(proposeZones(bareZones, taiping)[0].zone.code).toBe('PRK07');
    always(inMalaysia, position => {
      const least = Math.min(
        ...bareZones.map(zone => distanceBetween(position, centreOf(zone))),
      );
      return (
        proposeZones(bareZones, position)[0]?.distanceM ===
        (least <= 75_000 ? least : undefined)
      );
    });
  });

  test('follows a saved town into its new zone, and names no town that was not saved', () => {
    expect(
      proposeSuccessor(zones, {zone: oldKuching, town: oldKuching.towns[0]}),
    ).toMatchObject({zone: {code: 'SWK12'}, town: {name: 'Kuching'}});
    expect(labelOf(proposeSuccessor(zones, {zone: oldKuching}))).toBe(
      'Siburan, Padawan, Bau… · SWK12',
    );
  });
});

describe('the qibla', () => {
  const kualaLumpur = {lat: 3.139, lon: 101.6869};

  test('is 292.54° from Kuala Lumpur and 290.62° from Kota Kinabalu', () => {
    expect(qiblaBearing(kualaLumpur)).toBeCloseTo(292.54, 2);
    expect(qiblaBearing({lat: 5.9804, lon: 116.0735})).toBeCloseTo(290.62, 2);
  });

  test('is turned to the short way round', () => {
    expect([unwrap(359, 1), unwrap(1, 359), turnBetween(10, 292)]).toEqual([
      361, -1, -78,
    ]);
    always(
      fc.integer({min: -2000, max: 2000}),
      fc.nat(359),
      (shown, heading) => {
        const next = unwrap(shown, heading);
        return Math.abs(next - shown) <= 180 && (next - heading) % 360 === 0;
      },
    );
  });

  test('stays aligned through a tremble', () => {
    expect([
      isAligned(4, false),
      isAligned(-3, false),
      isAligned(4, true),
      isAligned(6, true),
    ]).toEqual([false, true, true, false]);
  });

  test('lies towards the sun at 17:18 on 28 May, in all 69 zones', () => {
    const turns = zones.map(zone =>
      Math.abs(sunGuide(centreOf(zone), at('2027-05-28 17:18')).turn),
    );
    expect(turns).toHaveLength(69);
    expect(Math.max(...turns)).toBeLessThan(1);
  });

  test('goes by the sun only while it is up and below 65°', () => {
    expect(sunGuide(kualaLumpur, at('2027-01-07 22:00'))).toBeUndefined();
    expect(sunGuide(kualaLumpur, at('2027-03-21 13:20'))).toBeUndefined();
    // A January sun sets south of west, so the qibla lies to its right.
    expect(sunGuide(kualaLumpur, at('2027-01-07 18:00')).turn).toBeCloseTo(
      47,
      0,
    );
  });
});

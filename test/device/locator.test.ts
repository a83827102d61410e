import {createLocator} from '../../src/services/device/locator';

const PUTRAJAYA = {latitude: 2.9264, longitude: 101.6964};
const YESTERDAYS_FIX = {latitude: 21.4225, longitude: 39.8262};

/** By default the library shows Google's dialog, takes any old fix and waits for ever. */
function locatorWith({network, satellites}) {
  return createLocator({
    getCurrentPosition(onFix, onError, options) {
      const {maximumAge = Infinity, showLocationDialog = true} = options;
      const coords = options.enableHighAccuracy ? satellites : network;
      if (showLocationDialog || !options.forceLocationManager) {
        throw new Error("Google's location service was used.");
      } else if (maximumAge > 86_400_000) {
        onFix({coords: YESTERDAYS_FIX});
      } else if (coords) {
        onFix({coords});
      } else if (options.timeout) {
        onError({code: 3, message: 'Location request timed out.'});
      }
    },
  });
}

test.each([
  ['indoors', {network: PUTRAJAYA}],
  ['with no signal', {satellites: PUTRAJAYA}],
])('a fresh fix is found %s', async (_where, sources) => {
  expect(await locatorWith(sources).locate()).toEqual({
    lat: 2.9264,
    lon: 101.6964,
  });
});

test('with no fix it gives up', async () => {
  await expect(locatorWith({}).locate()).rejects.toThrow('timed out');
});

import type {Locator, Permissions} from '../../../src/types/device';
import {simulate, simulation} from '../simulation';

const browserFix = (): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: 15_000,
    }),
  );

export const locator: Locator = {
  async locate() {
    return (
      simulation.get().position ??
      browserFix().then(({coords}) => ({
        lat: coords.latitude,
        lon: coords.longitude,
      }))
    );
  },
};

export const permissions: Permissions = {
  async isGranted(name) {
    const {position, locationGranted} = simulation.get();
    if (name === 'location' && position && locationGranted) {
      return true;
    }
    const {state} = await navigator.permissions.query({
      name: name === 'location' ? 'geolocation' : name,
    });
    return state === 'granted';
  },
  async request(name) {
    if (name === 'notifications') {
      return (await Notification.requestPermission()) === 'granted';
    }
    if (simulation.get().position) {
      simulate({locationGranted: true});
      return true;
    }
    return browserFix().then(
      () => true,
      (error: GeolocationPositionError) =>
        error.code !== error.PERMISSION_DENIED,
    );
  },
  async openSettings(name) {
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    alert(
      `A phone would open its settings. Here, allow ${name} from the icon beside the address.`,
    );
  },
};

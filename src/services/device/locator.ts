import type Geolocation from 'react-native-geolocation-service';
import type {Position} from '../../model/geo';
import type {Locator} from '../../types/device';

const OLDEST_FIX_MS = 2 * 60_000;

export function createLocator(geolocation: typeof Geolocation): Locator {
  const findFix = (enableHighAccuracy: boolean, timeout: number) =>
    new Promise<Position>((resolve, reject) =>
      geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
        ({message}) => reject(new Error(message)),
        {
          enableHighAccuracy,
          timeout,
          maximumAge: OLDEST_FIX_MS,
          // Android's own provider, with no Google service or dialog.
          forceLocationManager: true,
          showLocationDialog: false,
        },
      ),
    );

  // Android asks one source at a time. The network answers fast and indoors,
  // and only the satellites answer where there is no signal.
  return {
    locate: () => findFix(false, 5_000).catch(() => findFix(true, 15_000)),
  };
}

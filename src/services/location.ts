import type {Position} from '../model/geo';
import type {Settings} from '../model/settings';
import type {Services} from '../types/services';
import type {SavedValue} from './storage/savedValue';
import {ignore} from './tasks';

export type Fix = Position | 'unpermitted' | 'unavailable';

export interface LocationFinder {
  /** For a location button: the only call that may show the system's prompt. */
  ask(): Promise<Fix>;
  /** Uses a permission already granted, and never prompts. */
  findIfPermitted(): Promise<Fix>;
  /** Forgets a denial that the user has since undone in the system's settings. */
  isPermitted(): Promise<boolean>;
}

export function createLocationFinder(
  {permissions, locator}: Services,
  settings: SavedValue<Settings>,
): LocationFinder {
  // Android cannot tell a denial from "never asked", so the app remembers it.
  function remember(locationDenied: boolean): void {
    if (locationDenied !== settings.get().locationDenied) {
      settings.save({...settings.get(), locationDenied}).catch(ignore);
    }
  }

  async function isPermitted(): Promise<boolean> {
    const granted = await permissions.isGranted('location').catch(() => false);
    if (granted) {
      remember(false);
    }
    return granted;
  }

  const find = async (granted: boolean): Promise<Fix> =>
    granted ? locator.locate().catch((): Fix => 'unavailable') : 'unpermitted';

  return {
    isPermitted,
    findIfPermitted: async () => find(await isPermitted()),
    async ask() {
      const granted =
        (await isPermitted()) ||
        (await permissions.request('location').catch(() => false));
      remember(!granted);
      return find(granted);
    },
  };
}

import type {AxiosAdapter} from 'axios';
import type {AudioEngine} from './audio';
import type {
  Clock,
  Compass,
  Haptics,
  KeyValueStorage,
  Links,
  Locator,
  Notifier,
  Permissions,
} from './device';
import type {Files} from './files';
import type {DeviceViews} from './views';

export interface ContentAddress {
  baseUrl: string;
  /** Which addresses may be used although they are not HTTPS. None, if absent. */
  allowsPlain?(url: string): boolean;
  /** Carries requests, in place of the platform's XMLHttpRequest. */
  adapter?: AxiosAdapter;
}

/** Everything that needs a phone. An entry point hands it to `App`. */
export interface Services {
  content: ContentAddress;
  storage: KeyValueStorage;
  clock: Clock;
  permissions: Permissions;
  locator: Locator;
  compass: Compass;
  notifier: Notifier;
  audio: AudioEngine;
  files: Files;
  haptics: Haptics;
  links: Links;
  views: DeviceViews;
}

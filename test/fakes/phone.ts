import {toPlace} from '../../src/model/place';
import {createAudioEngine} from '../../src/services/device/audio';
import {createFiles} from '../../src/services/device/files';
import {createNotifier} from '../../src/services/device/notifier';
import {ORIGIN} from '../fixtures/content';
import {at} from '../fixtures/timetables';
import {kualaLumpur} from '../fixtures/zones';
import {createFakeBlobUtil} from './libraries/blobUtil';
import {createFakeNotifee} from './libraries/notifee';
import {createFakeTrackPlayer} from './libraries/trackPlayer';
import {createFakeService} from './service';
import {createFakeStorage, row} from './storage';

/** Host components, whose props a test can read and call. */
const views = {
  ImageView: 'ImageView',
  VideoView: 'VideoView',
  PdfView: 'PdfView',
  MapView: 'MapView',
};

/**
 * A phone that outlives the app, on Jest's fake clock. Notifications, files and
 * audio go through the real adapters, down to fakes of their libraries. With
 * `zone: null` it is a fresh install.
 */
export function createFakePhone({
  now = '2027-01-07 12:00',
  zone = kualaLumpur,
  settings = {},
  platform = 'android',
  rows = {},
} = {}) {
  jest.useFakeTimers({now: at(now)});
  const wakers = new Set<() => void>();
  const saved = zone && {
    places: row([toPlace(zone, zone.towns[0])]),
    settings: row({language: 'en', ...settings}),
  };

  const phone = {
    storage: createFakeStorage({...saved, ...rows}),
    service: createFakeService(),
    notifications: createFakeNotifee({now: () => Date.now(), platform}),
    files: createFakeBlobUtil({platform}),
    speaker: undefined,
    utcOffset: 480,
    granted: {location: false, notifications: false},
    /** What the user answers when prompted. */
    allows: true,
    prompts: [],
    position: undefined,
    compassListener: undefined,
    vibrations: [],
    opened: [],
    shared: [],

    /** The app comes back to the front, perhaps at another time. */
    wake(time?: string) {
      jest.setSystemTime(time ? at(time) : Date.now());
      [...wakers].forEach(waker => waker());
    },

    /** What one launch of the app is handed. */
    services() {
      wakers.clear();
      phone.speaker = createFakeTrackPlayer({platform});
      return {
        content: {baseUrl: ORIGIN, adapter: phone.service.adapter},
        storage: phone.storage,
        clock: {
          now: () => Date.now(),
          utcOffsetMinutes: () => phone.utcOffset,
          onForeground(waker) {
            wakers.add(waker);
            return () => wakers.delete(waker);
          },
        },
        permissions: {
          isGranted: async name => phone.granted[name],
          async request(name) {
            phone.prompts.push(name);
            phone.granted[name] = phone.allows;
            return phone.allows;
          },
          openSettings: async name => phone.opened.push(`settings:${name}`),
        },
        locator: {
          locate: async () =>
            phone.position ?? Promise.reject(new Error('No fix')),
        },
        compass: {
          watch(listener) {
            phone.compassListener = listener;
            return () => (phone.compassListener = undefined);
          },
        },
        notifier: createNotifier(phone.notifications.library),
        audio: createAudioEngine(phone.speaker.library, platform),
        files: createFiles(phone.files.library, platform),
        haptics: {
          tap: () => phone.vibrations.push('tap'),
          long: () => phone.vibrations.push('long'),
        },
        links: {
          platform,
          open: async url => phone.opened.push(url),
          share: async text => phone.shared.push(text),
        },
        views,
      };
    },
  };
  phone.files.respond = url => phone.service.answer(url);
  return phone;
}

import type {i18n} from 'i18next';
import type {Services} from '../types/services';
import {createApi, type Api} from './api/client';
import {createPlayer, type Player} from './audio/player';
import {createLibrary, type Library} from './content/library';
import {createDownloads, type Downloads} from './downloads/downloads';
import {createLocationFinder, type LocationFinder} from './location';
import {createScheduler, type Scheduler} from './notifications/scheduler';
import {createListCache} from './storage/listCache';
import {createPersonal, type Personal} from './storage/personal';
import {createRecords} from './storage/records';
import type {Store} from './store';
import {createTasbih, type Tasbih} from './tasbih';
import {createTicker} from './ticker';
import {createPrayerTimes, type PrayerTimes} from './timetable/prayerTimes';
import {
  createZoneDirectory,
  type ZoneDirectory,
} from './timetable/zoneDirectory';
import {createTranslator} from './translator';

/** The whole app but for its screens. */
export interface Core {
  device: Services;
  api: Api;
  personal: Personal;
  ticker: Store<number>;
  translator: i18n;
  zones: ZoneDirectory;
  prayerTimes: PrayerTimes;
  scheduler: Scheduler;
  location: LocationFinder;
  tasbih: Tasbih;
  library: Library;
  downloads: Downloads;
  player: Player;
}

/** Reads what the first screen needs from storage. It makes no request. */
async function openCore(device: Services): Promise<Core> {
  const {clock} = device;
  const api = createApi(device.content);
  const records = createRecords(device.storage);
  const personal = createPersonal(records);
  const {settings, places, reminders, counter} = personal;
  await Promise.all(
    [settings, places, reminders, counter].map(store => store.load()),
  );

  const prayerTimes = createPrayerTimes({api, records, places, clock});
  await prayerTimes.load();

  const translator = createTranslator(settings);
  const downloads = createDownloads(device.files, api);
  return {
    device,
    api,
    personal,
    translator,
    prayerTimes,
    downloads,
    ticker: createTicker(clock),
    zones: createZoneDirectory({api, records, places, clock}),
    scheduler: createScheduler({
      device,
      personal,
      translator,
      timetable: prayerTimes.timetable,
    }),
    location: createLocationFinder(device, settings),
    tasbih: createTasbih(device, personal),
    library: createLibrary({
      api,
      clock,
      downloads,
      cache: createListCache(records),
    }),
    player: createPlayer(device.audio, downloads),
  };
}

const cores = new WeakMap<Services, Promise<Core>>();

/**
 * One core for each phone. Android can remount the screens or run a background
 * task while the app lives on, and a second core would disagree with the first.
 */
export function coreOf(device: Services): Promise<Core> {
  const core = cores.get(device) ?? openCore(device);
  cores.set(device, core);
  return core;
}

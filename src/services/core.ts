import type {i18n} from 'i18next';
import {malaysiaDate} from '../model/calendar';
import type {Unsubscribe} from '../types/device';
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
export async function openCore(device: Services): Promise<Core> {
  const {clock} = device;
  const api = createApi(device.content);
  const records = createRecords(device.storage);
  const personal = createPersonal(records);
  await Promise.all(Object.values(personal).map(store => store.load()));

  const timesParts = {api, records, clock, places: personal.places};
  const prayerTimes = createPrayerTimes(timesParts);
  await prayerTimes.load();

  const translator = createTranslator(personal.settings);
  const downloads = createDownloads(device.files, api);
  return {
    device,
    api,
    personal,
    translator,
    prayerTimes,
    downloads,
    ticker: createTicker(clock),
    zones: createZoneDirectory(timesParts),
    scheduler: createScheduler({
      device,
      personal,
      translator,
      timetable: prayerTimes.timetable,
    }),
    location: createLocationFinder(device, personal.settings),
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

/** Keeps the zones, the times and the reminders current while the app is open. */
export function keepCurrent({
  device,
  personal,
  ticker,
  zones,
  prayerTimes,
  scheduler,
  downloads,
}: Core): Unsubscribe {
  let today = '';
  function catchUp(): void {
    today = malaysiaDate(device.clock.now());
    zones.refresh();
    prayerTimes.sync();
    prayerTimes.load().then(scheduler.renew);
  }

  const subscriptions = [
    device.clock.onForeground(catchUp),
    ticker.subscribe(() => malaysiaDate(ticker.get()) !== today && catchUp()),
    personal.places.subscribe(prayerTimes.sync),
    ...[personal.settings, personal.reminders, prayerTimes.timetable].map(
      store => store.subscribe(scheduler.reschedule),
    ),
  ];
  catchUp();
  downloads.load();
  return () => subscriptions.forEach(stop => stop());
}

/** Tops the week up from cached times, when Android wakes the app with no screen. */
export async function refillReminders(device: Services): Promise<void> {
  const {scheduler} = await openCore(device);
  await scheduler.reschedule();
}

import {malaysiaDate} from '../model/calendar';
import type {Unsubscribe} from '../types/device';
import type {Services} from '../types/services';
import {createPlayer, type Player} from './audio/player';
import {createLibrary, type Library} from './content/library';
import {createDownloads, type Downloads} from './downloads/downloads';
import {openEssentials, type Essentials} from './essentials';
import {createLocationFinder, type LocationFinder} from './location';
import {createListCache} from './storage/listCache';
import type {Store} from './store';
import {createTasbih, type Tasbih} from './tasbih';
import {createTicker} from './ticker';

/** The whole app but for its screens. */
export interface Core extends Essentials {
  device: Services;
  ticker: Store<number>;
  location: LocationFinder;
  tasbih: Tasbih;
  library: Library;
  downloads: Downloads;
  player: Player;
}

export async function openCore(device: Services): Promise<Core> {
  const essentials = await openEssentials(device);
  const {api, records, personal} = essentials;
  const {clock} = device;
  const downloads = createDownloads(device.files, api);
  // These grow with the years, so the first screen does not wait for them.
  [personal.sessions, personal.bookmarks, personal.readings, downloads].forEach(
    store => store.load(),
  );
  return {
    ...essentials,
    device,
    downloads,
    ticker: createTicker(clock),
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
  return () => subscriptions.forEach(stop => stop());
}

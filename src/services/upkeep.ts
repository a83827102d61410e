import {malaysiaDate, MINUTE_MS} from '../model/calendar';
import {monthsOfComingWeek} from '../model/timetable';
import type {Unsubscribe} from '../types/device';
import type {Services} from '../types/services';
import {coreOf, type Core} from './core';

const BACKGROUND_CHECK_MS = 60 * MINUTE_MS;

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
  // These grow with the years, so the first screen does not wait for them.
  [personal.sessions, personal.bookmarks, personal.readings, downloads].forEach(
    store => store.load(),
  );
  return () => subscriptions.forEach(stop => stop());
}

/**
 * Tops the week up from cached times, when Android wakes the app with no
 * screen. It then looks for corrections, since someone who lives by the
 * reminders may not open the app for months.
 */
export async function refillReminders(device: Services): Promise<void> {
  const {scheduler, zones, prayerTimes} = await coreOf(device);
  await prayerTimes.load();
  await scheduler.reschedule();

  const now = device.clock.now();
  const today = malaysiaDate(now);
  const {fetchedAt = 0} = prayerTimes.status.get()(today);
  if (Math.abs(now - fetchedAt) > BACKGROUND_CHECK_MS) {
    await Promise.all([
      zones.refresh(),
      ...monthsOfComingWeek(today).map(prayerTimes.open),
    ]);
    await scheduler.reschedule();
  }
}

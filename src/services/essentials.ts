import type {i18n} from 'i18next';
import {malaysiaDate} from '../model/calendar';
import {monthsOfComingWeek} from '../model/timetable';
import type {Services} from '../types/services';
import {createApi, type Api} from './api/client';
import {createScheduler, type Scheduler} from './notifications/scheduler';
import {createPersonal, type Personal} from './storage/personal';
import {createRecords, type Records} from './storage/records';
import {createPrayerTimes, type PrayerTimes} from './timetable/prayerTimes';
import {
  createZoneDirectory,
  type ZoneDirectory,
} from './timetable/zoneDirectory';
import {createTranslator} from './translator';

/** The times and their reminders, which also run with no screen. */
export interface Essentials {
  api: Api;
  records: Records;
  personal: Personal;
  translator: i18n;
  zones: ZoneDirectory;
  prayerTimes: PrayerTimes;
  scheduler: Scheduler;
}

/** Reads what the first screen needs from storage. It makes no request. */
export async function openEssentials(device: Services): Promise<Essentials> {
  const api = createApi(device.content);
  const records = createRecords(device.storage);
  const personal = createPersonal(records);
  const {settings, places, reminders, counter} = personal;
  await Promise.all(
    [settings, places, reminders, counter].map(store => store.load()),
  );

  const parts = {api, records, places, clock: device.clock};
  const prayerTimes = createPrayerTimes(parts);
  await prayerTimes.load();

  const translator = createTranslator(settings);
  const scheduler = createScheduler({
    device,
    personal,
    translator,
    timetable: prayerTimes.timetable,
  });
  return {
    api,
    records,
    personal,
    translator,
    prayerTimes,
    scheduler,
    zones: createZoneDirectory(parts),
  };
}

/**
 * Tops the week up from cached times, when Android wakes the app with no
 * screen. Once a day it then looks for corrections, since someone who lives by
 * the reminders may not open the app for months.
 */
export async function refillReminders(device: Services): Promise<void> {
  const {scheduler, zones, prayerTimes} = await openEssentials(device);
  await scheduler.reschedule();

  const today = malaysiaDate(device.clock.now());
  if (malaysiaDate(prayerTimes.status.get()(today).fetchedAt ?? 0) !== today) {
    await Promise.all([
      zones.refresh(),
      ...monthsOfComingWeek(today).map(prayerTimes.open),
    ]);
    // Read afresh: the user may have opened the app and changed things meanwhile.
    await (await openEssentials(device)).scheduler.reschedule();
  }
}

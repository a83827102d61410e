import {addDays, instantOf, malaysiaDate, partsOf} from './calendar';
import type {PrayerDay} from './prayerDay';
import type {Timetable} from './timetable';

const RAMADAN = 9;

export const isRamadan = (day: PrayerDay): boolean =>
  partsOf(day.hijri).month === RAMADAN;

export interface Fast {
  day: PrayerDay;
  /** The day of Ramadan, by the official date. */
  number: number;
  /** Days 1 and 30 hang on the sighting of the moon. */
  awaitsAnnouncement: boolean;
  next: 'imsak' | 'maghrib';
  nextAt: number;
  /** How much of the fast has passed, from 0 to 1. */
  progress: number;
}

/** The fast under way, or after Maghrib the coming one. */
export function fastAt(timetable: Timetable, now: number): Fast | undefined {
  const today = timetable.get(malaysiaDate(now));
  const day =
    today && now >= instantOf(today.date, today.maghrib)
      ? timetable.get(addDays(today.date, 1))
      : today;
  if (!day || !isRamadan(day)) {
    return undefined;
  }
  const number = partsOf(day.hijri).day;
  const start = instantOf(day.date, day.imsak);
  const end = instantOf(day.date, day.maghrib);
  return {
    day,
    number,
    awaitsAnnouncement: number === 1 || number === 30,
    next: now < start ? 'imsak' : 'maghrib',
    nextAt: now < start ? start : end,
    progress: Math.max(0, (now - start) / (end - start)),
  };
}

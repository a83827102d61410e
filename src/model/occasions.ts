import {daysBetween, partsOf, type IsoDate} from './calendar';
import type {PrayerDay} from './prayerDay';
import type {Timetable} from './timetable';

const BY_HIJRI_DAY = {
  '01-01': 'maalHijrah',
  '01-10': 'asyura',
  '03-12': 'maulid',
  '07-27': 'israkMikraj',
  '09-01': 'ramadan',
  '09-17': 'nuzul',
  '10-01': 'aidilfitri',
  '12-09': 'arafah',
  '12-10': 'aidiladha',
} as const;
export type OccasionName = (typeof BY_HIJRI_DAY)[keyof typeof BY_HIJRI_DAY];

/** Malaysia sights the moon for Ramadan, Syawal and Zulhijah. */
const SIGHTED_MONTHS = [9, 10, 12];

export interface Occasion {
  name: OccasionName;
  day: PrayerDay;
  daysLeft: number;
  /** Its month starts by sighting, and has not started yet. */
  awaitsSighting: boolean;
}

export function occasionOn(day: PrayerDay): OccasionName | undefined {
  const names: Partial<Record<string, OccasionName>> = BY_HIJRI_DAY;
  return names[day.hijri.slice(5)];
}

/** Today's occasion and those to come, as far as days are published. */
export function comingOccasions(
  timetable: Timetable,
  today: IsoDate,
): Occasion[] {
  return [...timetable.values()]
    .flatMap(day => {
      const name = occasionOn(day);
      if (!name || day.date < today) {
        return [];
      }
      const hijri = partsOf(day.hijri);
      const daysLeft = daysBetween(today, day.date);
      const awaitsSighting =
        SIGHTED_MONTHS.includes(hijri.month) && daysLeft >= hijri.day;
      return [{name, day, daysLeft, awaitsSighting}];
    })
    .sort((a, b) => a.daysLeft - b.daysLeft);
}

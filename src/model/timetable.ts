import {
  addDays,
  addMonths,
  monthOf,
  type IsoDate,
  type IsoMonth,
} from './calendar';
import {PRAYERS, prayerDaySchema, type PrayerDay} from './prayerDay';

/** The published days that the phone has for the user's place. */
export type Timetable = ReadonlyMap<IsoDate, PrayerDay>;

export const WEEK_DAYS = 7;

/** Last month, this month and the next eleven. */
export const monthsToKeep = (today: IsoDate): IsoMonth[] =>
  Array.from({length: 13}, (_, index) => addMonths(monthOf(today), index - 1));

export const monthsOfComingWeek = (today: IsoDate): IsoMonth[] => [
  ...new Set([monthOf(today), monthOf(addDays(today, WEEK_DAYS))]),
];

const isInOrder = (day: PrayerDay): boolean =>
  PRAYERS.slice(1).every((prayer, index) => day[PRAYERS[index]] <= day[prayer]);

/** The records of a reply that are well-formed days of this zone and month. */
export function soundDays(
  records: unknown[],
  zoneCode: string,
  month: IsoMonth,
): PrayerDay[] {
  return records.flatMap(record => {
    const day = prayerDaySchema.safeParse(record).data;
    return day?.zoneCode === zoneCode &&
      monthOf(day.date) === month &&
      isInOrder(day)
      ? [day]
      : [];
  });
}

export interface ShownHijri {
  hijri: string;
  /** How many days it lies from the official date. */
  shift: number;
}

/**
 * Hijri months have 29 or 30 days, so an offset borrows the published date of
 * the day that far away. Without that day, the official date stands.
 */
export function shownHijri(
  timetable: Timetable,
  day: PrayerDay,
  offset: number,
): ShownHijri {
  const other = timetable.get(addDays(day.date, offset));
  return other
    ? {hijri: other.hijri, shift: offset}
    : {hijri: day.hijri, shift: 0};
}

/** An offset as +1 or −1. */
export const signed = (days: number): string =>
  days < 0 ? `−${-days}` : `+${days}`;

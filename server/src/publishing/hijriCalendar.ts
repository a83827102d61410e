import {
  addDays,
  daysBetween,
  partsOf,
  type IsoDate,
} from '../../../src/model/calendar';
import {groupBy} from '../../../src/model/lists';
import type {PrayerDay} from '../../../src/model/prayerDay';
import {dateText} from './wording';

/** `1448-10` */
export type HijriMonth = string;
export type FirstDays = Map<HijriMonth, IsoDate>;
type Dated = Pick<PrayerDay, 'date' | 'hijri'>;

export const SHORT_MONTH = 29;
export const LONG_MONTH = 30;
/** Further than this from a first day that was set, a date is a mistake. */
const MOST_DRIFT_DAYS = 2;

export function hijriMonthAfter(hijriMonth: HijriMonth, step = 1): HijriMonth {
  const {year, month} = partsOf(hijriMonth);
  const count = year * 12 + month - 1 + step;
  return `${Math.floor(count / 12)}-${`${(count % 12) + 1}`.padStart(2, '0')}`;
}

export const firstDayText = (month: HijriMonth): string =>
  dateText.hijri(`${month}-01`);

/** Whether months of 29 or 30 days can lead from one day to a later one. */
export function hijriFollows(earlier: Dated, later: Dated): boolean {
  const from = partsOf(earlier.hijri);
  const to = partsOf(later.hijri);
  const months = (to.year - from.year) * 12 + to.month - from.month;
  const inMonths = daysBetween(earlier.date, later.date) - (to.day - from.day);
  const knownLong = months > 0 && from.day === LONG_MONTH ? 1 : 0;
  return (
    SHORT_MONTH * months + knownLong <= inMonths &&
    inMonths <= LONG_MONTH * months
  );
}

/** Dates on which the zones do not all have the same Hijri date. */
export const disputedDates = (days: Iterable<Dated>): IsoDate[] =>
  [...groupBy([...days], day => day.date)]
    .filter(([, alike]) => alike.some(day => day.hijri !== alike[0].hijri))
    .map(([date]) => date)
    .sort();

export function firstDaysOf(days: Iterable<Dated>): FirstDays {
  const firstDays: FirstDays = new Map();
  for (const {date, hijri} of days) {
    const month = hijri.slice(0, 7);
    if (!firstDays.has(month)) {
      firstDays.set(month, addDays(date, 1 - partsOf(hijri).day));
    }
  }
  return firstDays;
}

/** The day nearest to `wanted` that can follow a month begun on `began`. */
export function nearestNextFirstDay(began: IsoDate, wanted: IsoDate): IsoDate {
  const length = daysBetween(began, wanted);
  return addDays(began, Math.min(Math.max(length, SHORT_MONTH), LONG_MONTH));
}

/** Moves a month's first day, and as few later ones as keeps each 29 or 30 days. */
export function moveMonth(
  firstDays: FirstDays,
  month: HijriMonth,
  firstDay: IsoDate,
): FirstDays {
  if (firstDays.get(month) === firstDay) {
    return firstDays;
  }
  const moved = new Map(firstDays).set(month, firstDay);
  const next = hijriMonthAfter(month);
  const nextFirstDay = firstDays.get(next);
  return nextFirstDay
    ? moveMonth(moved, next, nearestNextFirstDay(firstDay, nextFirstDay))
    : moved;
}

/** A month's first day if it is known, or else within a day by its neighbour's. */
function expectedFirstDay(
  firstDays: FirstDays,
  month: HijriMonth,
): IsoDate | undefined {
  for (const step of [0, -1, 1]) {
    const known = firstDays.get(hijriMonthAfter(month, step));
    if (known) {
      return addDays(known, -step * LONG_MONTH);
    }
  }
}

/** Where a day falls once its month, or the next, starts on another day. */
function redate({date, hijri}: Dated, firstDays: FirstDays): string {
  const dayOf = (month: HijriMonth): number =>
    daysBetween(firstDays.get(month) ?? '', date) + 1;
  const own = hijri.slice(0, 7);
  const next = hijriMonthAfter(own);
  let [month, day] = [own, dayOf(own)];
  if (firstDays.has(next) && dayOf(next) >= 1) {
    [month, day] = [next, dayOf(next)];
  } else if (day > LONG_MONTH) {
    [month, day] = [next, day - LONG_MONTH];
  } else if (day < 1) {
    month = hijriMonthAfter(own, -1);
    day = firstDays.has(month) ? dayOf(month) : day + LONG_MONTH;
  }
  return `${month}-${`${day}`.padStart(2, '0')}`;
}

/**
 * One zone's days, in date order, with their Hijri dates following the first
 * days that editors set. Dates that already skip or repeat are not mended.
 */
export function followSetMonths<Day extends Dated>(
  days: Day[],
  setMonths: Map<HijriMonth, {firstDay: IsoDate}>,
): Day[] {
  const given = firstDaysOf(days);
  let firstDays = given;
  for (const [month, {firstDay}] of [...setMonths].sort()) {
    const expected = expectedFirstDay(given, month);
    if (
      expected &&
      Math.abs(daysBetween(expected, firstDay)) <= MOST_DRIFT_DAYS
    ) {
      firstDays = moveMonth(firstDays, month, firstDay);
    }
  }
  if (
    firstDays === given ||
    days.some((day, at) => at > 0 && !hijriFollows(days[at - 1], day))
  ) {
    return days;
  }
  return days.map(day => ({...day, hijri: redate(day, firstDays)}));
}

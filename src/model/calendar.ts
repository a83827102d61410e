import moment from 'moment';

/** A Gregorian day, `YYYY-MM-DD`. These compare correctly as strings. */
export type IsoDate = string;
/** A Gregorian month, `YYYY-MM`. */
export type IsoMonth = string;
/** A Malaysian wall-clock time, `HH:mm`. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;
/** Malaysia keeps UTC+8 all year. */
export const MALAYSIA_OFFSET_MINUTES = 8 * 60;

const OFFSET_MS = MALAYSIA_OFFSET_MINUTES * MINUTE_MS;

const utcDate = (instant: number): IsoDate =>
  new Date(instant).toISOString().slice(0, 10);

export function isIsoDate(text: string): boolean {
  const instant = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(instant) && utcDate(instant) === text;
}

/** The date in Malaysia at an instant, wherever the phone is. */
export const malaysiaDate = (instant: number): IsoDate =>
  utcDate(instant + OFFSET_MS);

export const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The instant at which Malaysian clocks show this date and time. */
export const instantOf = (date: IsoDate, time: ClockTime = '00:00'): number =>
  Date.parse(date) + minutesOf(time) * MINUTE_MS - OFFSET_MS;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  utcDate(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday and 6 is Saturday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const addMonths = (month: IsoMonth, months: number): IsoMonth =>
  moment.utc(month, 'YYYY-MM').add(months, 'months').format('YYYY-MM');

export const datesOfMonth = (month: IsoMonth): IsoDate[] =>
  Array.from({length: moment.utc(month, 'YYYY-MM').daysInMonth()}, (_, day) =>
    addDays(`${month}-01`, day),
  );

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Splits a Gregorian or a Hijri date. 1449-02-30 is a fine Hijri date. */
export function partsOf(date: string): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}

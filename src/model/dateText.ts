import {calendar as en} from '../locales/en/calendar';
import {calendar as ms} from '../locales/ms/calendar';
import {
  partsOf,
  weekdayOf,
  type ClockTime,
  type IsoDate,
  type IsoMonth,
} from './calendar';
import type {Language} from './fields';

/** Dates and times in words. The examples are in Malay, on a 12-hour clock. */
export interface DateText {
  /** 8:34 */
  digits(time: ClockTime): string;
  /** 8:34 malam */
  time(time: ClockTime): string;
  /** 7 Januari 2027 */
  date(date: IsoDate): string;
  /** Khamis, 7 Januari 2027 */
  fullDate(date: IsoDate): string;
  /** 7 Jan 2027 */
  shortDate(date: IsoDate): string;
  /** 7 Kha */
  dayOfMonth(date: IsoDate): string;
  /** Januari 2027 */
  month(month: IsoMonth): string;
  /** Khamis, for 4 */
  weekday(weekday: number): string;
  /** 28 Rejab 1448 */
  hijri(hijri: string): string;
  /** 28 Rej */
  shortHijri(hijri: string): string;
  /** Rejab – Syaaban 1448 */
  hijriSpan(first: string, last: string): string;
}

function periodOf(hour: number): keyof typeof ms.periods {
  if (hour < 12) {
    return 'morning';
  }
  if (hour < 14) {
    return 'noon';
  }
  return hour < 19 ? 'afternoon' : 'night';
}

function spell(date: string, months: string[]): string {
  const {year, month, day} = partsOf(date);
  return `${day} ${months[month - 1]} ${year}`;
}

export function dateTextFor(language: Language, use24h: boolean): DateText {
  const words = {ms, en}[language];
  const hourOf = (time: ClockTime): number => Number(time.slice(0, 2));
  const digits = (time: ClockTime): string =>
    use24h ? time : `${hourOf(time) % 12 || 12}${time.slice(2)}`;

  return {
    digits,
    time: time =>
      use24h
        ? time
        : `${digits(time)} ${words.periods[periodOf(hourOf(time))]}`,
    date: date => spell(date, words.months),
    fullDate: date =>
      `${words.weekdays[weekdayOf(date)]}, ${spell(date, words.months)}`,
    shortDate: date => spell(date, words.monthsShort),
    dayOfMonth: date =>
      `${partsOf(date).day} ${words.weekdaysShort[weekdayOf(date)]}`,
    month: month =>
      `${words.months[partsOf(month).month - 1]} ${partsOf(month).year}`,
    weekday: weekday => words.weekdays[weekday],
    hijri: hijri => spell(hijri, words.hijriMonths),
    shortHijri(hijri) {
      const {month, day} = partsOf(hijri);
      return `${day} ${words.hijriMonthsShort[month - 1]}`;
    },
    hijriSpan(first, last) {
      const from = partsOf(first);
      const to = partsOf(last);
      const start = words.hijriMonths[from.month - 1];
      const end = `${words.hijriMonths[to.month - 1]} ${to.year}`;
      if (from.year !== to.year) {
        return `${start} ${from.year} – ${end}`;
      }
      return from.month === to.month ? end : `${start} – ${end}`;
    },
  };
}

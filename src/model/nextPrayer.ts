import moment from 'moment';
import {
  addDays,
  instantOf,
  malaysiaDate,
  type ClockTime,
  type IsoDate,
} from './calendar';
import {HOME_TIMES, type HomeTime, type PrayerDay} from './prayerDay';
import type {Timetable} from './timetable';

export interface NextPrayer {
  prayer: HomeTime;
  date: IsoDate;
  time: ClockTime;
  at: number;
}

const firstAfter = (
  day: PrayerDay | undefined,
  now: number,
): NextPrayer | undefined =>
  day &&
  HOME_TIMES.map(prayer => ({
    prayer,
    date: day.date,
    time: day[prayer],
    at: instantOf(day.date, day[prayer]),
  })).find(({at}) => at > now);

/** The first of the six times later than now: after Isyak, tomorrow's Subuh. */
export function nextPrayer(
  timetable: Timetable,
  now: number,
): NextPrayer | undefined {
  const today = timetable.get(malaysiaDate(now));
  return (
    today &&
    (firstAfter(today, now) ??
      firstAfter(timetable.get(addDays(today.date, 1)), now))
  );
}

/** The time left, as 09:04:00. It is never negative. */
export function countdownText(until: number, now: number): string {
  const left = moment.duration(
    Math.max(0, Math.ceil((until - now) / 1000)),
    'seconds',
  );
  return [Math.floor(left.asHours()), left.minutes(), left.seconds()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

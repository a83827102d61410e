import {
  DAY_MINUTES,
  instantOf,
  malaysiaDate,
  MINUTE_MS,
  minutesOf,
  weekdayOf,
} from './calendar';
import type {RadioProgramme} from './content';
import {sortBy} from './lists';

const WEEK_MINUTES = 7 * DAY_MINUTES;

const wrap = (minutes: number, period: number): number =>
  ((minutes % period) + period) % period;

export const programmesOn = (
  programmes: RadioProgramme[],
  weekday: number,
): RadioProgramme[] =>
  sortBy(
    programmes.filter(({dayOfWeek}) => dayOfWeek % 7 === weekday),
    ({start}) => start,
  );

export interface OnAir {
  current?: RadioProgramme;
  next?: RadioProgramme;
}

/**
 * What is on now and next in Malaysia. A programme runs until its end, which
 * may be after midnight, or until the next one starts.
 */
export function onAir(programmes: RadioProgramme[], now: number): OnAir {
  const today = malaysiaDate(now);
  const minute =
    weekdayOf(today) * DAY_MINUTES +
    Math.floor((now - instantOf(today)) / MINUTE_MS);
  const sinceStart = ({dayOfWeek, start}: RadioProgramme): number =>
    wrap(minute - dayOfWeek * DAY_MINUTES - minutesOf(start), WEEK_MINUTES);
  const length = ({start, end}: RadioProgramme): number =>
    end
      ? wrap(minutesOf(end) - minutesOf(start), DAY_MINUTES) || DAY_MINUTES
      : Infinity;

  const latestFirst = sortBy(programmes, sinceStart);
  const latest = latestFirst.at(0);
  return {
    current: latest && sinceStart(latest) < length(latest) ? latest : undefined,
    next: latestFirst.at(-1),
  };
}

import {samplePrayerDays} from '../../../dev/samples';
import {datesBetween} from '../../../dev/samples/timetables';
import {minutesOf} from '../../../src/model/calendar';
import type {PrayerDay} from '../../../src/model/prayerDay';
import type {Zone} from '../../../src/model/zone';

const zone = (
  code: string,
  name: string,
  centreLat: number,
  centreLon: number,
  validFrom?: string,
): Zone => ({code, state: 'Negeri', name, centreLat, centreLon, validFrom});

export const KUALA_LUMPUR = zone('WLY01', 'Kuala Lumpur', 3.139, 101.6869);
export const JOHOR_BAHRU = zone('JHR02', 'Johor Bahru', 1.648, 103.7557);
export const OLD_KUCHING = zone('SWK08', 'Kuching', 1.5661, 110.3189);
export const SIBU = zone('SWK08', 'Sibu', 2.5207, 111.9667, '2027-01-01');
export const KUCHING = {...OLD_KUCHING, code: 'SWK12', validFrom: '2027-01-01'};

export const daysOf = (place: Zone, first: string, last = first) =>
  samplePrayerDays(place, datesBetween(first, last));

export const later = (time: string, minutes: number) =>
  new Date((minutesOf(time) + minutes) * 60_000).toISOString().slice(11, 16);

export const withLaterMaghrib = (days: PrayerDay[], minutes: number) =>
  days.map(day => ({...day, maghrib: later(day.maghrib, minutes)}));

/** Counts Hijri dates on from the first of a month, through months of these lengths. */
export function withHijri(
  days: PrayerDay[],
  firstMonth: number,
  lengths: number[],
) {
  const two = (value: number) => `${value}`.padStart(2, '0');
  const dates = lengths.flatMap((length, at) => {
    const count = firstMonth - 1 + at;
    const month = `${1448 + Math.floor(count / 12)}-${two((count % 12) + 1)}`;
    return Array.from({length}, (_, day) => `${month}-${two(day + 1)}`);
  });
  return days
    .slice(0, dates.length)
    .map((day, at) => ({...day, hijri: dates[at]}));
}

export const answer = (id: string, more = {}) => ({
  id,
  category: 'Puasa',
  question: `Soalan ${id}?`,
  answer: `Jawapan ${id}.`,
  ...more,
});

import {CalculationParameters, Coordinates, PrayerTimes, Rounding} from 'adhan';
import {
  addDays,
  DAY_MINUTES,
  daysBetween,
  MALAYSIA_OFFSET_MINUTES,
  MINUTE_MS,
  type ClockTime,
  type IsoDate,
} from '../../src/model/calendar';
import type {PrayerDay} from '../../src/model/prayerDay';
import {isInForce, type Zone} from '../../src/model/zone';

const TWILIGHT_DEGREES = 18;

const method = new CalculationParameters(
  'Other',
  TWILIGHT_DEGREES,
  TWILIGHT_DEGREES,
);
method.rounding = Rounding.None;

// Of the calendars that Node knows, this one is closest to Malaysia's.
const hijriCalendar = new Intl.DateTimeFormat('en-u-ca-islamic-civil', {
  timeZone: 'UTC',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

function hijriOf(date: IsoDate): string {
  const parts = hijriCalendar.formatToParts(new Date(date));
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
}

const CLOCK_TIMES = Array.from({length: DAY_MINUTES}, (_, minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
);

function clockTime(event: Date, minutesLater: number): ClockTime {
  const minute = Math.floor(event.getTime() / MINUTE_MS + minutesLater);
  return CLOCK_TIMES[(minute + MALAYSIA_OFFSET_MINUTES) % DAY_MINUTES];
}

export const datesBetween = (first: IsoDate, last: IsoDate): IsoDate[] =>
  Array.from({length: daysBetween(first, last) + 1}, (_, day) =>
    addDays(first, day),
  );

/** Times for each zone's centre, on the days when the zone is in force. */
export function computeTimetables(
  zones: Zone[],
  dates: IsoDate[],
): PrayerDay[] {
  const days = dates.map(date => ({
    date,
    hijri: hijriOf(date),
    // adhan reads the day from a Date's local fields.
    local: new Date(`${date}T12:00`),
  }));

  return zones.flatMap(zone => {
    const centre = new Coordinates(zone.centreLat, zone.centreLon);
    return days
      .filter(({date}) => isInForce(zone, date))
      .map(({date, hijri, local}) => {
        const sun = new PrayerTimes(centre, local, method);
        // Published tables add margins like these, to hold for a whole zone.
        return {
          zoneCode: zone.code,
          date,
          hijri,
          imsak: clockTime(sun.fajr, 1.3 - 10),
          subuh: clockTime(sun.fajr, 1.3),
          syuruk: clockTime(sun.sunrise, -0.5),
          dhuha: clockTime(sun.sunrise, -0.5 + 25),
          zohor: clockTime(sun.dhuhr, 3),
          asar: clockTime(sun.asr, 2),
          maghrib: clockTime(sun.maghrib, 2),
          isyak: clockTime(sun.isha, 2),
          ...(zone.validFrom && {zoneValidFrom: zone.validFrom}),
        };
      });
  });
}

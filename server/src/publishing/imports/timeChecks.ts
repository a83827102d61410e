import {getTimes} from 'suncalc';
import {prayer as names} from '../../../../src/locales/en/calendar';
import {
  daysBetween,
  instantOf,
  MINUTE_MS,
  minutesOf,
  monthOf,
  type IsoDate,
} from '../../../../src/model/calendar';
import {groupBy} from '../../../../src/model/lists';
import {
  DAY_TIMES,
  type DayTime,
  type PrayerDay,
} from '../../../../src/model/prayerDay';
import type {Zone} from '../../../../src/model/zone';
import {hijriFollows} from '../hijriCalendar';
import {counted, dateText} from '../wording';

const MOST_STEP_MINUTES = 2;
const MOST_ZOHOR_LAG_MINUTES = 7;

interface Fault {
  day: PrayerDay;
  field: DayTime | 'hijri';
  rule: 'order' | 'hijri' | 'step' | 'revision' | 'noon';
  message: string;
}

/** The authority has the last word on these. The others are never right. */
export const isAcceptable = ({rule}: Fault): boolean =>
  rule !== 'order' && rule !== 'hijri';

/** Two days that follow each other in the timetable. */
type Pair = [earlier: PrayerDay, later: PrayerDay];
type IsNew = (day: PrayerDay, field: Fault['field']) => boolean;

const pairsIn = (days: PrayerDay[]): Pair[] =>
  days.slice(1).map((day, at) => [days[at], day]);

const minutesApart = (a?: string, b?: string): number =>
  a && b && a !== b ? Math.abs(minutesOf(a) - minutesOf(b)) : 0;

function orderFaults(day: PrayerDay): Fault[] {
  const faults: Fault[] = [];
  let earlier: DayTime = 'imsak';
  for (const field of DAY_TIMES.slice(1)) {
    const [before = '', time] = [day[earlier], day[field]];
    if (time && (time > before || (time === before && field === 'subuh'))) {
      earlier = field;
    } else if (time) {
      const lacksPm = DAY_TIMES.indexOf(field) > 3 && time < '10:00';
      const message =
        `${names[field]} ${time} is out of order: it must come after ${names[earlier]} ${before}.` +
        (lacksPm ? ' A time after noon needs pm, or the 24-hour clock.' : '');
      faults.push({day, field, rule: 'order', message});
    }
  }
  return faults;
}

const jumpsBetween = (a: PrayerDay, b: PrayerDay): DayTime[] =>
  DAY_TIMES.filter(
    field => minutesApart(a[field], b[field]) > MOST_STEP_MINUTES,
  );

const jumpText = (field: DayTime, day: PrayerDay, other: PrayerDay): string =>
  `${names[field]} ${day[field]} is ${counted(minutesApart(day[field], other[field]), 'minute')} from`;

const revisionFaults = (day: PrayerDay, published = day): Fault[] =>
  jumpsBetween(day, published).map(field => ({
    day,
    field,
    rule: 'revision',
    message: `${jumpText(field, day, published)} the published ${published[field]}.`,
  }));

/** The day of a pair to blame comes first: the later, if its value is new. */
const newFirst = (pair: Pair, field: Fault['field'], isNew: IsNew): Pair =>
  isNew(pair[1], field) ? [pair[1], pair[0]] : pair;

const stepFaults = (pair: Pair, isNew: IsNew): Fault[] =>
  jumpsBetween(...pair).flatMap(field => {
    const [day, other] = newFirst(pair, field, isNew);
    const side = day === pair[1] ? 'before' : 'after';
    const message = `${jumpText(field, day, other)} ${other[field]} the day ${side}.`;
    return isNew(day, field) &&
      daysBetween(pair[0].date, pair[1].date) === 1 &&
      day.zoneValidFrom === other.zoneValidFrom
      ? {day, field, rule: 'step', message}
      : [];
  });

function hijriFaults(pair: Pair, isNew: IsNew): Fault[] {
  const [day, other] = newFirst(pair, 'hijri', isNew);
  if (!isNew(day, 'hijri') || hijriFollows(...pair)) {
    return [];
  }
  const looksMonthFirst = day.date.slice(8) === other.date.slice(8);
  const message =
    `Hijri dates skip or repeat: this is ${dateText.hijri(day.hijri)}, and ${other.date} is ${dateText.hijri(other.hijri)}.` +
    (looksMonthFirst
      ? ' Are the dates month first? Write them day first.'
      : '');
  return [{day, field: 'hijri', rule: 'hijri', message}];
}

/** Minutes from midnight in Malaysia to solar noon at a longitude. */
type SolarNoon = (date: IsoDate, lon: number) => number;

export function solarNoons(): SolarNoon {
  // Noon comes four minutes sooner a degree east, so one sum a day serves all.
  const [lat, lon] = [4, 110];
  const known = new Map<IsoDate, number>();
  return (date, zoneLon) => {
    let minutes = known.get(date);
    if (minutes === undefined) {
      const {solarNoon} = getTimes(
        new Date(instantOf(date, '12:00')),
        lat,
        lon,
      );
      minutes = (solarNoon.getTime() - instantOf(date)) / MINUTE_MS;
      known.set(date, minutes);
    }
    return minutes - 4 * (zoneLon - lon);
  };
}

function noonFaults(
  month: PrayerDay[],
  zone: Zone,
  isNew: IsNew,
  solarNoon: SolarNoon,
): Fault[] {
  const day = month.find(each => isNew(each, 'zohor'));
  const lag =
    month.reduce(
      (sum, {date, zohor}) =>
        sum + minutesOf(zohor) - solarNoon(date, zone.centreLon),
      0,
    ) / month.length;
  if (!day || (lag >= 0 && lag <= MOST_ZOHOR_LAG_MINUTES)) {
    return [];
  }
  const message =
    `Zohor in ${dateText.month(monthOf(day.date))} averages ${Math.abs(lag).toFixed(1)} minutes ` +
    `${lag < 0 ? 'before' : 'after'} solar noon, not 0 to ${MOST_ZOHOR_LAG_MINUTES} after. Is this the table for ${zone.name}?`;
  return [{day, field: 'zohor', rule: 'noon', message}];
}

/**
 * Checks the new and changed values among one zone code's days, which are in
 * date order and include those that stay published.
 */
export function checkTimes(
  days: PrayerDay[],
  published: Map<IsoDate, PrayerDay>,
  lives: Zone[],
  solarNoon: SolarNoon,
): Fault[] {
  const isNew: IsNew = (day, field) =>
    published.get(day.date)?.[field] !== day[field];
  const disorder = days.flatMap(orderFaults);
  // Comparing a day that is out of order would only tell its fault again.
  const disordered = new Set(disorder.map(fault => fault.day));
  const ordered = days.filter(day => !disordered.has(day));
  const faults = [
    ...disorder,
    ...ordered.flatMap(day => revisionFaults(day, published.get(day.date))),
    ...pairsIn(ordered).flatMap(pair => stepFaults(pair, isNew)),
    ...pairsIn(days).flatMap(pair => hijriFaults(pair, isNew)),
  ];
  for (const zone of lives) {
    const own = ordered.filter(day => day.zoneValidFrom === zone.validFrom);
    for (const month of groupBy(own, day => monthOf(day.date)).values()) {
      faults.push(...noonFaults(month, zone, isNew, solarNoon));
    }
  }
  return faults;
}

import type {Published, TownRecord} from '../../server/src/source';
import {
  addMonths,
  monthOf,
  partsOf,
  type IsoDate,
} from '../../src/model/calendar';
import {CONTENT_KINDS} from '../../src/model/content';
import type {PrayerDay} from '../../src/model/prayerDay';
import {centreOf, type Zone} from '../../src/model/zone';
import {readCsv, readJson} from './files';
import {mosquesAround} from './mosques';
import {packagedQuran} from './quran';
import {computeTimetables, datesBetween} from './timetables';

export {SAMPLES_DIR} from './files';

/** Every sample but the timetables, which depend on the date. */
export function undatedRecords(): Omit<Published, 'prayerDays'> {
  const zones = readCsv<Zone>('zones.csv');
  const towns = readCsv<TownRecord>('towns.csv');
  const content = Object.fromEntries(
    CONTENT_KINDS.map(kind => [
      kind,
      {ms: readJson(`${kind}.json`), en: readJson(`${kind}.en.json`)},
    ]),
  ) as Published['content'];

  return {
    zones,
    towns,
    recalledMonths: [],
    mosques: mosquesAround([...towns, ...zones.map(centreOf)]),
    content,
    quran: packagedQuran(),
  };
}

/** The timetables run from two months before `today` to the end of next year. */
export function sampleRecords(today: IsoDate): Published {
  const records = undatedRecords();
  const dates = datesBetween(
    `${addMonths(monthOf(today), -2)}-01`,
    `${partsOf(today).year + 1}-12-31`,
  );
  return {...records, prayerDays: computeTimetables(records.zones, dates)};
}

export const samplePrayerDays = (zone: Zone, dates: IsoDate[]): PrayerDay[] =>
  computeTimetables([zone], dates);

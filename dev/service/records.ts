import type {Published} from '../../server/src/source';
import {partsOf, type IsoDate, type IsoMonth} from '../../src/model/calendar';
import {samplePrayerDays, undatedRecords} from '../samples';
import {datesBetween} from '../samples/timetables';

/** How far from today the preview's clock can be set and still find times. */
const YEARS_AROUND = 10;

/** What the stand-in serves. `current` is a new object after every change. */
export interface Records {
  current(): Published;
  /** Makes sure of the times for a request's zone and month, where it can. */
  cover(code: string, month: IsoMonth): void;
}

export const fixedRecords = (published: Published): Records => ({
  current: () => published,
  cover() {},
});

/** The samples, with a zone's times worked out a year at a time, on request. */
export function growingSamples(today: () => IsoDate): Records {
  let published: Published = {...undatedRecords(), prayerDays: []};
  const covered = new Set<string>();

  return {
    current: () => published,
    cover(code, month) {
      const {year} = partsOf(month);
      const lives = published.zones.filter(life => life.code === code);
      const isNear = Math.abs(year - partsOf(today()).year) <= YEARS_AROUND;
      if (lives.length > 0 && isNear && !covered.has(code + year)) {
        covered.add(code + year);
        const dates = datesBetween(`${year}-01-01`, `${year}-12-31`);
        const days = lives.flatMap(life => samplePrayerDays(life, dates));
        published = {
          ...published,
          prayerDays: published.prayerDays.concat(days),
        };
      }
    },
  };
}

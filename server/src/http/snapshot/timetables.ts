import {monthOf, type IsoMonth} from '../../../../src/model/calendar';
import {groupBy, sortBy} from '../../../../src/model/lists';
import type {PrayerDay} from '../../../../src/model/prayerDay';
import {isInForce, type Zone} from '../../../../src/model/zone';
import {closeLives} from '../../zoneLives';
import type {Published} from '../../source';
import type {Prepared, PrepareList} from '../prepared';

interface Month {
  days: PrayerDay[];
  json: Prepared;
}

/** All that is published under one code. */
interface Timetable {
  lives: Zone[];
  /** A month that was never published has no days. */
  month(month: IsoMonth): Month | 'recalled';
}

/** By code, in capitals. */
export type Timetables = Map<string, Timetable>;

/** The life that a day was published for, if that is in force on the day. */
export const lifeOf = (day: PrayerDay, lives: Zone[]): Zone | undefined =>
  lives.find(
    life => life.validFrom === day.zoneValidFrom && isInForce(life, day.date),
  );

export async function prepareTimetables(
  published: Pick<Published, 'zones' | 'prayerDays' | 'recalledMonths'>,
  prepareList: PrepareList,
): Promise<Timetables> {
  const livesOf = groupBy(closeLives(published.zones), zone => zone.code);
  const daysOf = groupBy(published.prayerDays, day => day.zoneCode);
  const recallsOf = groupBy(published.recalledMonths, each => each.zoneCode);
  const unpublished: Month = {days: [], json: await prepareList([])};
  const timetables: Timetables = new Map();

  for (const [code, lives] of livesOf) {
    const months = new Map<IsoMonth, Month | 'recalled'>(
      recallsOf.get(code)?.map(({month}) => [month, 'recalled']),
    );
    const stored = groupBy(daysOf.get(code) ?? [], day => monthOf(day.date));
    for (const [month, all] of stored) {
      const days = sortBy(all, day => day.date).filter(day =>
        lifeOf(day, lives),
      );
      // Where a change of zones has voided a whole month, phones must drop it.
      months.set(
        month,
        days.length > 0 ? {days, json: await prepareList(days)} : 'recalled',
      );
    }
    timetables.set(code.toUpperCase(), {
      lives,
      month: month => months.get(month) ?? unpublished,
    });
  }
  return timetables;
}

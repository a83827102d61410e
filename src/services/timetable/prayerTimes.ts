import {
  addDays,
  addMonths,
  malaysiaDate,
  monthOf,
  type IsoDate,
  type IsoMonth,
} from '../../model/calendar';
import {
  belongsTo,
  endBefore,
  hasEnded,
  placeOn,
  type Place,
} from '../../model/place';
import type {PrayerDay} from '../../model/prayerDay';
import {HIJRI_OFFSET} from '../../model/settings';
import {
  monthsOfComingWeek,
  monthsToKeep,
  type Timetable,
} from '../../model/timetable';
import {isInForce, lifeKey, type ZoneLife} from '../../model/zone';
import type {Clock} from '../../types/device';
import type {Api} from '../api/client';
import type {Records} from '../storage/records';
import type {SavedValue} from '../storage/savedValue';
import {createStore, type Store} from '../store';
import {ignore} from '../tasks';
import {
  createZoneMonth,
  monthKey,
  TIMES_PREFIX,
  type ZoneMonth,
} from './zoneMonth';

/** Long enough that a clock set a year ahead deletes nothing still needed. */
const MONTHS_BEFORE_DELETION = 24;

/** Why a day has no times. */
export type Absence =
  | 'loading'
  | 'failed'
  | 'unpublished'
  | 'recalled'
  | 'zoneEnded'
  | 'beforeZone';

export interface DayStatus {
  /** What to say if the day is missing. */
  absence: Absence;
  isOffline: boolean;
  fetchedAt?: number;
}

export interface PrayerTimes {
  timetable: Store<Timetable>;
  /** A new function whenever a request starts or ends. */
  status: Store<(date: IsoDate) => DayStatus>;
  /** Reads the days around today from storage, with no request. */
  load(): Promise<void>;
  /** Revalidates the coming week's months, and the rest of the year daily. */
  sync(): Promise<void>;
  /** Revalidates a month that is on screen. */
  open(month: IsoMonth): Promise<void>;
}

interface Parts {
  api: Api;
  records: Records;
  places: SavedValue<Place[]>;
  clock: Clock;
}

export function createPrayerTimes({places, ...parts}: Parts): PrayerTimes {
  const known = new Map<string, {life: string; month: ZoneMonth}>();
  const timetable = createStore<Timetable>(new Map());
  const status = createStore(statusOn);
  const today = (): IsoDate => malaysiaDate(parts.clock.now());
  const announce = (): void => status.set(date => statusOn(date));

  function rebuild(): void {
    const days = new Map<IsoDate, PrayerDay>();
    for (const {life, month} of known.values()) {
      for (const day of month.copy.days) {
        const zone = placeOn(places.get(), day.date)?.zone;
        if (zone && lifeKey(zone) === life && belongsTo(day, zone)) {
          days.set(day.date, day);
        }
      }
    }
    timetable.set(days);
    announce();
  }

  function onDays(life: ZoneLife, days: PrayerDay[]): void {
    // A day of a later life proves the change, even if the zones fail to load.
    const reusedFrom = days.find(
      day => (day.zoneValidFrom ?? '') > (life.validFrom ?? ''),
    )?.zoneValidFrom;
    const ended = reusedFrom && endBefore(places.get(), life, reusedFrom);
    if (ended && ended !== places.get()) {
      places.save(ended).catch(ignore);
    }
    rebuild();
  }

  function zoneMonth(life: ZoneLife, month: IsoMonth): ZoneMonth {
    const entry = known.get(monthKey(life, month)) ?? {
      life: lifeKey(life),
      month: createZoneMonth(life, month, {
        ...parts,
        onDays: days => onDays(life, days),
        onRequest: announce,
      }),
    };
    known.set(monthKey(life, month), entry);
    return entry.month;
  }

  function monthHolding(date: IsoDate): ZoneMonth | undefined {
    const zone = placeOn(places.get(), date)?.zone;
    return zone && isInForce(zone, date)
      ? zoneMonth(zone, monthOf(date))
      : undefined;
  }

  /** A month in which the user's zone changes has two. */
  function zoneMonths(months: IsoMonth[]): ZoneMonth[] {
    const edges = places
      .get()
      .flatMap(({zone}) =>
        [
          zone.validFrom ?? [],
          zone.validTo ? addDays(zone.validTo, 1) : [],
        ].flat(),
      );
    const dates = [
      ...months.map(month => `${month}-01`),
      ...edges.filter(date => months.includes(monthOf(date))),
    ];
    return [...new Set(dates.flatMap(date => monthHolding(date) ?? []))];
  }

  function statusOn(date: IsoDate): DayStatus {
    const month = monthHolding(date);
    if (!month) {
      const zone = placeOn(places.get(), date)?.zone;
      return {
        absence: zone && hasEnded(zone, date) ? 'zoneEnded' : 'beforeZone',
        isOffline: false,
      };
    }
    const {copy, outcome, request} = month;
    const isOffline =
      outcome === 'failed' || monthHolding(today())?.outcome === 'failed';
    let absence: Absence = copy.isRecalled ? 'recalled' : 'unpublished';
    if (outcome === 'failed' || !copy.fetchedAt) {
      absence = request || !outcome ? 'loading' : 'failed';
    }
    return {absence, isOffline, fetchedAt: copy.fetchedAt};
  }

  const isDue = ({copy, outcome}: ZoneMonth): boolean =>
    outcome === 'failed' ||
    !copy.fetchedAt ||
    malaysiaDate(copy.fetchedAt) !== today();
  const restore = (months: ZoneMonth[]): Promise<unknown> =>
    Promise.all(months.map(month => month.restore()));
  const revalidate = (months: ZoneMonth[]): Promise<unknown> =>
    Promise.all(months.map(month => month.revalidate()));

  async function deleteOldMonths(): Promise<void> {
    const oldest = addMonths(monthOf(today()), -MONTHS_BEFORE_DELETION);
    const keys = await parts.records.keys(TIMES_PREFIX);
    await parts.records.remove(
      keys.filter(key => key.slice(-oldest.length) < oldest),
    );
  }

  places.subscribe(rebuild);

  return {
    timetable,
    status,
    async load() {
      const earliest = monthOf(addDays(today(), HIJRI_OFFSET.min));
      await restore(zoneMonths([earliest, ...monthsOfComingWeek(today())]));
    },
    async sync() {
      const near = zoneMonths(monthsOfComingWeek(today()));
      const far = zoneMonths(monthsToKeep(today())).filter(
        month => !near.includes(month),
      );
      await restore(near);
      const before = near.map(month => month.copy.days);
      await Promise.all([revalidate(near), restore(far)]);
      if (near.length > 0 && near.every(month => month.outcome === 'failed')) {
        return;
      }
      // A correction, above all of a Hijri date, seldom stops at one month.
      const wasCorrected = near.some(
        (month, index) => month.copy.days !== before[index],
      );
      await revalidate(wasCorrected ? far : far.filter(isDue));
      if (timetable.get().has(today())) {
        await deleteOldMonths().catch(ignore);
      }
    },
    async open(month) {
      await revalidate(zoneMonths([month]));
    },
  };
}

import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import {
  datesOfMonth,
  monthOf,
  type IsoDate,
  type IsoMonth,
} from '../model/calendar';
import {comingOccasions, type Occasion} from '../model/occasions';
import type {PrayerDay} from '../model/prayerDay';
import type {Timetable} from '../model/timetable';
import type {DayStatus} from '../services/timetable/prayerTimes';
import {useToday} from './useClock';

export const useTimetable = (): Timetable =>
  useStore(useCore().prayerTimes.timetable);

export const useDayStatus = (date: IsoDate): DayStatus =>
  useStore(useCore().prayerTimes.status)(date);

/** A month's days, revalidated whenever the screen comes to the front. */
export function useMonth(month: IsoMonth): PrayerDay[] {
  const {prayerTimes} = useCore();
  const timetable = useTimetable();
  useFocusEffect(
    useCallback(() => {
      prayerTimes.open(month);
    }, [prayerTimes, month]),
  );
  return useMemo(
    () => datesOfMonth(month).flatMap(date => timetable.get(date) ?? []),
    [timetable, month],
  );
}

export function useOccasions(): Occasion[] {
  const timetable = useTimetable();
  const today = useToday();
  return useMemo(() => comingOccasions(timetable, today), [timetable, today]);
}

/** Asks again for the zones, the coming week and the month of `date`. */
export function useRetryTimes(date: IsoDate): () => Promise<unknown> {
  const {zones, prayerTimes} = useCore();
  return () =>
    Promise.all([
      zones.refresh(),
      prayerTimes.sync(),
      prayerTimes.open(monthOf(date)),
    ]);
}

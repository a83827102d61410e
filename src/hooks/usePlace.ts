import {useMemo} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import type {IsoDate} from '../model/calendar';
import {placeOn, toPlace, type Place} from '../model/place';
import {zonesOn, type KnownZones} from '../services/timetable/zoneDirectory';
import {useAttempt} from './useAttempt';
import {useToday} from './useClock';

export const usePlaces = (): Place[] => useStore(useCore().personal.places);

/** The user's place, today or on a date. Every screen but the first has one. */
export function usePlace(date?: IsoDate): Place {
  const today = useToday();
  const place = placeOn(usePlaces(), date ?? today);
  if (!place) {
    throw new Error('No zone has been chosen.');
  }
  return place;
}

/** The zones in force today, or from a later day. */
export function useZones(from?: IsoDate): KnownZones {
  const lists = useStore(useCore().zones.lists);
  const today = useToday();
  const date = from && from > today ? from : today;
  const places = usePlaces();
  return useMemo(() => zonesOn(lists, places, date), [lists, places, date]);
}

/** Saves a place from now on, or as the successor to a zone that ends. */
export function useChoosePlace(asSuccessor: boolean): (place: Place) => void {
  const {personal, zones} = useCore();
  const attempt = useAttempt();
  return ({zone, town}) => {
    const earlier = asSuccessor ? personal.places.get() : [];
    attempt(personal.places.save([...earlier, toPlace(zone, town)]));
    if (zone.validTo) {
      zones.refresh();
    }
  };
}

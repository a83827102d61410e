import {useSyncExternalStore} from 'react';
import {useCore} from '../contexts/CoreContext';
import {
  MALAYSIA_OFFSET_MINUTES,
  malaysiaDate,
  MINUTE_MS,
  type IsoDate,
} from '../model/calendar';

/** Reads the clock each second, and renders again only when the reading differs. */
export function useClock<T extends string | number | boolean>(
  read: (now: number) => T,
): T {
  const {ticker} = useCore();
  return useSyncExternalStore(ticker.subscribe, () => read(ticker.get()));
}

export const useToday = (): IsoDate => useClock(malaysiaDate);

/** Published times are whole minutes, so this is all that most rules need. */
export const useMinute = (): number => useClock(now => now - (now % MINUTE_MS));

export function useIsOffMalaysianTime(): boolean {
  const {clock} = useCore().device;
  return useClock(() => clock.utcOffsetMinutes() !== MALAYSIA_OFFSET_MINUTES);
}

import type {Clock} from '../../../src/types/device';
import {simulation} from '../simulation';

/** What a user would change in the system's settings, and then come back from. */
function systemSettings(): string {
  const {position, clockAhead, inexactAlarms} = simulation.get();
  return JSON.stringify([position, clockAhead, inexactAlarms]);
}

export const clock: Clock = {
  now: () => Date.now() + (simulation.get().clockAhead ?? 0),
  utcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  onForeground(listener) {
    let seen = systemSettings();
    const onVisible = (): unknown => document.hidden || listener();
    document.addEventListener('visibilitychange', onVisible);
    const stop = simulation.subscribe(() => {
      if (seen !== systemSettings()) {
        seen = systemSettings();
        listener();
      }
    });
    return () => {
      document.removeEventListener('visibilitychange', onVisible);
      stop();
    };
  },
};

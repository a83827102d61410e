import type {Clock} from '../types/device';
import type {Store} from './store';

const SECOND_MS = 1000;

/**
 * The time, to the second. It reads the clock afresh each time, so sleep and a
 * changed clock cannot leave it behind.
 */
export function createTicker(clock: Clock): Store<number> {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function wait(): void {
    clearTimeout(timer);
    if (listeners.size > 0) {
      timer = setTimeout(
        () => {
          listeners.forEach(listener => listener());
          wait();
        },
        SECOND_MS - (clock.now() % SECOND_MS),
      );
    }
  }

  return {
    get: () => Math.floor(clock.now() / SECOND_MS) * SECOND_MS,
    subscribe(listener) {
      const stopWaking = clock.onForeground(listener);
      listeners.add(listener);
      wait();
      return () => {
        stopWaking();
        listeners.delete(listener);
        wait();
      };
    },
  };
}

import {MAX_COUNT, type TasbihSession} from '../model/tasbih';
import {uuid} from '../model/uuid';
import type {Services} from '../types/services';
import type {Personal} from './storage/personal';

const LONG_VIBRATION_MS = 600;

export interface Tasbih {
  tap(): Promise<void>;
  reset(): Promise<void>;
  /** Undoes a reset, keeping whatever was counted since. */
  addBack(count: number): Promise<void>;
  setTarget(target: number): Promise<void>;
  /** The count starts afresh only once the session is stored. */
  save(label: string): Promise<void>;
  rename(session: TasbihSession, label: string): Promise<void>;
}

export function createTasbih(
  {clock, haptics}: Services,
  {counter, sessions}: Personal,
): Tasbih {
  let reachedAt = -Infinity;
  const setCount = (count: number): Promise<void> =>
    counter.save({...counter.get(), count: Math.min(count, MAX_COUNT)});

  return {
    async tap() {
      const count = counter.get().count + 1;
      if (count > MAX_COUNT) {
        return;
      }
      if (count === counter.get().target) {
        reachedAt = clock.now();
        haptics.long();
      } else if (Math.abs(clock.now() - reachedAt) >= LONG_VIBRATION_MS) {
        haptics.tap();
      }
      await setCount(count);
    },
    reset: () => setCount(0),
    addBack: count => setCount(counter.get().count + count),
    setTarget: target => counter.save({...counter.get(), target}),
    async save(label) {
      const now = clock.now();
      await sessions.put({
        ...counter.get(),
        id: uuid(),
        label,
        createdAt: now,
        updatedAt: now,
      });
      await setCount(0);
    },
    rename: (session, label) =>
      sessions.put({...session, label, updatedAt: clock.now()}),
  };
}

import {useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import {PRAYERS, type Prayer} from '../model/prayerDay';
import type {Reminder} from '../model/reminderPlan';
import type {ScheduleState} from '../services/notifications/scheduler';
import {useAttempt} from './useAttempt';

export interface Reminders extends ScheduleState {
  /** All seven. None counts as enabled while notifications are denied. */
  reminders: Reminder[];
  /** The user wants reminders, and the system denies notifications. */
  isBlocked: boolean;
  change(prayer: Prayer, change: Partial<Reminder>): Promise<void>;
  showTest(): Promise<void>;
}

export function useReminders(): Reminders {
  const {personal, scheduler} = useCore();
  const saved = useStore(personal.reminders);
  const state = useStore(scheduler.state);
  const attemptSave = useAttempt();
  const attemptOpen = useAttempt('open');
  const [hasAsked, setHasAsked] = useState(false);

  const reminderFor = (prayer: Prayer): Reminder =>
    personal.reminders.get().find(each => each.prayer === prayer) ?? {
      prayer,
      enabled: false,
      offsetMin: 0,
    };

  async function ask(): Promise<boolean> {
    const isGranted = await scheduler.obtainPermission().catch(() => false);
    setHasAsked(true);
    return isGranted;
  }

  return {
    ...state,
    reminders: PRAYERS.map(reminderFor).map(each => ({
      ...each,
      enabled: each.enabled && state.isPermitted,
    })),
    isBlocked:
      !state.isPermitted && (hasAsked || saved.some(({enabled}) => enabled)),
    async change(prayer, change) {
      if (!change.enabled || (await ask())) {
        await attemptSave(
          personal.reminders.put({...reminderFor(prayer), ...change}),
        );
      }
    },
    async showTest() {
      if (await ask()) {
        await attemptOpen(scheduler.showTest());
      }
    },
  };
}

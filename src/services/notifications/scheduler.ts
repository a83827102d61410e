import type {i18n} from 'i18next';
import {MINUTE_MS, type IsoDate} from '../../model/calendar';
import {planReminders, type ReminderPlan} from '../../model/reminderPlan';
import type {Timetable} from '../../model/timetable';
import type {TimedNotice} from '../../types/device';
import type {Services} from '../../types/services';
import type {Personal} from '../storage/personal';
import {createStore, type Store} from '../store';
import {coalesce} from '../tasks';
import {noticesFor, plainNotice} from './wording';

/** An inexact alarm may still be on its way this long after its time. */
const LATENESS_MS = 20 * MINUTE_MS;

export interface ScheduleState {
  isPermitted: boolean;
  isExact: boolean;
  hasFailed: boolean;
  /** The last day whose reminders are all scheduled. */
  until?: IsoDate;
}

export interface Scheduler {
  state: Store<ScheduleState>;
  /** Makes the phone's triggers match the coming week. Never prompts or rejects. */
  reschedule(): Promise<void>;
  /** The same, but sets every trigger again: Android drops alarms unannounced. */
  renew(): Promise<void>;
  /** Prompts if it must, and resolves to whether notifications are allowed. */
  obtainPermission(): Promise<boolean>;
  showTest(): Promise<void>;
}

interface Parts {
  device: Services;
  personal: Personal;
  timetable: Store<Timetable>;
  translator: i18n;
}

export function createScheduler({
  device,
  personal,
  timetable,
  translator,
}: Parts): Scheduler {
  const {clock, notifier, permissions} = device;
  const state = createStore<ScheduleState>({
    isPermitted: true,
    isExact: true,
    hasFailed: false,
  });
  let alreadySet: string[] = [];
  let mustRenew = false;

  async function match(): Promise<ScheduleState> {
    const [isPermitted, isExact, scheduled] = await Promise.all([
      permissions.isGranted('notifications'),
      notifier.isExact(),
      notifier.scheduledIds(),
    ]);
    const reminders = isPermitted ? personal.reminders.get() : [];
    const word = (plan: ReminderPlan): TimedNotice[] =>
      noticesFor(
        plan,
        personal.places.get(),
        personal.settings.get(),
        translator.t,
      );
    const now = clock.now();
    const plan = planReminders(timetable.get(), reminders, now);
    const notices = word(plan);
    const overdue = isExact
      ? []
      : word(
          planReminders(timetable.get(), reminders, now - LATENESS_MS),
        ).filter(({at}) => at <= now);
    const wanted = [...notices, ...overdue].map(({id}) => id);
    const fingerprint = (notice: TimedNotice): string =>
      JSON.stringify([notice, isExact]);
    const changed = notices.filter(
      notice => mustRenew || !alreadySet.includes(fingerprint(notice)),
    );
    mustRenew = false;
    alreadySet = [];

    await notifier.cancel(scheduled.filter(id => !wanted.includes(id)));
    try {
      await notifier.schedule(changed);
    } catch (error) {
      // No reminder is better than one at a time that has since been corrected.
      await notifier.cancel(changed.map(({id}) => id));
      throw error;
    }
    alreadySet = notices.map(fingerprint);
    return {
      isPermitted,
      isExact,
      hasFailed: false,
      until: plan.until,
    };
  }

  const reschedule = coalesce(async () =>
    state.set(
      await match().catch(() => ({
        ...state.get(),
        hasFailed: true,
        until: undefined,
      })),
    ),
  );

  return {
    state,
    reschedule,
    renew() {
      mustRenew = true;
      return reschedule();
    },
    async obtainPermission() {
      const isPermitted =
        (await permissions.isGranted('notifications')) ||
        (await permissions.request('notifications'));
      state.set({...state.get(), isPermitted});
      reschedule();
      return isPermitted;
    },
    showTest: () => notifier.showNow(plainNotice(translator.t, 'test')),
  };
}

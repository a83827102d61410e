import {z} from 'zod';
import {
  addDays,
  DAY_MS,
  instantOf,
  malaysiaDate,
  MINUTE_MS,
  type ClockTime,
  type IsoDate,
} from './calendar';
import {groupBy} from './lists';
import {PRAYERS, type Prayer} from './prayerDay';
import {WEEK_DAYS, type Timetable} from './timetable';

export const REMINDER_OFFSET = {min: 0, max: 30, step: 1};
/** Android keeps 50 triggers, and one is for the closing notice. */
const MAX_ALERTS = 49;
/** Well after the last prayer's time, so that it cannot be taken for it. */
const CLOSING_DELAY_MS = 30 * MINUTE_MS;

export const reminderSchema = z.object({
  prayer: z.enum(PRAYERS),
  enabled: z.boolean(),
  offsetMin: z.number().int().min(REMINDER_OFFSET.min).max(REMINDER_OFFSET.max),
});
export type Reminder = z.infer<typeof reminderSchema>;

export interface DueReminder {
  prayer: Prayer;
  date: IsoDate;
  /** The published time, which an early reminder precedes by `offsetMin`. */
  time: ClockTime;
  offsetMin: number;
  at: number;
}

export interface ReminderPlan {
  /** In order. Reminders that share a minute share an alert. */
  alerts: DueReminder[][];
  /** When to ask the user to open the app, as nothing is scheduled beyond. */
  closingAt?: number;
  /** The last day whose reminders are all there. */
  until?: IsoDate;
}

export function planReminders(
  timetable: Timetable,
  reminders: Reminder[],
  now: number,
): ReminderPlan {
  const today = malaysiaDate(now);
  const enabled = PRAYERS.flatMap(prayer =>
    reminders.filter(
      reminder => reminder.enabled && reminder.prayer === prayer,
    ),
  );
  const due = Array.from({length: WEEK_DAYS + 1}, (_, ahead) =>
    addDays(today, ahead),
  )
    .flatMap(date => timetable.get(date) ?? [])
    .flatMap(day =>
      enabled.map(({prayer, offsetMin}) => ({
        prayer,
        date: day.date,
        time: day[prayer],
        offsetMin,
        at: instantOf(day.date, day[prayer]) - offsetMin * MINUTE_MS,
      })),
    )

    .sort((a, b) => a.at - b.at);

  const coming = due.filter(
    ({at}) => at > now && at <= now + WEEK_DAYS * DAY_MS,
  );
  const alerts = [...groupBy(coming, ({at}) => at).values()].slice(
    0,
    MAX_ALERTS,
  );
  // The refill that follows the very last alert must leave its notice standing.
  const last = alerts.at(-1)?.at(-1) ?? due.filter(({at}) => at <= now).at(-1);
  const closingAt = last && instantOf(last.date, last.time) + CLOSING_DELAY_MS;
  const isCutShort = due.some(
    ({date, at}) => date === last?.date && at > last.at,
  );
  return {
    alerts,
    until:
      last && alerts.length > 0
        ? addDays(last.date, isCutShort ? -1 : 0)
        : undefined,
    closingAt: closingAt && closingAt > now ? closingAt : undefined,
  };
}

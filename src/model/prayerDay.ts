import {z} from 'zod';
import {
  clockTimeSchema,
  hijriDateSchema,
  isoDateSchema,
  requiredText,
} from './fields';

/** Home's six times, among which the next prayer is found. */
export const HOME_TIMES = [
  'subuh',
  'syuruk',
  'zohor',
  'asar',
  'maghrib',
  'isyak',
] as const;
export type HomeTime = (typeof HOME_TIMES)[number];

/** The seven times that every published day has. */
export const PRAYERS = ['imsak', ...HOME_TIMES] as const;
export type Prayer = (typeof PRAYERS)[number];

/** Every time that a day can have, in the order of the day. */
export const DAY_TIMES = [
  ...PRAYERS.slice(0, 3),
  'dhuha',
  ...PRAYERS.slice(3),
] as const;
export type DayTime = (typeof DAY_TIMES)[number];

export const prayerDaySchema = z.object({
  zoneCode: requiredText,
  date: isoDateSchema,
  hijri: hijriDateSchema,
  imsak: clockTimeSchema,
  subuh: clockTimeSchema,
  syuruk: clockTimeSchema,
  dhuha: clockTimeSchema.optional(),
  zohor: clockTimeSchema,
  asar: clockTimeSchema,
  maghrib: clockTimeSchema,
  isyak: clockTimeSchema,
  /** The `validFrom` of the zone that this day belongs to, where it has one. */
  zoneValidFrom: isoDateSchema.optional(),
});
export type PrayerDay = z.infer<typeof prayerDaySchema>;

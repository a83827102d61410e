import {z} from 'zod';
import {isIsoDate} from './calendar';

export const isoDateSchema = z
  .string()
  .refine(isIsoDate, 'must be a real date, as YYYY-MM-DD');

export const isoMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month, as YYYY-MM');

export const hijriDateSchema = z
  .string()
  .regex(
    /^1[3-6]\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|30)$/,
    'must be a Hijri date, as YYYY-MM-DD',
  );

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time, as HH:mm');

/** An ISO 8601 date or date-time, or milliseconds since 1970. */
export const timestampSchema = z
  .union([z.string(), z.number()])
  .refine(value => !Number.isNaN(new Date(value).getTime()), 'must be a date');
export type Timestamp = z.infer<typeof timestampSchema>;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const requiredText = z.string().min(1, 'must not be empty');

export const LANGUAGES = ['ms', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

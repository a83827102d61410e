import {z} from 'zod';
import {languageSchema} from './fields';

export const HIJRI_OFFSET = {min: -2, max: 2, step: 1};
export const TEXT_SCALE = {min: 0.8, max: 1.6, step: 0.1};

/** A damaged field falls back to its default, and the others stay. */
export const settingsSchema = z.object({
  language: languageSchema.catch('ms'),
  hijriOffset: z
    .number()
    .int()
    .min(HIJRI_OFFSET.min)
    .max(HIJRI_OFFSET.max)
    .catch(0),
  use24h: z.boolean().catch(false),
  textScale: z.number().min(TEXT_SCALE.min).max(TEXT_SCALE.max).catch(1),
  showTranslation: z.boolean().catch(true),
  locationDenied: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = settingsSchema.parse({});

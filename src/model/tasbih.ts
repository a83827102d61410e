import {z} from 'zod';

export const MAX_COUNT = 9999;
export const MAX_LABEL_LENGTH = 40;
export const USUAL_TARGETS = [33, 99];

const targetSchema = z.number().int().min(1).max(MAX_COUNT);

export const counterSchema = z.object({
  count: z.number().int().min(0).max(MAX_COUNT),
  target: targetSchema.catch(USUAL_TARGETS[0]),
});
export type Counter = z.infer<typeof counterSchema>;

export const tasbihSessionSchema = counterSchema.extend({
  id: z.string(),
  label: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type TasbihSession = z.infer<typeof tasbihSessionSchema>;

/** A target as typed: "100", " 100 " or "1,000". */
export const typedTargetSchema = z
  .string()
  .trim()
  .regex(/^(\d+|\d[, ]\d{3})$/)
  .transform(text => Number(text.replace(/\D/, '')))
  .pipe(targetSchema);

export const typedLabelSchema = z
  .string()
  .trim()
  .min(1)
  .refine(label => [...label].length <= MAX_LABEL_LENGTH);

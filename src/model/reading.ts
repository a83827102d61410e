import {z} from 'zod';

/** Where the user left off: a page of a book, or a verse of a surah. */
export const readingSchema = z.object({
  kind: z.enum(['book', 'surah']),
  refId: z.string(),
  position: z.number().int().positive(),
  /** Counts up with each save, as the phone's clock may not. */
  order: z.number(),
});
export type Reading = z.infer<typeof readingSchema>;

export const readingKey = ({
  kind,
  refId,
}: Pick<Reading, 'kind' | 'refId'>): string => `${kind}:${refId}`;

/** A verse number as typed, for a surah of this many. */
export const typedVerseSchema = (
  verses: number,
): z.ZodType<number, z.ZodTypeDef, string> =>
  z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().min(1).max(verses));

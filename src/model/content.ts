import {z} from 'zod';
import {
  clockTimeSchema,
  isoDateSchema,
  requiredText,
  timestampSchema,
} from './fields';

export const SURAH_COUNT = 114;

const id = requiredText;
const text = z.string();
const optionalText = z.string().optional();
/** A small version of the record's picture, for lists. */
const thumbUrl = optionalText;

/** One schema per content kind, for the service and the app alike. */
export const contentSchemas = {
  books: z.object({
    id,
    title: requiredText,
    synopsis: text,
    coverUrl: text,
    pdfUrl: text,
    pages: z.number().int().nonnegative(),
    thumbUrl,
  }),
  qa: z.object({
    id,
    category: text,
    question: requiredText,
    answer: requiredText,
    updatedAt: timestampSchema,
  }),
  glossary: z.object({
    id,
    term: requiredText,
    meaning: requiredText,
    mediaUrl: text,
    /** The sign in words, for those who cannot see the picture or video. */
    mediaDescription: optionalText,
  }),
  supplications: z.object({
    id,
    occasion: requiredText,
    arabic: requiredText,
    transliteration: text,
    translation: text,
    title: optionalText,
    source: optionalText,
  }),
  surahs: z.object({
    number: z.number().int().min(1).max(SURAH_COUNT),
    nameAr: requiredText,
    nameLatin: requiredText,
    verses: z.number().int().positive(),
    audioUrl: text,
    meaning: optionalText,
    reciter: optionalText,
    textCredit: optionalText,
    translator: optionalText,
  }),
  infographics: z.object({
    id,
    title: requiredText,
    imageUrl: text,
    publishedAt: timestampSchema,
    /** What the poster says, for screen readers. */
    description: optionalText,
    thumbUrl,
  }),
  activities: z.object({
    id,
    title: requiredText,
    body: text,
    imageUrls: z.array(text),
    date: isoDateSchema.or(z.string().datetime({offset: true, local: true})),
    thumbUrl,
  }),
  apps: z.object({
    id,
    name: requiredText,
    description: text,
    iconUrl: text,
    storeUrl: text,
    iosStoreUrl: optionalText,
    thumbUrl,
  }),
  radio: z.object({
    id,
    title: requiredText,
    /** 1 is Monday and 6 is Saturday. Both 0 and 7 are Sunday. */
    dayOfWeek: z.number().int().min(0).max(7),
    start: clockTimeSchema,
    end: clockTimeSchema.optional(),
    streamUrl: text,
  }),
};

export type ContentKind = keyof typeof contentSchemas;
export const CONTENT_KINDS = Object.keys(contentSchemas) as ContentKind[];

export type ContentRecords = {
  [K in ContentKind]: z.infer<(typeof contentSchemas)[K]>;
};

export type Book = ContentRecords['books'];
export type QA = ContentRecords['qa'];
export type GlossaryTerm = ContentRecords['glossary'];
export type Supplication = ContentRecords['supplications'];
export type Surah = ContentRecords['surahs'];
export type Activity = ContentRecords['activities'];
export type AppEntry = ContentRecords['apps'];
export type RadioProgramme = ContentRecords['radio'];

export const verseSchema = z.object({
  number: z.number().int().positive(),
  arabic: requiredText,
  translation: text,
  /** The heading above the first verse, in the surahs that have one. */
  basmala: optionalText,
});
export type Verse = z.infer<typeof verseSchema>;

/** What tells a record from the others of its kind, in either language. */
export const idOf = (record: {id: string} | {number: number}): string =>
  'id' in record ? record.id : String(record.number);

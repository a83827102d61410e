import {z} from 'zod';
import {
  CONTENT_KINDS,
  contentSchemas,
  type ContentKind,
} from '../../../src/model/content';
import type {Language} from '../../../src/model/fields';
import {mosqueSchema} from '../../../src/model/mosque';
import {prayerDaySchema} from '../../../src/model/prayerDay';
import {townSchema, zoneSchema} from '../../../src/model/zone';
import {contentKinds} from '../contentKinds';
import type {Fields} from './draft';
import type {Layout} from './table/readTable';

// The app reads any service leniently. What editors publish is held to more.

type Range = [least: number, most: number];
const MALAYSIA_LAT: Range = [0.5, 8];
const MALAYSIA_LON: Range = [98.5, 120];

const isWithin = (value: number, [least, most]: Range): boolean =>
  least <= value && value <= most;

const coordinate = (own: Range, other: Range) =>
  z.number().refine(
    value => isWithin(value, own),
    value => ({
      message: isWithin(value, other)
        ? 'is outside Malaysia: latitude and longitude look swapped'
        : `is outside Malaysia, which lies between ${own.join(' and ')}`,
    }),
  );
const lat = coordinate(MALAYSIA_LAT, MALAYSIA_LON);
const lon = coordinate(MALAYSIA_LON, MALAYSIA_LAT);

const zoneCode = zoneSchema.shape.code
  .toUpperCase()
  .regex(/^[A-Z][A-Z\d]{1,15}$/, 'must be a zone code, such as WLY01');

const httpsAddress = z
  .string()
  .refine(
    text => /^https:\/\/[^\s/@]+([/?]\S*)?$/i.test(text) && URL.canParse(text),
    'must be an HTTPS address, starting with https://',
  )
  .transform(text => text.replace(/^https/i, 'https'));

export const layouts = {
  zones: {
    schema: zoneSchema
      .omit({towns: true})
      .extend({code: zoneCode, centreLat: lat, centreLon: lon}),
    headings: {name: 'zonename namazon kawasan daerah'},
  },
  towns: {
    schema: z
      .object({zoneCode, validFrom: zoneSchema.shape.validFrom})
      .merge(townSchema.extend({lat, lon})),
    headings: {name: 'town bandar pekan namabandar'},
  },
  'prayer-times': {
    // e-Solat's export has no zone column.
    schema: prayerDaySchema.extend({zoneCode: zoneCode.optional()}),
  },
  mosques: {
    schema: mosqueSchema.extend({lat, lon}),
    headings: {name: 'mosque masjid mosquename namamasjid'},
  },
};

export type TableKind = keyof typeof layouts | ContentKind;
export const TABLE_KINDS = [
  ...Object.keys(layouts),
  ...CONTENT_KINDS,
] as TableKind[];

export type Kind = TableKind | 'quran';
export const KINDS: Kind[] = [...TABLE_KINDS, 'quran'];

export const isContentKind = (kind: string): kind is ContentKind =>
  Object.hasOwn(contentSchemas, kind);

/** An English sheet needs only its key: whatever it leaves out stays Malay. */
export function contentLayout(
  kind: ContentKind,
  language: Language,
): Layout<Fields> {
  const {key, links = [], mayBeEmpty = [], stamp} = contentKinds[kind];
  const shape: z.ZodRawShape = contentSchemas[kind].shape;
  const columns = Object.entries(shape)
    .filter(([field]) => field !== 'thumbUrl')
    .map(([field, lenient]) => {
      const schema = links.includes(field) ? httpsAddress : lenient;
      const isOptional =
        language === 'en'
          ? field !== key
          : lenient.isOptional() ||
            [...mayBeEmpty, stamp?.field].includes(field);
      return [field, isOptional ? schema.optional() : schema];
    });
  return {schema: z.object(Object.fromEntries(columns))};
}

export function englishFieldsOf(kind: ContentKind): string[] {
  const {key, translated, perLanguage = []} = contentKinds[kind];
  return [key, ...translated, ...perLanguage];
}

import {z} from 'zod';
import type {IsoDate} from './calendar';
import {
  isoDateSchema,
  latitudeSchema,
  longitudeSchema,
  requiredText,
} from './fields';
import type {Position} from './geo';

export const townSchema = z.object({
  name: requiredText,
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Town = z.infer<typeof townSchema>;

export const zoneSchema = z.object({
  code: requiredText,
  state: requiredText,
  name: requiredText,
  centreLat: latitudeSchema,
  centreLon: longitudeSchema,
  /** The first day in force. */
  validFrom: isoDateSchema.optional(),
  /** The last day in force. */
  validTo: isoDateSchema.optional(),
  towns: z.array(townSchema).optional(),
});
export type Zone = z.infer<typeof zoneSchema>;

/** Codes get reused for other places, so one code can have several lives. */
export type ZoneLife = Pick<Zone, 'code' | 'validFrom' | 'validTo'>;

export const lifeKey = ({code, validFrom}: ZoneLife): string =>
  validFrom ? `${code}@${validFrom}` : code;

export const isInForce = (life: ZoneLife, date: IsoDate): boolean =>
  (life.validFrom ?? date) <= date && date <= (life.validTo ?? date);

export const centreOf = (zone: Zone): Position => ({
  lat: zone.centreLat,
  lon: zone.centreLon,
});

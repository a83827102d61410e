import type {z} from 'zod';
import {CONTENT_KINDS, contentSchemas} from '../../src/model/content';
import {nearbyMosqueSchema} from '../../src/model/mosque';
import {prayerDaySchema} from '../../src/model/prayerDay';
import {zoneSchema} from '../../src/model/zone';

/** The endpoints that any content service must have, with their records. */
export const REQUIRED_ENDPOINTS = new Map<string, z.AnyZodObject>([
  ['/zones', zoneSchema],
  ['/prayer-times', prayerDaySchema],
  ['/mosques', nearbyMosqueSchema],
  ...CONTENT_KINDS.map(
    kind => [`/content/${kind}`, contentSchemas[kind]] as const,
  ),
]);

export function withoutOptionalFields(
  records: Record<string, unknown>[],
  {shape}: z.AnyZodObject,
): object[] {
  const required = Object.keys(shape).filter(key => !shape[key].isOptional());
  return records.map(record =>
    Object.fromEntries(required.map(key => [key, record[key]])),
  );
}

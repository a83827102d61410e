import {z} from 'zod';
import {latitudeSchema, longitudeSchema, requiredText} from './fields';

export const MAX_MOSQUE_RADIUS_M = 25_000;

export const mosqueSchema = z.object({
  id: requiredText,
  name: requiredText,
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Mosque = z.infer<typeof mosqueSchema>;

export const nearbyMosqueSchema = mosqueSchema.extend({
  distanceM: z.number().nonnegative(),
});
export type NearbyMosque = z.infer<typeof nearbyMosqueSchema>;

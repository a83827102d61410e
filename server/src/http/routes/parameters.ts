import type {preValidationHookHandler} from 'fastify';
import {z} from 'zod';
import {LANGUAGES} from '../../../../src/model/fields';

export const lang = z
  .enum(LANGUAGES, {message: `must be ${LANGUAGES.join(' or ')}`})
  .default('ms')
  .describe('Whatever is not translated comes in Malay.');

export function numberFrom(min: number, max: number): z.ZodNumber {
  const message = `must be a number from ${min} to ${max}`;
  return z.coerce
    .number({errorMap: () => ({message})})
    .min(min)
    .max(max);
}

/** A blank parameter counts as left out. `lat=` would otherwise be the equator. */
export const dropBlankParameters: preValidationHookHandler = (
  request,
  _,
  done,
) => {
  const query = request.query as Record<string, unknown>;
  for (const name of Object.keys(query)) {
    if (String(query[name]).trim() === '') {
      query[name] = undefined;
    }
  }
  done();
};

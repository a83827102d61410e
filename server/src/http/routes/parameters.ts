import {z} from 'zod';
import {LANGUAGES} from '../../../../src/model/fields';

export const lang = z
  .enum(LANGUAGES, {message: `must be ${LANGUAGES.join(' or ')}`})
  .default('ms')
  .describe('Whatever is not translated comes in Malay.');

/** A decimal number within limits. `Number` alone would read '' as zero. */
export function numberFrom(
  min: number,
  max: number,
  {whole = false}: {whole?: boolean} = {},
): z.ZodEffects<z.ZodNumber, number, unknown> {
  const message = `must be a ${whole ? 'whole ' : ''}number from ${min} to ${max}`;
  const number = z
    .number({errorMap: () => ({message})})
    .min(min)
    .max(max);
  return z.preprocess(
    text => (/^-?\d*\.?\d+$/.test(String(text)) ? Number(text) : text),
    whole ? number.int() : number,
  );
}

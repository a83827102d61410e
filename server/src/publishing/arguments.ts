import {Argument, InvalidArgumentError, Option} from 'commander';
import type {z} from 'zod';
import {
  hijriDateSchema,
  isoDateSchema,
  isoMonthSchema,
  LANGUAGES,
} from '../../../src/model/fields';
import type {ImportOptions} from './imports/options';
import {isContentKind, type Kind} from './layouts';
import {Refusal} from './problems';
import {readDate, readHijriDate} from './table/dates';

const parser =
  (read: (text: string) => string, schema: z.ZodType<string>, hint: string) =>
  (text: string): string => {
    try {
      return schema.parse(read(text));
    } catch {
      throw new InvalidArgumentError(`Write it like ${hint}.`);
    }
  };

export const parseDate = parser(readDate, isoDateSchema, '2027-03-09');
export const parseMonth = parser(readDate, isoMonthSchema, '2027-03');
export const parseHijriMonth = parser(
  text => `${readHijriDate(text)}-01`,
  hijriDateSchema.transform(date => date.slice(0, 7)),
  '1448-10 or "Syawal 1448"',
);

export function parsePublication(text: string): number {
  if (!/^#?\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError('Give its number, as history shows it.');
  }
  return Number(text.replace('#', ''));
}

export const parseZones = (text: string, earlier: string[] = []): string[] => [
  ...earlier,
  ...text
    .toUpperCase()
    .split(/[\s,]+/)
    .filter(Boolean),
];

export const kindArgument = (kinds: Kind[]): Argument =>
  new Argument('<kind>', 'what the records are').choices(kinds);

export const langOption = (description: string): Option =>
  new Option('--lang <language>', description).choices(LANGUAGES);

/** An option that would do nothing means that the editor meant something else. */
export function checkOptions(
  kind: Kind,
  {lang, zone, accept}: ImportOptions,
): void {
  if (lang === 'en' && kind !== 'quran' && !isContentKind(kind)) {
    throw new Refusal(
      `${kind} are the same in both languages. Leave out --lang.`,
    );
  }
  if (zone && kind !== 'prayer-times') {
    throw new Refusal('--zone is only for prayer-times.');
  }
  if (accept && kind !== 'prayer-times' && kind !== 'zones') {
    throw new Refusal('--accept is only for prayer-times and zones.');
  }
}

import {z} from 'zod';
import {isIsoDate} from '../../../../src/model/calendar';
import {
  clockTimeSchema,
  hijriDateSchema,
  isoDateSchema,
  timestampSchema,
} from '../../../../src/model/fields';
import {DAY_TIMES} from '../../../../src/model/prayerDay';
import {Refusal} from '../problems';
import {
  readDate,
  readHijriDate,
  readMoment,
  readPrayerTime,
  readTime,
  weekdayNamed,
} from './dates';

export type Reading = {value: unknown} | {fault: string};
type Reader = (cell: string) => unknown;

const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(NULL|DIV\/0|VALUE|REF|NUM|SPILL|CALC)!)$/;
const GARBLED = /^(#{4,}|\d[.,]\d+E\+\d\d)$/;
const UNPRINTABLE = /[^\P{Cc}\t\n]|[\p{Cs}\uFFFE\uFFFF]/u;

function readText(cell: string): string {
  if (GARBLED.test(cell)) {
    throw new Refusal(
      'was garbled by the spreadsheet. Format the column as Text and type it again',
    );
  }
  if (UNPRINTABLE.test(cell)) {
    throw new Refusal('holds a hidden control character. Type it again');
  }
  return cell;
}

/** These tell records apart, so spacing that cannot be seen must not make a second one. */
const readName = (cell: string): string => readText(cell).replace(/\s+/g, ' ');

// Decimals here are coordinates, where a comma cannot be marking thousands.
function readDecimal(cell: string): number {
  if (!/^[+-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?°?$/i.test(cell)) {
    throw new Refusal('must be a number, such as 3.139');
  }
  return parseFloat(cell.replace(',', '.'));
}

function readWholeNumber(cell: string): number {
  if (/e/i.test(cell) && Number.isInteger(Number(cell))) {
    return Number(cell);
  }
  if (!/^(\d+|\d{1,3}([,\s]\d{3})+)([.,]00?)?$/.test(cell)) {
    throw new Refusal('must be a whole number');
  }
  return Number(cell.replace(/[.,]00?$|\D/g, ''));
}

const readWeekday = (cell: string): number =>
  weekdayNamed(cell) < 0 ? readWholeNumber(cell) : weekdayNamed(cell);

// Date would read 30 February as 2 March, so the day is checked apart.
function readRealMoment(cell: string): string {
  const moment = readMoment(cell);
  if (!isIsoDate(moment.split('T')[0]) || Number.isNaN(Date.parse(moment))) {
    throw new Refusal('must be a real date, as YYYY-MM-DD');
  }
  return moment;
}

const readList = (cell: string): string[] =>
  cell
    .replace(/^\[(.*)\]$/s, '$1')
    .split(/[\n|]|(?<=\.\w{3,4}"?)\s*[;,]/)
    .map(item => item.trim().replace(/^"(.*)"$/, '$1'))
    .filter(Boolean);

const READERS = new Map<z.ZodTypeAny, Reader>([
  [isoDateSchema, readDate],
  [hijriDateSchema, readHijriDate],
  [clockTimeSchema, readTime],
  [timestampSchema, readRealMoment],
]);

function readerFor(field: string, schema: z.ZodTypeAny): Reader {
  if (schema instanceof z.ZodOptional) {
    return readerFor(field, schema.unwrap());
  }
  if (field === 'id' || field === 'name') {
    return readName;
  }
  if (field === 'dayOfWeek') {
    return readWeekday;
  }
  if (DAY_TIMES.some(time => time === field)) {
    return readPrayerTime;
  }
  if (schema instanceof z.ZodNumber) {
    return schema.isInt ? readWholeNumber : readDecimal;
  }
  if (schema instanceof z.ZodArray) {
    return readList;
  }
  if (schema instanceof z.ZodUnion && schema.options.includes(isoDateSchema)) {
    return readRealMoment;
  }
  return (
    READERS.get(schema) ??
    (schema instanceof z.ZodEffects
      ? readerFor(field, schema.innerType())
      : readText)
  );
}

/** Reads a field's cells as people write them, by what its schema expects. */
export function cellReader(
  field: string,
  schema: z.ZodTypeAny,
): (cell: string) => Reading {
  const read = readerFor(field, schema);
  function check(cell: string): Reading {
    if (FORMULA_ERROR.test(cell)) {
      return {
        fault: 'is what a broken formula shows. Mend it, or type the value',
      };
    }
    try {
      const {data, error} = schema.safeParse(read(cell));
      return error
        ? {fault: error.issues[0].message.replace(/^Number /, '')}
        : {value: data};
    } catch (error) {
      return {fault: Refusal.messageOf(error)};
    }
  }

  // A year's timetable is 277,000 cells, but only some 1,500 different ones.
  const seen = new Map<string, Reading>();
  return cell => {
    let reading = seen.get(cell);
    if (!reading) {
      reading = check(cell);
      seen.set(cell, reading);
    }
    return reading;
  };
}

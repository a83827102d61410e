import {calendar as en} from '../../../../src/locales/en/calendar';
import {calendar as ms} from '../../../../src/locales/ms/calendar';
import {addDays, DAY_MS} from '../../../../src/model/calendar';
import {Refusal} from '../problems';

// Each reader rewrites the spellings that it knows, and hands any other back
// unchanged for the field's schema to refuse.

const EXCEL_DAY_ZERO = '1899-12-30';
const HIJRI_MONTHS = [
  /^muh/,
  /^s[hy]?a[fp]/,
  /^r(aw|(ab.*)?aw+al)$/,
  /^r(ak|(ab.*)?(akhir(ah?)?|[ts]h?ani))$/,
  /^j(aw|([au]m.*)?(aw+al|ula))$/,
  /^j(ak|([au]m.*)?(akhir(ah?)?|[ts]h?ani(y?ah?)?))$/,
  /^r[ae]j/,
  /^(syb|s[hy]a+k?ban)$/,
  /^ram/,
  /^(syw|s[hy]aw+al)$/,
  /^(zkh|(z|dh|dz)u.*[kq][aei]+d+ah?)$/,
  /^(zhj|(z|dh|dz)u.*hij+ah?)$/,
];

const two = (value: number | string): string => `${value}`.padStart(2, '0');

/** Where a name, or its first three letters or more, stands in any list. */
function placeOf(word: string, ...lists: string[][]): number {
  const matches = (name: string): boolean =>
    word.length >= 3 && name.toLowerCase().startsWith(word.toLowerCase());
  return Math.max(...lists.map(names => names.findIndex(matches)));
}

/** 0 for Sunday, and -1 for a word that is no weekday. */
export const weekdayNamed = (word: string): number =>
  placeOf(word, ms.weekdays, ms.weekdaysShort, en.weekdays);

const monthNamed = (word: string): number =>
  placeOf(word, ms.months, en.months) + 1;

const hijriMonthNamed = (word: string): number =>
  HIJRI_MONTHS.findIndex(pattern => pattern.test(word)) + 1;

/** The year, month and any day of a date written year first or day first. */
function partsIn(text: string, named: (word: string) => number): string[] {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const parts = numbers[0]?.length === 4 ? numbers : numbers.toReversed();
  const word = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th|hb)\b|[^a-z]/g, '');
  return (word ? parts.toSpliced(1, 0, `${named(word)}`) : parts).map(two);
}

export const MONTH_FIRST =
  'has its month before its day. Write every date day first, as 31/12/2027';

/** Also reads a month with no day: `Mac 2027` gives `2027-03`. */
export function readDate(cell: string): string {
  const text = cell
    .replace(/[T ](0?0:00(:00(\.0+)?)?(Z|\+08:00)?|12:00(:00)? ?AM)$/i, '')
    .replace(/^[a-z]+/i, word => (weekdayNamed(word) < 0 ? word : ''))
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^[3-6]\d{4}$/.test(text)) {
    return addDays(EXCEL_DAY_ZERO, Number(text));
  }
  const [year = '', ...rest] = partsIn(text, monthNamed);
  if (Number(rest[0]) > 12 && Number(rest[1]) <= 12) {
    throw new Refusal(MONTH_FIRST);
  }
  return [year.length === 2 ? `20${year}` : year, ...rest].join('-');
}

/** Also reads a month with no day: `Syawal 1448` gives `1448-10`. */
export function readHijriDate(cell: string): string {
  const text = cell
    .replace(/(?<=\d) ?(A?H|Hijr[a-z]+)\.?$/i, '')
    .replace(/(?<= )II?\b/, place => (place === 'I' ? 'awal' : 'akhir'));
  const parts = partsIn(text, hijriMonthNamed);
  if (/^(#+|-\d{6})$/.test(cell)) {
    throw new Refusal(
      'is a Hijri date that the spreadsheet took for a Gregorian one. Format the column as Text and enter it again, or write it as 22 Rejab 1448',
    );
  }
  if (parts[1] === '00') {
    throw new Refusal(
      `must be a Hijri date in one of these months: ${ms.hijriMonths.join(', ')}`,
    );
  }
  return parts.join('-');
}

/** The first hour of the twelve that each word for a part of the day covers. */
const PERIODS = new Map([
  ...['am', 'pg', 'pagi'].map(word => [word, 0] as const),
  ...['pm', 'ptg', 'petang'].map(word => [word, 12] as const),
  ...['tgh', 'tengahari', 'tengahhari'].map(word => [word, 6] as const),
  ...['mlm', 'malam'].map(word => [word, 18] as const),
]);

/** `HH:mm:ss`, from a clock's time or from Excel's fraction of a day. */
function readClock(cell: string): string {
  if (/^0[.,]\d+$/.test(cell)) {
    const seconds = (Number(cell.replace(',', '.')) * DAY_MS) / 1000;
    return new Date(Math.round(seconds) * 1000).toISOString().slice(11, 19);
  }
  const match = /^(\d\d?)[:.](\d\d)(?:[:.](\d\d))?([a-z.\s]*)$/i.exec(
    cell.replace(/^\d\d?(?=\s*[a-z])/i, '$&:00'),
  );
  if (!match) {
    return cell;
  }
  const [, digits, minutes, seconds = '00', words] = match;
  const word = words.toLowerCase().replace(/[^a-z]/g, '');
  const from = PERIODS.get(word);
  const given = Number(digits);
  const hour =
    from === undefined ? given : (from + ((given - from + 24) % 12)) % 24;
  const isUnclear =
    (word && from === undefined) || (given > 12 && hour !== given);
  return isUnclear ? cell : `${two(hour)}:${minutes}:${seconds}`;
}

export function readPrayerTime(cell: string): string {
  const clock = readClock(cell);
  if (/^\d\d:\d\d:(?!00)\d\d$/.test(clock)) {
    throw new Refusal('has seconds. Give whole minutes: no time is rounded');
  }
  if (/^\d\d?([.,]\d)?$/.test(clock)) {
    throw new Refusal(
      'must be a time with a colon, as a spreadsheet shortens 13.20 to 13.2',
    );
  }
  return clock.replace(/^(\d\d:\d\d):00$/, '$1');
}

/** Unlike a prayer's, this time may lie just after midnight, written as 0.25. */
export function readTime(cell: string): string {
  if (/^0\.([1-5]|[0-5]5)$/.test(cell)) {
    throw new Refusal(
      `could be 00:${cell.slice(2).padEnd(2, '0')} or, as a fraction of the day, ${readPrayerTime(cell)}. Write it with a colon`,
    );
  }
  return readPrayerTime(cell.replace(/^0\.(?=[0-5]\d$)/, '0:'));
}

/** A date, or a date and time, which is Malaysia's unless it says otherwise. */
export function readMoment(cell: string): string {
  // Seconds or milliseconds since 1970.
  if (/^\d{10}(\d{3})?$/.test(cell)) {
    return new Date(Number(cell.padEnd(13, '0'))).toISOString();
  }
  if (/^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:?\d\d)$/.test(cell)) {
    return cell.replace(' ', 'T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2');
  }
  const [, date, time] = /^(.+?\d),?[T ](\d\d?:\d\d.*)$/.exec(cell) ?? [];
  return date
    ? `${readDate(date)}T${readClock(time)}+08:00`.replace(/T00:00:00.*/, '')
    : readDate(cell);
}

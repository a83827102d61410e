import path from 'node:path';
import Papa from 'papaparse';
import type {Desk, Fields} from '../draft';
import {decode, readBytes} from '../inputFile';
import {Refusal} from '../problems';
import {figure} from '../wording';
import {readSheets} from './workbook';

const MOST_TEXT_MB = 100;
const MOST_XLSX_MB = 20;
const MOST_ROWS = 500_000;
const HEADING_WITHIN_ROWS = 30;

/** A spreadsheet would run such text as a formula, so CSV puts `'` before it. */
export const FORMULA_START = /^'*[=+\-@]/;

/** A file, or one sheet of a workbook, with every cell as text. */
export interface Grid {
  sheet?: string;
  headings: string[];
  rows: string[][];
  /** The number that the editor sees beside `rows[0]`. */
  firstRow: number;
  /** In JSON, each record has its own fields. */
  leavesOut?(index: number, heading: string): boolean;
}

/** How many of a row's cells are known headings. */
type Score = (row: string[]) => number;

/** Excel keeps a time as a fraction of its day zero, a hair out either way. */
function dateCellText(cell: Date): string {
  const moment = new Date(Math.round(cell.getTime() / 1000) * 1000);
  const year = moment.getUTCFullYear();
  if (!(year >= 1899)) {
    // As Excel shows it. Spreadsheets disagree by nine days on dates this old.
    return '########';
  }
  const [date, time] = moment.toISOString().slice(0, 19).split('T');
  return year < 1905 ? time : `${date} ${time}`.replace(' 00:00:00', '');
}

function textOf(cell: unknown): string {
  if (Array.isArray(cell)) {
    return cell.map(textOf).join('\n');
  }
  if (cell instanceof Date) {
    return dateCellText(cell);
  }
  return `${cell ?? ''}`.replace(/\r\n?/g, '\n');
}

const isRecord = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function belowHeadings(rows: string[][], score: Score): Grid {
  const scores = rows.slice(0, HEADING_WITHIN_ROWS).map(score);
  const at = scores.indexOf(Math.max(...scores));
  return {headings: rows[at] ?? [], rows: rows.slice(at + 1), firstRow: at + 2};
}

function csvGrid(source: string, score: Score): Grid {
  const text = textOf(source);
  const parse = (part: string, delimiter: string, preview: number) =>
    Papa.parse<string[]>(part, {delimiter, newline: '\n', preview});
  // A title above the headings misleads Papa's own guess at the separator.
  const scoreWith = (delimiter: string): number => {
    const top = parse(text.slice(0, 20_000), delimiter, HEADING_WITHIN_ROWS);
    return score(belowHeadings(top.data, score).headings);
  };
  const [best] = [...',;\t|'].sort((a, b) => scoreWith(b) - scoreWith(a));
  const {data, errors} = parse(text, best, MOST_ROWS + HEADING_WITHIN_ROWS + 1);
  if (errors.length > 0) {
    throw new Refusal(
      `row ${(errors[0].row ?? 0) + 1} has a quotation mark (") that is not closed, or not doubled.`,
    );
  }
  for (const row of data) {
    row.forEach((cell, at) => {
      if (cell[0] === "'" && FORMULA_START.test(cell)) {
        row[at] = cell.slice(1);
      }
    });
  }
  return belowHeadings(data, score);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(`it is not valid JSON. ${(error as Error).message}.`);
  }
}

function jsonGrids(text: string): Grid[] {
  const json = parseJson(text);
  // e-Solat wraps its days, and names their zone once.
  const {prayerTime: records, zone} = isRecord(json)
    ? json
    : {prayerTime: json, zone: undefined};
  if (!Array.isArray(records)) {
    throw new Refusal("it must hold a list of records, or e-Solat's reply.");
  }
  const odd = records.findIndex(
    record => !isRecord(record) || Object.values(record).some(isRecord),
  );
  if (odd >= 0) {
    throw new Refusal(`row ${odd + 1} must be a record of plain values.`);
  }
  const shared: Fields = zone ? {zone} : {};
  const headings = [...new Set([shared, ...records].flatMap(Object.keys))];
  const rows = records.map(record =>
    headings.map(heading => textOf(record[heading] ?? shared[heading])),
  );
  const leavesOut = (index: number, heading: string): boolean =>
    !(heading in records[index] || heading in shared);
  return rows.length > 0 ? [{headings, rows, firstRow: 1, leavesOut}] : [];
}

async function workbookGrids(bytes: Buffer, score: Score): Promise<Grid[]> {
  const sheets = await readSheets(bytes);
  return sheets.map(({sheet, data}) => ({
    ...belowHeadings(
      data.map(row => row.map(textOf)),
      score,
    ),
    sheet: sheets.length > 1 ? sheet : undefined,
  }));
}

async function gridsIn(
  file: string,
  score: Score,
  desk: Desk,
): Promise<Grid[]> {
  const extension = path.extname(file).toLowerCase();
  if (extension === '.xlsx') {
    return workbookGrids(await readBytes(file, MOST_XLSX_MB, desk), score);
  }
  if (!['.csv', '.tsv', '.txt', '.json'].includes(extension)) {
    throw new Refusal('save it as .xlsx, .csv or .json first.');
  }
  const text = decode(await readBytes(file, MOST_TEXT_MB, desk));
  return extension === '.json' ? jsonGrids(text) : [csvGrid(text, score)];
}

export async function readGrids(
  file: string,
  score: Score,
  desk: Desk,
): Promise<Grid[]> {
  const grids = await gridsIn(file, score, desk);
  if (grids.some(grid => grid.rows.length > MOST_ROWS)) {
    throw new Refusal(
      `it is past the limit of ${figure(MOST_ROWS)} rows. Split it into smaller files.`,
    );
  }
  return grids;
}

import path from 'node:path';
import type {z} from 'zod';
import type {Draft, Fields} from '../draft';
import {placeText, Refusal, type Findings, type Place} from '../problems';
import {listed, quoted} from '../wording';
import {cellReader} from './cells';
import {MONTH_FIRST} from './dates';
import {readGrids, type Grid} from './grids';
import {headingMatcher, isNeedless} from './headings';
import {remarksIn} from './remarks';

/** The columns of one kind of sheet. */
export interface Layout<Item> {
  schema: {shape: z.ZodRawShape; parse(value: unknown): Item};
  /** Headings, apart by spaces, that mean a field in this kind of sheet only. */
  headings?: Record<string, string>;
}

export interface Row<Item> {
  /** An empty cell is there as `undefined`. A column left out is not there. */
  record: Item;
  folder: string;
  file: string;
  row: number;
  /** The file's own heading for each field. */
  columns: Record<string, string>;
}

export const placeOf = (
  {file, row, columns}: Row<unknown>,
  field?: string,
): Place => ({file, row, column: field && columns[field]});

type FieldOf = (heading: string) => string | undefined;

function headingFaults(
  {headings}: Grid,
  shape: z.ZodRawShape,
  fieldOf: FieldOf,
): string[] {
  const all = Object.keys(shape);
  const named = (field: string): string[] =>
    headings.filter(heading => fieldOf(heading) === field);
  const missing = all.filter(
    field => named(field).length === 0 && !shape[field].isOptional(),
  );
  const found = listed(headings.filter(Boolean).map(quoted), 12) || 'none';
  return [
    ...(missing.length > 0
      ? [`it has no column for ${missing.join(', ')}. Its headings: ${found}.`]
      : []),
    ...all
      .filter(field => named(field).length > 1)
      .map(
        field =>
          `the columns ${named(field).map(quoted).join(' and ')} both mean ${field}. Keep one.`,
      ),
  ];
}

function* rowsIn<Item>(
  grid: Grid,
  {folder, file}: Pick<Row<Item>, 'folder' | 'file'>,
  shape: z.ZodRawShape,
  fieldOf: FieldOf,
  {problems, notes}: Findings,
): Generator<Row<Item>> {
  const readers = Object.entries(shape).flatMap(([field, schema]) => {
    const at = grid.headings.findIndex(heading => fieldOf(heading) === field);
    const column = grid.headings[at]?.trim();
    const isOptional = schema.isOptional();
    const read = cellReader(field, schema);
    return at < 0 ? [] : {field, at, column, isOptional, read};
  });
  const columns = Object.fromEntries(
    readers.map(({field, column}) => [field, column]),
  );
  const width = grid.headings.length;
  const isHeadings = (cells: string[]): boolean =>
    readers.every(({at}) => fieldOf(cells[at] ?? ''));
  const remarks = remarksIn(grid.rows, isHeadings);

  for (const [index, cells] of grid.rows.entries()) {
    const row = grid.firstRow + index;
    if (cells.every(cell => !cell.trim())) {
      continue;
    }
    if (remarks.has(index)) {
      notes.push(
        `Left out ${placeText({file, row})}, which is no record: ${quoted(remarks.get(index))}.`,
      );
      continue;
    }
    // Long tables repeat their headings, at each month for instance.
    if (isHeadings(cells)) {
      if (readers.every(({at, field}) => fieldOf(cells[at]) === field)) {
        continue;
      }
      const message =
        'the headings come again in another order. Put this table in a sheet of its own.';
      problems.push({file, row, message});
      return;
    }
    if (cells.length > width && cells.slice(width).join('').trim()) {
      const message =
        'it has more cells than there are headings. Put quotation marks around text that holds a comma.';
      problems.push({file, row, message, rule: message});
      continue;
    }
    const known = problems.length;
    const record: Fields = {};
    for (const {field, at, column, isOptional, read} of readers) {
      if (isOptional && grid.leavesOut?.(index, grid.headings[at])) {
        continue;
      }
      const cell = cells[at]?.trim();
      const reading = cell
        ? read(cell)
        : isOptional
          ? {value: undefined}
          : {fault: 'must not be empty'};
      if ('fault' in reading) {
        const message = `${cell ? quoted(cell) : 'it'} ${reading.fault}.`;
        problems.push({file, row, column, message, rule: reading.fault});
      } else {
        record[field] = reading.value;
      }
    }
    if (problems.length === known) {
      yield {record: record as Item, folder, file, row, columns};
    }
  }
}

async function readFile<Item>(
  file: string,
  {schema: {shape}, headings}: Layout<Item>,
  draft: Draft,
): Promise<Row<Item>[]> {
  const fieldOf = headingMatcher(Object.keys(shape), headings);
  const score = (row: string[]): number => row.filter(fieldOf).length;
  const grids = await readGrids(file, score, draft.desk);
  const isTable = (grid: Grid): boolean => score(grid.headings) > 1;

  return grids.flatMap(grid => {
    const name = path.basename(file) + (grid.sheet ? ` (${grid.sheet})` : '');
    if (!isTable(grid) && grids.some(isTable)) {
      draft.notes.push(`Left out ${name}, which has no headings.`);
      return [];
    }
    const faults = headingFaults(grid, shape, fieldOf);
    if (faults.length > 0) {
      draft.problems.push(...faults.map(message => ({file: name, message})));
      return [];
    }
    const unknown = grid.headings.filter(
      heading => !fieldOf(heading) && !isNeedless(heading),
    );
    if (unknown.length > 0) {
      draft.notes.push(
        `Left out unknown columns of ${name}: ${listed(unknown.map(quoted))}.`,
      );
    }
    const origin = {folder: path.dirname(file), file: name};
    const rows = [...rowsIn<Item>(grid, origin, shape, fieldOf, draft)];
    // Its other dates were misread, and their faults would bury the cause.
    const isMonthFirst = draft.problems.some(
      problem => problem.file === name && problem.rule === MONTH_FIRST,
    );
    return isMonthFirst ? [] : rows;
  });
}

/** The sound rows of CSV, XLSX and JSON files. The rest become problems. */
export async function readTable<Item>(
  files: string[],
  layout: Layout<Item>,
  draft: Draft,
): Promise<Row<Item>[]> {
  let rows: Row<Item>[] = [];
  for (const file of files) {
    const known = draft.problems.length;
    try {
      const found = await readFile(file, layout, draft);
      if (found.length === 0 && draft.problems.length === known) {
        draft.notes.push(`${path.basename(file)} has no rows.`);
      }
      rows = rows.concat(found);
    } catch (error) {
      const message = Refusal.messageOf(error);
      draft.problems.push({file: path.basename(file), message});
    }
  }
  return rows;
}

/** Rows by key. A key that comes twice is a problem. */
export function byKey<Item>(
  rows: Row<Item>[],
  keyOf: (record: Item) => string,
  {problems}: Findings,
): Map<string, Row<Item>> {
  const keyed = new Map<string, Row<Item>>();
  for (const row of rows) {
    const key = keyOf(row.record);
    const first = keyed.get(key);
    if (first) {
      problems.push({
        ...placeOf(row),
        message: `${key} is given twice. It is also in ${placeText(placeOf(first))}.`,
        rule: 'twice',
      });
    } else {
      keyed.set(key, row);
    }
  }
  return keyed;
}

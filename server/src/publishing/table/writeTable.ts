import path from 'node:path';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';
import type {Fields} from '../draft';
import {Refusal} from '../problems';
import {figure} from '../wording';
import {FORMULA_START} from './grids';

const EXCEL_CELL_LENGTH = 32_767;
/** Without it, Excel takes a CSV file for Windows-1252 and garbles Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number;

const cellOf = (value: unknown): Cell =>
  Array.isArray(value) ? value.join(' | ') : ((value ?? '') as Cell);

async function workbookOf(fields: string[], rows: Cell[][]): Promise<Buffer> {
  const lengths = fields.map((field, at) =>
    rows.reduce(
      (most, row) => Math.max(most, `${row[at]}`.length),
      field.length,
    ),
  );
  if (Math.max(...lengths) > EXCEL_CELL_LENGTH) {
    throw new Refusal(
      `Some text is longer than the ${figure(EXCEL_CELL_LENGTH)} characters that an Excel cell holds. Export to a .json file.`,
    );
  }
  // The Text format stops Excel rewriting a time, a date or an id when edited.
  const body = rows.map(row =>
    row.map(value =>
      typeof value === 'number' ? value : {value, type: String, format: '@'},
    ),
  );
  const workbook = await writeWorkbook(
    [fields.map(value => ({value, fontWeight: 'bold' as const})), ...body],
    {
      columns: lengths.map(length => ({width: Math.min(length + 4, 60)})),
      stickyRowsCount: 1,
    },
  ).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}

/** The contents of a table file, in the format that its name asks for. */
export async function tableFile(
  file: string,
  fields: string[],
  records: Fields[],
): Promise<Buffer | string> {
  const rows = records.map(record => fields.map(name => cellOf(record[name])));
  switch (path.extname(file).toLowerCase()) {
    case '.xlsx':
      return workbookOf(fields, rows);
    case '.csv':
      return `${BYTE_ORDER_MARK}${Papa.unparse([fields, ...rows], {escapeFormulae: FORMULA_START})}\r\n`;
    case '.json':
      return `${JSON.stringify(records, fields, 2)}\n`;
    default:
      throw new Refusal('Name a file that ends in .xlsx, .csv or .json.');
  }
}

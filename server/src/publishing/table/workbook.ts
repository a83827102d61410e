import {strFromU8, unzipSync, zipSync, type Unzipped} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {addDays} from '../../../../src/model/calendar';
import {MB} from '../inputFile';
import {Refusal} from '../problems';

const MOST_UNPACKED_MB = 250;
const ERROR_CELL = /(<(?:\w+:)?c [^>]*\bt=")e"/g;

function unpack(bytes: Buffer): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter({originalSize}) {
      size += originalSize;
      if (size > MOST_UNPACKED_MB * MB) {
        throw new Refusal(
          `it unpacks to more than ${MOST_UNPACKED_MB} MB. Split it into smaller files.`,
        );
      }
      return true;
    },
  });
}

/**
 * The library reads a cell such as `#REF!` as empty, which would clear what is
 * published. Marked as text, it comes through as it does in a CSV file.
 */
function withErrorsAsText(bytes: Buffer, parts: Unzipped): Buffer {
  const faulty = Object.entries(parts)
    .map(([name, part]) => ({
      name,
      xml: Buffer.from(part.buffer, part.byteOffset, part.length),
    }))
    .filter(({name, xml}) => name.endsWith('.xml') && xml.includes(' t="e"'));
  for (const {name, xml} of faulty) {
    parts[name] = Buffer.from(xml.toString().replace(ERROR_CELL, '$1str"'));
  }
  return faulty.length > 0 ? Buffer.from(zipSync(parts, {level: 0})) : bytes;
}

/**
 * LibreOffice takes a Hijri date for one of the Julian calendar, which in the
 * 1400s lies nine days behind the library's. Excel leaves it as text.
 */
const asTypedInLibreOffice = (cell: unknown): unknown =>
  cell instanceof Date && Math.floor(cell.getUTCFullYear() / 100) === 14
    ? addDays(cell.toISOString().slice(0, 10), -9)
    : cell;

export async function readSheets(
  bytes: Buffer,
): Promise<{sheet: string; data: unknown[][]}[]> {
  try {
    const parts = unpack(bytes);
    const sheets = await readWorkbook(withErrorsAsText(bytes, parts));
    const maker = parts['docProps/app.xml'];
    return maker && strFromU8(maker).includes('LibreOffice')
      ? sheets.map(({sheet, data}) => ({
          sheet,
          data: data.map(row => row.map(asTypedInLibreOffice)),
        }))
      : sheets;
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'it does not open as a workbook. Save it again as .xlsx, with no password.',
        );
  }
}

import {unzipSync, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {MB} from '../inputFile';
import {Refusal} from '../problems';

const MOST_UNPACKED_MB = 250;
const ERROR_CELL = /(<(?:\w+:)?c [^>]*\bt=")e"/g;

/**
 * The library reads a cell such as `#REF!` as empty, which would clear what is
 * published. Marked as text, it comes through as it does in a CSV file.
 */
function withErrorsAsText(bytes: Buffer): Buffer {
  let size = 0;
  const parts = unzipSync(bytes, {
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

export async function readSheets(
  bytes: Buffer,
): Promise<{sheet: string; data: unknown[][]}[]> {
  try {
    return await readWorkbook(withErrorsAsText(bytes));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'it does not open as a workbook. Save it again as .xlsx, with no password.',
        );
  }
}

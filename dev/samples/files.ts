import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import Papa from 'papaparse';

export const SAMPLES_DIR = __dirname;

/** A relative path starts at the samples' folder. */
const readText = (path: string): string =>
  readFileSync(resolve(SAMPLES_DIR, path), 'utf8');

export const readJson = <T>(path: string): T => JSON.parse(readText(path));

/** Numbers become numbers, and an empty cell is left out of its record. */
export function readCsv<T>(path: string): T[] {
  const {data} = Papa.parse<object>(readText(path), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map(
    row =>
      Object.fromEntries(
        Object.entries(row).filter(([, cell]) => cell !== null),
      ) as T,
  );
}

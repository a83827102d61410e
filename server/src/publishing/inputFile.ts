import {readFile, stat} from 'node:fs/promises';
import type {Desk} from './draft';
import {Refusal} from './problems';

export const MB = 1_000_000;

/** Reads a file of at most `mostMb`, looking at its size first. */
export async function readBytes(
  file: string,
  mostMb: number,
  {progress}: Pick<Desk, 'progress'>,
): Promise<Buffer> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) {
    throw new Refusal(`there is no such file: ${file}`);
  }
  const size = `${(found.size / MB).toFixed(1)} MB`;
  if (found.size > mostMb * MB) {
    throw new Refusal(
      `it is ${size}, and the limit is ${mostMb} MB. Split it into smaller files.`,
    );
  }
  if (found.size > MB) {
    progress(`Reading ${size}`);
  }
  return readFile(file);
}

export function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Refusal(
      'its encoding is not UTF-8. In Excel, save it as "CSV UTF-8" or as .xlsx.',
    );
  }
}

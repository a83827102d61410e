import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser for tests, benchmarks and scripts: `CHROMIUM`, or one on `PATH`. */
export function chromiumPath(): string {
  const {CHROMIUM, PATH = ''} = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : PATH.split(path.delimiter).flatMap(folder =>
        NAMES.map(name => path.join(folder, name)),
      );
  const found = candidates.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM to its program.',
    );
  }
  return found;
}

// Writes the samples that are computed, and so have no file of their own.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {sampleRecords} from '.';
import {malaysiaDate} from '../../src/model/calendar';
import {importFilesOf} from './importFiles';

const folder = process.argv[2] ?? 'build/samples';
const files = importFilesOf(sampleRecords(malaysiaDate(Date.now())));

mkdirSync(folder, {recursive: true});
for (const [name, text] of Object.entries(files)) {
  const file = path.join(folder, name);
  writeFileSync(file, text);
  console.log(file);
}

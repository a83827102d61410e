import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const inProject = (...parts) => path.join(__dirname, '../..', ...parts);

export const read = file => readFileSync(inProject(file), 'utf8');

export const readXml = file =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(file),
    'text/xml',
  );

export const filesIn = (folder, pattern) =>
  readdirSync(inProject(folder), {recursive: true})
    .filter(name => pattern.test(name))
    .sort();

export const runNode = (...args) =>
  promisify(execFile)(process.execPath, args.flat(), {cwd: inProject()});

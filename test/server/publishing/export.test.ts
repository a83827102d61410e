import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {readSheet} from 'read-excel-file/node';
import {SAMPLES_DIR, undatedRecords} from '../../../dev/samples';
import {TABLE_KINDS} from '../../../server/src/publishing/layouts';
import {CONTENT_KINDS} from '../../../src/model/content';
import {setUpEditor} from '../../support/database';
import {answer, daysOf} from './records';

const editor = setUpEditor();
const inFolder = (name: string) => path.join(editor.folder, name);
const samples = undatedRecords();

async function importSamples() {
  const sample = (kind: string, name: string, ...options: string[]) =>
    editor.does(['import', kind, path.join(SAMPLES_DIR, name), ...options]);
  await sample('zones', 'zones.csv');
  await sample('towns', 'towns.csv');
  await editor.imports(
    'prayer-times',
    samples.zones.flatMap(zone => daysOf(zone, '2027-01-01', '2027-01-03')),
  );
  await editor.imports('mosques', samples.mosques.slice(0, 50));
  for (const kind of CONTENT_KINDS) {
    await sample(kind, `${kind}.json`);
    await sample(kind, `${kind}.en.json`, '--lang', 'en');
  }
}

test.each(['csv', 'xlsx', 'json'])(
  'the samples of every kind import, and come back whole through %s',
  async format => {
    await importSamples();
    const before = await editor.published();
    editor.now += 1000;
    const sheets = [
      ...TABLE_KINDS.map(kind => `${kind} ${kind}-ms.${format}`),
      ...CONTENT_KINDS.map(kind => `${kind} ${kind}-en.${format} --lang en`),
    ];
    for (const sheet of sheets) {
      await editor.does(`export ${sheet}`);
      expect(await editor.does(`import ${sheet}`)).toMatch(/^Nothing changed/m);
    }

    await editor.db.deleteFrom('records').execute();
    rmSync(editor.env.MEDIA_DIR, {recursive: true});
    for (const sheet of sheets) {
      await editor.does(`import ${sheet}`);
    }
    expect(await editor.published()).toEqual(before);
  },
);

test.each(['csv', 'xlsx'])(
  'any text comes back the same through %s',
  async format => {
    const pieces = fc.oneof(
      fc.constantFrom(
        '=',
        '+',
        '-',
        '@',
        "'",
        '"',
        ',',
        ';',
        '\n',
        '\t',
        ' ',
        '<b>&amp;',
        '007',
        '1/2',
        'ٱللَّهِ',
        '🕌',
        '_x000A_',
      ),
      fc.string(),
    );
    const texts = fc
      .sample(fc.array(pieces, {minLength: 1}), {seed: 1448, numRuns: 300})
      .map(parts => parts.join('').trim())
      .filter(Boolean);
    await editor.imports(
      'qa',
      texts.map((text, at) => answer(`${at}`, {answer: text})),
    );
    expect(
      (await editor.published()).content.qa.ms.map(record => record.answer),
    ).toEqual(texts);
    await editor.does(`export qa out.${format}`);
    expect(await editor.does(`import qa out.${format}`)).toMatch(
      /^Nothing changed/,
    );
  },
);

test('text that starts with = stays text', async () => {
  await editor.imports('qa', [answer('a', {question: '=1+1'})]);
  await editor.does('export qa out.csv');
  await editor.does('export qa');
  expect(readFileSync(inFolder('out.csv'), 'utf8')).toContain(`"'=1+1"`);
  expect((await readSheet(inFolder('qa.xlsx')))[1]).toContain('=1+1');
});

test('with nothing published, the sheet has only its headings, and imports', async () => {
  await editor.does('export books');
  expect(await readSheet(inFolder('books.xlsx'))).toEqual([
    ['id', 'title', 'synopsis', 'coverUrl', 'pdfUrl', 'pages'],
  ]);
  await editor.does('export books books.json');
  expect(await editor.does('import books books.xlsx books.json')).toContain(
    'books.xlsx has no rows',
  );
});

test("the editor's own sheet is not overwritten unasked", async () => {
  await editor.write('qa.csv', 'a morning of work');
  expect(await editor.isRefused('export qa qa.csv')).toContain('--overwrite');
  expect(readFileSync(inFolder('qa.csv'), 'utf8')).toBe('a morning of work');
  await editor.does('export qa qa.csv --overwrite');
});

test('text too long for an Excel cell is not cut short', async () => {
  await editor.imports('qa', [answer('a', {answer: 'a'.repeat(40_000)})]);
  expect(await editor.isRefused('export qa')).toContain(
    'Export to a .json file',
  );
});

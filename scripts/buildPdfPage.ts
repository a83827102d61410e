// Runs after each install, as the built page is too large to commit.
import {createHash} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';

const SOURCE = path.join(__dirname, '../src/assets/pdf');

/** Gradle, Xcode and the preview all take the page from here. */
const PDF_PAGE_FILE = path.join(SOURCE, 'build/pdf-viewer.html');

async function compile(entry: string): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [path.join(SOURCE, entry)],
    bundle: true,
    minify: true,
    write: false,
    // Modules do not load from file: addresses.
    format: 'iife',
    target: ['chrome88', 'safari15'],
    logOverride: {'empty-import-meta': 'silent'},
  });
  return outputFiles[0].text;
}

/** One file with pdf.js inside, whose policy lets a book reach no network. */
async function buildPdfPage(): Promise<string> {
  const [script, style] = await Promise.all([
    compile('viewer.ts'),
    compile('viewer.css'),
  ]);
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'connect-src file: blob:',
    'font-src data:',
    'img-src data: blob:',
  ].join('; ');
  return `<!doctype html>
<html lang="ms">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<title>Serambi</title>
<style>${style}</style>
<main></main>
<script>${script}</script>
</html>
`;
}

buildPdfPage().then(async page => {
  await mkdir(path.dirname(PDF_PAGE_FILE), {recursive: true});
  await writeFile(PDF_PAGE_FILE, page);
});

// The page as a phone's web view loads it: from a file, reading another file.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium} from '@playwright/test';
import {chromiumPath} from '../../dev/chromium';
import {pdfPageAddress} from '../../src/assets/pdf/protocol';
import {inProject} from './projectFiles';

const PAGE_COUNT = 60;
const viewer = inProject('src/assets/pdf/build/pdf-viewer.html');
const folder = mkdtempSync(path.join(tmpdir(), 'serambi-pdf-'));
const book = path.join(folder, 'book.pdf');
let browser;

beforeAll(async () => {
  browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: ['--allow-file-access-from-files'],
  });
  const printer = await browser.newPage();
  const pages = Array.from({length: PAGE_COUNT}, (_, i) => `<p>Muka ${i + 1}.`);
  // Every third page lies on its side.
  await printer.setContent(`<style>
    @page {size: A5} @page wide {size: A5 landscape}
    p + p {break-before: page} p:nth-of-type(3n) {page: wide}
  </style>${pages.join('')}`);
  await printer.pdf({path: book, preferCSSPageSize: true});
});

afterAll(async () => {
  await browser.close();
  rmSync(folder, {recursive: true});
});

async function open(startPage, file = book) {
  const page = await browser.newPage({
    viewport: {width: 390, height: 760},
    isMobile: true,
    hasTouch: true,
  });
  await page.addInitScript(`
    posted = [];
    firstPost = new Promise(resolve => {
      ReactNativeWebView = {postMessage: text => resolve(posted.push(JSON.parse(text)))};
    });`);
  const uri = pathToFileURL(file).href;
  await page.goto(
    pdfPageAddress(pathToFileURL(viewer).href, {uri, title: 'Buku', startPage}),
  );
  await page.evaluate('firstPost');
  return page;
}

const textOf = (page, number) => page.getByText(`Muka ${number}.`).waitFor();
const pagesReported = page => page.evaluate('posted.map(it => it.page)');
const boxOf = (page, number) =>
  page.getByLabel(`${number} / ${PAGE_COUNT}`, {exact: true}).boundingBox();

test('a book opens at the remembered page, and draws only those near it', async () => {
  const page = await open(31);
  await textOf(page, 30);
  expect(Math.abs((await boxOf(page, 31)).y)).toBeLessThan(2);
  expect(await page.locator('.paper canvas').count()).toBeLessThan(6);
  expect(await page.evaluate('posted')).toEqual([
    {type: 'page', page: 31, pageCount: PAGE_COUNT},
  ]);
});

test('scrolling reports the page, to the very last, and frees those left behind', async () => {
  const page = await open(1);
  await textOf(page, 1);
  await page.evaluate('scrollTo(0, 1e6)');
  await textOf(page, PAGE_COUNT - 1);
  expect(await pagesReported(page)).toEqual([1, PAGE_COUNT]);
  expect(await page.getByText('Muka 1.').count()).toBe(0);
});

test('a remembered page past the end opens the last', async () => {
  const page = await open(99);
  await textOf(page, PAGE_COUNT - 1);
  expect(await pagesReported(page)).toEqual([PAGE_COUNT]);
});

test('turning the phone and a double tap both keep the place', async () => {
  const page = await open(20);
  await textOf(page, 19);
  await page.setViewportSize({width: 760, height: 390});
  await page.locator('canvas[width^="74"]').first().waitFor();
  await page.touchscreen.tap(300, 300);
  await page.touchscreen.tap(300, 300);
  await page.locator('canvas[width^="150"]').first().waitFor();
  expect(await pagesReported(page)).toEqual([20]);
});

test.each([
  ['is missing', path.join(folder, 'gone.pdf')],
  ['is no PDF', inProject('package.json')],
])('a file that %s is an error', async (_fault, file) => {
  const page = await open(1, file);
  expect(await page.evaluate('posted')).toEqual([{type: 'error'}]);
});

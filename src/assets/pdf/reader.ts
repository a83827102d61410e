import type {PDFDocumentProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {createSheet, shapeOf, type Sheet} from './sheet';

/** Lays a book out as one column, and follows the reader through it. */
export async function showBook(
  book: PDFDocumentProxy,
  startPage: number,
  onPage: (page: number) => void,
): Promise<void> {
  const main = document.querySelector('main')!;
  const screen = window.visualViewport!;
  const firstPage = Math.max(1, Math.min(startPage, book.numPages));
  const shape = shapeOf(await book.getPage(firstPage));
  const sheets = Array.from({length: book.numPages}, (_, index) =>
    createSheet(book, index + 1, shape, returnToPlace),
  );
  /** The page being read, and how much of it has passed the top of the screen. */
  let place = {index: firstPage - 1, passed: 0};
  let laidOutWidth = 0;
  let drawing = false;

  function returnToPlace() {
    const {offsetTop, offsetHeight} = sheets[place.index].element;
    laidOutWidth = main.clientWidth;
    window.scrollBy(
      0,
      offsetTop + place.passed * offsetHeight - screen.pageTop,
    );
    drawNearby();
  }

  const isBeingRead = ({element: {offsetTop, offsetHeight}}: Sheet) =>
    offsetTop + offsetHeight - screen.pageTop >
    Math.min(offsetHeight, screen.height) / 2;

  const isOnScreen = ({element: {offsetTop, offsetHeight}}: Sheet) =>
    offsetTop + offsetHeight > screen.pageTop &&
    offsetTop < screen.pageTop + screen.height;

  function follow() {
    // Turning the phone moves the pages, though the reader has not moved.
    if (main.clientWidth !== laidOutWidth) {
      returnToPlace();
      return;
    }
    const index = sheets.findIndex(isBeingRead);
    if (index === -1) {
      return;
    }
    if (index !== place.index) {
      onPage(index + 1);
    }
    const {offsetTop, offsetHeight} = sheets[index].element;
    place = {index, passed: (screen.pageTop - offsetTop) / offsetHeight};
    drawNearby();
  }

  /** Pages on screen come first and as sharp as the pinch, then their neighbours. */
  function wantedSharpness(): Map<Sheet, number> {
    const onScreen = sheets.filter(isOnScreen);
    const first = sheets.indexOf(onScreen[0]);
    const neighbours = [sheets[first + onScreen.length], sheets[first - 1]];
    const wanted = new Map<Sheet, number>();
    onScreen.forEach(sheet =>
      wanted.set(sheet, devicePixelRatio * screen.scale),
    );
    neighbours.forEach(sheet => sheet && wanted.set(sheet, devicePixelRatio));
    return wanted;
  }

  /** One page at a time, so that a fast scroll skips those it has passed. */
  async function drawNearby() {
    while (!drawing) {
      const wanted = wantedSharpness();
      sheets.forEach(sheet => wanted.has(sheet) || sheet.release());
      const next = [...wanted].find(([sheet, sharp]) => !sheet.isDrawn(sharp));
      if (!next) {
        return;
      }
      const [sheet, sharpness] = next;
      drawing = true;
      // A damaged page stays blank, and the rest can still be read.
      await sheet.draw(sharpness).catch(() => {});
      drawing = false;
    }
  }

  main.append(...sheets.map(sheet => sheet.element));
  main.addEventListener('dblclick', ({clientX}) => {
    getSelection()?.removeAllRanges();
    main.classList.toggle('enlarged');
    returnToPlace();
    window.scrollBy(clientX, 0);
  });
  for (const target of [window, screen]) {
    target.addEventListener('scroll', follow);
    target.addEventListener('resize', follow);
  }
  returnToPlace();
  onPage(firstPage);
}

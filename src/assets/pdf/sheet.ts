import {
  TextLayer,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** One page of a book, which holds a picture only while it is near the screen. */
export interface Sheet {
  element: HTMLElement;
  /** Whether it is drawn with at least this many pixels to a point. */
  isDrawn(sharpness: number): boolean;
  draw(sharpness: number): Promise<void>;
  release(): void;
}

/** Half of what iOS allows a canvas. */
const MOST_PIXELS = 2 ** 23;

function box(className: string): HTMLElement {
  return Object.assign(document.createElement('div'), {className});
}

export function shapeOf(page: PDFPageProxy): number {
  const {width, height} = page.getViewport({scale: 1});
  return width / height;
}

async function paint(page: PDFPageProxy, pixelsWide: number) {
  const {width, height} = page.getViewport({scale: 1});
  const largest = Math.sqrt(MOST_PIXELS / (width * height));
  const viewport = page.getViewport({
    scale: Math.min(pixelsWide / width, largest),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvasContext: canvas.getContext('2d')!, viewport})
    .promise;
  return canvas;
}

async function layOutText(page: PDFPageProxy, pointsWide: number) {
  const scale = pointsWide / page.getViewport({scale: 1}).width;
  const container = box('text');
  container.style.setProperty('--scale-factor', `${scale}`);
  container.style.setProperty('--rotation', `${page.rotate}deg`);
  await new TextLayer({
    container,
    textContentSource: page.streamTextContent(),
    viewport: page.getViewport({scale}),
  }).render();
  return container;
}

/** Until it is read, a page is taken to have `likelyShape`: width over height. */
export function createSheet(
  book: PDFDocumentProxy,
  number: number,
  likelyShape: number,
  onReshape: () => void,
): Sheet {
  const element = box('slot');
  const paper = element.appendChild(box('paper'));
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', `${number} / ${book.numPages}`);
  let shape = likelyShape;
  let page: PDFPageProxy | undefined;
  let drawn: {width: number; sharpness: number} | undefined;
  paper.style.aspectRatio = `${shape}`;

  function empty() {
    // Safari frees a canvas's memory only once it has no size.
    paper.querySelector('canvas')?.setAttribute('width', '0');
    paper.replaceChildren();
  }

  return {
    element,

    isDrawn: sharpness =>
      drawn?.width === paper.clientWidth && drawn.sharpness >= sharpness,

    async draw(sharpness) {
      const width = paper.clientWidth;
      drawn = {width, sharpness};
      page = await book.getPage(number);
      if (shapeOf(page) !== shape) {
        shape = shapeOf(page);
        paper.style.aspectRatio = `${shape}`;
        onReshape();
      }
      const layers = await Promise.all([
        paint(page, width * sharpness),
        layOutText(page, width),
      ]);
      empty();
      paper.append(...layers);
    },

    release() {
      if (drawn) {
        drawn = undefined;
        empty();
        page?.cleanup();
      }
    },
  };
}

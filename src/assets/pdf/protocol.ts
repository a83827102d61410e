/** What the PDF page is told, through the fragment of its address. */
export interface PdfRequest {
  uri: string;
  title: string;
  startPage: number;
}

/** What the page posts back, as JSON. */
export type PdfMessage =
  {type: 'page'; page: number; pageCount: number} | {type: 'error'};

export const pdfPageAddress = (
  pageUri: string,
  {uri, title, startPage}: PdfRequest,
): string =>
  `${pageUri}#${encodeURIComponent(JSON.stringify({uri, title, startPage}))}`;

export const readPdfRequest = (fragment: string): PdfRequest =>
  JSON.parse(decodeURIComponent(fragment.slice(1)));

export function dispatchPdfMessage(
  json: string,
  handlers: {onPage(page: number, pageCount: number): void; onError(): void},
): void {
  const message: PdfMessage = JSON.parse(json);
  if (message.type === 'page') {
    handlers.onPage(message.page, message.pageCount);
  } else {
    handlers.onError();
  }
}

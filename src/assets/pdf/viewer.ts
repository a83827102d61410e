// With its worker's code on the page, pdf.js has no second file to load.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {readPdfRequest, type PdfMessage} from './protocol';
import {showBook} from './reader';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage(message: string): void};
  }
}

function post(message: PdfMessage) {
  const host = window.ReactNativeWebView ?? window.parent;
  host.postMessage(JSON.stringify(message));
}

// `fetch` refuses file: addresses.
const readBytes = (uri: string) =>
  new Promise<ArrayBuffer>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = reject;
    request.send();
  });

async function openBook() {
  const {uri, title, startPage} = readPdfRequest(location.hash);
  document.title = title;
  const data = await readBytes(uri);
  const book = await getDocument({
    data,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  await showBook(book, startPage, page =>
    post({type: 'page', page, pageCount: book.numPages}),
  );
}

openBook().catch(() => post({type: 'error'}));

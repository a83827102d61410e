import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {readPdfRequest} from '../../src/assets/pdf/protocol';
import {createPdfPageLocator} from '../../src/services/device/pdfPage';
import {createPdfView} from '../../src/services/device/views/PdfView';
import {createFakeBlobUtil} from '../fakes/libraries/blobUtil';

const BUNDLED = '/Serambi.app/pdf-viewer.html';
const COPY = '/container-1/Documents/pdf-viewer.html';
const BOOK = {uri: 'file:///book.pdf', title: 'Soal & #Jawab', startPage: 7};

const WebView = props => <View testID="web" {...props} />;
const webView = () => screen.getByTestId('web');
const post = message =>
  fireEvent(webView(), 'message', {
    nativeEvent: {data: JSON.stringify(message)},
  });

async function open(platform, phone = createFakeBlobUtil({platform})) {
  const locatePage = createPdfPageLocator(phone.library, platform);
  const PdfView = createPdfView(WebView, locatePage);
  const handlers = {onPage: jest.fn(), onError: jest.fn()};
  const view = changes => <PdfView {...BOOK} {...handlers} {...changes} />;
  render(view());
  await act(() => locatePage().catch(() => {}));
  return {...handlers, change: changes => screen.rerender(view(changes))};
}

function iPhone() {
  const phone = createFakeBlobUtil({platform: 'ios'});
  phone.disk.set(BUNDLED, Buffer.from('first release'));
  return phone;
}

test('Android opens the bundled page at the remembered page', async () => {
  await open('android');
  const [page, fragment] = webView().props.source.uri.split(/(?=#)/);
  expect(page).toBe('file:///android_asset/pdf-viewer.html');
  expect(readPdfRequest(fragment)).toEqual(BOOK);
  expect(webView().props.allowUniversalAccessFromFileURLs).toBeFalsy();
});

test('a turned page is reported, and saving it does not reload the book', async () => {
  const {onPage, change} = await open('android');
  const {uri} = webView().props.source;
  post({type: 'page', page: 8, pageCount: 20});
  change({startPage: 8});
  expect(onPage).toHaveBeenCalledWith(8, 20);
  expect(webView().props.source.uri).toBe(uri);
});

test('an unreadable book and a web view that dies are errors', async () => {
  const {onError} = await open('android');
  post({type: 'error'});
  fireEvent(webView(), 'renderProcessGone');
  expect(onError).toHaveBeenCalledTimes(2);
});

test('iOS opens a copy of the page, in the folder that holds the books', async () => {
  await open('ios', iPhone());
  const {source, allowingReadAccessToURL} = webView().props;
  expect(source.uri.split('#')[0]).toBe(`file://${COPY}`);
  expect(allowingReadAccessToURL).toBe('file:///container-1/Documents');
});

test('an update replaces the copy, and a full disk does not stop it opening', async () => {
  const phone = iPhone();
  await open('ios', phone);
  phone.disk.set(BUNDLED, Buffer.from('later release'));
  await open('ios', phone);
  phone.capacity = 0;
  const {onError} = await open('ios', phone);
  expect(onError).not.toHaveBeenCalled();
  expect(phone.disk.get(COPY).toString()).toBe('later release');
});

test('a copy that cannot be made is an error', async () => {
  const {onError} = await open('ios', Object.assign(iPhone(), {capacity: 0}));
  expect(onError).toHaveBeenCalledTimes(1);
});

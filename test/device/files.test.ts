import {createFiles} from '../../src/services/device/files';
import {createFakeBlobUtil} from '../fakes/libraries/blobUtil';

const BOOK = 'https://content.test/book.pdf';
const never = new Promise(() => {});

function setUp(platform, reply = {}) {
  const phone = createFakeBlobUtil({platform});
  const files = createFiles(phone.library, platform);
  const abort = new AbortController();
  const onProgress = jest.fn();
  phone.serve(BOOK, {body: '%PDF-1.7..', ...reply});
  const download = (name = 'book') =>
    files.transfer(BOOK, name, {signal: abort.signal, onProgress});
  return {phone, files, abort, onProgress, download};
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('a transfer reports its progress, and is listed with its size', async () => {
    const {files, onProgress, download} = setUp(platform);
    expect(await download()).toEqual({status: 200, expectedBytes: 10});
    expect(onProgress.mock.calls).toEqual([
      [5, 10],
      [10, 10],
    ]);
    expect(await files.list()).toEqual([{name: 'book', bytes: 10}]);
  });

  test('a 404 is told apart from a success', async () => {
    const {download} = setUp(platform, {status: 404});
    expect((await download()).status).toBe(404);
  });

  test('a reply of unknown length promises no size', async () => {
    const {onProgress, download} = setUp(platform, {chunked: true});
    expect((await download()).expectedBytes).toBeUndefined();
    expect(onProgress).toHaveBeenNthCalledWith(1, 0, undefined);
  });

  test('a compressed reply promises no size', async () => {
    const headers = {'Content-Encoding': 'gzip'};
    const {download} = setUp(platform, {headers});
    expect((await download()).expectedBytes).toBeUndefined();
  });

  test('aborting ends a transfer, and starts no other', async () => {
    const {phone, abort, onProgress, download} = setUp(platform, {
      holdUntil: never,
    });
    onProgress.mockImplementation(() => abort.abort());
    await expect(download()).rejects.toThrow('canceled');
    await expect(download()).rejects.toThrow('cancelled');
    expect(phone.requests).toHaveLength(1);
  });

  test('the start of a file reads as bytes from 0 to 255, and leaves nothing behind', async () => {
    const {phone, files, download} = setUp(platform, {body: [255, 251, 7, 0]});
    await download();
    expect(await files.readStart('book', 3)).toEqual([255, 251, 7]);
    expect(phone.disk.size).toBe(1);
  });

  test('renaming replaces a file', async () => {
    const {phone, files, download} = setUp(platform);
    await download();
    phone.serve(BOOK, {body: 'newer'});
    await download('book.part');
    await files.rename('book.part', 'book');
    expect(await files.list()).toEqual([{name: 'book', bytes: 5}]);
    expect(await files.readText('book')).toBe('newer');
  });

  test('removing a file twice at once is no fault', async () => {
    const {files, download} = setUp(platform);
    await download();
    await Promise.all([files.remove('book'), files.remove('book')]);
    expect(await files.list()).toEqual([]);
  });

  test('a folder that could not be made is tried again', async () => {
    const {phone, files} = setUp(platform);
    jest.spyOn(phone.library.fs, 'mkdir').mockRejectedValueOnce(Error('full'));
    await expect(files.list()).rejects.toThrow('full');
    expect(await Promise.all([files.list(), files.list()])).toEqual([[], []]);
  });
});

test('on Android a full disk rejects, with no space left', async () => {
  const {phone, files, download} = setUp('android');
  phone.capacity = 7;
  expect(await files.freeBytes()).toBe(7);
  await expect(download()).rejects.toThrow('Download interrupted.');
  expect(await files.freeBytes()).toBe(0);
});

test('on iOS a full disk shows as a short file, with no space left', async () => {
  const {phone, files, download} = setUp('ios');
  phone.capacity = 7;
  expect(await download()).toEqual({status: 200, expectedBytes: 10});
  expect(await files.list()).toEqual([{name: 'book', bytes: 7}]);
  expect(await files.freeBytes()).toBe(0);
});

test('on iOS downloads stay out of backups, and open after the folder moves', async () => {
  const {phone, files, download} = setUp('ios');
  await download();
  expect(phone.keptFromBackup).toEqual(['/container-1/Documents/downloads']);
  const before = await files.uriOf('book');
  phone.moveContainer();
  const after = await createFiles(phone.library, 'ios').uriOf('book');
  expect([before, after].map(phone.hasUri)).toEqual([false, true]);
});

import {versesResource} from '../../src/services/content/resources';
import {
  bookDownload,
  surahDownload,
} from '../../src/services/downloads/downloadables';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {book, PDF, surahs} from '../fixtures/content';
import {pass, startCore} from '../support/core';

const item = bookDownload(book);
const never = new Promise(() => {});

describe.each(['android', 'ios'])('on %s', platform => {
  let phone;
  let core;
  const job = (key = item.key) => core.downloads.jobs.get()[key];
  beforeEach(async () => {
    phone = createFakePhone({platform});
    core = await startCore(phone);
  });

  test('a book is kept whole, and opens after the folder has moved', async () => {
    await core.downloads.start(item);
    expect([job(), ...phone.files.disk.values()]).toEqual([undefined, PDF]);
    phone.files.moveContainer();
    core = await startCore(phone);
    expect(phone.files.hasUri(await core.downloads.uriOf(item.key))).toBe(true);
  });

  test.each([
    ['a 404', {status: 404, body: PDF}],
    ['half a file', {body: PDF, breaks: true}],
    [
      'half a file of unstated length',
      {body: PDF, breaks: true, chunked: true},
    ],
    ['a login page sent with a 200', {body: '<html>Log in</html>'}],
    ['an empty file', {body: ''}],
  ])('%s is never kept', async (_, reply) => {
    phone.files.serve(item.url, reply);
    await core.downloads.start(item);
    expect([job(), phone.files.disk.size]).toEqual([{status: 'failed'}, 0]);
  });

  test.each([false, true])(
    'a full disk says so and leaves no partial file (chunked: %s)',
    async chunked => {
      phone.files.capacity = 2000;
      phone.files.serve(item.url, {body: PDF, chunked});
      await core.downloads.start(item);
      expect([job(), phone.files.disk.size]).toEqual([
        {status: 'storageFull'},
        0,
      ]);
    },
  );

  test.each([
    ['cancelled', () => core.downloads.cancel(item.key), undefined],
    ['cleared', () => core.downloads.clear(), undefined],
    ['killed', async () => (core = await startCore(phone)), undefined],
    ['stalled', () => pass(10_000), {status: 'failed'}],
  ])(
    'a download shows progress, and leaves nothing once %s',
    async (_, interrupt, outcome) => {
      phone.files.serve(item.url, {body: PDF, holdUntil: never});
      core.downloads.start(item);
      await pass();
      expect(job().progress).toBeCloseTo(0.5, 1);
      await interrupt();
      await pass();
      expect([job(), phone.files.disk.size]).toEqual([outcome, 0]);
    },
  );

  test('a new edition replaces the old one, but only once it is whole', async () => {
    await core.downloads.start(item);
    const edition = {...item, url: item.url.replace('solat', 'second')};
    phone.files.serve(edition.url, {body: PDF, breaks: true});
    await core.downloads.start(edition);
    expect([...phone.files.disk.values()]).toEqual([PDF]);
    phone.files.serve(edition.url, {body: '%PDF-2'});
    await core.downloads.start(edition);
    expect([...phone.files.disk.values()].map(String)).toEqual(['%PDF-2']);
  });

  test('ids that look alike, or like paths, get files of their own in the folder', async () => {
    for (const id of ['a/b', 'a b', 'A b', '../../x']) {
      await core.downloads.start(bookDownload({...book, id}));
    }
    expect(core.downloads.stored.get()).toHaveLength(4);
  });

  test('a surah brings its verses, in both languages', async () => {
    await core.downloads.start(surahDownload(surahs[1], core.api));
    phone.service.fault = faults.unreachable;
    core = await startCore(phone);
    for (const language of ['ms', 'en']) {
      expect(
        await core.library.restore(versesResource(2), language),
      ).toMatchObject({isWhole: true, items: {length: 286}});
    }
  });

  test('a surah is kept without verses only if the service has none', async () => {
    const surah = surahDownload(surahs[0], core.api);
    for (const [status, files] of [
      [500, 0],
      [404, 1],
    ]) {
      phone.service.fault = url =>
        url.includes('verses') && {status, body: '{}'};
      await core.downloads.start(surah);
      expect(phone.files.disk.size).toBe(files);
    }
  });
});

import {contentResource} from '../../src/services/content/resources';
import {createFakePhone} from '../fakes/phone';
import {answer, book, longAnswers} from '../fixtures/content';
import {pass, startCore} from '../support/core';

const qa = contentResource('qa');
const bookmark = {
  id: '1',
  kind: 'qa',
  refId: 'qa-1',
  title: 'Soalan 1',
  createdAt: 1,
};

let phone;
let core;
const restore = (language = 'ms', onFirstRows = () => {}) =>
  core.library.restore(qa, language, onFirstRows);

/** What a screen does on opening after a launch. */
async function openList(resource = qa) {
  core = await startCore(phone);
  const list = await core.library.revalidate(
    resource,
    'ms',
    await core.library.restore(resource, 'ms', () => {}),
  );
  await pass();
  return list;
}

beforeEach(async () => {
  phone = createFakePhone();
  phone.service.content.qa = longAnswers();
  await openList();
});

test('5 MB of answers reopen whole under the limits of Android, first rows first', async () => {
  core = await startCore(phone);
  const onFirstRows = jest.fn();
  expect(phone.storage.used()).toBeGreaterThan(5_000_000);
  expect(await restore('ms', onFirstRows)).toMatchObject({
    isWhole: true,
    items: longAnswers(),
  });
  expect(onFirstRows.mock.calls).toEqual([
    [{isWhole: false, items: longAnswers().slice(0, 14)}],
  ]);
});

test('a launch reads and fetches no list', async () => {
  phone.storage.reads = [];
  phone.service.requests = [];
  await startCore(phone);
  expect(
    [
      ...phone.storage.reads,
      ...phone.service.requests.map(({url}) => url),
    ].filter(name => /list|content/.test(name)),
  ).toEqual([]);
});

test.each([true, false])(
  'an unchanged list is not stored again (ETags: %s)',
  async sendsEtags => {
    phone.service.sendsEtags = sendsEtags;
    await openList();
    phone.storage.writes = [];
    expect((await openList()).items).toHaveLength(619);
    expect(phone.service.requests.at(-1).status).toBe(sendsEtags ? 304 : 200);
    expect(phone.storage.writes.filter(key => key.startsWith('list'))).toEqual(
      [],
    );
  },
);

test('a new edition is stored though there is no room for both', async () => {
  phone.service.content.qa = longAnswers('b');
  await openList();
  expect((await restore()).items).toEqual(longAnswers('b'));
});

test.each([0, 1, 5, 9, 10, 11])(
  'a kill after %i writes leaves one whole edition',
  async writes => {
    phone.storage.capacity = Infinity;
    phone.service.content.qa = longAnswers('b');
    phone.storage.writesUntilKill = writes;
    await core.library.revalidate(qa, 'ms');
    await pass();
    const {items} = await restore();
    expect([
      items.length,
      new Set(items.map(item => item.answer[0])).size,
    ]).toEqual([619, 1]);
  },
);

test('a full cache makes way for a bookmark and a count, and then comes again', async () => {
  phone.storage.capacity = phone.storage.used();
  await core.personal.bookmarks.put(bookmark);
  await core.tasbih.tap();
  core = await startCore(phone);
  expect([
    core.personal.bookmarks.get(),
    core.personal.counter.get().count,
  ]).toEqual([[bookmark], 1]);
  expect(await restore()).toMatchObject({isWhole: false, etag: undefined});
  expect((await openList()).items).toHaveLength(619);
});

test('the list that downloads are opened from is the last to make way', async () => {
  phone.service.content.qa = longAnswers().slice(0, 2);
  await openList();
  await openList(contentResource('books'));
  phone.storage.capacity = phone.storage.used();
  await core.personal.bookmarks.put(bookmark);
  expect(
    [...phone.storage.rows.keys()].filter(key => key.startsWith('list')),
  ).toEqual(['list:books:ms']);
});

test('a malformed record costs only itself, and its list does not pass for whole', async () => {
  phone.service.content.qa = [
    answer('a', 'A?'),
    {id: 'b'},
    null,
    answer('c', 'C?'),
    answer('c', 'C again?'),
  ];
  const expected = {isWhole: false, items: [{id: 'a'}, {id: 'c'}]};
  expect(await openList()).toMatchObject(expected);
  expect(await restore()).toMatchObject(expected);
});

test('a reply with nothing readable leaves the cache alone', async () => {
  phone.service.content.qa = [{error: true}];
  await expect(openList()).rejects.toThrow('could be read');
  expect((await restore()).items).toHaveLength(619);
});

test('the Malay copy stands in while the English one is not cached', async () => {
  expect(await restore('en')).toMatchObject({
    items: {length: 619},
    isWhole: false,
    etag: undefined,
  });
});

test('an address inside content that is not HTTPS is dropped', async () => {
  phone.service.content.books = [
    {
      ...book,
      coverUrl: 'http://content.test/a.png',
      pdfUrl: 'file:///a.pdf',
      thumbUrl: null,
    },
  ];
  expect((await openList(contentResource('books'))).items).toEqual([
    {...book, coverUrl: '', pdfUrl: ''},
  ]);
});

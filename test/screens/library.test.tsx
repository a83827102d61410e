import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {answer, ORIGIN} from '../fixtures/content';
import {happen, launch, pass, press, sees, seesNo, type} from '../support/app';

const content = {
  qa: [
    answer('a', 'Bolehkah musafir berpuasa?'),
    answer('b', 'Apakah syarat korban?', {category: 'Korban'}),
  ],
  glossary: ['Zakat', 'Azan', 'Korban'].map(term => ({
    id: term,
    term,
    meaning: `Erti ${term}.`,
    mediaUrl: `${ORIGIN}/${term}.mp4`,
  })),
  supplications: [
    {
      id: 's',
      occasion: 'Berbuka',
      arabic: 'ذَهَبَ الظَّمَأُ',
      transliteration: 'Dhahaba',
      translation: 'Telah hilang dahaga',
    },
  ],
  infographics: [
    {id: 'i', title: 'Poster', imageUrl: `${ORIGIN}/i.png`, publishedAt: 1},
  ],
  activities: ['2026-12-01', '2027-01-02'].map(date => ({
    id: date,
    title: `Majlis ${date}`,
    body: 'Berita',
    imageUrls: [`${ORIGIN}/a.png`],
    date,
  })),
  apps: [
    {
      id: 'z',
      name: 'Kira Zakat',
      description: '',
      iconUrl: '',
      storeUrl: 'https://play.test/z',
      iosStoreUrl: 'https://apple.test/z',
    },
  ],
  radio: [
    {
      id: 'r',
      title: 'Kuliah',
      dayOfWeek: 4,
      start: '11:00',
      streamUrl: 'https://radio.test/live',
    },
  ],
};

function stockedPhone(options?) {
  const phone = createFakePhone(options);
  Object.assign(phone.service.content, content);
  return phone;
}

const view = name => screen.UNSAFE_getAllByType(name).at(-1).props;

test.each([
  ['Books', 'Panduan Solat'],
  ['Q&A', 'Apakah syarat korban?'],
  ['Glossary', 'Azan'],
  ['Supplications', 'Berbuka'],
  ['Infographics', 'Poster'],
  ['Apps', 'Kira Zakat'],
  ['Quran', 'Al-Baqarah'],
  ['Radio', 'Kuliah'],
])(
  '%s has its loading, failed, empty and offline states',
  async (section, item) => {
    const phone = await launch(stockedPhone());
    phone.service.fault = faults.silence;
    await press(section);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await pass(10_000);
    sees('Could not load');
    phone.service.fault = faults['an empty list'];
    await press('Retry');
    sees('Nothing here yet');
    phone.service.fault = undefined;
    await press('Retry');
    phone.service.fault = faults.unreachable;
    await launch(phone);
    await press(section);
    [item, 'Offline · updated today'].forEach(sees);
  },
);

describe('a bookmark', () => {
  async function bookmarked() {
    const phone = await launch(stockedPhone());
    await press('Q&A');
    await press(/Bolehkah musafir/);
    await press('Add bookmark');
    return phone;
  }
  const reopen = phone => launch(phone).then(() => press('Bookmarks', 'tab'));

  test('is deleted by its button too, with undo', async () => {
    const phone = await bookmarked();
    await reopen(phone);
    await press(/^Delete Bolehkah/);
    sees('No bookmarks yet');
    await press('Undo');
    await reopen(phone);
    await press(/^Bolehkah/);
    await press('Remove bookmark');
    expect(
      [...phone.storage.rows.keys()].filter(key => key.startsWith('bookmark')),
    ).toEqual([]);
  });

  test('is "No longer available" only once a successful fetch lacks it', async () => {
    const phone = await bookmarked();
    phone.service.content.qa = content.qa.slice(1);
    phone.storage.rows.delete('list:qa:en');
    phone.service.fault = faults['a 500'];
    await reopen(phone);
    sees('Bolehkah musafir berpuasa?');
    seesNo('No longer available');
    phone.service.fault = undefined;
    await happen(() => phone.wake());
    sees('No longer available');
  });
});

test('Q&A is filtered by category and searched', async () => {
  await launch(stockedPhone());
  await press('Q&A');
  await type('Search questions', 'qurban');
  sees('Apakah syarat korban?');
  seesNo(/musafir/);
  await press('Puasa', 'radio');
  sees('No matches');
});

test('Home’s search covers every section, offline too', async () => {
  const phone = await launch(stockedPhone());
  await press('Search');
  phone.service.fault = faults.unreachable;
  await launch(phone);
  await press('Search');
  const finds = {
    qurban: ['Apakah syarat korban?', 'Erti Korban.'],
    الظمأ: ['Berbuka'],
    sembahyang: ['Panduan Solat'],
    baqarah: ['Al-Baqarah'],
  };
  for (const [query, found] of Object.entries(finds)) {
    await type('Search Serambi', query);
    found.forEach(sees);
  }
});

test('the glossary jumps to a letter, and its video can be slowed, paused and retried', async () => {
  await launch(stockedPhone());
  await press('Glossary');
  await press('Z', 'radio');
  seesNo('Korban');
  await press('Previous letter');
  await press(/^Korban/);
  await press('Slow down');
  await press('Pause');
  await happen(view('VideoView').onError);
  await press('Retry');
  expect(view('VideoView')).toMatchObject({
    uri: `${ORIGIN}/Korban.mp4`,
    paused: true,
    rate: 0.5,
  });
});

test('activities come newest first, and outlast a broken picture', async () => {
  await launch(stockedPhone());
  await press(/^See all/);
  await happen(view('ImageView').onError);
  expect(
    screen.getAllByText(/^Majlis/).map(each => each.props.children),
  ).toEqual(['Majlis 2027-01-02', 'Majlis 2026-12-01']);
});

test.each([
  ['android', 'https://play.test/z'],
  ['ios', 'https://apple.test/z'],
])('an app on %s leads to its own store', async (platform, url) => {
  const phone = await launch(stockedPhone({platform}));
  await press('Apps');
  await press(/^Open or install/);
  expect(phone.opened).toEqual([url]);
});

test('a book opens at the page last read, until downloads are cleared', async () => {
  const phone = stockedPhone();
  const openBook = () =>
    launch(phone)
      .then(() => press('Books'))
      .then(() => press(/^Panduan/));
  await openBook();
  phone.files.capacity = 100;
  await press('Download');
  sees(/storage is full/);
  phone.files.capacity = 1e9;
  await press('Retry');
  await press('Open');
  await happen(() => view('PdfView').onPage(5, 8));

  await openBook();
  await press('Open');
  expect(view('PdfView').startPage).toBe(5);

  await launch(phone);
  await press('Settings', 'tab');
  sees('Books and surahs take up 6 kB.');
  await press('Clear downloads');
  await press('Delete');
  expect(phone.files.disk.size).toBe(0);
});

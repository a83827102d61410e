import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {setUpEditor} from '../../support/database';
import {answer} from './records';

const editor = setUpEditor();
const content = async () => (await editor.published()).content;

describe('text', () => {
  test('updatedAt is filled in, and moves only when the record changes', async () => {
    const first = new Date(editor.now).toISOString();
    await editor.imports('qa', [answer('a'), answer('b'), answer('c')]);
    editor.now += 86_400_000;
    const second = new Date(editor.now).toISOString();
    await editor.imports('qa', [
      answer('a'),
      answer('b', {answer: 'Dipinda.', updatedAt: first}),
      answer('d', {updatedAt: '2020-05-01T08:00:00Z'}),
    ]);
    expect((await content()).qa.ms.map(record => record.updatedAt)).toEqual([
      first,
      second,
      first,
      '2020-05-01T08:00:00Z',
    ]);
  });

  test('a category takes its usual spelling', async () => {
    await editor.imports('qa', [answer('a')]);
    await editor.imports('qa', [answer('b', {category: 'PUASA.'})]);
    expect((await content()).qa.ms).toMatchObject([
      {category: 'Puasa'},
      {category: 'Puasa'},
    ]);
  });

  test('a column left out keeps its values, and an empty cell clears one', async () => {
    const row = 'a,Makan,بِسْمِ اللَّهِ,Dengan nama Allah';
    await editor.imports(
      'supplications',
      `id,occasion,arabic,translation,title,source\n${row},Doa,Hadis`,
    );
    await editor.imports(
      'supplications',
      `id,occasion,arabic,translation,title\n${row},`,
    );
    expect((await content()).supplications.ms).toEqual([
      {
        id: 'a',
        occasion: 'Makan',
        arabic: 'بِسْمِ اللَّهِ',
        transliteration: '',
        translation: 'Dengan nama Allah',
        source: 'Hadis',
      },
    ]);
  });

  test.each([
    'http://play.example/a',
    'market://details?id=a',
    'https://',
    'https://user@play.example',
  ])('the link %s is refused by row', async storeUrl => {
    expect(
      await editor.cannotImport('apps', [{id: 'a', name: 'A', storeUrl}]),
    ).toMatch(/row 1, column storeUrl: .* must be an HTTPS address/);
  });
});

describe('English', () => {
  const programme = {
    id: 'a',
    title: 'Kuliah',
    dayOfWeek: 1,
    start: '05:30',
    streamUrl: 'https://radio.example/live',
  };

  test('holds only what was translated, so that no time differs by language', async () => {
    await editor.imports('radio', [programme]);
    const report = await editor.imports(
      'radio',
      [{...programme, title: 'Lecture', start: '06:00'}],
      '--lang en',
    );
    expect(report).toContain('Left out start of a');
    expect((await content()).radio).toEqual({
      ms: [programme],
      en: [{id: 'a', title: 'Lecture'}],
    });
  });

  test('needs its Malay record', async () => {
    expect(
      await editor.cannotImport('qa', [answer('a')], '--lang en'),
    ).toContain('"a" has no Malay record');
  });

  test.each(['qa-en.json', 'en.json', 'en/qa.json'])(
    'in %s does not replace the Malay when --lang is forgotten',
    async name => {
      await editor.write(name, [answer('a')]);
      expect(await editor.isRefused(`import qa ${name}`)).toContain(
        'Add --lang en',
      );
    },
  );
});

test('an edited sheet with its old time in it changes nothing the second time', async () => {
  const sheet = (text: string, date = '2026-05-01') => [
    answer('a', {answer: text, updatedAt: date}),
  ];
  const updatedAt = async () => (await content()).qa.ms[0].updatedAt;
  await editor.imports('qa', sheet('Satu'));
  await editor.imports('qa', sheet('Dua'));
  editor.now += 60_000;
  expect(await editor.imports('qa', sheet('Dua'))).toMatch(/^Nothing changed/);
  await editor.imports('qa', sheet('Tiga'));
  expect(await updatedAt()).toBe('2027-01-07T02:01:00.000Z');
  await editor.imports('qa', sheet('Tiga', '2026-06-01'));
  expect(await updatedAt()).toBe('2026-06-01');
});

describe('media', () => {
  const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
  const book = {
    id: 'a',
    title: 'Buku',
    synopsis: '',
    coverUrl: 'gambar\\Kulit.JPG',
    pdfUrl: 'buku.pdf',
    pages: 3,
    localPath: null,
  };
  const picture = (background: string) =>
    sharp({create: {width: 1200, height: 1800, channels: 3, background}})
      .jpeg()
      .toBuffer();
  const stored = (name = '') => path.join(editor.env.MEDIA_DIR, name);

  beforeEach(async () => {
    await editor.write('gambar/Kulit.JPG', await picture('green'));
    await editor.write('buku.pdf', PDF);
  });

  test('is stored once by content, unaltered, with a small picture', async () => {
    await editor.write('salinan.pdf', PDF);
    await editor.imports('books', [
      book,
      {...book, id: 'b', pdfUrl: 'salinan.pdf'},
    ]);
    const [{coverUrl, pdfUrl, thumbUrl}] = (await content()).books.ms;
    expect(coverUrl).toMatch(/^[\da-f]{32}\.jpg$/);
    expect(readdirSync(stored()).sort()).toEqual(
      [coverUrl, pdfUrl, thumbUrl].sort(),
    );
    expect(readFileSync(stored(pdfUrl))).toEqual(PDF);
    expect(await sharp(stored(thumbUrl)).metadata()).toMatchObject({
      width: 320,
      height: 480,
    });
  });

  test('a new cover gets a new name, in English too', async () => {
    await editor.imports('books', [book]);
    await editor.imports('books', [{...book, title: 'Book'}], '--lang en');
    const before = (await content()).books.ms[0];
    await editor.write('gambar/Kulit.JPG', await picture('blue'));
    await editor.imports('books', [book]);
    const {ms, en} = (await content()).books;
    expect(ms[0].coverUrl).not.toBe(before.coverUrl);
    expect(ms[0].thumbUrl).not.toBe(before.thumbUrl);
    expect(en).toEqual([{id: 'a', title: 'Book'}]);
    expect(existsSync(stored(before.coverUrl))).toBe(true);
  });

  test.each([
    ['tiada.jpg', 'is missing'],
    ['https://images.example/a.jpg', 'is an address'],
    ['../a.jpg', "is outside the sheet's folder"],
    ['buku.pdf', 'is not the picture that belongs here'],
    ['separuh.jpg', 'is a damaged picture'],
  ])(
    'the cover %s is refused by row, and nothing is stored',
    async (coverUrl, message) => {
      await editor.write(
        'separuh.jpg',
        (await picture('red')).subarray(0, 2000),
      );
      expect(
        await editor.cannotImport('books', [
          book,
          {...book, id: 'b', coverUrl},
        ]),
      ).toContain(`row 2, column coverUrl: "${coverUrl}" ${message}`);
      expect(existsSync(stored())).toBe(false);
    },
  );

  test.each([
    ['mp3', 'ffe318c4'],
    ['m4a', '0000001c667479704d34412000000200'],
  ])(
    'a recitation in %s is known by its first bytes',
    async (extension, start) => {
      await editor.write('001', Buffer.from(start, 'hex'));
      await editor.imports(
        'surahs',
        'number,nameAr,nameLatin,verses,audio\n1,الفاتحة,Al-Fatihah,7,001',
      );
      expect(path.extname((await content()).surahs.ms[0].audioUrl)).toBe(
        `.${extension}`,
      );
    },
  );

  test('a dry run shows the change and stores nothing', async () => {
    const report = await editor.imports('books', [book], '--dry-run');
    expect(report).toContain('books: 1 added, 0 changed');
    expect(report).toContain('Dry run: nothing was published');
    expect((await content()).books.ms).toEqual([]);
    expect(existsSync(stored())).toBe(false);
  });

  test('a --dry-run that npm kept for itself publishes nothing', async () => {
    editor.env.npm_config_dry_run = 'true';
    expect(await editor.cannotImport('books', [book])).toContain(
      'npm took --dry-run',
    );
  });
});

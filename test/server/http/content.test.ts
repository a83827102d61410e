import {readFileSync} from 'node:fs';
import {SAMPLES_DIR, undatedRecords} from '../../../dev/samples';
import {CONTENT_KINDS, contentSchemas, idOf} from '../../../src/model/content';
import {content} from './records';
import {PUBLIC_URL, setUpService} from './support';

const serve = setUpService();

test('every kind comes as its schema says, with the same ids in both languages', async () => {
  const samples = undatedRecords();
  const service = await serve({content: samples.content});
  for (const kind of CONTENT_KINDS) {
    for (const language of ['ms', 'en']) {
      const list = await service.json(`/content/${kind}?lang=${language}`);
      expect(contentSchemas[kind].array().parse(list)).toEqual(list);
      expect(list.map(idOf)).toEqual(samples.content[kind].ms.map(idOf));
    }
  }
});

describe('a list', () => {
  const talk = {
    id: 'a',
    title: 'Ceramah',
    body: 'Di dewan',
    imageUrls: ['1.webp', '2.webp'],
    thumbUrl: '1-small.webp',
    date: '2027-01-05',
  };
  const feast = {
    id: 'b',
    title: 'Jamuan',
    body: '',
    imageUrls: [],
    date: '2027-01-06',
  };
  const en = [
    {id: 'a', title: 'A talk', body: '', imageUrls: []},
    {id: 'withdrawn', title: 'Only in English'},
  ];
  const linked = {
    ...talk,
    imageUrls: [`${PUBLIC_URL}/media/1.webp`, `${PUBLIC_URL}/media/2.webp`],
    thumbUrl: `${PUBLIC_URL}/media/1-small.webp`,
  };
  const records = {content: content({activities: {ms: [talk, feast], en}})};

  test("is in Malay unless asked, with media under the service's address", async () => {
    const service = await serve(records);
    expect(await service.json('/content/activities')).toEqual([linked, feast]);
  });

  test('falls back to Malay for each record and field without English', async () => {
    const service = await serve(records);
    expect(await service.json('/content/activities?lang=en')).toEqual([
      {...linked, title: 'A talk'},
      feast,
    ]);
  });

  test('of megabytes arrives whole in either encoding', async () => {
    const ms = Array.from({length: 300}, (_, index) => ({
      id: String(index),
      category: 'Solat',
      question: '"Apa"\n<hukumnya>?',
      answer: `${index} صَلَاة 🕌 `.repeat(400),
      updatedAt: '2027-01-07',
    }));
    const service = await serve({content: content({qa: {ms, en: []}})});
    for (const encoding of ['gzip', 'identity']) {
      const reply = await service.get('/content/qa', {
        'accept-encoding': encoding,
      });
      expect(reply.json).toEqual(ms);
      expect(reply.headers['content-length']).toBe(String(reply.bytes.length));
    }
  });
});

describe('the Quran', () => {
  // The shadda stands before its fatha, which Unicode normalisation would swap.
  const ARABIC = '\u0671\u0644\u0644\u0651\u064e\u0647\u0650';
  const edition = (credit: string, ...verses: string[]) => ({
    credit,
    surahs: [{verses}, {verses}],
  });
  const ar = {
    credit: 'Tanzil',
    surahs: [{verses: [ARABIC, 'ب']}, {verses: [ARABIC, 'ب'], basmala: 'بسم'}],
  };
  const ms = edition('Penterjemah', 'satu', 'dua');
  const en = edition('Translator', 'one', 'two');
  const surah = (number: number) => ({
    number,
    nameAr: 'س',
    nameLatin: 'S',
    verses: 2,
    audioUrl: '',
  });
  const surahs = content({surahs: {ms: [surah(10), surah(2)], en: []}});

  test('keeps its Arabic to the code point, with the basmala on the first verse only', async () => {
    const service = await serve({quran: {ar, ms, en}});
    expect(ARABIC.normalize()).not.toBe(ARABIC);
    expect(await service.json('/content/surahs/2/verses?lang=en')).toEqual([
      {number: 1, arabic: ARABIC, translation: 'one', basmala: 'بسم'},
      {number: 2, arabic: 'ب', translation: 'two'},
    ]);
    const [first] = await service.json('/content/surahs/1/verses');
    expect(first).toEqual({number: 1, arabic: ARABIC, translation: 'satu'});
  });

  test.each([
    ['English', {ar, ms, en}, 'Translator', 'one'],
    ['only Malay', {ar, ms}, 'Penterjemah', 'satu'],
    ['no translation', {ar}, undefined, ''],
  ])(
    'with %s, credits the translator whose words it gives',
    async (_, quran, translator, translation) => {
      const service = await serve({content: surahs});
      await service.publish({quran});
      expect(await service.json('/content/surahs?lang=en')).toEqual(
        [2, 10].map(number => ({
          ...surah(number),
          textCredit: 'Tanzil',
          translator,
        })),
      );
      const [first] = await service.json('/content/surahs/2/verses?lang=en');
      expect(first.translation).toBe(translation);
    },
  );

  test('has no verses until the Arabic is published', async () => {
    const service = await serve({quran: {ms}});
    expect(await service.json('/content/surahs/1/verses')).toEqual([]);
  });
});

describe('a media file', () => {
  const PATH = '/media/tone.mp3';
  const mediaDir = `${SAMPLES_DIR}/media`;
  const tone = readFileSync(`${mediaDir}/tone.mp3`);

  test('comes whole, to be kept for a year', async () => {
    const {bytes, headers} = await (await serve({}, {mediaDir})).get(PATH);
    expect(bytes.equals(tone)).toBe(true);
    expect(headers).toMatchObject({
      'content-type': 'audio/mpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('comes in ranges', async () => {
    const service = await serve({}, {mediaDir});
    const part = await service.get(PATH, {range: 'bytes=100-199'});
    expect(part.status).toBe(206);
    expect(part.bytes.equals(tone.subarray(100, 200))).toBe(true);
    expect(
      await service.get(PATH, {range: `bytes=${tone.length}-`}),
    ).toMatchObject({
      status: 416,
      headers: {'content-range': `bytes */${tone.length}`},
    });
  });

  test('is never one from outside the folder', async () => {
    const service = await serve({}, {mediaDir});
    expect((await service.get('/media/..%2Fzones.csv')).status).toBe(403);
  });

  test('is not found while the folder does not exist', async () => {
    const service = await serve({}, {mediaDir: `${mediaDir}/not-made-yet`});
    expect((await service.get(PATH)).status).toBe(404);
  });
});

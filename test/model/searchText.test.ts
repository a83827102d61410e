import fc from 'fast-check';
import answers from '../../dev/samples/qa.json';
import {fold} from '../../src/model/search/fold';
import {createTextSearch, excerpt} from '../../src/model/search/textSearch';
import {always} from '../support/property';

const searchOf = items =>
  createTextSearch(items, item => ({title: item.question, body: item.answer}));
const shared = searchOf(answers);
const idsFor = query => shared.search(query).map(({id}) => id);

const bodyMatches = (query, word) =>
  searchOf([
    {question: 'Satu', answer: `Lihat\n(${word}), sekian.`},
    {question: 'Lain', answer: 'Tiada.'},
  ]).search(query).length === 1;

describe('fold', () => {
  test.each([
    ['KUALA Lumpur', 'kuala lumpur'],
    ['Ṣalāh, café', 'salah, cafe'],
    ["Ba'kelalan Qur’an ʿilm", 'bakelalan quran ilm'],
    ['ٱلرَّحْمَـٰنِ', 'الرحمن'],
    ['إِلَىٰ', 'الي'],
  ])('%s becomes %s', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });
});

describe('words', () => {
  test.each([
    'korban qurban kurban berkorban dikorbankan mengorbankan',
    "qada qadha qadha' qada’ mengqada diqadhakan",
    "wuduk wudhu' wudhu wudhuk wudu berwuduk",
    "iktikaf i'tikaf beriktikaf",
    'tayamum tayammum bertayammum',
    'ramadan Ramadhan RAMAḌĀN',
    "isyak isya' isha",
    "kaabah ka'bah",
    'kafarah kaffarah kafarat',
    'sunat sunnah',
    'puasa berpuasa puasanya',
    'tulis menulis ditulis tulisan penulisan menuliskannya',
    'pakai memakai dipakai pakaian',
    'sapu menyapu disapukan',
    'ambil mengambil pengambilan',
    'masak memasak masakan',
    'nikah menikah pernikahan berkahwin mengahwini',
    'rokok merokok perokok',
    'ajar belajar mengajar pelajaran',
    "doa do'a berdoa mendoakan",
    'solat sembahyang bersembahyang salat bersolat',
    'fast fasts fasting',
    'الصلاة الصَّلَاةِ صلاة',
  ])('each of these finds the others: %s', line => {
    const words = line.split(' ');
    const missed = words.flatMap(query =>
      words
        .filter(word => !bodyMatches(query, word))
        .map(word => `${query} misses ${word}`),
    );
    expect(missed).toEqual([]);
  });

  test.each([
    ['rokok', 'rukuk'],
    ['doa', 'dua'],
    ['samak', 'sama'],
    ['masa', 'masak'],
    ['masa', 'masalah'],
    ['ikan', 'pernikahan'],
    ['ikan', 'tunaikan'],
    ['arak', 'jarak'],
    ['qada', 'mengadakan'],
    ['keadaan', 'azan'],
    ['tuli', 'tulis'],
    ['sah', 'sahaja'],
    ['ikan', 'berikan'],
  ])('%s does not find %s', (query, word) => {
    expect(bodyMatches(`${query} `, word)).toBe(false);
  });

  const letterOf = letters => fc.constantFrom(...letters);
  const roots = fc
    .tuple(...['bcgjlhw', 'aiu', 'bgjlmt', 'aiou', 'lmprt'].map(letterOf))
    .map(letters => letters.join(''));
  const affixes = fc.constantFrom(
    ...'_ ber_ di_ ter_ _an _nya di_kan di_i ke_an per_an memper_kan'.split(
      ' ',
    ),
  );

  test('any root is found under any affixes', () =>
    always(roots, affixes, affixes, (root, typed, written) =>
      bodyMatches(`${typed.replace('_', root)} `, written.replace('_', root)),
    ));
});

describe('results', () => {
  test.each([
    ['ganti puasa', 'qada-puasa'],
    ['sembahyang atas kerusi', 'solat-di-kerusi'],
    ["rukun wudhu'", 'rukun-wuduk'],
    ['sembelih qurban', 'waktu-korban'],
    ['lupa makan', 'terlupa-makan'],
    ['zakat simp', 'zakat-simpanan'],
    ['nisab', 'zakat-simpanan'],
    ['qodho', 'qada-puasa'],
    ['رخصة', 'kelonggaran-puasa'],
    [
      'Assalamualaikum ustaz, semalam selepas kerja syif saya penat lalu tertidur sampai terlepas Subuh. Apa perlu saya buat?',
      'tertidur-subuh',
    ],
  ])('%s puts %s first', (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  test.each([
    '',
    '  ',
    '?!',
    'xyzzy',
    'resipi kek coklat',
    'solat xyzzy plugh',
  ])('"%s" finds nothing', query => expect(idsFor(query)).toEqual([]));

  test('a title comes before a mention in a body', () => {
    expect(idsFor('qada')).toContain('kelonggaran-puasa');
    expect(idsFor('qada')[0]).toBe('qada-puasa');
  });

  test('every question finds its own answer first', () => {
    const firsts = answers.map(({question}) => idsFor(question)[0]);
    expect(firsts).toEqual(answers.map(({id}) => id));
  });

  test.each([
    ['menyembelih', 'waktu-korban'],
    ['qadha', 'qada-puasa'],
    ['wudhuk', 'rukun-wuduk'],
    ['tayammum', 'tayamum'],
    ['zakat fitrah', 'zakat-fitrah'],
    ['solat atas kerusi', 'solat-di-kerusi'],
    ['waktu berniat', 'niat-puasa'],
  ])('%s keeps its answer in the list while it is typed', (query, id) => {
    const starts = [...query].map((_, end) => query.slice(0, end + 1));
    expect(starts.filter(start => !idsFor(start).includes(id))).toEqual([]);
  });

  const queries = fc
    .array(
      fc.oneof(
        fc.constantFrom(
          ...answers[0].answer.split(' '),
          "'",
          '(',
          '\\',
          'constructor',
        ),
        fc.string(),
        fc.fullUnicodeString(),
      ),
    )
    .map(words => words.join(' '));

  test('no query fails, or is changed by those before it', () =>
    always(queries, query => {
      expect(shared.search(query)).toEqual(searchOf(answers).search(query));
    }));

  test('no text is read before the first search, and none twice', () => {
    const textOf = jest.fn(({question}) => ({title: question, body: ''}));
    const {search} = createTextSearch(answers, textOf);
    search(' ');
    expect(textOf).not.toHaveBeenCalled();
    search('puasa');
    search('zakat');
    expect(textOf).toHaveBeenCalledTimes(answers.length);
  });

  test('an excerpt is always a passage of the body', () =>
    always(fc.constantFrom(...answers), queries, ({answer}, query) => {
      expect(answer.replace(/\s+/g, ' ')).toContain(
        excerpt(answer, query).replace(/^…|…$/g, ''),
      );
    }));
});

describe('excerpt', () => {
  const body = `Nabi ﷺ ${'رُخْصَة kata '.repeat(40)}satu dua tiga Berwudhu’ ${'lagi '.repeat(40)}`;

  test.each(['wuduk', 'berwu'])(
    'shows where %s is, as it was written',
    query => {
      expect(excerpt(body, query)).toMatch(
        /^…satu dua tiga Berwudhu’ lagi.*…$/,
      );
    },
  );

  test('is the start of a body that has no match', () => {
    expect(excerpt(body, 'zakat')).toMatch(/^Nabi ﷺ .*…$/);
    expect(excerpt('Dua\n\nbaris.', '')).toBe('Dua baris.');
  });
});

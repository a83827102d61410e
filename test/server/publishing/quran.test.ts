import {tanzilXml} from '../../../dev/samples/tanzilXml';
import {packagedQuran} from '../../../dev/samples/quran';
import {setUpEditor} from '../../support/database';

const editor = setUpEditor();
const {ar, en} = packagedQuran();
const ARABIC = tanzilXml(ar, '#  Tanzil Quran Text (Uthmani, Version 1.1)');
const ENGLISH = tanzilXml(
  en,
  '# -----\n#  Translator: Saheeh International\n#  Language: English',
);

test('every verse comes back exactly, with the credits that the file gives', async () => {
  expect(ARABIC.normalize()).not.toBe(ARABIC);
  await editor.write('ar.xml', ARABIC);
  await editor.write('en.xml', ENGLISH);
  await editor.does('import quran ar.xml');
  await editor.does('import quran en.xml --lang en');
  expect((await editor.published()).quran).toEqual({
    ar: {...ar, credit: 'Tanzil Quran Text (Uthmani, Version 1.1), tanzil.net'},
    en: {...en, credit: 'Saheeh International'},
  });
  expect(await editor.does('import quran ar.xml')).toContain('Nothing changed');
});

test.each([
  {
    fault: 'a verse missing',
    xml: ARABIC.replace(/<aya index="286".*/, ''),
    message: '6,235 verses. The Quran has 114 surahs and 6,236 verses',
  },
  {
    fault: 'a surah missing',
    xml: tanzilXml({surahs: ar.surahs.slice(0, -1)}),
    message: 'it has 113 surahs',
  },
  {
    fault: 'verses swapped',
    xml: ARABIC.replace(/(<aya index="2".*)\n(.*)/, '$2$1'),
    message: 'verse 1:3 stands where verse 2 should',
  },
  {
    fault: 'surahs swapped',
    xml: tanzilXml({surahs: [...ar.surahs].reverse()}),
    message: 'surah 1 has 6 verses, not 7',
  },
  {
    fault: 'an empty verse',
    xml: ARABIC.replace(/text=".*?"/, 'text=""'),
    message: 'verse 1:1 is empty',
  },
  {
    fault: 'a basmala missing',
    xml: ARABIC.replace(/ bismillah=".*?"/, ''),
    message: 'surah 2 lacks the basmala',
  },
  {
    fault: 'its end cut off',
    xml: ARABIC.slice(0, 5000),
    message: "it is not Tanzil's XML",
  },
  {fault: 'a translation as the Arabic', xml: ENGLISH, message: 'add --lang'},
  {
    fault: 'the Arabic as a translation',
    xml: ARABIC,
    options: '--lang ms',
    message: 'Leave out --lang',
  },
  {
    fault: 'English as Malay',
    xml: ENGLISH,
    options: '--lang ms',
    message: 'it is in English',
  },
])('a text with $fault is refused', async ({xml, options = '', message}) => {
  await editor.write('quran.xml', xml);
  expect(await editor.isRefused(`import quran quran.xml ${options}`)).toContain(
    message,
  );
});

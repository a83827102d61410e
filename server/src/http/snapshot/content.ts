import {
  SURAH_COUNT,
  type ContentKind,
  type Verse,
} from '../../../../src/model/content';
import type {Language} from '../../../../src/model/fields';
import {contentKinds, mediaFieldsOf} from '../../contentKinds';
import type {Published, QuranEdition} from '../../source';
import type {Prepared, PrepareList} from '../prepared';

export const MEDIA_PREFIX = '/media/';

export type InBothLanguages = Record<Language, Prepared>;

type Fields = Record<string, unknown>;
type Quran = Published['quran'];

const isGiven = (value: unknown): boolean =>
  Array.isArray(value) ? value.length > 0 : (value ?? '') !== '';

/** `base`, with each field that `over` really gives in its place. */
const overlay = (base: Fields, over: Fields = {}): Fields => ({
  ...base,
  ...Object.fromEntries(
    Object.entries(over).filter(([, value]) => isGiven(value)),
  ),
});

const translationIn = (
  quran: Quran,
  language: Language,
): QuranEdition | undefined => quran[language] ?? quran.ms;

/** A kind's list as phones get it: Malay wherever a field is not translated. */
function contentList(
  {content, quran}: Pick<Published, 'content' | 'quran'>,
  kind: ContentKind,
  language: Language,
  publicUrl: string,
): Fields[] {
  const {key} = contentKinds[kind];
  const {ms, en}: Record<Language, Fields[]> = content[kind];
  const translations = new Map(
    language === 'en' ? en.map(record => [record[key], record]) : [],
  );
  const credits = {
    textCredit: quran.ar?.credit,
    translator: translationIn(quran, language)?.credit,
  };
  const mediaFields = mediaFieldsOf(kind);
  const urlOf = (path: string): string =>
    path && publicUrl + MEDIA_PREFIX + encodeURI(path);

  const list = ms.map(malay => {
    const record = overlay(malay, translations.get(malay[key]));
    for (const field of mediaFields) {
      const paths = record[field] as string | string[];
      record[field] = Array.isArray(paths) ? paths.map(urlOf) : urlOf(paths);
    }
    return record;
  });
  return kind === 'surahs'
    ? list
        .map(surah => overlay(surah, credits))
        .sort((a, b) => Number(a.number) - Number(b.number))
    : list;
}

/** No verses until the Arabic is published, and no translation but a real one. */
function versesOf(quran: Quran, surah: number, language: Language): Verse[] {
  const {verses = [], basmala} = quran.ar?.surahs[surah - 1] ?? {};
  const translated = translationIn(quran, language)?.surahs[surah - 1];
  return verses.map((arabic, index) => ({
    number: index + 1,
    arabic,
    translation: translated?.verses[index] ?? '',
    basmala: index === 0 ? basmala : undefined,
  }));
}

export async function prepareContent(
  published: Published,
  kind: ContentKind,
  publicUrl: string,
  prepareList: PrepareList,
): Promise<InBothLanguages> {
  const prepareIn = (language: Language): Promise<Prepared> =>
    prepareList(contentList(published, kind, language, publicUrl));
  const ms = await prepareIn('ms');
  // A list can be megabytes long, so it is not written twice for nothing.
  const mayDiffer = published.content[kind].en.length > 0 || kind === 'surahs';
  return {ms, en: mayDiffer ? await prepareIn('en') : ms};
}

export async function prepareVerses(
  quran: Quran,
  prepareList: PrepareList,
): Promise<InBothLanguages[]> {
  const surahs = [];
  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    surahs.push({
      ms: await prepareList(versesOf(quran, surah, 'ms')),
      en: await prepareList(versesOf(quran, surah, 'en')),
    });
  }
  return surahs;
}

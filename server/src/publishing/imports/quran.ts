import path from 'node:path';
import sax from 'sax';
import type {Language} from '../../../../src/model/fields';
import type {QuranEdition} from '../../source';
import type {Draft} from '../draft';
import {decode, readBytes} from '../inputFile';
import {Refusal} from '../problems';
import {counted} from '../wording';
import type {ImportOptions} from './options';
import {VERSE_COUNTS} from './verseCounts';

const MOST_QURAN_MB = 20;
/** Al-Fatihah has the basmala as its first verse, and At-Tawbah has none. */
const WITHOUT_HEADING = [1, 9];
const LANGUAGE_NAMES: Record<Language, string> = {ms: 'Malay', en: 'English'};
const COMMENT = /<!--.*?-->/gs;

type Surahs = QuranEdition['surahs'];

/** Takes the text exactly as it stands: nothing is trimmed or normalised. */
function parseSurahs(xml: string, faults: string[]): Surahs {
  const surahs: Surahs = [];
  const parser = sax.parser(true);
  let lastVerse = 0;
  parser.onerror = error => {
    throw new Refusal(
      `it is not Tanzil's XML. At line ${parser.line + 1}: ${error.message.split('\n')[0]}`,
    );
  };
  parser.onopentag = ({name, attributes}) => {
    const {index, text = '', bismillah} = attributes as Record<string, string>;
    const surah = surahs.at(-1);
    if (name === 'sura') {
      lastVerse = 0;
      if (surahs.push({verses: []}) !== Number(index)) {
        throw new Refusal(
          `surah ${index} stands where surah ${surahs.length} of 114 should.`,
        );
      }
    } else if (name === 'aya' && surah) {
      const verse = `verse ${surahs.length}:${index}`;
      if (Number(index) !== lastVerse + 1) {
        faults.push(`${verse} stands where verse ${lastVerse + 1} should.`);
      }
      if (!text.trim() || text.includes('\uFFFD')) {
        faults.push(`${verse} is empty or damaged.`);
      }
      lastVerse = Number(index);
      if (surah.verses.push(text) === 1 && bismillah) {
        surah.basmala = bismillah;
      }
    }
  };
  // Tanzil rules its comments with hyphens at times, which XML forbids.
  parser.write(xml.replace(COMMENT, text => text.replace(/.+/g, ''))).close();
  return surahs;
}

const sizeOf = (counts: number[]): string =>
  `${counted(counts.length, 'surah')} and ${counted(
    counts.reduce((sum, count) => sum + count, 0),
    'verse',
  )}`;

function countFaults(surahs: Surahs): string[] {
  const counts = surahs.map(surah => surah.verses.length);
  const [size, whole] = [sizeOf(counts), sizeOf(VERSE_COUNTS)];
  return [
    ...(size === whole ? [] : [`it has ${size}. The Quran has ${whole}.`]),
    ...VERSE_COUNTS.flatMap((count, at) =>
      counts[at] && counts[at] !== count
        ? `surah ${at + 1} has ${counted(counts[at], 'verse')}, not ${count}.`
        : [],
    ),
  ];
}

const basmalaFaults = (surahs: Surahs): string[] =>
  surahs.flatMap(({basmala}, at) =>
    WITHOUT_HEADING.includes(at + 1) === Boolean(basmala)
      ? `surah ${at + 1} ${basmala ? 'must not have' : 'lacks'} the basmala as its heading.`
      : [],
  );

function checkLanguage(surahs: Surahs, stated?: string, lang?: Language): void {
  const opening = surahs[0]?.verses.join(' ');
  const isArabic = !/[a-z]/i.test(opening) && /\p{sc=Arabic}/u.test(opening);
  if (opening && isArabic === Boolean(lang)) {
    throw new Refusal(
      lang
        ? 'it is the Arabic text. Leave out --lang.'
        : 'it is not Arabic. For a translation, add --lang ms or --lang en.',
    );
  }
  if (lang && stated && stated !== LANGUAGE_NAMES[lang]) {
    throw new Refusal(
      `it says that it is in ${stated}, but --lang ${lang} is for ${LANGUAGE_NAMES[lang]}.`,
    );
  }
}

function readEdition(
  xml: string,
  faults: string[],
  lang?: Language,
): QuranEdition {
  const notice = xml.match(COMMENT)?.join('\n') ?? '';
  const stated = (label: string): string | undefined =>
    new RegExp(`^#\\s*${label}`, 'm').exec(notice)?.[1].trim();
  const surahs = parseSurahs(xml, faults);
  checkLanguage(surahs, stated('Language:(.+)'), lang);
  faults.push(...countFaults(surahs));
  if (lang) {
    return {credit: stated('Translator:(.+)'), surahs};
  }
  if (faults.length === 0) {
    faults.push(...basmalaFaults(surahs));
  }
  // Tanzil's terms ask for its name and its address wherever the text is shown.
  const title = stated('(Tanzil Quran Text.*)');
  return {
    credit: title ? `${title}, tanzil.net` : stated('Source:(.+)'),
    surahs,
  };
}

export async function importQuran(
  draft: Draft,
  files: string[],
  {lang}: ImportOptions,
): Promise<void> {
  if (files.length > 1) {
    throw new Refusal('Import one Quran file at a time.');
  }
  const key = lang ?? 'ar';
  const faults: string[] = [];
  const before = (await draft.read('quran', [key])).get(key);
  try {
    const xml = decode(await readBytes(files[0], MOST_QURAN_MB, draft.desk));
    const edition = readEdition(xml, faults, lang);
    draft.change('quran', key, before, edition);
    if (faults.length === 0) {
      draft.notes.push(
        `${sizeOf(VERSE_COUNTS)}, credited to ${edition.credit ?? 'no one, as the file has lost its opening notice'}.`,
      );
    }
  } catch (error) {
    faults.push(Refusal.messageOf(error));
  }
  const file = path.basename(files[0]);
  faults.forEach(message => draft.problems.push({file, message}));
}

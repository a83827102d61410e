const TYPESET_APOSTROPHES = '\u2018\u2019\u02b9-\u02bf';
export const APOSTROPHES = `'\`${TYPESET_APOSTROPHES}`;
const ACCENTS = '\u0300-\u036f';
const ARABIC_MARKS =
  '\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff';
const INVISIBLES = '\u00ad\u200b-\u200f';

// With nothing from ASCII in it, this passes over plain letters sooner.
const IGNORED = new RegExp(
  `[${TYPESET_APOSTROPHES}${ACCENTS}${ARABIC_MARKS}${INVISIBLES}]`,
  'g',
);

/** Text as it is compared: no case, accents, apostrophes or vowel marks. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(IGNORED, '')
    .replaceAll("'", '')
    .replaceAll('`', '')
    .toLowerCase()
    // Arabic letters that people type for one another.
    .replaceAll('ٱ', 'ا')
    .replaceAll('ى', 'ي')
    .replaceAll('ة', 'ه');

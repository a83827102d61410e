const ARABIC =
  '\\u0600-\\u06FF\\u0750-\\u077F\\u08A0-\\u08FF\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
/** From one Arabic letter to the last before any Latin one. */
const ARABIC_RUN = new RegExp(`([${ARABIC}](?:[^A-Za-z]*[${ARABIC}])?)`);

interface Run {
  text: string;
  isArabic: boolean;
}

export const hasArabic = (text: string): boolean => ARABIC_RUN.test(text);

export const paragraphsOf = (text: string): string[] =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

/** Splits a paragraph where its script changes, so that each gets its font. */
export const runsOf = (paragraph: string): Run[] =>
  paragraph
    .split(ARABIC_RUN)
    .map((text, index) => ({text, isArabic: index % 2 === 1}))
    .filter(({text}) => text);

/** True when a paragraph opens in Arabic and is mostly Arabic. */
export function readsRightToLeft(runs: Run[]): boolean {
  const worded = runs.filter(run => run.isArabic || /[A-Za-z]/.test(run.text));
  const lead = worded.reduce(
    (sum, run) => sum + (run.isArabic ? 1 : -1) * run.text.length,
    0,
  );
  return lead > 0 && worded[0].isArabic;
}

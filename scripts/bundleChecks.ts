export interface Bundle {
  /** The path of each module in it, from the project's root. */
  modules: string[];
  code: string;
  bytecodeBytes: number;
}

const NOT_FOR_RELEASE = /^(dev|test|bench|server|scripts)\//;
/** Shorter verses are also everyday words, or the names of surahs. */
const TELLING_VERSE_LETTERS = 25;

/** Bare Arabic letters, alifs aside, so that any spelling of a verse is found. */
const skeleton = (text: string) =>
  text
    .replace(/\\u(06[\da-f]{2})/gi, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .replace(/\u0649/g, '\u064A')
    .replace(/[^\u0628-\u063A\u0641-\u064A]/g, '');

/** What keeps a bundle from being released. */
export function bundleFaults(
  {modules, code, bytecodeBytes}: Bundle,
  verses: string[],
  mostBytes: number,
): string[] {
  const faults = modules
    .filter(module => NOT_FOR_RELEASE.test(module))
    .map(module => `holds ${module}`);
  const arabic = skeleton(code);
  const quoted = verses.find(verse => {
    const letters = skeleton(verse);
    return letters.length >= TELLING_VERSE_LETTERS && arabic.includes(letters);
  });
  if (quoted) {
    faults.push(`holds Quran text: ${quoted}`);
  }
  if (bytecodeBytes > mostBytes) {
    faults.push(`is ${bytecodeBytes} bytes of bytecode, over ${mostBytes}`);
  }
  return faults;
}

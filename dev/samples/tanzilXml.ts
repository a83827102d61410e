import type {QuranEdition} from '../../server/src/source';

const attribute = (name: string, text?: string): string =>
  text === undefined
    ? ''
    : ` ${name}="${text.replace(/[&<"]/g, mark => `&#${mark.charCodeAt(0)};`)}"`;

/** An edition laid out as Tanzil's XML, under a notice such as `# Language: Malay`. */
export function tanzilXml({surahs}: QuranEdition, notice = ''): string {
  const lines = surahs.flatMap(({verses, basmala}, surah) => [
    `<sura index="${surah + 1}">`,
    ...verses.map(
      (text, at) =>
        `<aya index="${at + 1}"${attribute('text', text)}${attribute('bismillah', at === 0 ? basmala : undefined)}/>`,
    ),
    '</sura>',
  ]);
  return ['<!--', notice, '-->', '<quran>', ...lines, '</quran>'].join('\n');
}

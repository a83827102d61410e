import {
  CONTENT_KINDS,
  SURAH_COUNT,
  type ContentKind,
} from '../../../../src/model/content';
import type {Language} from '../../../../src/model/fields';
import type {Published} from '../../source';
import {listPreparer, type Prepared, type PrepareList} from '../prepared';
import {contentList, versesOf} from './content';
import {indexMosques, type MosquesNear} from './mosques';
import {prepareTimetables, type Timetables} from './timetables';
import {prepareZones, type ZonesOn} from './zones';

type InBothLanguages = Record<Language, Prepared>;

/** Every reply, as of one publication. Nothing in it changes once it is made. */
export interface Snapshot {
  zonesOn: ZonesOn;
  timetables: Timetables;
  mosquesNear: MosquesNear;
  content: Record<ContentKind, InBothLanguages>;
  /** Al-Fatihah is first. */
  verses: InBothLanguages[];
}

interface Part {
  inputs: unknown[];
  bodies: Map<string, Prepared>;
  value: unknown;
}

const inBothLanguages = async (
  prepareList: PrepareList,
  listIn: (language: Language) => object[],
): Promise<InBothLanguages> => ({
  ms: await prepareList(listIn('ms')),
  en: await prepareList(listIn('en')),
});

async function prepareVerses(
  quran: Published['quran'],
  prepareList: PrepareList,
): Promise<InBothLanguages[]> {
  const surahs = [];
  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    surahs.push(
      await inBothLanguages(prepareList, lang => versesOf(quran, surah, lang)),
    );
  }
  return surahs;
}

/** Each snapshot reuses whatever has not changed since the one before. */
export function snapshotBuilder(
  publicUrl: string,
): (published: Published) => Promise<Snapshot> {
  const parts = new Map<string, Part>();

  async function part<T>(
    name: string,
    inputs: unknown[],
    build: (prepareList: PrepareList) => T | Promise<T>,
  ): Promise<T> {
    const earlier = parts.get(name);
    if (earlier?.inputs.every((input, index) => input === inputs[index])) {
      return earlier.value as T;
    }
    const bodies = new Map<string, Prepared>();
    const value = await build(listPreparer(bodies, earlier?.bodies));
    parts.set(name, {inputs, bodies, value});
    return value;
  }

  return async published => {
    const {zones, towns, prayerDays, recalledMonths, mosques, quran} =
      published;

    const content = {} as Snapshot['content'];
    for (const kind of CONTENT_KINDS) {
      const {ms, en} = published.content[kind];
      content[kind] = await part(kind, [ms, en, quran], prepareList =>
        inBothLanguages(prepareList, language =>
          contentList(published, kind, language, publicUrl),
        ),
      );
    }
    return {
      content,
      verses: await part('verses', [quran], prepareList =>
        prepareVerses(quran, prepareList),
      ),
      zonesOn: await part('zones', [zones, towns], prepareList =>
        prepareZones(published, prepareList),
      ),
      timetables: await part(
        'timetables',
        [zones, prayerDays, recalledMonths],
        prepareList => prepareTimetables(published, prepareList),
      ),
      mosquesNear: await part('mosques', [mosques], () =>
        indexMosques(mosques),
      ),
    };
  };
}

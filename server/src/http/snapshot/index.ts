import {CONTENT_KINDS, type ContentKind} from '../../../../src/model/content';
import type {Published} from '../../source';
import {listPreparer, type Prepared, type PrepareList} from '../prepared';
import {prepareContent, prepareVerses, type InBothLanguages} from './content';
import {indexMosques, type MosquesNear} from './mosques';
import {prepareTimetables, type Timetables} from './timetables';
import {prepareZones, type ZonesOn} from './zones';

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
        prepareContent(published, kind, publicUrl, prepareList),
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

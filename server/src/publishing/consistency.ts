import {CONTENT_KINDS} from '../../../src/model/content';
import type {Collection} from '../db/tables';
import type {Draft} from './draft';
import {hijriFollows} from './hijriCalendar';
import {byZone, strandedDays, zoneKeyOf} from './timetable';
import {listed} from './wording';

/** Refuses a draft that takes away, or brings back, half of what belongs together. */
export async function checkConsistency(draft: Draft): Promise<void> {
  const keysIn = (...collections: Collection[]): string[] =>
    draft.changes
      .filter(change => collections.includes(change.collection))
      .map(change => change.key);
  const refuse = (names: string[], say: (list: string) => string): void => {
    if (names.length > 0) {
      draft.problems.push({message: say(listed(names))});
    }
  };

  const codes = [
    ...new Set(
      keysIn('zones', 'prayer-times').map(key => key.split(/[@/]/)[0]),
    ),
  ];
  refuse(
    [...(await strandedDays(draft, codes)).keys()],
    list =>
      `Times of ${list} would be left without the zone that they were published for. Revert or recall those times first.`,
  );

  const days = byZone((await draft.read('prayer-times', codes)).values());
  refuse(
    [...days].flatMap(([code, list]) =>
      list
        .filter((day, at) => at > 0 && !hijriFollows(list[at - 1], day))
        .map(day => `${code} on ${day.date}`),
    ),
    list =>
      `Hijri dates would skip or repeat: ${list}. Set the month with hijri-month, or import the times again.`,
  );

  const zones = await draft.read('zones');
  refuse(
    [...(await draft.read('towns')).values()]
      .filter(town => !zones.has(zoneKeyOf(town)))
      .map(town => town.name),
    list =>
      `Towns would be left without their zone: ${list}. Revert or withdraw them first.`,
  );

  for (const kind of CONTENT_KINDS) {
    if (keysIn(kind, `${kind}:en`).length > 0) {
      const malay = await draft.read(kind);
      const english = await draft.read(`${kind}:en`);
      refuse(
        [...english.keys()].filter(id => !malay.has(id)),
        list =>
          `English ${kind} would be left without the Malay: ${list}. Revert or withdraw the English first.`,
      );
    }
  }
}

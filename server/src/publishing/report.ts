import {groupBy} from '../../../src/model/lists';
import type {Collection} from '../db/tables';
import {changedFields, type Change, type Draft, type Fields} from './draft';
import {problemLines} from './problems';
import {counted, dateSpans, figure, listed, quoted} from './wording';

const MOST_CHANGES_SHOWN = 20;
const VERBS = ['added', 'changed', 'removed'] as const;

const verbOf = ({before, after}: Change): (typeof VERBS)[number] =>
  before ? (after ? 'changed' : 'removed') : 'added';

const byCollection = (changes: Change[]): [Collection, Change[]][] => [
  ...groupBy(changes, change => change.collection),
];

function tally([collection, changes]: [Collection, Change[]]): string {
  const byVerb = groupBy(changes, verbOf);
  const verbs = byVerb.has('removed')
    ? VERBS.filter(verb => byVerb.has(verb))
    : VERBS.slice(0, 2);
  const counts = verbs.map(
    verb => `${figure(byVerb.get(verb)?.length ?? 0)} ${verb}`,
  );
  return `${collection.replace(':en', ' in English')}: ${counts.join(', ')}`;
}

/** zones: 69 added, 0 changed */
export const summaryOf = (changes: Change[]): string =>
  byCollection(changes).map(tally).join('; ');

function difference({key, before = {}, after = {}}: Change): string {
  const fields = changedFields(before, after).map(name => {
    const [was, is] = [before, after].map(record =>
      quoted((record as Fields)[name] ?? ''),
    );
    return `${was}${is}`.includes('…') ? name : `${name} ${was} → ${is}`;
  });
  return `${key}: ${fields.join(', ')}`;
}

/** Zones that share the same days share a line. */
function zonesAndDays(changes: Change[]): string[] {
  const zones = groupBy(
    changes.map(change => change.key.split('/')),
    ([code]) => code,
  );
  const alike = groupBy([...zones], ([, keys]) =>
    keys
      .map(([, date]) => date)
      .sort()
      .join(),
  );
  return [...alike].map(
    ([dates, group]) =>
      `${listed(
        group.map(([code]) => code),
        4,
      )}: ${dateSpans(dates.split(','))}`,
  );
}

function details(changes: Change[]): string[] {
  const isEdit = verbOf(changes[0]) === 'changed';
  if (changes[0].collection === 'prayer-times') {
    return isEdit && changes.length <= MOST_CHANGES_SHOWN
      ? changes.map(difference)
      : zonesAndDays(changes);
  }
  return isEdit
    ? changes.map(difference)
    : [listed(changes.map(change => change.key))];
}

function changeLines(changes: Change[], most: number): string[] {
  return byCollection(changes).flatMap(collection => [
    tally(collection),
    ...[...groupBy(collection[1], verbOf)].flatMap(([verb, group]) => {
      const lines = details(group).map(line => `  ${verb.padEnd(7)} ${line}`);
      return lines.length > most
        ? [...lines.slice(0, most), `  and ${figure(lines.length - most)} more`]
        : lines;
    }),
  ]);
}

export const paragraphs = (...groups: string[][]): string =>
  groups
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');

/** What came of a draft. Without an `id`, it was not saved. */
export function reportOf(
  {changes, problems, notes}: Draft,
  id?: number,
): string {
  if (problems.length > 0) {
    return paragraphs(problemLines(problems), notes, [
      `Nothing was published: ${counted(problems.length, 'problem')}.`,
    ]);
  }
  if (changes.length === 0) {
    return paragraphs(notes, [
      'Nothing changed: this is what is published already.',
    ]);
  }
  return id === undefined
    ? paragraphs(changeLines(changes, Infinity), notes, [
        'Dry run: nothing was published. Leave out --dry-run to publish this.',
      ])
    : paragraphs(changeLines(changes, MOST_CHANGES_SHOWN), notes, [
        `Published as publication ${id}. To undo it: revert ${id}`,
      ]);
}

import {
  addDays,
  daysBetween,
  malaysiaDate,
  type IsoDate,
} from '../../../../src/model/calendar';
import {CONTENT_KINDS} from '../../../../src/model/content';
import {groupBy} from '../../../../src/model/lists';
import {isInForce, type Zone} from '../../../../src/model/zone';
import {contentKinds} from '../../contentKinds';
import type {Published} from '../../source';
import {closeLives} from '../../zoneLives';
import type {Fields} from '../draft';
import {disputedDates} from '../hijriCalendar';
import {paragraphs} from '../report';
import {byZone} from '../timetable';
import {counted, dateSpans, figure, listed, span} from '../wording';

const NEEDED_DAYS = 30;
const WARNING_DAYS = 60;

/** A zone's life and its published dates, in order. */
interface Coverage {
  zone: Zone;
  dates: IsoDate[];
}

function lackingIn({zone, dates}: Coverage, today: IsoDate): string {
  const published = new Set(dates);
  return dateSpans(
    Array.from({length: NEEDED_DAYS}, (_, days) => addDays(today, days)).filter(
      date => isInForce(zone, date) && !published.has(date),
    ),
  );
}

function endingOf({zone, dates}: Coverage, today: IsoDate): string {
  const last = dates.at(-1);
  const end = last ?? zone.validFrom ?? today;
  if (
    daysBetween(today, end) > WARNING_DAYS ||
    (last && last === zone.validTo)
  ) {
    return '';
  }
  return last ? `the last day is ${last}` : 'no times at all';
}

const gapsIn = ({dates}: Coverage): string =>
  listed(
    dates.flatMap((date, at) =>
      at > 0 && daysBetween(dates[at - 1], date) > 1
        ? span([addDays(dates[at - 1], 1), addDays(date, -1)])
        : [],
    ),
  );

function missingEnglish({content, quran}: Published): string[] {
  const kinds = CONTENT_KINDS.flatMap(kind => {
    const {key, translated} = contentKinds[kind];
    const {ms, en}: Record<string, Fields[]> = content[kind];
    const english = new Map(en.map(record => [record[key], record]));
    const ids = ms
      .filter(record =>
        translated.some(
          field => record[field] && !english.get(record[key])?.[field],
        ),
      )
      .map(record => `${record[key]}`);
    return ids.length > 0
      ? `${kind}: ${figure(ids.length)} of ${figure(ms.length)} (${listed(ids)})`
      : [];
  });
  return quran.ar && !quran.en ? [...kinds, 'quran: the translation'] : kinds;
}

const section = (title: string, lines: string[]): string[] =>
  lines.some(Boolean) ? [`${title}:`, ...lines.map(line => `  ${line}`)] : [];

/** What needs an editor's attention. It is sound if every zone has its next 30 days. */
export function statusOf(
  published: Published,
  now: number,
): {text: string; isSound: boolean} {
  const today = malaysiaDate(now);
  const days = byZone(published.prayerDays);
  const coverage = closeLives(published.zones)
    .filter(zone => (zone.validTo ?? today) >= today)
    .map(zone => ({
      zone,
      dates: (days.get(zone.code) ?? [])
        .filter(day => day.zoneValidFrom === zone.validFrom)
        .map(day => day.date),
    }));
  const codesOf = (list: Coverage[]): string[] => [
    ...new Set(list.map(({zone}) => zone.code)),
  ];
  /** Zones with the same finding share a line. */
  const findings = (find: typeof lackingIn): string[] =>
    [...groupBy(coverage, each => find(each, today))]
      .filter(([finding]) => finding)
      .map(([finding, alike]) => `${finding}: ${codesOf(alike).join(', ')}`);

  const lacking = findings(lackingIn);
  const zones = counted(codesOf(coverage).length, 'zone');
  const isSound = coverage.length > 0 && lacking.length === 0;
  const failure =
    coverage.length > 0
      ? `FAILED: times are missing in the ${NEEDED_DAYS} days from ${today}.`
      : 'FAILED: no zones are published.';
  const text = paragraphs(
    section(`Missing in the next ${NEEDED_DAYS} days`, lacking),
    section(`Times end within ${WARNING_DAYS} days`, findings(endingOf)),
    section('Gaps', findings(gapsIn)),
    section('Zones disagree on the Hijri date; settle it with hijri-month', [
      dateSpans(disputedDates(published.prayerDays)),
    ]),
    section('Missing English', missingEnglish(published)),
    [
      isSound
        ? `OK: the ${NEEDED_DAYS} days from ${today} are published for ${zones}.`
        : failure,
    ],
  );
  return {text, isSound};
}

import {addDays, type IsoDate} from '../../../../src/model/calendar';
import {checkConsistency} from '../consistency';
import type {Draft} from '../draft';
import {
  firstDaysOf,
  firstDayText,
  followSetMonths,
  hijriMonthAfter,
  LONG_MONTH,
  moveMonth,
  nearestNextFirstDay,
  SHORT_MONTH,
  type FirstDays,
  type HijriMonth,
} from '../hijriCalendar';
import {Refusal} from '../problems';
import {byZone, dayKey} from '../timetable';
import {dateText} from '../wording';

function checkPossible(
  firstDays: FirstDays,
  month: HijriMonth,
  firstDay: IsoDate,
): void {
  const previous = hijriMonthAfter(month, -1);
  const [began, expected] = [firstDays.get(previous), firstDays.get(month)];
  const possible = began
    ? [SHORT_MONTH, LONG_MONTH].map(length => addDays(began, length))
    : expected && [-1, 0, 1].map(days => addDays(expected, days));
  if (!possible) {
    throw new Refusal(`No times are published around ${firstDayText(month)}.`);
  }
  if (!possible.includes(firstDay)) {
    throw new Refusal(
      `A month has 29 or 30 days, so ${firstDayText(month)} can only be ${possible.join(' or ')}.` +
        (began
          ? ` If ${firstDayText(previous)} was not ${began}, set that first.`
          : ''),
    );
  }
}

/** Sets a Hijri month's first day in every zone. Earlier months never move. */
export async function setHijriMonth(
  draft: Draft,
  month: HijriMonth,
  firstDay: IsoDate,
): Promise<void> {
  const published = await draft.read('prayer-times');
  const setBefore = await draft.read('hijri-months');
  const firstDays = firstDaysOf(published.values());
  checkPossible(firstDays, month, firstDay);

  let settled = moveMonth(firstDays, month, firstDay);
  // Correcting a wrong day also lets go of the months that it pushed.
  for (const [each, {pushedFrom}] of [...setBefore].sort()) {
    const began = settled.get(hijriMonthAfter(each, -1));
    if (each > month && pushedFrom && began) {
      const day = nearestNextFirstDay(began, pushedFrom);
      settled = moveMonth(settled, each, day);
    }
  }
  const moved = [...settled]
    .filter(([each, day]) => each === month || day !== firstDays.get(each))
    .sort();
  for (const [each, day] of moved) {
    const before = setBefore.get(each);
    const pushedFrom =
      each === month ? undefined : (before?.pushedFrom ?? firstDays.get(each));
    draft.change('hijri-months', each, before, {firstDay: day, pushedFrom});
  }
  const setMonths = await draft.read('hijri-months');
  for (const [code, days] of byZone(published.values())) {
    const redated = followSetMonths(days, setMonths);
    redated.forEach((day, at) =>
      draft.change('prayer-times', dayKey(day), days[at], day),
    );
    if ((firstDaysOf(redated).get(month) ?? firstDay) !== firstDay) {
      draft.problems.push({
        message: `${code}'s Hijri dates are days away from that. Import its times again first.`,
      });
    }
  }
  await checkConsistency(draft);

  for (const [each, day] of draft.problems.length > 0 ? [] : moved) {
    const why =
      day === setMonths.get(each)?.pushedFrom
        ? ' again'
        : ', which keeps the month before at 29 or 30 days';
    draft.notes.push(
      `${firstDayText(each)} is ${dateText.fullDate(day)}${each === month ? '' : why}.`,
    );
  }
}

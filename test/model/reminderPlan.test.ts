import fc from 'fast-check';
import {DAY_MS} from '../../src/model/calendar';
import {PRAYERS} from '../../src/model/prayerDay';
import {planReminders} from '../../src/model/reminderPlan';
import {at, timetableOf} from '../fixtures/timetables';
import {kualaLumpur, perlis} from '../fixtures/zones';
import {always, during2027} from '../support/property';

const timetables = [kualaLumpur, perlis].map(zone => timetableOf(zone));
const anyReminders = fc.tuple(
  ...PRAYERS.map(prayer =>
    fc.record({
      prayer: fc.constant(prayer),
      enabled: fc.boolean(),
      offsetMin: fc.nat(30),
    }),
  ),
);

test('a plan has at most 49 alerts, in order, none in the past, and a week of each prayer', () => {
  always(fc.nat(1), anyReminders, during2027, (zone, reminders, now) => {
    const {alerts, closingAt} = planReminders(timetables[zone], reminders, now);
    const instants = [
      now,
      ...alerts.map(([first]) => first.at),
      closingAt ?? Infinity,
    ];
    const countOf = prayer =>
      alerts.flat().filter(due => due.prayer === prayer).length;
    return (
      alerts.length <= 49 &&
      instants.every(
        (instant, index) => index === 0 || instant > instants[index - 1],
      ) &&
      alerts
        .flat()
        .every(
          due =>
            due.at === at(`${due.date} ${due.time}`) - due.offsetMin * 60_000 &&
            due.at <= now + 7 * DAY_MS,
        ) &&
      reminders.every(({prayer, enabled}) =>
        enabled ? countOf(prayer) >= 6 : countOf(prayer) === 0,
      )
    );
  });
});

test('the closing notice outlasts the very last alert', () => {
  const isyak = [{prayer: 'isyak', enabled: true, offsetMin: 0}];
  expect(planReminders(timetables[0], isyak, at('2027-12-31 20:31'))).toEqual({
    alerts: [],
    closingAt: at('2027-12-31 21:01'),
  });
});

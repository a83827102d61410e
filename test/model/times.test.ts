import {
  addMonths,
  datesOfMonth,
  instantOf,
  isIsoDate,
  malaysiaDate,
} from '../../src/model/calendar';
import {dateTextFor} from '../../src/model/dateText';
import {countdownText, nextPrayer} from '../../src/model/nextPrayer';
import {HOME_TIMES} from '../../src/model/prayerDay';
import {
  monthsOfComingWeek,
  monthsToKeep,
  shownHijri,
  soundDays,
} from '../../src/model/timetable';
import {at, timetableOf} from '../fixtures/timetables';
import {kualaLumpur} from '../fixtures/zones';
import {always, during2027} from '../support/property';

const timetable = timetableOf(kualaLumpur);

describe('the next prayer', () => {
  test.each([
    ['2027-01-07 21:04', 'subuh', '06:08', '09:04:00'],
    ['2027-01-07 13:23', 'asar', '16:45', '03:22:00'],
    ['2027-01-07 13:22', 'asar', '16:45', '03:23:00'],
    ['2027-01-07 13:21:59', 'zohor', '13:22', '00:00:01'],
    ['2027-01-07 06:07', 'syuruk', '07:20', '01:13:00'],
    ['2027-01-08 00:00', 'subuh', '06:08', '06:08:00'],
  ])('at %s is %s, %s, in %s', (now, prayer, time, left) => {
    const next = nextPrayer(timetable, at(now));
    expect(next).toMatchObject({prayer, time});
    expect(countdownText(next.at, at(now))).toBe(left);
  });

  test('is unknown after the last published Isyak, and on a day that is missing', () => {
    expect(nextPrayer(timetable, at('2027-12-31 21:00'))).toBeUndefined();
    expect(nextPrayer(timetable, at('2026-10-31 12:00'))).toBeUndefined();
  });

  test('is always the first of the six times that is later than now', () => {
    const all = [...timetable.values()].flatMap(day =>
      HOME_TIMES.map(name => at(`${day.date} ${day[name]}`)),
    );
    always(
      during2027,
      now =>
        nextPrayer(timetable, now).at === all.find(instant => instant > now),
    );
  });

  test('never counts below zero', () => {
    expect(countdownText(0, 90_000)).toBe('00:00:00');
  });
});

describe('the calendar', () => {
  test('gives the date that Kuala Lumpur has', () => {
    const kualaLumpurDate = new Intl.DateTimeFormat('sv', {
      timeZone: 'Asia/Kuala_Lumpur',
    });
    always(
      during2027,
      now => malaysiaDate(now) === kualaLumpurDate.format(now),
    );
    expect(instantOf('2027-01-08', '04:00')).toBe(
      Date.parse('2027-01-07T20:00Z'),
    );
  });

  test('knows the length of each month', () => {
    expect(
      ['2027-02', '2028-02', addMonths('2027-12', 1)].map(month =>
        datesOfMonth(month).at(-1),
      ),
    ).toEqual(['2027-02-28', '2028-02-29', '2028-01-31']);
    expect(isIsoDate('2027-02-29')).toBe(false);
  });

  test('keeps last month, this month and the next eleven', () => {
    const months = monthsToKeep('2027-01-31');
    expect([months.length, months[0], months.at(-1)]).toEqual([
      13,
      '2026-12',
      '2027-12',
    ]);
    expect(monthsOfComingWeek('2027-01-24')).toEqual(['2027-01']);
    expect(monthsOfComingWeek('2027-01-25')).toEqual(['2027-01', '2027-02']);
  });
});

describe('times in words', () => {
  test.each([
    ['12:24', '12:24 pm', '12:24 tengah hari'],
    ['11:52', '11:52 am', '11:52 pagi'],
    ['16:45', '4:45 pm', '4:45 petang'],
    ['20:34', '8:34 pm', '8:34 malam'],
    ['00:30', '12:30 am', '12:30 pagi'],
  ])('%s is %s, or %s', (time, english, malay) => {
    expect(dateTextFor('en', false).time(time)).toBe(english);
    expect(dateTextFor('ms', false).time(time)).toBe(malay);
    expect(dateTextFor('ms', true).time(time)).toBe(time);
  });

  test('a Hijri date need not be a Gregorian one', () => {
    const text = dateTextFor('ms', false);
    expect(text.hijri('1449-02-30')).toBe('30 Safar 1449');
    expect(text.hijriSpan('1448-12-25', '1449-01-25')).toBe(
      'Zulhijah 1448 – Muharam 1449',
    );
  });
});

describe('the Hijri offset', () => {
  test('borrows the published date of the day that far away', () => {
    expect(shownHijri(timetable, timetable.get('2027-02-08'), -1)).toEqual({
      hijri: '1448-08-29',
      shift: -1,
    });
    expect(shownHijri(timetable, timetable.get('2027-03-08'), 2)).toEqual({
      hijri: '1448-10-01',
      shift: 2,
    });
  });

  test('gives way to the official date where that day is not cached', () => {
    expect(shownHijri(timetable, timetable.get('2027-12-31'), 1)).toEqual({
      hijri: '1449-08-03',
      shift: 0,
    });
  });
});

test('a day of another zone or month, or with its times out of order, is not sound', () => {
  const day = timetable.get('2027-01-07');
  const unsound = [
    {...day, zoneCode: 'SBH07'},
    {...day, date: '2027-02-07'},
    {...day, maghrib: '06:28'},
    {...day, asar: undefined},
    null,
  ];
  expect(soundDays([day, ...unsound], 'WLY01', '2027-01')).toEqual([day]);
});

import {fastAt} from '../../src/model/fast';
import {comingOccasions} from '../../src/model/occasions';
import {at, HIJRI_STARTS, timetableOf} from '../fixtures/timetables';
import {kualaLumpur} from '../fixtures/zones';
import {always, during2027} from '../support/property';

const timetable = timetableOf(kualaLumpur);

describe('the fast', () => {
  test.each([
    ['2027-02-07 19:29', 1, 'imsak', '2027-02-08 06:07', true],
    ['2027-02-08 06:06', 1, 'imsak', '2027-02-08 06:07', true],
    ['2027-02-08 06:07', 1, 'maghrib', '2027-02-08 19:29', true],
    ['2027-02-08 19:29', 2, 'imsak', '2027-02-09 06:07', false],
    ['2027-03-08 12:00', 29, 'maghrib', '2027-03-08 19:28', false],
    ['2027-03-09 19:27', 30, 'maghrib', '2027-03-09 19:28', true],
  ])(
    'at %s is day %i, counting to %s',
    (now, number, next, nextAt, awaitsAnnouncement) => {
      expect(fastAt(timetable, at(now))).toMatchObject({
        number,
        next,
        nextAt: at(nextAt),
        awaitsAnnouncement,
      });
    },
  );

  test('lasts from Maghrib on 7 February to Maghrib on 9 March', () => {
    const [first, end] = [at('2027-02-07 19:29'), at('2027-03-09 19:28')];
    expect([first - 1, end].map(now => fastAt(timetable, now))).toEqual([
      undefined,
      undefined,
    ]);
    always(during2027, now => {
      const fast = fastAt(timetable, now);
      return now >= first && now < end
        ? fast.nextAt > now && fast.progress >= 0 && fast.progress < 1
        : !fast;
    });
  });
});

describe('the Islamic year', () => {
  const dates = (days, today) =>
    comingOccasions(days, today).map(
      ({name, day}) => `${name} ${day.date.slice(5)}`,
    );

  test('has the dates of 2027', () => {
    expect(dates(timetable, '2027-01-01')).toEqual([
      'israkMikraj 01-06',
      'ramadan 02-08',
      'nuzul 02-24',
      'aidilfitri 03-10',
      'arafah 05-16',
      'aidiladha 05-17',
      'maalHijrah 06-06',
      'asyura 06-15',
      'maulid 08-15',
      'israkMikraj 12-26',
    ]);
  });

  test('counts the days left, down to the day itself', () => {
    expect(
      ['2027-01-06', '2027-01-07'].map(
        today => comingOccasions(timetable, today)[0].daysLeft,
      ),
    ).toEqual([0, 32]);
  });

  test('waits on the moon until the month has begun', () => {
    const waiting = today =>
      comingOccasions(timetable, today)
        .filter(each => each.awaitsSighting)
        .map(({name}) => name);
    expect(waiting('2027-02-07')).toEqual([
      'ramadan',
      'nuzul',
      'aidilfitri',
      'arafah',
      'aidiladha',
    ]);
    expect(waiting('2027-02-08')).toEqual([
      'aidilfitri',
      'arafah',
      'aidiladha',
    ]);
    expect(waiting('2027-05-08')).toEqual([]);
  });

  test('moves with a corrected Hijri date', () => {
    const corrected = timetableOf(
      kualaLumpur,
      HIJRI_STARTS.with(5, '2027-03-09'),
    );
    expect(dates(corrected, '2027-03-01')[0]).toBe('aidilfitri 03-09');
  });
});

import fc from 'fast-check';
import {
  firstDaysOf,
  followSetMonths,
  moveMonth,
} from '../../../server/src/publishing/hijriCalendar';
import {addDays} from '../../../src/model/calendar';
import {setUpEditor} from '../../support/database';
import {
  daysOf,
  JOHOR_BAHRU,
  KUALA_LUMPUR,
  SIBU,
  withHijri,
  withLaterMaghrib,
} from './records';

describe('hijri-month', () => {
  const editor = setUpEditor();
  // Ramadan to Zulhijah 1448, with the months' published lengths.
  const [kualaLumpur, johorBahru, sibu] = [KUALA_LUMPUR, JOHOR_BAHRU, SIBU].map(
    zone =>
      withHijri(daysOf(zone, '2027-02-08', '2027-05-31'), 9, [30, 30, 29, 29]),
  );
  const hijriOn = async (date: string) =>
    (await editor.published()).prayerDays
      .filter(day => day.date === date)
      .map(day => day.hijri);
  const moveAidilfitri = () =>
    editor.does(['hijri-month', 'Syawal 1448', '9/3/2027']);

  beforeEach(async () => {
    await editor.imports('zones', [KUALA_LUMPUR, JOHOR_BAHRU, SIBU]);
    await editor.imports('prayer-times', [...kualaLumpur, ...johorBahru]);
  });

  test('Aidilfitri moves to 9 March in every zone, and Aidiladha stays', async () => {
    expect(await moveAidilfitri()).toContain(
      '1 Syawal 1448 is Tuesday, 9 March 2027',
    );
    for (const [date, hijri] of [
      ['2027-03-08', '1448-09-29'],
      ['2027-03-09', '1448-10-01'],
      ['2027-04-07', '1448-10-30'],
      ['2027-04-08', '1448-11-01'],
      ['2027-05-07', '1448-11-30'],
      ['2027-05-17', '1448-12-10'],
    ]) {
      expect(await hijriOn(date)).toEqual([hijri, hijri]);
    }
    await editor.does('revert 3');
    expect((await editor.published()).prayerDays).toEqual([
      ...kualaLumpur,
      ...johorBahru,
    ]);
  });

  test('setting a wrong day right also brings back the months that it pushed', async () => {
    await moveAidilfitri();
    expect(await moveAidilfitri()).toContain('Nothing changed');
    expect(await editor.does('hijri-month 1448-10 2027-03-10')).toContain(
      '1 Zulkaedah 1448 is Friday, 9 April 2027 again.',
    );
    expect((await editor.published()).prayerDays).toEqual([
      ...kualaLumpur,
      ...johorBahru,
    ]);
  });

  test('but not a month whose own moon has been sighted since', async () => {
    await moveAidilfitri();
    await editor.does('hijri-month 1448-11 2027-04-08');
    await editor.does('hijri-month 1448-10 2027-03-10');
    expect(await hijriOn('2027-04-08')).toEqual(['1448-11-01', '1448-11-01']);
  });

  test.each(['2027-03-08', '2027-03-11', '2027-09-03'])(
    '%s is refused, as Ramadan has 29 or 30 days',
    async date => {
      expect(await editor.isRefused(`hijri-month 1448-10 ${date}`)).toContain(
        'can only be 2027-03-09 or 2027-03-10',
      );
    },
  );

  test('no file from before the sighting puts the fast back on Aidilfitri', async () => {
    await moveAidilfitri();
    expect(await editor.imports('prayer-times', kualaLumpur)).toContain(
      'Nothing changed',
    );
    const may = kualaLumpur.filter(day => day.date >= '2027-05-01');
    expect(await editor.imports('prayer-times', may)).toContain(
      'Nothing changed',
    );
    expect(await editor.imports('prayer-times', sibu)).toContain(
      'follow the first day set',
    );
    expect(await hijriOn('2027-03-09')).toEqual(Array(3).fill('1448-10-01'));
    expect(await editor.isRefused('revert 3')).toContain(
      'Zones would disagree',
    );
  });

  test('nor does undoing an earlier recall', async () => {
    await editor.does('recall WLY01 2027-03 2027-05');
    await moveAidilfitri();
    await editor.does('revert 3');
    expect(await hijriOn('2027-03-09')).toEqual(['1448-10-01', '1448-10-01']);
  });

  test('wrong times can be reverted after the sighting, which stays', async () => {
    await editor.imports('prayer-times', withLaterMaghrib(kualaLumpur, 1));
    await moveAidilfitri();
    await editor.does('revert 3');
    expect((await editor.published()).prayerDays).toContainEqual({
      ...kualaLumpur[29],
      hijri: '1448-10-01',
    });
  });
});

test('after any sighting, every month has 29 or 30 days and earlier days stand', () => {
  const year = daysOf(KUALA_LUMPUR, '2027-01-01', '2027-08-31');
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(29, 30), {minLength: 2, maxLength: 8}),
      fc.integer({min: 1, max: 12}),
      fc.nat(),
      fc.nat(),
      fc.constantFrom(29, 30),
      (lengths, firstMonth, pick, other, length) => {
        const days = withHijri(year, firstMonth, lengths);
        const months = [...firstDaysOf(days)];
        const at = 1 + (pick % (months.length - 1));
        const firstDay = addDays(months[at - 1][1], length);
        const starts = moveMonth(new Map(months), months[at][0], firstDay);
        const set = new Map(
          [...starts]
            .filter(([, day], index) => day !== months[index][1])
            .map(([month, day]) => [month, {firstDay: day}]),
        );
        const moved = followSetMonths(days, set);
        // A file that holds only some of the months comes out the same.
        const cut = days.findIndex(
          day => day.date === months[other % months.length][1],
        );
        expect(
          [days.slice(0, cut), days.slice(cut)].flatMap(part =>
            followSetMonths(part, set),
          ),
        ).toEqual(moved);

        expect(moved.find(day => day.date === firstDay)?.hijri).toBe(
          `${months[at][0]}-01`,
        );
        const ones = moved.flatMap((day, index) =>
          day.hijri.endsWith('-01') ? index : [],
        );
        const whole = ones.slice(1).map((start, index) => start - ones[index]);
        expect(whole.filter(each => each !== 29 && each !== 30)).toEqual([]);
        expect(whole.slice(0, at - 1)).toEqual(lengths.slice(0, at - 1));
        expect(moved.map(day => day.hijri)).toEqual(
          withHijri(days, firstMonth, [...whole, 30]).map(day => day.hijri),
        );
      },
    ),
    {seed: 1448, numRuns: 200},
  );
});

import {createFakePhone} from '../fakes/phone';
import {daysOf, HIJRI_STARTS} from '../fixtures/timetables';
import {kualaLumpur} from '../fixtures/zones';
import {
  countdowns,
  happen,
  launch,
  pass,
  press,
  sees,
  seesNo,
} from '../support/app';

test('the fast appears at Maghrib on 7 February, whatever the Hijri offset', async () => {
  await launch(
    createFakePhone({now: '2027-02-07 19:28:59', settings: {hijriOffset: -2}}),
  );
  seesNo(/of the fast/);
  await pass(1000);
  [
    'Tomorrow is day 1 of the fast',
    '6:07 am',
    '7:29 pm',
    'Awaits the official announcement.',
  ].forEach(sees);
  expect(countdowns()).toEqual(['01:11:00', '10:38:00']);
});

test('with Aidilfitri moved to 9 March the evening before, the next foreground shows no fast', async () => {
  const phone = await launch(createFakePhone({now: '2027-03-08 19:45'}));
  sees('Tomorrow is day 30 of the fast');
  phone.service.days = daysOf(
    kualaLumpur,
    HIJRI_STARTS.with(5, '2027-03-09').with(6, '2027-04-08'),
  );
  await happen(() => phone.wake('2027-03-08 20:05'));
  seesNo(/of the fast/);
  ['Aidilfitri', 'Tuesday, 9 March 2027'].forEach(sees);
});

test('a day is shared in full, with its zone and its official date', async () => {
  const phone = await launch(
    createFakePhone({
      now: '2027-02-08 12:00',
      settings: {hijriOffset: -1, use24h: true},
    }),
  );
  await press(/^Subuh/);
  await press('Share');
  expect(phone.shared[0].split('\n').slice(0, 12)).toEqual([
    'Prayer times for Kuala Lumpur · WLY01',
    'Monday, 8 February 2027',
    '1 Ramadan 1448',
    '',
    'Imsak: 06:07',
    'Subuh: 06:17',
    'Syuruk: 07:26',
    'Dhuha: 07:51',
    'Zohor: 13:30',
    'Asar: 16:50',
    'Maghrib: 19:29',
    'Isyak: 20:40',
  ]);
});

test('Dhuha is left out where none is published', async () => {
  const phone = createFakePhone();
  phone.service.days = phone.service.days.map(day => ({
    ...day,
    dhuha: undefined,
  }));
  await launch(phone);
  await press('Prayer Times', 'tab');
  await press(/^Wednesday, 6 January 2027, 27 Rejab 1448, Israk Mikraj/);
  sees('5:57 am');
  seesNo('Dhuha');
});

test('Prayer Times leads to the month’s sheet and to the Islamic year', async () => {
  const phone = await launch();
  await press('Prayer Times', 'tab');
  await press('Next month');
  await press('Open sheet');
  expect(phone.opened).toEqual([
    'https://content.test/prayer-times/sheet?zone=WLY01&month=2027-02&lang=en',
  ]);
  await press('Islamic year');
  [
    'Start of Ramadan',
    'In 32 days',
    'Subject to the sighting of the moon',
    'Sunday, 26 December 2027',
  ].forEach(sees);
});

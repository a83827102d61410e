import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {
  countdowns,
  happen,
  launch,
  pass,
  press,
  sees,
  seesNo,
  textsRenderedBy,
} from '../support/app';

const launchAt = (now, settings?) => launch(createFakePhone({now, settings}));

test('acceptance 3: the next prayer after Isyak', async () => {
  await launchAt('2027-01-07 21:04');
  sees('Next · Subuh tomorrow 6:08 am');
  expect(countdowns()).toEqual(['09:04:00']);
});

test('acceptance 4: offline prayer times', async () => {
  const phone = await launch();
  phone.service.fault = faults.unreachable;
  await happen(() => phone.wake('2027-01-08 09:00'));
  await launch(phone);
  await press('Prayer Times', 'tab');
  sees('Offline · updated yesterday');
  expect(
    screen.getByLabelText(
      /^Today, Friday, 8 January 2027, 29 Rejab 1448, Imsak 5:58 am.*Maghrib 7:20 pm/,
    ),
  ).toBeOnTheScreen();
  await press('Next month');
  expect(screen.getAllByLabelText(/February 2027/)).toHaveLength(28);
});

test('with nothing cached and no connection, there is an empty state with Retry', async () => {
  const phone = createFakePhone();
  phone.service.fault = faults.silence;
  await launch(phone);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(10_000);
  sees('Prayer times could not be loaded');
  phone.service.fault = undefined;
  await press('Retry');
  sees('Next · Zohor 1:22 pm');
});

test('a phone in London at 20:00 has Malaysia’s day, and says so', async () => {
  await launch(
    Object.assign(createFakePhone({now: '2027-01-08 04:00'}), {utcOffset: 0}),
  );
  sees('Friday, 8 January 2027');
  sees('Malaysian time (UTC+8)');
  expect(countdowns()).toEqual(['02:08:00']);
});

test('asleep at 13:21 and woken at 13:23, it counts to Asar', async () => {
  const phone = await launchAt('2027-01-07 13:21');
  await happen(() => phone.wake('2027-01-07 13:23'));
  sees('Next · Asar 4:45 pm');
  expect(countdowns()).toEqual(['03:22:00']);
});

test('the day turns at midnight', async () => {
  await launchAt('2027-01-07 23:59:59');
  await pass(1000);
  sees('29 Rejab 1448');
  sees('Next · Subuh 6:08 am');
});

test('each second, only the countdown renders again, and its spoken name stays', async () => {
  await launchAt('2027-01-07 06:30:09');
  await pass(1000);
  sees('Subuh ends · Syuruk 7:20 am');
  expect(await textsRenderedBy(() => pass(1000))).toEqual(['00:49:49']);
  expect(
    screen.getByRole('timer', {name: '0 h 49 min left'}),
  ).toBeOnTheScreen();
});

test('on 31 December, tomorrow is not published yet, which is not offline', async () => {
  await launchAt('2027-12-31 21:00');
  sees('8:31');
  sees('Not published yet');
  seesNo(/Offline/);
  await press('Prayer Times', 'tab');
  await press('Next month');
  sees('Not published yet');
  seesNo(/Offline/);
});

test('the screen follows a correction', async () => {
  const phone = await launch();
  phone.service.days = phone.service.days.map(day => ({
    ...day,
    zohor: '13:24',
  }));
  await happen(() => phone.wake());
  sees('Next · Zohor 1:24 pm');
});

test('settings take effect at once, and are there after a restart', async () => {
  const phone = await launchAt('2027-02-08 17:00');
  await press('Settings', 'tab');
  await press('24-hour', 'radio');
  await press('Decrease: Hijri offset (days)');
  await press('Increase: Text size');
  await press('Bahasa Melayu', 'radio');
  sees('110%');
  await launch(phone);
  sees('Seterusnya · Maghrib 19:29');
  sees('Tarikh Hijrah dilaraskan −1');
  expect(screen.getByText('29 Syaaban 1448')).toHaveStyle({fontSize: 22 * 1.1});
});

test('Prayer Times comes back on this month, after another tab or on another day', async () => {
  const phone = await launch();
  const leaves = [
    () => press('Home', 'tab'),
    () => happen(() => phone.wake('2027-01-09 12:00')),
  ];
  for (const leave of leaves) {
    await press('Prayer Times', 'tab');
    await press('Next month');
    await press(/^Monday, 1 February/);
    await press('Back');
    sees('February 2027');
    await leave();
    await press('Prayer Times', 'tab');
    sees('January 2027');
  }
});

import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {launch, press, sees, seesNo, type} from '../support/app';

const freshInstall = () => createFakePhone({zone: null});

test('acceptance 1: manual zone choice on a fresh install', async () => {
  const phone = await launch(freshInstall());
  await press(/^Sabah/);
  await press(/^Kota Kinabalu/);
  expect(
    screen.getByLabelText(
      'Subuh 5:14 pagi, Syuruk 6:28 pagi, Zohor 12:24 tengah hari, Asar 3:45 petang, Maghrib 6:17 petang, Isyak 7:31 malam',
    ),
  ).toBeOnTheScreen();
  expect(phone.prompts).toEqual([]);
});

test('acceptance 2: no repeat location prompt', async () => {
  const phone = await launch(Object.assign(freshInstall(), {allows: false}));
  await press('English');
  await press('Use my location');
  await type('Town or zone', 'kl');
  await press('Kuala Lumpur');
  for (const section of ['Qibla', 'Mosques']) {
    await launch(phone);
    await press(section);
    await press('Open phone settings');
  }
  expect(phone.prompts).toEqual(['location']);
  expect(phone.opened).toEqual(['settings:location', 'settings:location']);
});

test('a location proposes a zone, which is saved with its town only once confirmed', async () => {
  const phone = await launch(
    Object.assign(freshInstall(), {position: {lat: 2.9264, lon: 101.6964}}),
  );
  await press('Guna lokasi saya');
  sees('Wilayah Persekutuan · 1.2 km');
  sees(/untuk Malaysia sahaja/);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(phone.storage.rows.has('places')).toBe(false);
  await press('Guna zon ini');
  await launch(phone);
  sees('Putrajaya · WLY01');
});

test('far from Malaysia nothing is proposed', async () => {
  await launch(
    Object.assign(freshInstall(), {position: {lat: 21.39, lon: 39.86}}),
  );
  await press('Guna lokasi saya');
  sees(/jauh dari semua zon/);
  seesNo('Guna zon ini');
});

test('a first launch with no connection offers Retry', async () => {
  const phone = freshInstall();
  phone.service.fault = faults.unreachable;
  await launch(phone);
  sees('Tidak dapat dimuatkan');
  phone.service.fault = undefined;
  await press('Cuba lagi');
  sees('Sabah');
});

test('changing the zone from Settings returns to Home', async () => {
  await launch();
  await press('Settings', 'tab');
  await press(/^Prayer zone/);
  await type('Town or zone', 'kangar');
  await press(/^Kangar/);
  sees('Kangar · PLS01');
  sees('Next · Zohor 1:27 pm');
});

import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {at} from '../fixtures/timetables';
import {happen, launch, press, sees, seesNo} from '../support/app';

const HINT = 'Notifications are not allowed, so reminders are off.';
const zohor = () => screen.getByRole('switch', {name: 'Zohor'});

async function enableZohor(allows = true) {
  const phone = await launch(Object.assign(createFakePhone(), {allows}));
  await press('Prayer Times', 'tab');
  await press('Reminders');
  seesNo(HINT);
  await press('Zohor', 'switch');
  return phone;
}

test('acceptance 11: reminder permission denied', async () => {
  const phone = await enableZohor(false);
  expect(zohor()).not.toBeChecked();
  sees(HINT);
  expect(phone.notifications.triggers()).toEqual([]);
});

test('the first toggle asks, a week is scheduled, and a test shows at once', async () => {
  const phone = await enableZohor();
  await press('Increase: Minutes before Zohor');
  await press('Asar', 'switch');
  await press('Send a test notification');
  sees(/Scheduled until Wednesday, 13 January 2027/);
  expect(phone.prompts).toEqual(['notifications']);
  expect(phone.notifications.triggers()[0].at).toBe(at('2027-01-07 13:21'));
  expect(phone.notifications.shown).toMatchObject([
    {title: 'Test notification'},
  ]);
});

test('a permission withdrawn in the system’s settings shows on return', async () => {
  const phone = await enableZohor();
  phone.granted.notifications = false;
  await happen(() => phone.wake());
  expect(zohor()).not.toBeChecked();
  sees(HINT);
  phone.granted.notifications = true;
  await happen(() => phone.wake());
  expect(zohor()).toBeChecked();
});

test('without exact alarms it warns that they may be late, with a link', async () => {
  const phone = await enableZohor();
  phone.notifications.allowExactAlarms(false);
  await happen(() => phone.wake());
  sees(/may be late/);
  await press('Open phone settings');
  expect(phone.notifications.exactSettingsOpened).toBe(1);
});

import validateAndroid from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIos from '@notifee/react-native/dist/validators/validateIOSNotification';
import {createNotifier} from '../../src/services/device/notifier';
import {createFakeNotifee} from '../fakes/libraries/notifee';

const NOON = Date.parse('2027-01-07T12:00:00+08:00');
const HOUR = 3_600_000;

const notice = (id, at, channelName = 'Peringatan solat') => ({
  id,
  at,
  title: id,
  body: 'Kuala Lumpur',
  channelName,
});

function setUp(platform = 'android') {
  const clock = {now: NOON};
  const phone = createFakeNotifee({now: () => clock.now, platform});
  return {clock, phone, notifier: createNotifier(phone.library)};
}

test('triggers are exact where Android allows it', async () => {
  const {phone, notifier} = setUp();
  await notifier.schedule([notice('zohor', NOON + HOUR)]);
  expect(await notifier.isExact()).toBe(true);
  expect(phone.triggers()).toMatchObject([
    {id: 'zohor', at: NOON + HOUR, exact: true},
  ]);
});

test('with exact alarms denied, triggers still fire', async () => {
  const {clock, phone, notifier} = setUp();
  phone.allowExactAlarms(false);
  await notifier.schedule([notice('zohor', NOON + HOUR)]);
  clock.now += HOUR;
  await phone.deliverDue();
  expect(await notifier.isExact()).toBe(false);
  expect(phone.shown).toMatchObject([{title: 'zohor'}]);
});

test('scheduling an id again replaces its trigger', async () => {
  const {phone, notifier} = setUp('ios');
  await notifier.schedule([notice('asar', NOON + HOUR)]);
  await notifier.schedule([notice('asar', NOON + 2 * HOUR)]);
  expect(phone.triggers()).toMatchObject([{at: NOON + 2 * HOUR}]);
});

test('a time that has passed is dropped, and costs no other notice', async () => {
  const {notifier} = setUp();
  await notifier.schedule([notice('zohor', NOON + HOUR)]);
  await notifier.schedule([notice('zohor', NOON), notice('asar', NOON + HOUR)]);
  expect(await notifier.scheduledIds()).toEqual(['asar']);
});

test('any other failure to schedule is reported', async () => {
  const {phone, notifier} = setUp();
  phone.library.default.createTriggerNotification = () =>
    Promise.reject(new Error('disk is full'));
  await expect(notifier.schedule([notice('asar', NOON + 1)])).rejects.toThrow(
    'disk is full',
  );
});

test('only the named triggers are cancelled', async () => {
  const {notifier} = setUp();
  await notifier.schedule([notice('a', NOON + 1), notice('b', NOON + 2)]);
  await notifier.cancel([]);
  await notifier.cancel(['a']);
  expect(await notifier.scheduledIds()).toEqual(['b']);
});

test("notifee's own validators accept a notice, which sounds and opens the app", async () => {
  const {phone, notifier} = setUp();
  await notifier.showNow(notice('test', NOON));
  const [{android, ios}] = phone.shown;
  expect(validateIos(ios).sound).toBe('default');
  expect(validateAndroid(android).pressAction.launchActivity).toBe('default');
  expect([...phone.channels.values()]).toMatchObject([{sound: 'default'}]);
});

test('a change of language renames the one channel', async () => {
  const {phone, notifier} = setUp();
  await notifier.schedule([notice('asar', NOON + HOUR)]);
  await notifier.schedule([notice('asar', NOON + HOUR, 'Prayer reminders')]);
  expect([...phone.channels.values()]).toMatchObject([
    {name: 'Prayer reminders'},
  ]);
});

test('a delivery refills once, and the refill does not set off another', async () => {
  const {clock, phone, notifier} = setUp();
  const refill = jest.fn(() =>
    notifier.schedule([notice('asar', NOON + 4 * HOUR)]),
  );
  notifier.onBackgroundDelivery(refill);
  await notifier.schedule([notice('zohor', NOON + HOUR)]);
  clock.now += HOUR;
  await phone.deliverDue();
  expect(refill).toHaveBeenCalledTimes(1);
  expect(await notifier.scheduledIds()).toEqual(['asar']);
});

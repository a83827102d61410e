import {toPlace} from '../../src/model/place';
import {PRAYERS} from '../../src/model/prayerDay';
import {refillReminders} from '../../src/services/upkeep';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {at} from '../fixtures/timetables';
import {kotaKinabalu, perlis} from '../fixtures/zones';
import {killApp, pass, startCore} from '../support/core';

async function withReminders(offsets, options?) {
  const phone = createFakePhone({settings: {use24h: true}, ...options});
  phone.granted.notifications = true;
  const core = await startCore(phone);
  for (const [prayer, offsetMin] of Object.entries(offsets)) {
    await core.personal.reminders.put({prayer, enabled: true, offsetMin});
  }
  await pass();
  return {phone, core, triggers: phone.notifications.triggers};
}

const EVERYTHING = Object.fromEntries(PRAYERS.map(prayer => [prayer, 0]));

test('three reschedules at once leave one trigger per date and prayer', async () => {
  const {core, triggers} = await withReminders({zohor: 0});
  await Promise.all([
    core.scheduler.renew(),
    core.scheduler.reschedule(),
    core.scheduler.renew(),
  ]);
  expect(triggers().map(({id}) => id)).toEqual([
    ...['07', '08', '09', '10', '11', '12', '13'].map(
      day => `WLY01:2027-01-${day}:zohor`,
    ),
    'open-the-app',
  ]);
});

test('with everything on there are 50 triggers, and none in the past', async () => {
  const {core, triggers} = await withReminders(EVERYTHING);
  expect(await core.device.notifier.scheduledIds()).toHaveLength(50);
  expect(triggers()[0].at).toBe(at('2027-01-07 13:22'));
});

test('Imsak and Subuh share one alert in Perlis', async () => {
  const {triggers} = await withReminders(EVERYTHING, {zone: perlis});
  expect(
    triggers()
      .filter(trigger => trigger.at === at('2027-01-08 06:19'))
      .map(({title}) => title),
  ).toEqual(['Imsak 06:19 · Subuh 06:19']);
});

test('ten minutes before Maghrib fires at 19:09, says 19:19, and never that it has come', async () => {
  const {core, triggers} = await withReminders({maghrib: 10});
  expect(triggers()[0]).toMatchObject({
    at: at('2027-01-07 19:09'),
    title: '10 min until Maghrib',
    body: 'Maghrib will be at 19:19. Kuala Lumpur · WLY01 · 7 Jan 2027',
  });
  await core.personal.settings.save({
    ...core.personal.settings.get(),
    language: 'ms',
  });
  await pass();
  expect(triggers()[0]).toMatchObject({
    title: '10 minit lagi sebelum Maghrib',
    body: expect.stringContaining('akan masuk pada 19:19'),
  });
});

test('a corrected time moves its reminder', async () => {
  const {phone, triggers} = await withReminders({maghrib: 0});
  phone.service.days = phone.service.days.map(day => ({
    ...day,
    maghrib: '19:21',
  }));
  phone.wake();
  await pass();
  expect(triggers()[0].at).toBe(at('2027-01-07 19:21'));
});

test('with exact alarms withdrawn they are set again, and one running late still comes', async () => {
  const {phone, core, triggers} = await withReminders({zohor: 0});
  phone.notifications.allowExactAlarms(false);
  for (const time of ['2027-01-07 13:00', '2027-01-07 13:25']) {
    phone.wake(time);
    await pass();
    expect(triggers()[0]).toMatchObject({
      at: at('2027-01-07 13:22'),
      exact: false,
    });
  }
  expect(core.scheduler.state.get().isExact).toBe(false);
});

test('a change of zone leaves none for the old one, though the new times fail to load', async () => {
  const {phone, core, triggers} = await withReminders(EVERYTHING);
  phone.service.fault = faults.unreachable;
  await core.personal.places.save([toPlace(kotaKinabalu)]);
  await pass();
  expect(triggers()).toEqual([]);
});

test('a recall learnt in the background holds when the app, still alive, comes back offline', async () => {
  const {phone, core, triggers} = await withReminders({maghrib: 0});
  phone.service.fault = () => ({status: 410, body: '{}'});
  jest.setSystemTime(at('2027-01-07 16:45'));
  await refillReminders(core.device);
  phone.service.fault = faults.unreachable;
  phone.wake();
  await pass();
  expect([
    core.prayerTimes.timetable.get().get('2027-01-07'),
    triggers(),
  ]).toEqual([undefined, []]);
});

test('"until" is the last day that has all its reminders', async () => {
  const {core, triggers} = await withReminders({imsak: 0, maghrib: 0});
  expect(triggers().at(-2).id).toBe('WLY01:2027-01-14:imsak');
  expect(core.scheduler.state.get().until).toBe('2027-01-13');
});

describe('when the app stays closed', () => {
  async function stayClosed(platform, deliveries, fault = faults.unreachable) {
    const {phone, triggers} = await withReminders(
      {maghrib: 0},
      {platform, now: '2027-01-22 12:00'},
    );
    killApp();
    phone.service.fault = fault;
    const services = phone.services();
    services.notifier.onBackgroundDelivery(() => refillReminders(services));
    for (let left = deliveries; left > 0 && triggers()[0]; left--) {
      jest.setSystemTime(triggers()[0].at);
      await phone.notifications.deliverDue();
    }
    return phone;
  }

  test('Android refills in the background, from the cache alone', async () => {
    const {notifications} = await stayClosed('android', 20);
    expect(notifications.shown.at(-1)).toMatchObject({
      title: 'Maghrib 19:29',
      body: expect.stringContaining('10 Feb 2027'),
    });
    expect(notifications.triggers()).toHaveLength(8);
  });

  test('Android learns of a recall at the next reminder', async () => {
    const recall = url => url.endsWith('2027-01') && {status: 410, body: '{}'};
    const {notifications, service} = await stayClosed('android', 20, recall);
    expect([notifications.shown.length, notifications.triggers()]).toEqual([
      1,
      [],
    ]);
    expect(service.requests.filter(({status}) => status === 410)).toHaveLength(
      1,
    );
  });

  test('iOS ends the week with a notice that asks to open the app', async () => {
    const {notifications} = await stayClosed('ios', 20);
    expect(notifications.shown.map(({title}) => title).slice(6)).toEqual([
      'Maghrib 19:20',
      'Open Serambi to keep your reminders',
    ]);
  });
});

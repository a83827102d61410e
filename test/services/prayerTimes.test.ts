import {toPlace} from '../../src/model/place';
import {createApi} from '../../src/services/api/client';
import {coreOf} from '../../src/services/core';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {kotaKinabalu} from '../fixtures/zones';
import {pass, startCore} from '../support/core';

const TODAY = '2027-01-07';
const dayIn = (core, date = TODAY) =>
  core.prayerTimes.timetable.get().get(date);
const statusIn = (core, date = TODAY) => core.prayerTimes.status.get()(date);
const monthsAsked = ({service}) =>
  service.requests.splice(0).flatMap(({url}) => url.match(/\d{4}-\d\d$/) ?? []);

async function wake(phone, time?) {
  phone.wake(time);
  await pass();
}

test('thirteen months are cached, and all open again with no service', async () => {
  const phone = createFakePhone();
  await startCore(phone);
  phone.service.fault = faults.unreachable;
  const core = await startCore(phone);
  expect(core.prayerTimes.timetable.get().size).toBe(31 + 365);
  expect(statusIn(core).isOffline).toBe(true);
});

test('a warm start has the times before any request is made', async () => {
  const phone = createFakePhone();
  await startCore(phone);
  phone.service.requests = [];
  expect(dayIn(await coreOf(phone.services())).maghrib).toBe('19:19');
  expect(phone.service.requests).toEqual([]);
});

test('the coming week is revalidated on every foreground, and the rest daily', async () => {
  const phone = createFakePhone({now: '2027-01-27 12:00'});
  await startCore(phone);
  expect(monthsAsked(phone)).toHaveLength(13);
  await wake(phone);
  expect(phone.service.requests.map(({status}) => status)).toEqual([
    304, 304, 304,
  ]);
  expect(monthsAsked(phone)).toEqual(['2027-01', '2027-02']);
  await wake(phone, '2027-01-28 06:00');
  expect(monthsAsked(phone)).toHaveLength(13);
});

test.each(Object.keys(faults))(
  'cached times and the zone outlast %s, and a restart after it',
  async fault => {
    const phone = createFakePhone();
    const core = await startCore(phone);
    phone.service.fault = faults[fault];
    await wake(phone);
    await pass(10_000);
    expect(dayIn(core).maghrib).toBe('19:19');
    expect(statusIn(core).isOffline).toBe(fault !== 'an empty list');
    expect(dayIn(await startCore(phone)).maghrib).toBe('19:19');
  },
);

test('a malformed day keeps its cached times, while the sound ones are taken', async () => {
  const phone = createFakePhone();
  const core = await startCore(phone);
  phone.service.days = phone.service.days.map(day => ({
    ...day,
    maghrib: day.date === TODAY ? '06:28' : '19:25',
  }));
  await wake(phone);
  expect(
    [TODAY, '2027-01-08', '2027-06-01'].map(date => dayIn(core, date).maghrib),
  ).toEqual(['19:19', '19:25', '19:25']);
});

test('a slow reply for the zone before does not show', async () => {
  const phone = createFakePhone();
  phone.service.fault = url =>
    url.includes('WLY01') && new Promise(resolve => setTimeout(resolve, 5000));
  const core = await startCore(phone);
  await core.personal.places.save([toPlace(kotaKinabalu)]);
  await pass(11_000);
  expect(
    new Set(
      [...core.prayerTimes.timetable.get().values()].map(day => day.zoneCode),
    ),
  ).toEqual(new Set(['SBH07']));
});

test('a recalled month goes, with its reminders, until it is published again', async () => {
  const phone = createFakePhone();
  phone.granted.notifications = true;
  const core = await startCore(phone);
  await core.personal.reminders.put({
    prayer: 'maghrib',
    enabled: true,
    offsetMin: 0,
  });
  await pass();
  expect(phone.notifications.triggers()).toHaveLength(8);

  phone.service.fault = url =>
    url.endsWith('2027-01') && {status: 410, body: '{}'};
  await wake(phone);
  expect([
    dayIn(core),
    statusIn(core).absence,
    phone.notifications.triggers(),
  ]).toEqual([undefined, 'recalled', []]);
  expect(dayIn(await coreOf(phone.services()))).toBeUndefined();

  phone.service.fault = undefined;
  expect(dayIn(await startCore(phone)).maghrib).toBe('19:19');
});

test('a reply that keeps arriving may take longer than ten seconds', async () => {
  const phone = createFakePhone();
  phone.service.fault = async (_, config) => {
    for (let piece = 0; piece < 4; piece++) {
      await new Promise(resolve => setTimeout(resolve, 9000));
      config.onDownloadProgress();
    }
  };
  const core = await startCore(phone);
  await pass(36_000);
  expect(dayIn(core).maghrib).toBe('19:19');
});

test('a plain address is refused, unless an entry point allows it', async () => {
  const {service} = createFakePhone();
  const address = {baseUrl: 'http://content.test', adapter: service.adapter};
  await expect(createApi(address).get({path: '/zones'})).rejects.toThrow(
    'HTTPS',
  );
  expect(service.requests).toEqual([]);
  await expect(
    createApi({...address, allowsPlain: () => true}).get({path: '/zones'}),
  ).resolves.toMatchObject({status: 'fresh'});
});

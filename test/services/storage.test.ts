import {contentResource} from '../../src/services/content/resources';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {row} from '../fakes/storage';
import {book} from '../fixtures/content';
import released from '../fixtures/store-v1.json';
import {at} from '../fixtures/timetables';
import {pass, startCore} from '../support/core';

/** A phone as format version 1 left it. That file must never be edited. */
function releasedPhone(changedRows = {}) {
  const phone = createFakePhone({
    zone: null,
    rows: {...released.rows, ...changedRows},
  });
  Object.entries(released.files).forEach(([path, text]) =>
    phone.files.disk.set(path, Buffer.from(text)),
  );
  phone.service.fault = faults.unreachable;
  return phone;
}

async function contentsOf(phone) {
  const {personal, prayerTimes, zones, library, downloads} =
    await startCore(phone);
  const listed = async kind =>
    (await library.restore(contentResource(kind), 'en', () => {}))?.items.map(
      ({id}) => id,
    ) ?? [];
  const facts = [
    ...Object.entries(personal.settings.get()).map(entry => entry.join(' ')),
    ...personal.places
      .get()
      .map(({zone, town}) => `place ${zone.code} ${town.name}`),
    ...personal.reminders
      .get()
      .map(
        ({prayer, enabled, offsetMin}) =>
          `reminder ${prayer} ${enabled} ${offsetMin}`,
      ),
    ...personal.sessions
      .get()
      .map(({label, count, target}) => `session ${label} ${count}/${target}`),
    ...personal.bookmarks
      .get()
      .map(({kind, refId}) => `bookmark ${kind} ${refId}`),
    ...personal.readings
      .get()
      .map(({kind, refId, position}) => `reading ${kind} ${refId} ${position}`),
    `count ${personal.counter.get().count}/${personal.counter.get().target}`,
    `zones ${zones.lists.get().current?.zones.length}`,
    ...['2027-01-07', '2027-02-08'].map(
      date => `maghrib ${prayerTimes.timetable.get().get(date)?.maghrib}`,
    ),
    `books ${await listed('books')}`,
    `qa ${await listed('qa')}`,
  ];
  for (const key of [`book:${book.id}`, 'surah:1', 'surahs/1/verses:ms']) {
    facts.push(`download ${key} ${Boolean(await downloads.uriOf(key))}`);
  }
  return facts;
}

const SETTINGS = [
  'language en',
  'hijriOffset -1',
  'use24h true',
  'textScale 1.2',
  'showTranslation false',
  'locationDenied true',
];
const PLACE = ['place WLY01 Putrajaya'];
const TIMES = ['maghrib 19:19', 'maghrib 19:29'];
const EVERYTHING = [
  ...SETTINGS,
  ...PLACE,
  'reminder maghrib true 10',
  'reminder subuh false 5',
  'session Evening 34/33',
  'session Selawat 100/100',
  'bookmark qa a',
  'bookmark supplication s',
  'bookmark book solat',
  'reading book solat 5',
  'reading surah 2 255',
  'count 7/100',
  'zones 3',
  ...TIMES,
  'books solat',
  'qa a,b',
  'download book:solat true',
  'download surah:1 true',
  'download surahs/1/verses:ms true',
];
const lostFrom = facts => EVERYTHING.filter(fact => !facts.includes(fact));

test('a store of format version 1 opens whole', async () => {
  expect(await contentsOf(releasedPhone())).toEqual(EVERYTHING);
});

const filledRows = Object.keys(released.rows).filter(
  key => !released.rows[key].includes('"days":[]'),
);

test.each(filledRows)('damage to %s costs no other record', async key => {
  for (const damaged of [
    released.rows[key].slice(0, 30),
    'null',
    row('nonsense'),
    'x'.repeat(2_100_000),
  ]) {
    const lost = lostFrom(await contentsOf(releasedPhone({[key]: damaged})));
    // Without a place its times do not show, though they are still stored.
    expect(lost).toEqual(
      {settings: SETTINGS, places: [...PLACE, ...TIMES]}[key] ?? [
        expect.any(String),
      ],
    );
  }
});

test('one damaged setting costs no other', async () => {
  const settings = released.rows.settings.replace('1.2', '"huge"');
  expect(lostFrom(await contentsOf(releasedPhone({settings})))).toEqual([
    'textScale 1.2',
  ]);
});

test.each([0, 1, 2])(
  'a kill after %i writes of a tasbih save keeps the count, saved or unsaved',
  async writes => {
    const phone = releasedPhone();
    const core = await startCore(phone);
    phone.storage.writesUntilKill = writes;
    core.tasbih.save('Dawn');
    await pass();
    const kept = (await contentsOf(phone)).filter(fact =>
      fact.endsWith(' 7/100'),
    );
    expect(kept).toEqual(
      [
        ['count 7/100'],
        ['session Dawn 7/100', 'count 7/100'],
        ['session Dawn 7/100'],
      ][writes],
    );
  },
);

test('on a full disk, fresh times still show and only cached lists are given up', async () => {
  const phone = releasedPhone();
  phone.storage.capacity = 0;
  phone.service.fault = undefined;
  jest.setSystemTime(at('2027-01-08 12:00'));
  expect(
    (await startCore(phone)).prayerTimes.timetable.get().has('2027-12-31'),
  ).toBe(true);
  phone.service.fault = faults.unreachable;
  expect(lostFrom(await contentsOf(phone))).toEqual(['books solat', 'qa a,b']);
});

test.each(['2026', '2028'])(
  'a clock set to %s and back loses nothing',
  async year => {
    const phone = releasedPhone();
    phone.service.fault = undefined;
    phone.service.days = [
      ...phone.service.days,
      {...phone.service.days[0], date: `${year}-01-07`},
    ];
    jest.setSystemTime(at(`${year}-01-07 12:00`));
    expect(
      (await startCore(phone)).prayerTimes.timetable.get().has(`${year}-01-07`),
    ).toBe(true);
    jest.setSystemTime(at('2027-01-07 12:00'));
    phone.service.fault = faults.unreachable;
    expect(await contentsOf(phone)).toEqual(EVERYTHING);
  },
);

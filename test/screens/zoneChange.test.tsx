import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {row} from '../fakes/storage';
import {at, daysOf} from '../fixtures/timetables';
import {kualaLumpur, newKuching, oldKuching, sibu} from '../fixtures/zones';
import {happen, launch, press, sees, seesNo, type} from '../support/app';

const ending = {...oldKuching, validTo: '2026-12-31'};
const titles = phone =>
  phone.notifications
    .triggers()
    .map(({title}) => title)
    .filter(title => title.startsWith('Maghrib'));

/** A phone in Kuching that has cached 2027's SWK08 as its own. */
function kuchingInDecember() {
  const rows = {
    'reminder:maghrib': row({prayer: 'maghrib', enabled: true, offsetMin: 0}),
  };
  const phone = createFakePhone({
    now: '2026-12-30 12:00',
    zone: oldKuching,
    settings: {use24h: true},
    rows,
  });
  phone.granted.notifications = true;
  Object.assign(phone.service, {
    zones: [kualaLumpur, oldKuching],
    days: daysOf(oldKuching),
  });
  return launch(phone);
}

function publishChange({service}) {
  service.days = [ending, sibu, newKuching].flatMap(zone => daysOf(zone));
  service.fault = url => {
    const isAfter =
      url.includes('date=2027') || Date.now() >= at('2027-01-01 00:00');
    return (
      url.startsWith('/zones') && {
        status: 200,
        body: JSON.stringify(
          isAfter ? [kualaLumpur, sibu, newKuching] : [kualaLumpur, ending],
        ),
      }
    );
  };
}

async function toldOfChange() {
  const phone = await kuchingInDecember();
  publishChange(phone);
  await happen(() => phone.wake());
  return phone;
}

async function openOnNewYearsDay(phone, fault = phone.service.fault) {
  phone.service.fault = fault;
  jest.setSystemTime(at('2027-01-01 17:00'));
  await launch(phone);
}

test('confirmed in December, Kuching moves to SWK12 on the day, even offline', async () => {
  const phone = await toldOfChange();
  sees(/changes from 1 January 2027/);
  await press('Use SWK12');
  sees('Kuching · SWK08');
  expect(titles(phone)).toEqual([
    'Maghrib 18:44',
    ...Array(6).fill('Maghrib 18:45'),
  ]);
  await openOnNewYearsDay(phone, faults.unreachable);
  sees('Kuching · SWK12');
  sees('Next · Maghrib 18:45');
});

test('unconfirmed, no day of the next life is shown or scheduled, even from the cache', async () => {
  const phone = await toldOfChange();
  expect(titles(phone)).toEqual(['Maghrib 18:44', 'Maghrib 18:45']);
  await openOnNewYearsDay(phone, faults.unreachable);
  sees('Your zone has changed');
  sees('Use SWK12');
  seesNo(/18:36/);
  expect(titles(phone)).toEqual([]);
});

test('a phone that missed December learns of it in January', async () => {
  const phone = await kuchingInDecember();
  publishChange(phone);
  await openOnNewYearsDay(phone);
  seesNo(/18:36/);
  await press('Use SWK12');
  sees('Next · Maghrib 18:45');
});

test('the days alone reveal it when the zones fail to load, and nothing stale is proposed', async () => {
  const phone = await kuchingInDecember();
  publishChange(phone);
  await openOnNewYearsDay(
    phone,
    url => url.startsWith('/zones') && faults['a 500'](),
  );
  sees('Your zone has changed');
  seesNo(/18:36|^Use /);
});

test('the user can pick another successor from the coming zones', async () => {
  const phone = await toldOfChange();
  await press('Choose from the list');
  await type('Town or zone', 'sibu');
  await press(/^Sibu/);
  sees('Your zone becomes Sibu · SWK08 on 1 January 2027.');
  await openOnNewYearsDay(phone);
  sees('Next · Maghrib 18:36');
});

test('a change that is taken back takes the move with it', async () => {
  const phone = await toldOfChange();
  await press('Use SWK12');
  Object.assign(phone.service, {fault: undefined, days: daysOf(oldKuching)});
  await happen(() => phone.wake());
  seesNo(/SWK12|changes from/);
  await openOnNewYearsDay(phone);
  sees('Kuching · SWK08');
  seesNo(/has changed/);
});

test('a service that gives no validFrom cannot turn Kuching into Sibu either', async () => {
  const phone = await kuchingInDecember();
  const zones = [sibu, newKuching].map(zone => ({
    ...zone,
    validFrom: undefined,
    towns: undefined,
  }));
  Object.assign(phone.service, {
    zones,
    days: zones.flatMap(zone => daysOf(zone)),
  });
  await openOnNewYearsDay(phone);
  seesNo(/18:36/);
  expect(titles(phone)).toEqual([]);
  await press('Use SWK12');
  sees('Next · Maghrib 18:45');
});

test('Reminders says why there are none once the zone has ended', async () => {
  await openOnNewYearsDay(await toldOfChange());
  await press('Settings', 'tab');
  await press('Reminders');
  [/no prayer times to schedule/, 'Use SWK12'].forEach(sees);
});

import {createFakePhone} from '../fakes/phone';
import {
  happen,
  launch,
  press,
  sees,
  seesNo,
  textsRenderedBy,
} from '../support/app';

async function openQibla(phone = createFakePhone()) {
  await launch(phone);
  await press('Qibla');
  return {
    phone,
    point: (heading, isUnsure = false) =>
      happen(() => phone.compassListener.onHeading(heading, isUnsure)),
  };
}

test('acceptance 5: the qibla without location', async () => {
  const {phone} = await openQibla();
  sees('292.5°');
  sees('from north · centre of zone WLY01');
  expect(phone.prompts).toEqual([]);
});

test('a permission already granted is used without a press', async () => {
  const phone = Object.assign(createFakePhone(), {
    granted: {location: true},
    position: {lat: 5.9804, lon: 116.0735},
  });
  await openQibla(phone);
  sees('290.6°');
  sees('from north · your location');
  expect(phone.prompts).toEqual([]);
});

test('it says which way to turn, and ticks once when aligned', async () => {
  const {phone, point} = await openQibla();
  await point(10);
  sees('Turn 77° left');
  for (const heading of [291, 288, 293]) {
    await point(heading);
    sees('You are facing the qibla');
  }
  expect(phone.vibrations).toEqual(['tap']);
});

test('a new heading renders nothing again but the turn', async () => {
  const {point} = await openQibla();
  await point(200);
  expect(await textsRenderedBy(() => point(268.5))).toEqual(['Turn 24° right']);
});

test('an unsure compass brings the calibration hint, and none at all a note', async () => {
  const {phone, point} = await openQibla(
    createFakePhone({now: '2027-01-07 18:00'}),
  );
  await point(10, true);
  sees(/figure of eight/);
  await happen(() => phone.compassListener.onAbsent());
  [
    '292.5°',
    /has no compass/,
    'The qibla is 47° right of the sun',
    /Do not look at the sun/,
  ].forEach(sees);
  seesNo(/^Turn/);
});

test('leaving the screen stops the sensor', async () => {
  const {phone} = await openQibla();
  await press('Back');
  expect(phone.compassListener).toBeUndefined();
});

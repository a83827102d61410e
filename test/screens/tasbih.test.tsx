import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createFakePhone} from '../fakes/phone';
import {row} from '../fakes/storage';
import {happen, launch, pass, press, sees, seesNo, type} from '../support/app';

async function openTasbih(phone = createFakePhone()) {
  await launch(phone);
  await press('Tasbih');
  return phone;
}

function tap(times) {
  const beads = screen.getByRole('button', {name: /^Count:/});
  return happen(() =>
    Array.from({length: times}, () => fireEvent.press(beads)),
  );
}

async function answer(field, text) {
  await type(field, text);
  await press('Save');
}

test('acceptance 6: a tasbih target, and saving', async () => {
  const phone = await openTasbih();
  await tap(34);
  // The 34th tap is silent, so as not to cut the long vibration short.
  expect(phone.vibrations).toEqual([...Array(32).fill('tap'), 'long']);
  await press('Save');
  await answer('Label', 'Evening');
  sees('Evening – 34');
  await pass(1000);
  await tap(1);
  expect(phone.vibrations.at(-1)).toBe('tap');
});

test('acceptance 7: a session is edited and deleted for good', async () => {
  const session = {
    id: 'a',
    label: 'Evening',
    count: 34,
    target: 33,
    createdAt: 1,
    updatedAt: 1,
  };
  const phone = await openTasbih(
    createFakePhone({rows: {'tasbih:a': row(session)}}),
  );
  await press('Edit Evening – 34');
  await answer('Label', 'Night');
  await openTasbih(phone);
  await press('Delete Night – 34');
  await press('Cancel');
  await press('Delete Night – 34');
  await press('Delete');
  await openTasbih(phone);
  seesNo(/– 34/);
});

test('200 fast taps count 200, outlast a kill, and come back from a reset', async () => {
  const phone = await openTasbih();
  await tap(200);
  await openTasbih(phone);
  await press('Reset');
  sees('0');
  await press('Undo');
  sees('200');
});

test('the count stops at 9999', async () => {
  await openTasbih(
    createFakePhone({rows: {counter: row({count: 9998, target: 33})}}),
  );
  await tap(3);
  ['9999', 'Highest count'].forEach(sees);
});

test('a wrong target or label gets a message, and what was typed stays', async () => {
  await openTasbih();
  await press('Custom', 'radio');
  for (const typed of ['0', '10000', 'abc']) {
    await answer('Target', typed);
    sees('Enter a whole number from 1 to 9999.');
  }
  await answer('Target', '100');
  sees('of 100');
  await tap(1);
  await press('Save');
  await answer('Label', 'x'.repeat(41));
  sees('Enter a label of 1 to 40 characters.');
  expect(screen.getByDisplayValue('x'.repeat(41))).toBeOnTheScreen();
});

test('on a full disk the save is seen to fail, and neither count nor label is lost', async () => {
  const phone = await openTasbih();
  await tap(5);
  phone.storage.capacity = 0;
  await press('Save');
  await answer('Label', 'Evening');
  sees(/could not be saved/);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0],
  ).toMatch(/could not be saved/);
  phone.storage.capacity = Infinity;
  await press('Save');
  sees('Evening – 5');
});

test('two thumbs that overlap count twice', async () => {
  await openTasbih();
  const beads = screen.getByRole('button', {name: /^Count:/});
  for (const [event, down] of [
    ['touchStart', 1],
    ['touchStart', 2],
    ['touchEnd', 1],
    ['press', 0],
    ['touchEnd', 0],
  ]) {
    await happen(() =>
      fireEvent(beads, event, {nativeEvent: {touches: Array(down)}}),
    );
  }
  sees('2');
});

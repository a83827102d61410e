import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {programme} from '../fixtures/content';
import {
  happen,
  launch,
  pass,
  press,
  sees,
  seesNo,
  textsRenderedBy,
  type,
} from '../support/app';

async function openSurah(name) {
  const phone = await launch();
  await press('Quran');
  await press(name);
  return phone;
}

test('a surah shows its verses and credits, and its translation can be hidden', async () => {
  await openSurah(/Al-Fatihah/);
  ['نص 1', 'Meaning 1:1', 'Text: Test text', 'Reciter: A tone'].forEach(sees);
  await press('Translation', 'switch');
  seesNo('Meaning 1:1');
});

test('playback renders nothing again but the times beside the seek bar', async () => {
  const phone = await openSurah(/Al-Baqarah/);
  await press('Play');
  await pass(1000);
  expect(
    await textsRenderedBy(() => happen(() => phone.speaker.progress(11, 46))),
  ).toEqual(['0:11', '0:46']);
});

test('the screen follows Next, from its own button and from the lock screen', async () => {
  const phone = await openSurah(/Al-Fatihah/);
  await press('Next surah');
  expect(phone.speaker.isAudible()).toBe(false);
  await press('Play');
  await press('Next surah');
  await happen(() => phone.speaker.press('Next'));
  sees('Meaning 4:1');
  expect(phone.speaker.track.title).toBe('An-Nisa');
});

test('a verse jumped to is marked, and reading continues there after a restart', async () => {
  const phone = await openSurah(/Al-Baqarah/);
  await press('Go to a verse');
  await type(/^Verse number/, '287');
  await press('Go');
  sees('Enter a whole number from 1 to 286.');
  await type(/^Verse number/, '255');
  await press('Go');
  await launch(phone);
  await press('Quran');
  await press('Al-Baqarah, verse 255');
  await press('Play');
  await press('Back');
  await press('Playing');
  expect(
    screen.getByRole('button', {name: 'Verse 255, last read'}),
  ).toBeOnTheScreen();
});

test('a small bar controls the sound from other screens', async () => {
  const phone = await openSurah(/Al-Fatihah/);
  await press('Play');
  await press('Back');
  await press('Back');
  await press('Pause');
  sees('Paused');
  await press('Stop');
  seesNo('Al-Fatihah');
  expect(phone.speaker.track).toBeUndefined();
});

test('when Android remounts the screens, they find the sound still playing', async () => {
  const phone = createFakePhone();
  const services = phone.services();
  phone.services = () => services;
  await launch(phone);
  await press('Quran');
  await press(/Al-Fatihah/);
  await press('Play');
  await launch(phone);
  await press('Stop');
  expect(phone.speaker.isAudible()).toBe(false);
});

test('the radio says what is on, and "Stream unavailable" after 15 s of buffering', async () => {
  const phone = await launch();
  phone.service.content.radio = [
    programme('Kuliah', 4, '11:00'),
    programme('Tadarus', 4, '14:00'),
  ];
  phone.speaker.autoBuffer = false;
  await press('Radio');
  ['11:00 am · On now', 'Next: Tadarus, Thursday 2:00 pm'].forEach(sees);
  await press('Play');
  await pass(14_000);
  seesNo('Stream unavailable');
  await pass(1000);
  sees('Stream unavailable');
});

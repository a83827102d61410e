import {surahDownload} from '../../src/services/downloads/downloadables';
import {createFakePhone} from '../fakes/phone';
import {surahs} from '../fixtures/content';
import {pass, startCore} from '../support/core';

const fatihah = {kind: 'surah', surah: surahs[0], surahs};
const radio = {
  kind: 'radio',
  title: 'Live',
  streamUrl: 'https://radio.test/live',
};

let core;
let player;
let speaker;
const status = () => player.state.get().status;

/** Does each thing in turn, letting the player catch up in between. */
async function steps(...actions) {
  for (const action of actions) {
    await action();
    await pass();
  }
}
const playHalfway = () =>
  steps(
    () => player.play(fatihah),
    () => speaker.progress(12, 46),
  );

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(async () => {
    const phone = createFakePhone({platform});
    core = await startCore(phone);
    ({player} = core);
    ({speaker} = phone);
  });

  test('starting the radio stops the recitation, and the other way round', async () => {
    await steps(playHalfway, () => player.play(radio));
    expect([speaker.track.url, status()]).toEqual([radio.streamUrl, 'playing']);
    await steps(() => player.play(fatihah));
    expect([speaker.track.title, speaker.isAudible()]).toEqual([
      'Al-Fatihah',
      true,
    ]);
  });

  test('quick presses of Next end on the right surah, and the last has no next', async () => {
    await steps(playHalfway, () =>
      [1, 2, 3, 4, 5].forEach(() => speaker.press('Next')),
    );
    expect([
      player.state.get().sound.surah.number,
      speaker.track.title,
      speaker.isAudible(),
    ]).toEqual([4, 'An-Nisa', true]);
    expect(speaker.connections).toHaveLength(2);
  });

  test('the lock screen pauses, seeks and plays', async () => {
    await steps(
      playHalfway,
      () => speaker.press('Pause'),
      () => speaker.press('Seek', {position: 30}),
    );
    expect([status(), speaker.isAudible()]).toEqual(['paused', false]);
    await steps(() => speaker.press('Play'));
    expect([status(), speaker.position]).toEqual(['playing', 30]);
  });

  test('a surah stops at its end, unless it repeats', async () => {
    await steps(player.toggleRepeat, playHalfway, () => speaker.end());
    expect([speaker.isAudible(), speaker.position]).toEqual([true, 0]);
    await steps(player.toggleRepeat, () => speaker.end());
    expect([speaker.isAudible(), status()]).toEqual([false, 'stopped']);
  });

  test('unplugging headphones pauses', async () => {
    await steps(
      playHalfway,
      () => speaker.unplugHeadphones(),
      () => pass(500),
    );
    expect([status(), speaker.isAudible()]).toEqual(['paused', false]);
  });

  test('a call pauses, and the recitation resumes in place', async () => {
    await steps(
      playHalfway,
      () => speaker.beginCall(),
      () => pass(60_000),
    );
    expect(speaker.isAudible()).toBe(false);
    await steps(() => speaker.endCall());
    expect([status(), speaker.isAudible(), speaker.position]).toEqual([
      'playing',
      true,
      12,
    ]);
  });

  test('the end of a call does not start what the user had paused', async () => {
    await steps(
      playHalfway,
      player.pause,
      () => speaker.beginCall(),
      () => speaker.endCall(),
    );
    expect([status(), speaker.isAudible()]).toEqual(['paused', false]);
  });

  test('a downloaded surah plays from its file, and goes on when downloads are cleared', async () => {
    await steps(
      () => core.downloads.start(surahDownload(surahs[0], core.api)),
      playHalfway,
    );
    expect(speaker.track.url).toMatch(/^file:/);
    await steps(() => core.downloads.clear());
    expect([speaker.track.url, speaker.position, speaker.isAudible()]).toEqual([
      surahs[0].audioUrl,
      12,
      true,
    ]);
  });

  test.each([
    ['at the start', () => (speaker.autoBuffer = false), () => {}],
    ['midway', () => {}, () => pass(40_000).then(() => speaker.stall())],
  ])(
    'the radio gives up after 15 s of buffering %s',
    async (_, before, after) => {
      await steps(
        before,
        () => player.play(radio),
        after,
        () => pass(14_900),
      );
      expect(status()).toBe('buffering');
      await pass(100);
      expect([status(), speaker.track]).toEqual(['failed', undefined]);
    },
  );

  test('a stream that recovers in time plays on', async () => {
    await steps(
      () => player.play(radio),
      () => speaker.stall(),
      () => pass(10_000),
      () => speaker.finishBuffering(),
      () => pass(20_000),
    );
    expect(status()).toBe('playing');
  });

  test.each(['fail', 'end'])(
    'a stream that should %s is unavailable',
    async event => {
      await steps(
        () => player.play(radio),
        () => speaker[event](),
      );
      expect(status()).toBe('failed');
    },
  );

  test('the radio never resumes old audio', async () => {
    await steps(
      () => player.play(radio),
      player.stop,
      () => player.play(radio),
      player.pause,
      player.resume,
    );
    expect(speaker.connections).toEqual([
      radio.streamUrl,
      radio.streamUrl,
      radio.streamUrl,
    ]);
  });
});

import {createAudioEngine} from '../../src/services/device/audio';
import {createFakeTrackPlayer} from '../fakes/libraries/trackPlayer';

const SURAH = {uri: 'file:///36.mp3', title: 'Yasin', artist: 'Q', live: false};
const RADIO = {
  uri: 'https://radio.test/a',
  title: 'R',
  artist: 'R',
  live: true,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp(platform) {
  const phone = createFakeTrackPlayer({platform});
  const engine = createAudioEngine(phone.library, platform);
  const events = [];
  engine.subscribe(event => events.push(event));
  /** The states, phases and commands since the last call. */
  const heard = () => {
    jest.advanceTimersByTime(1_000);
    return events.splice(0).map(it => it.state ?? it.phase ?? it.command ?? it);
  };
  return {phone, engine, heard};
}

async function playing(platform) {
  const rig = setUp(platform);
  await rig.engine.start(SURAH);
  expect(rig.heard()).toEqual(['buffering', 'playing']);
  return rig;
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('before the first Play, nothing touches the player', async () => {
    const {engine, heard} = setUp(platform);
    await engine.pause();
    await engine.resume();
    await engine.seek(3);
    await engine.stop();
    expect(heard()).toEqual([]);
  });

  test('it pauses, seeks and resumes', async () => {
    const {phone, engine, heard} = await playing(platform);
    await engine.pause();
    expect([phone.isAudible(), heard()]).toEqual([false, ['paused']]);
    await engine.seek(42);
    await engine.resume();
    expect([phone.isAudible(), phone.position]).toEqual([true, 42]);
    expect(heard().at(-1)).toBe('playing');
  });

  test('Play after Stop makes a new connection', async () => {
    const {phone, engine, heard} = setUp(platform);
    await engine.start(RADIO);
    heard();
    await engine.stop();
    expect([phone.track, heard()]).toEqual([undefined, []]);
    await engine.start(RADIO);
    expect(phone.connections).toEqual([RADIO.uri, RADIO.uri]);
    expect(phone.isAudible()).toBe(true);
  });

  test('the lock screen offers what suits the track', async () => {
    const {phone, engine} = await playing(platform);
    expect(phone.lockScreenButtons).toEqual(
      expect.arrayContaining(['Pause', 'SkipToNext', 'SeekTo']),
    );
    await engine.start(RADIO);
    expect(phone.lockScreenButtons).toEqual(['Play', 'Stop']);
  });

  test('lock-screen presses are passed on, and not acted on', async () => {
    const {phone, heard} = await playing(platform);
    ['Play', 'Next', 'Previous', 'Stop', 'Pause'].forEach(it =>
      phone.press(it),
    );
    expect(heard()).toEqual(['play', 'next', 'previous', 'stop', 'pause']);
    phone.press('Seek', {position: 9});
    expect(heard()).toEqual([{type: 'remoteSeek', position: 9}]);
    expect(phone.isAudible()).toBe(true);
  });

  test('a stall, a failure and the end are each reported', async () => {
    const {phone, engine, heard} = await playing(platform);
    phone.stall();
    phone.fail();
    expect(heard()).toEqual(['buffering', 'failed']);
    await engine.start(SURAH);
    phone.end();
    expect(heard()).toEqual(['buffering', 'playing', 'ended']);
  });

  test('resuming a stalled track reports buffering, which the library does not', async () => {
    const {phone, engine, heard} = await playing(platform);
    phone.autoBuffer = false;
    phone.stall();
    await engine.pause();
    await engine.resume();
    expect(heard()).toEqual(['buffering', 'paused', 'buffering']);
  });

  test("the old track's last events are not taken for the new one's", async () => {
    const {phone, engine, heard} = await playing(platform);
    const {load} = phone.library.default;
    phone.library.default.load = track => {
      phone.progress(46, 46);
      phone.end();
      return load(track);
    };
    await engine.start(RADIO);
    expect(heard()).toEqual(['buffering', 'playing']);
  });

  test('an unknown duration is 0', async () => {
    const {phone, heard} = await playing(platform);
    phone.progress(3, NaN);
    expect(heard()).toEqual([{type: 'progress', position: 3, duration: 0}]);
  });

  test('headphones coming out are an interruption for good', async () => {
    const {phone, engine, heard} = await playing(platform);
    phone.unplugHeadphones();
    expect(heard()).toEqual(['lost', 'paused']);
    await engine.resume();
    expect(heard()).toEqual(['buffering', 'playing']);
  });

  test('a call does not wake a track that the user had paused', async () => {
    const {phone, engine} = await playing(platform);
    await engine.pause();
    phone.beginCall();
    phone.endCall();
    expect(phone.isAudible()).toBe(false);
  });
});

test('on iOS a call is bracketed, and not taken for headphones coming out', async () => {
  const {phone, engine, heard} = await playing('ios');
  phone.beginCall();
  expect(heard()).toEqual(['began']);
  phone.endCall();
  expect(heard()).toEqual(['ended']);
  await engine.resume();
  expect([phone.isAudible(), heard().at(-1)]).toEqual([true, 'playing']);
});

test('on Android the player sits out a call by itself', async () => {
  const {phone, heard} = await playing('android');
  phone.beginCall();
  expect(phone.isAudible()).toBe(false);
  phone.endCall();
  expect([phone.isAudible(), heard()]).toEqual([true, []]);
});

test('on Android a first Play refused in the background works later', async () => {
  const {phone, engine, heard} = setUp('android');
  phone.inBackground = true;
  await expect(engine.start(SURAH)).rejects.toThrow('foreground');
  phone.inBackground = false;
  await engine.start(SURAH);
  expect(heard()).toEqual(['buffering', 'playing']);
});

test.each([
  ['https://radio.test/live.m3u8?token=1', 'HLS'],
  ['https://radio.test/live.mp3', 'Default'],
])('%s is loaded as %s, which Android cannot tell', async (uri, type) => {
  const {phone, engine} = setUp('android');
  await engine.start({...RADIO, uri});
  expect(phone.track.type).toBe(type);
});

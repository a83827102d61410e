import {EventEmitter} from 'node:events';

const enumOf = names =>
  Object.fromEntries(names.split(/\s+/).map(name => [name, name]));

const Event = enumOf(`PlaybackState PlaybackPlayWhenReadyChanged
  PlaybackProgressUpdated RemoteDuck RemoteSeek RemotePlay RemotePause
  RemoteStop RemoteNext RemotePrevious`);
const State = enumOf(
  'None Loading Buffering Ready Playing Paused Stopped Ended Error',
);
const constants = {
  Event,
  State,
  Capability: enumOf('Play Pause Stop SeekTo SkipToNext SkipToPrevious'),
  TrackType: enumOf('Default HLS'),
  AndroidAudioContentType: enumOf('Speech'),
  IOSCategoryMode: enumOf('SpokenAudio'),
  AppKilledPlaybackBehavior: enumOf('StopPlaybackAndRemoveNotification'),
};

/** Track-player, saying as little as each platform's real player says. */
export function createFakeTrackPlayer({platform = 'ios'} = {}) {
  const events = new EventEmitter();
  let setup;
  let state = State.None;
  let playWhenReady = false;
  let buffered = false;
  let inCall = false;

  function enter(next) {
    if (next !== state) {
      state = next;
      events.emit(Event.PlaybackState, {state});
    }
  }

  const announceSound = () => phone.isAudible() && enter(State.Playing);

  function setPlayWhenReady(value) {
    if (value !== playWhenReady) {
      playWhenReady = value;
      events.emit(Event.PlaybackPlayWhenReadyChanged, {playWhenReady});
      announceSound();
    }
  }

  /** iOS reports no paused state when the system is what silenced it. */
  function silence() {
    setPlayWhenReady(false);
    if (platform === 'android') {
      enter(State.Paused);
    }
  }

  const afterSetup =
    action =>
    async (...values) => {
      await Promise.resolve();
      if (!setup) {
        throw new Error('The player is not initialized.');
      }
      action(...values);
    };

  const player = {
    async setupPlayer(options) {
      if (setup) {
        throw new Error('The player has already been initialized.');
      }
      if (phone.inBackground && platform === 'android') {
        throw new Error('The app must be in the foreground.');
      }
      setup = options;
    },
    addEventListener: (name, listener) => events.on(name, listener),
    getPlaybackState: async () => ({state}),
    updateOptions: afterSetup(({capabilities}) => {
      phone.lockScreenButtons = capabilities;
    }),
    load: afterSetup(track => {
      Object.assign(phone, {track, position: 0});
      phone.connections.push(track.url);
      enter(State.Loading);
      phone.stall();
    }),
    play: afterSetup(() => {
      setPlayWhenReady(true);
      if (phone.autoBuffer && phone.track && !buffered) {
        phone.finishBuffering();
      }
    }),
    pause: afterSetup(() => {
      if (playWhenReady) {
        setPlayWhenReady(false);
        enter(State.Paused);
      }
    }),
    seekTo: afterSetup(position => {
      phone.position = position;
    }),
    reset: afterSetup(() => {
      buffered = false;
      phone.track = undefined;
      enter(State.Stopped);
      setPlayWhenReady(false);
    }),
  };

  const phone = {
    library: {...constants, default: player},
    track: undefined,
    position: 0,
    /** The address of every track loaded so far. */
    connections: [],
    lockScreenButtons: [],
    inBackground: false,
    /** When false, a track buffers until `finishBuffering`. */
    autoBuffer: true,

    isAudible: () => buffered && playWhenReady && !inCall,

    finishBuffering() {
      buffered = true;
      enter(State.Ready);
      announceSound();
    },
    stall() {
      buffered = false;
      enter(State.Buffering);
    },
    fail() {
      buffered = false;
      enter(State.Error);
    },
    end() {
      buffered = false;
      enter(State.Ended);
    },
    progress(position, duration) {
      phone.position = position;
      events.emit(Event.PlaybackProgressUpdated, {position, duration});
    },

    /** Play, Pause, Stop, Next, Previous, or Seek with `{position}`. */
    press: (button, detail) => events.emit(Event[`Remote${button}`], detail),
    unplugHeadphones: silence,

    beginCall() {
      inCall = true;
      if (platform === 'ios') {
        silence();
      }
      if (platform === 'ios' || !setup.autoHandleInterruptions) {
        events.emit(Event.RemoteDuck, {paused: true});
      }
    },
    endCall() {
      inCall = false;
      announceSound();
      if (platform === 'ios' && setup.autoHandleInterruptions) {
        setPlayWhenReady(true);
      }
      if (platform === 'ios' || !setup.autoHandleInterruptions) {
        events.emit(Event.RemoteDuck, {paused: false});
      }
    },
  };
  return phone;
}

import type * as TrackPlayer from 'react-native-track-player';
import type {AudioEngine, AudioEvent, EngineState} from '../../types/audio';
import {onceUnlessFailed} from './onceUnlessFailed';
import type {PhonePlatform} from './platform';

type Library = typeof TrackPlayer;

/** iOS silences the player first, and only then says that a call has begun. */
const EXPLANATION_WAIT_MS = 300;

const isPlaylist = (uri: string) => /\.m3u8($|[?#])/i.test(uri);

function lockScreenOptions(
  {Capability, AppKilledPlaybackBehavior}: Library,
  live: boolean,
): TrackPlayer.UpdateOptions {
  const {Play, Pause, Stop, SeekTo, SkipToNext, SkipToPrevious} = Capability;
  const buttons = live
    ? [Play, Stop]
    : [SkipToPrevious, Play, Pause, SkipToNext];
  return {
    capabilities: live ? buttons : [...buttons, SeekTo],
    compactCapabilities: buttons,
    progressUpdateEventInterval: 1,
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  };
}

/**
 * The task behind Android's playback service. It never ends, because timers
 * run in the background only while a task does, and the radio relies on one.
 */
export const playbackService = (): Promise<void> => new Promise(() => {});

export function createAudioEngine(
  library: Library,
  platform: PhonePlatform,
): AudioEngine {
  const {default: player, Event, State} = library;
  const listeners = new Set<(event: AudioEvent) => void>();
  /** False between tracks, when the library's events are about the old one. */
  let loaded = false;
  let wantsSound = false;
  let state: EngineState | undefined;
  let unexplainedPause: ReturnType<typeof setTimeout> | undefined;

  const emit = (event: AudioEvent) =>
    listeners.forEach(listener => listener(event));

  function report(next: EngineState) {
    if (loaded && next !== state) {
      state = next;
      emit({type: 'state', state});
    }
  }

  function setWantsSound(wanted: boolean) {
    wantsSound = wanted;
    clearTimeout(unexplainedPause);
  }

  function interrupt(phase: 'began' | 'lost') {
    setWantsSound(false);
    emit({type: 'interruption', phase});
  }

  function onState({state: next}: TrackPlayer.PlaybackState) {
    if (!loaded) {
      return;
    }
    if (next === State.Ended || next === State.Error) {
      setWantsSound(false);
      report(next === State.Ended ? 'ended' : 'failed');
    } else if (wantsSound && next === State.Playing) {
      report('playing');
    } else if (wantsSound && next === State.Buffering) {
      report('buffering');
    }
  }

  // This is all that either platform says when headphones come out.
  function onPlayWhenReady({playWhenReady}: {playWhenReady: boolean}) {
    clearTimeout(unexplainedPause);
    if (wantsSound && !playWhenReady) {
      unexplainedPause = setTimeout(() => {
        interrupt('lost');
        report('paused');
      }, EXPLANATION_WAIT_MS);
    }
  }

  function onDuck({paused, permanent}: TrackPlayer.RemoteDuckEvent) {
    if (paused) {
      interrupt(permanent ? 'lost' : 'began');
    } else {
      emit({type: 'interruption', phase: 'ended'});
    }
  }

  function listen() {
    const on = player.addEventListener;
    on(Event.PlaybackState, onState);
    on(Event.PlaybackPlayWhenReadyChanged, onPlayWhenReady);
    on(Event.RemoteDuck, onDuck);
    on(Event.PlaybackProgressUpdated, ({position, duration}) => {
      if (loaded) {
        const known = Number.isFinite(duration) ? duration : 0;
        emit({type: 'progress', position, duration: known});
      }
    });
    on(Event.RemoteSeek, ({position}) => emit({type: 'remoteSeek', position}));
    on(Event.RemotePlay, () => emit({type: 'remote', command: 'play'}));
    on(Event.RemotePause, () => emit({type: 'remote', command: 'pause'}));
    on(Event.RemoteStop, () => emit({type: 'remote', command: 'stop'}));
    on(Event.RemoteNext, () => emit({type: 'remote', command: 'next'}));
    on(Event.RemotePrevious, () => emit({type: 'remote', command: 'previous'}));
  }

  // Android allows this only in the foreground, so it waits for the first Play.
  const setUp = onceUnlessFailed(async () => {
    await player.setupPlayer({
      // Android's player pauses for a call and resumes by itself. Left to us,
      // it would never ask for the audio focus again once it had lost it. On
      // iOS the same setting would resume a track that the user had paused.
      autoHandleInterruptions: platform === 'android',
      androidAudioContentType: library.AndroidAudioContentType.Speech,
      iosCategoryMode: library.IOSCategoryMode.SpokenAudio,
    });
    listen();
  });

  async function play() {
    setWantsSound(true);
    // Android says nothing more until there is sound, however long that takes.
    report('buffering');
    await player.play();
  }

  return {
    async start({uri, title, artist, live}) {
      await setUp();
      await player.updateOptions(lockScreenOptions(library, live));
      loaded = false;
      setWantsSound(false);
      try {
        // Unlike a reset, this keeps the app's right to play in the background.
        await player.load({
          url: uri,
          title,
          artist,
          isLiveStream: live,
          type: library.TrackType[isPlaylist(uri) ? 'HLS' : 'Default'],
        });
      } finally {
        loaded = true;
        state = undefined;
      }
      await play();
    },

    async resume() {
      if (loaded && !wantsSound) {
        await play();
        // Silenced by the system, iOS's player still calls itself playing, and
        // so has no change to announce.
        onState(await player.getPlaybackState());
      }
    },

    async pause() {
      if (loaded) {
        setWantsSound(false);
        await player.pause();
        report('paused');
      }
    },

    async seek(position) {
      if (loaded) {
        await player.seekTo(position);
      }
    },

    async stop() {
      if (loaded) {
        loaded = false;
        setWantsSound(false);
        await player.reset();
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

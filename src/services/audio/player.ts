import type {Surah} from '../../model/content';
import type {
  AudioEngine,
  AudioEvent,
  AudioTrack,
  EngineState,
} from '../../types/audio';
import {recitationKey} from '../downloads/downloadables';
import type {Downloads} from '../downloads/downloads';
import {editionsOf} from '../downloads/fileNames';
import {createStore, type Store} from '../store';
import {createQueue, ignore} from '../tasks';

const BUFFERING_LIMIT_MS = 15_000;
const APP_NAME = 'Serambi';

export type Sound =
  /** `surahs` is what Next and Previous move through. */
  | {kind: 'surah'; surah: Surah; surahs: Surah[]}
  | {kind: 'radio'; title: string; streamUrl: string};

export type PlayerStatus =
  'stopped' | 'buffering' | 'playing' | 'paused' | 'failed';

export interface PlayerState {
  sound?: Sound;
  status: PlayerStatus;
  repeats: boolean;
}

export interface Progress {
  position: number;
  duration: number;
}

/** The one player, for the Quran and the radio. */
export interface Player {
  state: Store<PlayerState>;
  /** Apart from `state`, so that it moves nothing but the seek bar. */
  progress: Store<Progress>;
  play(sound: Sound): void;
  resume(): void;
  pause(): void;
  stop(): void;
  seek(position: number): void;
  skip(step: 1 | -1): void;
  toggleRepeat(): void;
}

export const isSounding = (status: PlayerStatus): boolean =>
  status === 'playing' || status === 'buffering';

export const neighbour = (
  surahs: Surah[],
  surah: Surah,
  step: 1 | -1,
): Surah | undefined =>
  surahs[surahs.findIndex(({number}) => number === surah.number) + step];

export function createPlayer(
  engine: AudioEngine,
  downloads: Downloads,
): Player {
  const state = createStore<PlayerState>({status: 'stopped', repeats: false});
  const progress = createStore<Progress>({position: 0, duration: 0});
  const enqueue = createQueue();
  /** The sound that the engine should hold, and how far it has got with it. */
  let attempt:
    {phase: 'queued' | 'starting' | 'loaded'; file?: string} | undefined;
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;
  let resumesAfterCall = false;

  function setStatus(status: PlayerStatus, sound = state.get().sound): void {
    clearTimeout(bufferingTimer);
    if (status === 'buffering') {
      bufferingTimer = setTimeout(() => end('failed'), BUFFERING_LIMIT_MS);
    }
    resumesAfterCall = false;
    state.set({
      ...state.get(),
      status,
      sound: status === 'stopped' ? undefined : sound,
    });
  }

  function end(status: 'stopped' | 'failed'): void {
    attempt = undefined;
    setStatus(status);
    enqueue(() => engine.stop()).catch(ignore);
  }

  /** A command that a later sound has overtaken is dropped. */
  function command(task: () => Promise<void>): void {
    const mine = attempt;
    enqueue(async () => {
      if (mine && mine === attempt) {
        await task().catch(() => mine === attempt && end('failed'));
      }
    });
  }

  const fileOf = (sound?: Sound): string | undefined =>
    sound?.kind === 'surah'
      ? editionsOf(downloads.stored.get(), recitationKey(sound.surah))[0]?.name
      : undefined;

  async function trackOf(sound: Sound): Promise<AudioTrack> {
    if (sound.kind === 'radio') {
      return {
        uri: sound.streamUrl,
        title: sound.title,
        artist: APP_NAME,
        live: true,
      };
    }
    const {surah} = sound;
    const uri = (await downloads.uriOf(recitationKey(surah))) ?? surah.audioUrl;
    return {
      uri,
      title: surah.nameLatin,
      artist: surah.reciter ?? APP_NAME,
      live: false,
    };
  }

  function start(
    sound: Sound,
    from: Progress = {position: 0, duration: 0},
  ): void {
    const mine: typeof attempt = {phase: 'queued', file: fileOf(sound)};
    attempt = mine;
    progress.set(from);
    setStatus('buffering', sound);
    command(async () => {
      const track = await trackOf(sound);
      if (!track.uri) {
        throw new Error('There is no address to play.');
      }
      mine.phase = 'starting';
      await engine.start(track);
      if (from.position > 0) {
        await engine.seek(from.position);
      }
      mine.phase = 'loaded';
    });
  }

  function resume(): void {
    const {sound, status} = state.get();
    if (!sound || isSounding(status)) {
      return;
    }
    if (sound.kind === 'radio') {
      // A live stream never goes on from old audio.
      start(sound);
    } else if (attempt) {
      setStatus('buffering');
      command(() => engine.resume());
    } else {
      start(sound, progress.get());
    }
  }

  function pause(): void {
    resumesAfterCall = false;
    if (isSounding(state.get().status)) {
      setStatus('paused');
      command(() => engine.pause());
    }
  }

  function seek(to: number): void {
    const {duration} = progress.get();
    const position = Math.max(0, Math.min(to, duration));
    progress.set({position, duration});
    command(() => engine.seek(position));
  }

  function skip(step: 1 | -1): void {
    const {sound} = state.get();
    const surah =
      sound?.kind === 'surah' && neighbour(sound.surahs, sound.surah, step);
    if (surah) {
      start({...sound, surah});
    }
  }

  function onEngineState(next: EngineState): void {
    const {sound, status, repeats} = state.get();
    // While a track is swapped in, a pause or an end is the earlier one's.
    const isStale =
      attempt?.phase === 'queued' ||
      (attempt?.phase === 'starting' &&
        (next === 'paused' || next === 'ended'));
    if (!sound || !attempt || isStale || next === status) {
      return;
    }
    if (next === 'ended') {
      return repeats && sound.kind === 'surah'
        ? start(sound)
        : end(sound.kind === 'radio' ? 'failed' : 'stopped');
    }
    if (isSounding(status)) {
      return next === 'failed' ? end(next) : setStatus(next);
    }
    if (next === 'failed') {
      // The connection lapsed during a pause. Play makes a new one.
      attempt = undefined;
    }
  }

  const remotes = {
    play: resume,
    pause,
    stop: () => end('stopped'),
    next: () => skip(1),
    previous: () => skip(-1),
  };

  engine.subscribe((event: AudioEvent) => {
    if (event.type === 'state') {
      onEngineState(event.state);
    } else if (event.type === 'progress') {
      if (attempt?.phase === 'loaded') {
        progress.set({position: event.position, duration: event.duration});
      }
    } else if (event.type === 'remote') {
      remotes[event.command]();
    } else if (event.type === 'remoteSeek') {
      seek(event.position);
    } else if (event.phase !== 'ended') {
      const wasSounding = resumesAfterCall || isSounding(state.get().status);
      pause();
      resumesAfterCall = wasSounding && event.phase === 'began';
    } else if (resumesAfterCall) {
      resume();
    }
  });

  // When its file is deleted or replaced, a recitation goes on from the same spot.
  downloads.stored.subscribe(() => {
    const {sound, status} = state.get();
    if (sound && attempt?.file && attempt.file !== fileOf(sound)) {
      attempt = undefined;
      if (isSounding(status)) {
        start(sound, progress.get());
      }
    }
  });

  return {
    state,
    progress,
    play: sound => start(sound),
    resume,
    pause,
    stop: remotes.stop,
    seek,
    skip,
    toggleRepeat: () =>
      state.set({...state.get(), repeats: !state.get().repeats}),
  };
}

import {ignore} from '../../../src/services/tasks';
import type {AudioEngine, AudioEvent} from '../../../src/types/audio';

const STATES = {
  waiting: 'buffering',
  playing: 'playing',
  ended: 'ended',
  error: 'failed',
} as const;
const REMOTES = {
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  nexttrack: 'next',
  previoustrack: 'previous',
} as const;

/** An audio element, with the browser's media keys for a lock screen. */
export function createAudioEngine(serviceUrl: string): AudioEngine {
  const audio = document.body.appendChild(new Audio());
  const listeners = new Set<(event: AudioEvent) => void>();
  const emit = (event: AudioEvent): void =>
    listeners.forEach(listener => listener(event));
  // A failure arrives as the element's error event.
  const play = async (): Promise<void> => {
    audio.play().catch(ignore);
  };

  for (const [name, state] of Object.entries(STATES)) {
    audio.addEventListener(name, () => emit({type: 'state', state}));
  }
  audio.addEventListener('timeupdate', () =>
    emit({
      type: 'progress',
      position: audio.currentTime,
      duration: Number.isFinite(audio.duration) ? audio.duration : 0,
    }),
  );
  for (const [action, command] of Object.entries(REMOTES)) {
    navigator.mediaSession.setActionHandler(action as MediaSessionAction, () =>
      emit({type: 'remote', command}),
    );
  }

  return {
    start({uri, title, artist}) {
      navigator.mediaSession.metadata = new MediaMetadata({title, artist});
      // Keeps the browser's cookies back. Another host's stream may not allow it.
      audio.crossOrigin = uri.startsWith(serviceUrl) ? 'anonymous' : null;
      audio.src = uri;
      return play();
    },
    resume: play,
    pause: async () => audio.pause(),
    async seek(position) {
      audio.currentTime = position;
    },
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

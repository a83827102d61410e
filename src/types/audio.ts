import type {Unsubscribe} from './device';

export interface AudioTrack {
  uri: string;
  title: string;
  artist: string;
  /** A live stream offers only play and stop on the lock screen. */
  live: boolean;
}

export type EngineState =
  'buffering' | 'playing' | 'paused' | 'ended' | 'failed';

export type AudioEvent =
  | {type: 'state'; state: EngineState}
  /** In seconds, about once a second. `duration` is 0 until it is known. */
  | {type: 'progress'; position: number; duration: number}
  /** From the lock screen or a headset. The engine has not acted on it. */
  | {type: 'remote'; command: 'play' | 'pause' | 'stop' | 'next' | 'previous'}
  | {type: 'remoteSeek'; position: number}
  /**
   * `began` and `ended` bracket a phone call. `lost` is for good: headphones
   * came out, or another app took over the sound.
   */
  | {type: 'interruption'; phase: 'began' | 'ended' | 'lost'};

/** Plays one track at a time. The caller lets each call settle before the next. */
export interface AudioEngine {
  /**
   * Drops what was loaded, makes a new connection and plays from the start.
   * Resolves without waiting for sound.
   */
  start(track: AudioTrack): Promise<void>;
  resume(): Promise<void>;
  pause(): Promise<void>;
  seek(position: number): Promise<void>;
  /** Closes the connection and clears the lock screen. */
  stop(): Promise<void>;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}

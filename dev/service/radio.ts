import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PassThrough, type Readable} from 'node:stream';
import {SAMPLES_DIR} from '../samples';

export const STREAM_PATH = '/stand-in/radio.mp3';

/** The tone is plain MP3 frames at 64 kbit/s, so its bytes can be looped. */
const BYTES_PER_SECOND = 64_000 / 8;
/** Like a real station, it starts with enough to fill a player's buffer. */
const BURST_SECONDS = 10;

/** An endless stream, at the pace of playing. Nothing comes while it stalls. */
export function radioStream(isStalled: () => boolean): Readable {
  const tone = readFileSync(path.join(SAMPLES_DIR, 'media/tone.mp3'));
  const stream = new PassThrough();
  let sent = 0;

  function send(): void {
    if (!isStalled() && !stream.writableNeedDrain) {
      const length = BYTES_PER_SECOND * (sent === 0 ? BURST_SECONDS : 1);
      stream.write(Uint8Array.from({length}, () => tone[sent++ % tone.length]));
    }
  }

  send();
  const timer = setInterval(send, 1000);
  return stream.on('close', () => clearInterval(timer));
}

import {ignore} from '../../../src/services/tasks';
import type {Haptics, Links} from '../../../src/types/device';
import {logToPanel} from '../simulation';

function vibrate(milliseconds: number): void {
  logToPanel(`Vibrated for ${milliseconds} ms`);
  navigator.vibrate?.(milliseconds);
}

export const haptics: Haptics = {
  tap: () => vibrate(15),
  long: () => vibrate(500),
};

export const links: Links = {
  platform: /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? 'ios'
    : 'android',
  async open(url) {
    logToPanel(`Opened ${url}`);
    window.open(url, '_blank', 'noreferrer');
  },
  async share(text) {
    logToPanel(`Shared:\n${text}`);
    // Most desktop browsers have no share sheet, so there the text is copied.
    await (
      navigator.share?.({text}) ?? navigator.clipboard.writeText(text)
    ).catch(ignore);
  },
};

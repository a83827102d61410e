import type {Compass} from '../../../src/types/device';
import {simulation} from '../simulation';

const SILENCE_MS = 1000;

export const compass: Compass = {
  watch(listener) {
    let silence: number | undefined;
    function followPanel(): void {
      const {compass: quality, heading = 0} = simulation.get();
      clearTimeout(silence);
      if (quality) {
        listener.onHeading(heading, quality === 'inaccurate');
      } else {
        silence = window.setTimeout(listener.onAbsent, SILENCE_MS);
      }
    }
    function followSensor({alpha}: DeviceOrientationEvent): void {
      if (alpha !== null && !simulation.get().compass) {
        clearTimeout(silence);
        listener.onHeading((360 - alpha) % 360, false);
      }
    }

    followPanel();
    const stop = simulation.subscribe(followPanel);
    window.addEventListener('deviceorientationabsolute', followSensor);
    return () => {
      clearTimeout(silence);
      stop();
      window.removeEventListener('deviceorientationabsolute', followSensor);
    };
  },
};

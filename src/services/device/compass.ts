import {normaliseDegrees} from '../../model/geo';
import type {Compass} from '../../types/device';

interface Reading {
  heading: number;
  /** Once patched: the likely error in degrees, or negative if it is unknown. */
  accuracy: number;
}

/** react-native-compass-heading, which comes without types. */
interface CompassLibrary {
  start(
    stepDegrees: number,
    onReading: (reading: Reading) => void,
  ): Promise<unknown>;
  stop(): Promise<void>;
  /** Android only. */
  hasCompass?(): Promise<boolean>;
}

const STEP_DEGREES = 1;
const WORST_GOOD_ERROR_DEGREES = 25;
const FIRST_READING_WAIT_MS = 3_000;

export function createCompass(library: CompassLibrary): Compass {
  return {
    watch({onHeading, onAbsent}) {
      let waiting = true;
      const stopWaiting = () => {
        waiting = false;
        clearTimeout(timer);
      };
      const giveUp = () => {
        if (waiting) {
          stopWaiting();
          onAbsent();
        }
      };
      // Starting succeeds with no sensor, and iOS has no way to ask for one.
      const timer = setTimeout(giveUp, FIRST_READING_WAIT_MS);
      library.hasCompass?.().then(present => present || giveUp());
      library
        .start(STEP_DEGREES, ({heading, accuracy}) => {
          stopWaiting();
          onHeading(
            normaliseDegrees(heading),
            accuracy < 0 || accuracy > WORST_GOOD_ERROR_DEGREES,
          );
        })
        .catch(giveUp);
      return () => {
        stopWaiting();
        library.stop();
      };
    },
  };
}

import type HapticFeedback from 'react-native-haptic-feedback';
import type {Haptics} from '../../types/device';

const LONG_MS = 500;

export function createHaptics(library: typeof HapticFeedback): Haptics {
  // Otherwise Android gives no feedback in silent mode, as in a mosque.
  const evenWhenSilent = {ignoreAndroidSystemSettings: true};
  return {
    tap: () => library.trigger('impactLight', evenWhenSilent),
    long: () =>
      library.triggerPattern(
        [{time: 0, type: 'continuous', duration: LONG_MS, intensity: 1}],
        {...evenWhenSilent, enableVibrateFallback: true},
      ),
  };
}

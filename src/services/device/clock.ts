import type {AppState} from 'react-native';
import type {Clock} from '../../types/device';

export function createClock(appState: typeof AppState): Clock {
  return {
    now: () => Date.now(),
    utcOffsetMinutes: () => -new Date().getTimezoneOffset(),
    onForeground(listener) {
      // iOS is merely `inactive` behind a prompt or the control centre.
      let away = appState.currentState === 'background';
      const subscription = appState.addEventListener('change', state => {
        if (state === 'background') {
          away = true;
        } else if (state === 'active' && away) {
          away = false;
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

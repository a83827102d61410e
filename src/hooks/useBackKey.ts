import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isTaken`, Android's Back steps back within the screen. */
export function useBackKey(isTaken: boolean, onBack: () => void): void {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(
    () =>
      isTaken && Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handle())
            .remove
        : undefined,
    [isTaken],
  );
}

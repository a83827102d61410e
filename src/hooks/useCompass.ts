import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import {createStore, type Store} from '../services/store';

type Sensor = 'waiting' | 'good' | 'inaccurate' | 'absent';

interface CompassState {
  sensor: Sensor;
  /** A store, so that a new heading does not render the screen again. */
  heading: Store<number>;
}

/** Runs the sensor while the screen is in front. */
export function useCompass(): CompassState {
  const {compass} = useCore().device;
  const [heading] = useState(() => createStore(0));
  const [sensor] = useState(() => createStore<Sensor>('waiting'));
  useFocusEffect(
    useCallback(
      () =>
        compass.watch({
          onHeading(degrees, lowAccuracy) {
            heading.set(degrees);
            sensor.set(lowAccuracy ? 'inaccurate' : 'good');
          },
          onAbsent() {
            heading.set(0);
            sensor.set('absent');
          },
        }),
      [compass, heading, sensor],
    ),
  );
  return {sensor: useStore(sensor), heading};
}

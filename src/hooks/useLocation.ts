import {useCallback, useEffect, useRef, useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useSettings} from '../contexts/SettingsContext';
import type {Position} from '../model/geo';
import type {Fix} from '../services/location';

export interface LocationState {
  position?: Position;
  isBusy: boolean;
  problem?: 'denied' | 'unavailable';
  /** For the screen's location button. */
  ask(): Promise<Position | undefined>;
}

/** `onOpen` uses a permission already granted without a press. Neither prompts unasked. */
export function useLocation(when: 'onOpen' | 'onPress'): LocationState {
  const {location, device} = useCore();
  const {locationDenied} = useSettings();
  const [state, setState] = useState<{isBusy: boolean; fix?: Fix}>({
    isBusy: when === 'onOpen',
  });
  const latest = useRef<Promise<Fix>>(undefined);

  const follow = useCallback(async (search: Promise<Fix>) => {
    latest.current = search;
    setState(before => ({...before, isBusy: true}));
    const fix = await search;
    if (latest.current === search) {
      setState({isBusy: false, fix});
    }
    return typeof fix === 'object' ? fix : undefined;
  }, []);

  useEffect(() => {
    const check = (): unknown =>
      when === 'onOpen'
        ? follow(location.findIfPermitted())
        : location.isPermitted();
    check();
    return device.clock.onForeground(check);
  }, [when, follow, location, device]);

  const {fix, isBusy} = state;
  const failure = fix === 'unavailable' ? fix : undefined;
  return {
    position: typeof fix === 'object' ? fix : undefined,
    isBusy,
    problem: locationDenied ? 'denied' : failure,
    ask: () => follow(location.ask()),
  };
}

import {useCore} from '../contexts/CoreContext';
import type {Settings} from '../model/settings';
import {useAttempt} from './useAttempt';

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const {settings} = useCore().personal;
  const attempt = useAttempt();
  return change => attempt(settings.save({...settings.get(), ...change}));
}

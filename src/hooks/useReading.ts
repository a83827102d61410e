import {useCallback} from 'react';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import {sortBy} from '../model/lists';
import type {Reading} from '../model/reading';
import {useAttempt} from './useAttempt';

/** Where the user left off in one book or surah, or in the one read last. */
export function useReading(
  kind: Reading['kind'],
  refId?: string,
): Reading | undefined {
  const readings = useStore(useCore().personal.readings);
  return sortBy(readings, ({order}) => -order).find(
    each => each.kind === kind && each.refId === (refId ?? each.refId),
  );
}

export function useMarkReading(
  kind: Reading['kind'],
  refId: string,
): (position: number) => void {
  const {readings} = useCore().personal;
  const attempt = useAttempt();
  return useCallback(
    position => {
      const order = 1 + Math.max(0, ...readings.get().map(each => each.order));
      attempt(readings.put({kind, refId, position, order}));
    },
    [attempt, readings, kind, refId],
  );
}

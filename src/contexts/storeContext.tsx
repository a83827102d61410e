import {
  useSyncExternalStore,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type {Core} from '../services/core';
import type {Store} from '../services/store';
import {useCore} from './CoreContext';
import {requiredContext} from './requiredContext';

export const useStore = <T,>(store: Store<T>): T =>
  useSyncExternalStore(store.subscribe, store.get);

/** A context that is a thin view of one of the core's stores. */
export function storeContext<T>(
  name: string,
  storeOf: (core: Core) => Store<T>,
): [FC<PropsWithChildren>, () => T] {
  const [Context, useValue] = requiredContext<T>(name);
  function Provider({children}: PropsWithChildren): ReactNode {
    return <Context value={useStore(storeOf(useCore()))}>{children}</Context>;
  }
  return [Provider, useValue];
}

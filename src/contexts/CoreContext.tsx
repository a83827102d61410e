import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {coreOf, type Core} from '../services/core';
import {keepCurrent} from '../services/upkeep';
import type {Services} from '../types/services';
import {requiredContext} from './requiredContext';

const [CoreContext, useCore] = requiredContext<Core>('Core');
export {useCore};

// Offline means that the last request failed, so every request is simply tried.
const createQueries = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });

/** Shows its children once what is stored has been read. */
export function CoreProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactNode {
  const [core, setCore] = useState<Core>();
  const [queries] = useState(createQueries);

  useEffect(() => {
    coreOf(services).then(setCore);
    const stop = services.clock.onForeground(() =>
      queries.refetchQueries({type: 'active'}, {cancelRefetch: false}),
    );
    return () => {
      stop();
      queries.clear();
    };
  }, [services, queries]);
  useEffect(() => core && keepCurrent(core), [core]);

  return (
    core && (
      <CoreContext value={core}>
        <I18nextProvider i18n={core.translator}>
          <QueryClientProvider client={queries}>{children}</QueryClientProvider>
        </I18nextProvider>
      </CoreContext>
    )
  );
}

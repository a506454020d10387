import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { PlatformContext } from '@/platform/PlatformContext';
import type { SyncEngine } from '@/sync/engine';

import { SyncContext } from './account';

type Props = { engine: SyncEngine; children: ReactNode };

/** Keeps nothing once a screen closes, because a sign-in's variables include the password. */
function createSignedOutQueryClient(): QueryClient {
  const options = { networkMode: 'always', gcTime: 0, retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function SyncProvider({ engine, children }: Props): ReactNode {
  const account = useStore(engine.accountStore, (state) => state.account);
  const [signedOutQueryClient] = useState(createSignedOutQueryClient);
  const syncContext = useMemo(() => ({ engine, account }), [engine, account]);
  return (
    <PlatformContext value={engine.platform}>
      <SyncContext value={syncContext}>
        {/* The key drops all component state when the member changes, including that of open sheets. */}
        <QueryClientProvider key={account?.memberId} client={account?.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </SyncContext>
    </PlatformContext>
  );
}

import { createContext, useContext } from 'react';

import type { Account } from '@/sync/account';
import type { SyncEngine } from '@/sync/engine';

export const SyncContext = createContext<{ engine: SyncEngine; account: Account | null } | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext)?.engine;
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider ancestor');
  return engine;
}

export function useAccount(): Account {
  const account = useContext(SyncContext)?.account;
  if (!account) throw new Error('useAccount requires a signed-in member');
  return account;
}

import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { listUnsentMessages } from '@/sync/unsentItems';
import { groupUnsentItems, type UnsentGroups } from '@/sync/uploads/unsentGroups';

import { useAccount } from './account';
import { useUnsentItems } from './writes';

/** Returns everything that the server does not have yet. Upload progress causes no render. */
export function useUnsentGroups(): UnsentGroups {
  const { chat, uploads } = useAccount();
  const items = useUnsentItems();
  const { messages } = useStore(chat.outbox.store);
  const uploadsById = useSyncExternalStore(uploads.subscribe, uploads.state.getState);
  return useMemo(
    () => groupUnsentItems([...items, ...listUnsentMessages(messages)], Object.values(uploadsById)),
    [items, messages, uploadsById],
  );
}

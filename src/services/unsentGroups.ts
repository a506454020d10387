import { useMemo, useSyncExternalStore } from 'react';

import { groupUnsentItems, type UnsentGroups } from '@/sync/uploads/unsentGroups';

import { useUploadQueue } from './uploads';
import { useUnsentItems } from './writes';

/** Returns everything that the server does not have yet. Upload progress causes no render. */
export function useUnsentGroups(): UnsentGroups {
  const items = useUnsentItems();
  const queue = useUploadQueue();
  const uploadsById = useSyncExternalStore(queue.subscribe, queue.state.getState);
  return useMemo(() => groupUnsentItems(items, Object.values(uploadsById)), [items, uploadsById]);
}

import type { ReactNode } from 'react';

import type { LocalDraftStatus } from '@/lib/localDraft';
import { useIsOnline } from '@/services/network';

import { StatusBadge } from './StatusBadge';

type Props = { status: LocalDraftStatus };

export function LocalDraftBadge({ status }: Props): ReactNode {
  const isOnline = useIsOnline();
  if (status === 'deleted') return null;
  return <StatusBadge status={status === 'sending' && !isOnline ? 'waiting' : status} />;
}

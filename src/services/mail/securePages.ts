import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { listSecurePagesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { SecurePageList } from '@/api/generated/types.gen';
import { useAccount } from '@/services/account';
import { MEMORY_ONLY } from '@/sync/queryCache';

export type SecureFile = { mailId: string; fileId: string };
export type SecurePage = SecureFile & { pageIndex: number; isThumbnail?: boolean };

export function useSecurePages({ mailId, fileId }: SecureFile): UseQueryResult<SecurePageList> {
  return useQuery({ ...listSecurePagesOptions({ path: { id: mailId, fileId } }), meta: MEMORY_ONLY });
}

export function useSecurePageSource({ mailId, fileId, pageIndex, isThumbnail = false }: SecurePage): ImageSource {
  const account = useAccount();
  const uri = `${account.serverUrl}/mails/${mailId}/files/${fileId}/pages/${pageIndex}?isThumbnail=${isThumbnail}`;
  return useMemo(() => ({ uri, headers: account.getRequestHeaders() }), [account, uri]);
}

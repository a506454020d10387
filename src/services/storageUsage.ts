import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/stores/toast';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useAccount } from './account';

const QUERY_KEY = ['storageUsage'];

/** Returns the size of the cached files in bytes, measured whenever `isVisible` turns true. */
export function useStorageUsage(isVisible: boolean): number | undefined {
  const { files } = usePlatform();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: files.getCacheSize,
    enabled: isVisible,
    staleTime: 0,
    meta: MEMORY_ONLY,
  }).data;
}

/** Deletes cached images, downloads and responses. Drafts and whatever waits to be sent are kept. */
export function useClearCache(): UseMutationResult<void, Error, void> {
  const { files, crashReporter } = usePlatform();
  const { queryClient, clearQueryCache } = useAccount();
  return useMutation({
    async mutationFn() {
      await files.clearCache();
      await clearQueryCache();
    },
    onError(error) {
      crashReporter.recordError(error);
      showErrorToast(i18n.t('uploads:errors.clearCacheFailed'));
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

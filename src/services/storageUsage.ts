import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/stores/toast';
import { MEMORY_ONLY } from '@/sync/queryCache';

const QUERY_KEY = ['storageUsage'];

/** Returns the size of the cache directory in bytes, or undefined until it has been measured. */
export function useStorageUsage(): number | undefined {
  const { files } = usePlatform();
  return useQuery({ queryKey: QUERY_KEY, queryFn: files.getCacheSize, staleTime: 0, meta: MEMORY_ONLY }).data;
}

/** Deletes cached images and downloads. Files that wait to be sent are kept. */
export function useClearMediaCache(): UseMutationResult<void, Error, void> {
  const { files, crashReporter } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: files.clearCache,
    onError(error) {
      crashReporter.recordError(error);
      showErrorToast(i18n.t('uploads:errors.clearCacheFailed'));
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

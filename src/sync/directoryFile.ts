import { getDirectoryQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { getDirectory } from '@/api/generated/sdk.gen';
import type { CompanyDirectory } from '@/api/generated/types.gen';
import type { LocalPath } from '@/platform/files';
import type { UseQueryOptions } from '@tanstack/react-query';

import type { AccountContext, AccountModule } from './accountModule';
import { MEMORY_ONLY } from './queryCache';

/** Socket events report changes, so a screen that opens does not need to download the directory again. */
const STALE_TIME_MS = 60 * 60 * 1000;

/** Keeps the directory in a file, because it can exceed the size of an AsyncStorage row on Android. */
export interface DirectoryFile extends AccountModule {
  /** Fetches the directory and replaces the file. */
  queryOptions: UseQueryOptions<CompanyDirectory>;
  readDirectory(): Promise<CompanyDirectory | null>;
}

export function createDirectoryFile({ memberId, platform, http, queryClient }: AccountContext): DirectoryFile {
  const { files, crashReporter } = platform;
  const path: LocalPath = `documents/directory/${memberId}.json`;
  let isStopped = false;

  async function fetchDirectory(): Promise<CompanyDirectory> {
    const { data } = await getDirectory({ axios: http, throwOnError: true });
    if (!isStopped) await files.writeText(path, JSON.stringify(data)).catch(crashReporter.recordError);
    return data;
  }

  const queryOptions = {
    queryKey: getDirectoryQueryKey(),
    queryFn: fetchDirectory,
    meta: MEMORY_ONLY,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  };

  /** The member picker must work offline even if it was never opened online. */
  async function fetchIfMissing(): Promise<void> {
    if ((await files.getSize(path)) === null && !isStopped) await queryClient.prefetchQuery(queryOptions);
  }

  return {
    queryOptions,
    async readDirectory() {
      const text = await files.readText(path);
      return text === null ? null : (JSON.parse(text) as CompanyDirectory);
    },
    start: () => void fetchIfMissing().catch(crashReporter.recordError),
    stop() {
      isStopped = true;
    },
    erase: () => files.deletePath(path),
  };
}

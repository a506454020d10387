import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CompanyDirectory, MemberSummary, MemberView } from '@/api/generated/types.gen';
import { buildDirectoryIndex, type DirectoryIndex, findMembers } from '@/lib/directory/directoryIndex';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useAccount } from './account';

export type DirectoryQuery = Pick<UseQueryResult<unknown>, 'error' | 'fetchStatus' | 'refetch'> & {
  data: DirectoryIndex | undefined;
};

// One index for each response, shared by every component that reads it.
const indexesByDirectory = new WeakMap<CompanyDirectory, DirectoryIndex>();

function getDirectoryIndex(directory: CompanyDirectory): DirectoryIndex {
  const index = indexesByDirectory.get(directory) ?? buildDirectoryIndex(directory);
  indexesByDirectory.set(directory, index);
  return index;
}

/** Every member and department: from the phone's copy at first and while offline, then from the server. */
export function useDirectory({ enabled = true } = {}): DirectoryQuery {
  const { directoryFile } = useAccount();
  const { data: fetchedDirectory, error, fetchStatus, refetch } = useQuery({ ...directoryFile.queryOptions, enabled });
  const storedQuery = useQuery({
    queryKey: ['storedDirectory'],
    queryFn: directoryFile.readDirectory,
    enabled: enabled && fetchedDirectory === undefined,
    meta: MEMORY_ONLY,
    networkMode: 'always',
    staleTime: 'static',
  });
  const directory = fetchedDirectory ?? storedQuery.data;
  return {
    data: directory ? getDirectoryIndex(directory) : undefined,
    error,
    fetchStatus: storedQuery.isLoading ? 'fetching' : fetchStatus,
    refetch,
  };
}

export function useMembers(memberIds: readonly string[]): MemberView[] {
  return findMembers(useDirectory().data, memberIds);
}

/** Returns a function that names members for a queued write. It reads the directory that a picker has loaded. */
export function useFindMemberSummaries(): (memberIds: readonly string[]) => (MemberSummary & { title: string })[] {
  const directory = useDirectory({ enabled: false }).data;
  return (memberIds) =>
    findMembers(directory, memberIds).map(({ id, name, photoFileId, title }) => ({ id, name, photoFileId, title }));
}

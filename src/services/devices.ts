import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type { DeviceCounts, DeviceView } from '@/api/generated';
import {
  approveDeviceMutation,
  countDevicesOptions,
  listDevicesInfiniteOptions,
  listOwnDevicesInfiniteOptions,
  revokeDeviceMutation,
  revokeOwnDeviceMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { useIsAdmin } from '@/stores/session';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useOnlineMutation } from './useOnlineMutation';

/** Lists the organization's devices whose member or model matches `searchText`: pending, approved, then revoked. */
export function useDeviceList(searchText: string): UseInfiniteQueryResult<DeviceView[], unknown> {
  return useInfiniteQuery({
    ...listDevicesInfiniteOptions({ query: { q: searchText } }),
    ...CURSOR_PAGING,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: searchText ? MEMORY_ONLY : undefined,
  });
}

export function useOwnDevices(): UseInfiniteQueryResult<DeviceView[], unknown> {
  return useInfiniteQuery({ ...listOwnDevicesInfiniteOptions(), ...CURSOR_PAGING, select: flattenPages });
}

/** Returns undefined for a member who is not an admin. */
export function useDeviceCounts(): DeviceCounts | undefined {
  const isAdmin = useIsAdmin();
  const { data } = useQuery({ ...countDevicesOptions(), enabled: isAdmin });
  return isAdmin ? data : undefined;
}

export function usePendingDeviceCount(): number {
  return useDeviceCounts()?.pending ?? 0;
}

const DEVICE_MUTATIONS = {
  approve: approveDeviceMutation,
  revoke: revokeDeviceMutation,
  revokeOwn: revokeOwnDeviceMutation,
};

type DeviceWrite = { isPending: boolean; send: () => void };

export function useDeviceWrite(action: keyof typeof DEVICE_MUTATIONS, id: string, onSuccess: () => void): DeviceWrite {
  const { mutationFn } = DEVICE_MUTATIONS[action]();
  const { mutate, isPending, variables } = useOnlineMutation({ mutationFn, invalidates: ['devices'], onSuccess });
  // A recycled list row keeps this hook's state when it shows another device.
  return { isPending: isPending && variables.path.id === id, send: () => mutate({ path: { id } }) };
}

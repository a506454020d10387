import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTimeZonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { TimeZoneView } from '@/api/generated/types.gen';

export function useTimeZones(): UseQueryResult<TimeZoneView[]> {
  return useQuery({ ...listTimeZonesOptions(), select: ({ items }) => items });
}

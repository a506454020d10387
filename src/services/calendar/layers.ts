import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type CalendarSharing, updateCalendarSharing } from '@/api/generated';
import { getCalendarSharingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { toggleIds } from '@/lib/idLists';

import { useMemberValue } from '../useMemberValue';
import { type Mutation, useOnlineMutation } from '../useOnlineMutation';

const NO_HIDDEN_IDS: string[] = [];

type HiddenLayers = {
  /** Layer names, and the ids of colleagues who share their personal layer. */
  hiddenIds: string[];
  isLoaded: boolean;
  toggleLayer: (id: string) => void;
};

export function useHiddenLayers(): HiddenLayers {
  const [hiddenIds, setHiddenIds, isLoaded] = useMemberValue('calendar.hiddenLayers', NO_HIDDEN_IDS);
  return { hiddenIds, isLoaded, toggleLayer: (id) => setHiddenIds(toggleIds(hiddenIds, [id])) };
}

export function useCalendarSharing(): UseQueryResult<CalendarSharing> {
  return useQuery(getCalendarSharingOptions());
}

export function useUpdateCalendarSharing(): Mutation<string[]> {
  return useOnlineMutation({
    mutationFn: (viewerIds: string[]) => updateCalendarSharing({ body: { viewerIds } }),
    invalidates: ['calendar'],
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CalendarSharing } from '@/api/generated';
import { getCalendarSharingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/i18n';
import { toggleIds } from '@/lib/idLists';
import type { Patched } from '@/lib/recordPatches';
import { showToast } from '@/stores/toast';

import { useFindMemberSummaries } from '../directory';
import { usePatchedRecord } from '../patchedQueries';
import { useMemberValue } from '../useMemberValue';
import { type QueuedMutation, useQueuedMutation } from '../useQueuedMutation';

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

export function useCalendarSharing(): UseQueryResult<Patched<CalendarSharing>> {
  return usePatchedRecord('calendarSharing', useQuery(getCalendarSharingOptions()));
}

export function useUpdateCalendarSharing(): QueuedMutation<string[]> {
  const findMembers = useFindMemberSummaries();
  return useQueuedMutation({
    buildWrite: (viewerIds) => ({
      operation: 'updateCalendarSharing',
      input: { body: { viewerIds } },
      recordId: 'calendarSharing',
      tags: ['calendar'],
      label: i18n.t('sync:labels.shareCalendar'),
      patches: { calendarSharing: [{ type: 'update', match: {}, fields: { viewers: findMembers(viewerIds) } }] },
    }),
    onAcknowledged: () => showToast(i18n.t('calendar:sharing.saved')),
  });
}

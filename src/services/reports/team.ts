import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getTeamDayOptions, remindTeamMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { TeamDay } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/lib/calendarDate';
import { useOnlineMutation } from '@/services/useOnlineMutation';
import { showToast } from '@/stores/toast';

import { useReportOverview } from './reportDays';

export function useTeamDay(date: CalendarDate): UseQueryResult<TeamDay> {
  return useQuery(getTeamDayOptions({ path: { date } }));
}

/** Until the overview has answered, it requests `date`'s team status too, so that the two load in parallel. */
export function useHasTeam(date: CalendarDate): boolean {
  const hasTeam = useReportOverview().data?.hasTeam;
  useQuery({ ...getTeamDayOptions({ path: { date } }), enabled: hasTeam === undefined, notifyOnChangeProps: [] });
  return hasTeam ?? false;
}

export function useRemindTeam(): { remindTeam: (teamDay: TeamDay) => void; isReminding: boolean } {
  const { t } = useTranslation('reports');
  const queryClient = useQueryClient();
  const mutation = useOnlineMutation({ ...remindTeamMutation(), invalidates: [] });

  function remindTeam({ date, members }: TeamDay): void {
    const request = { path: { date } };
    mutation.mutate(request, {
      onSuccess(teamDay) {
        queryClient.setQueryData(getTeamDayOptions(request).queryKey, teamDay);
        showToast(t('team.reminderSent', { count: members.filter(({ canRemind }) => canRemind).length }));
      },
    });
  }

  return { remindTeam, isReminding: mutation.isPending };
}

import Info from 'lucide-react-native/icons/info';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApproverWorkload, StepReassignmentResult } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { RowsSkeleton } from '@/components/Skeleton';
import { Spinner } from '@/components/Spinner';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { findMembers } from '@/lib/directory/directoryIndex';
import { joinDetails } from '@/lib/formatText';
import { confirmAction } from '@/modals/confirmAction';
import { pickMember } from '@/modals/members/pickMembers';
import { useApproverWorkloads, useReassignSteps } from '@/services/approvals/reassignment';
import { useDirectory } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

export function ApprovalReassignmentScreen(): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const adminId = useCurrentMember().id;
  const directory = useDirectory().data;
  const query = useApproverWorkloads();
  const reassignment = useReassignSteps();
  const pendingApproverId = reassignment.isPending ? reassignment.variables.approverId : undefined;

  function showResult({ reassignedCount, skippedCount }: StepReassignmentResult, name: string | undefined): void {
    if (skippedCount > 0) showErrorToast(t('reassignment.skipped', { count: skippedCount, name }));
    else showToast(t('reassignment.done', { count: reassignedCount, name }));
  }

  async function reassignSteps({ approver, pendingCount, waitingCount }: ApproverWorkload): Promise<void> {
    const newApproverId = await pickMember({ title: t('reassignment.pick'), excludedIds: [approver.id, adminId] });
    if (!newApproverId) return;
    const name = findMembers(directory, [newApproverId])[0]?.name;
    const isConfirmed = await confirmAction({
      title: t('reassignment.confirmTitle', { count: pendingCount + waitingCount }),
      message: t('reassignment.confirmMessage', { name, previousName: approver.name }),
      confirmLabel: t('reassignment.confirm'),
    });
    if (!isConfirmed) return;
    reassignment.mutate(
      { approverId: approver.id, newApproverId },
      { onSuccess: (result) => showResult(result, name) },
    );
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('reassignment.title')} />}
      listHeader={Boolean(query.data?.length) && <Banner tone="blue" icon={Info} message={t('reassignment.hint')} />}
      query={query}
      items={query.data}
      getKey={({ approver }) => approver.id}
      renderItem={(workload) => (
        <ListRow
          leading={<Avatar member={workload.approver} />}
          title={workload.approver.name}
          subtitle={joinDetails(
            workload.pendingCount > 0 && t('reassignment.pendingCount', { count: workload.pendingCount }),
            workload.waitingCount > 0 && t('reassignment.waitingCount', { count: workload.waitingCount }),
          )}
          status={workload.status === 'disabled' && <Badge tone="red" label={t('common:status.disabled')} />}
          trailing={workload.approver.id === pendingApproverId && <Spinner />}
          hasChevron
          onPress={() => reassignSteps(workload)}
        />
      )}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={{
        icon: Stamp,
        tone: 'amber',
        title: t('reassignment.emptyTitle'),
        message: t('reassignment.emptyMessage'),
      }}
      errorTitle={t('reassignment.loadError')}
    />
  );
}

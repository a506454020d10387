import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalStepView, ApprovalView } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { TitledSection } from '@/components/TitledSection';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { showApprovalHistory } from '@/modals/approvals/showApprovalHistory';
import { useMembers } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';

import { TimelineRow } from './TimelineRow';

type Props = { approval: ApprovalView };

function StepRow({ approval, step }: Props & { step: ApprovalStepView }): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const { approver, order, state, actedAt, comment } = step;
  const isOwnStep = useCurrentMember().id === approver.id;
  const [member] = useMembers([approver.id]);
  const isOpen = approval.state === 'inProgress' && actedAt === null;
  const handover = approval.history.find((event) => event.stepOrder === order && event.previousApprover);
  const originalApprover = handover?.previousApprover ?? approver;
  return (
    <TimelineRow
      member={approver}
      title={isOwnStep ? t('common:you') : approver.name}
      subtitle={actedAt ? formatDateTime(actedAt) : member?.title}
      trailing={actedAt || isOpen ? <StatusBadge status={state} /> : <Badge label={t('line.notReviewed')} />}
      comment={comment}
      isLast={order === approval.steps.length}
    >
      {originalApprover.id !== approver.id && (
        <Text variant="secondary" color="foreground-muted">
          {t('line.inPlaceOf', { name: originalApprover.name })}
        </Text>
      )}
      {isOpen && member?.status === 'disabled' && (
        <Text variant="secondary" color="red">
          {t('line.needsReassignment')}
        </Text>
      )}
    </TimelineRow>
  );
}

export function ApprovalSteps({ approval }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const { state, currentStep, steps, history } = approval;
  const progress = state === 'inProgress' && t('line.progress', { order: currentStep, stepCount: steps.length });
  return (
    <TitledSection
      title={joinDetails(t('line.title'), progress)}
      action={{ label: t('history.title'), onPress: () => showApprovalHistory(history) }}
    >
      <Card padding="row">
        <View role="list">
          {steps.map((step) => (
            <StepRow key={step.order} approval={approval} step={step} />
          ))}
        </View>
      </Card>
    </TitledSection>
  );
}

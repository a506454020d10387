import { View } from 'react-native';

import type { ApprovalEventView } from '@/api/generated/types.gen';
import { TimelineRow } from '@/components/approvals/TimelineRow';
import { i18n } from '@/i18n';
import { formatDateTime } from '@/lib/formatDate';
import { Sheet } from '@/modals/Sheet';
import { presentSheet } from '@/modals/sheetStore';

function describeEvent({ kind, actor, stepOrder, previousApprover, newApprover }: ApprovalEventView): string {
  return i18n.t(`approvals:history.${kind}`, {
    name: actor.name,
    order: stepOrder,
    previousName: previousApprover?.name,
    newName: newApprover?.name,
  });
}

export function showApprovalHistory(history: ApprovalEventView[]): void {
  void presentSheet((controls) => (
    <Sheet {...controls} title={i18n.t('approvals:history.title')}>
      <View role="list" className="px-5 py-2">
        {history.map((event, index) => (
          <TimelineRow
            key={event.id}
            member={event.actor}
            title={describeEvent(event)}
            subtitle={formatDateTime(event.createdAt)}
            comment={event.comment}
            isLast={index === history.length - 1}
          />
        ))}
      </View>
    </Sheet>
  ));
}

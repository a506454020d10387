import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ApprovalArticle } from '@/components/approvals/ApprovalArticle';
import { ApprovalFooter } from '@/components/approvals/ApprovalFooter';
import { ApprovalMenuButton } from '@/components/approvals/ApprovalMenuButton';
import { ApprovalSteps } from '@/components/approvals/ApprovalSteps';
import { useApprovalActions } from '@/components/approvals/useApprovalActions';
import { Card } from '@/components/Card';
import { CommentThread } from '@/components/comments/CommentThread';
import { TitledSection } from '@/components/TitledSection';
import { DetailScaffold } from '@/layout/DetailScaffold';
import type { ScreenProps } from '@/navigation/types';
import { useApprovalBox } from '@/services/approvals/boxes';
import { useApproval } from '@/services/approvals/documents';
import { useComments } from '@/services/comments';

export function ApprovalDetailScreen({ route, navigation }: ScreenProps<'ApprovalDetail'>): ReactNode {
  const { t } = useTranslation('approvals');
  const { approvalId } = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const { query, isDraft } = useApproval(approvalId);
  const thread = useComments({ targetType: 'approval', targetId: approvalId });
  const actions = useApprovalActions(approvalId);
  const nextApproval = useApprovalBox('toApprove').items.find(({ id }) => id !== approvalId);

  useEffect(() => {
    if (isDraft) navigation.replace('ApprovalEditor', { approvalId });
  }, [isDraft, navigation, approvalId]);

  if (isDraft) return null;
  return (
    <DetailScaffold
      title={query.data ? t(`formTitles.${query.data.formType}`) : t('detail.title')}
      query={query}
      scrollRef={scrollRef}
      errorTitle={t('detail.loadError')}
      unavailableTitle={t('detail.unavailable')}
      renderActions={(approval) => <ApprovalMenuButton approval={approval} actions={actions} />}
      renderFooter={(approval) => (
        <ApprovalFooter
          approval={approval}
          actions={actions}
          onShowNext={nextApproval && (() => navigation.replace('ApprovalDetail', { approvalId: nextApproval.id }))}
          onCommentSent={() => scrollRef.current?.scrollToEnd()}
        />
      )}
    >
      {(approval) => (
        <>
          <ApprovalArticle approval={approval} />
          <ApprovalSteps approval={approval} />
          <TitledSection title={t('detail.comments')}>
            <Card padding="none" className={`px-3.5 ${thread.comments.length > 0 ? 'pb-3' : ''}`}>
              <CommentThread thread={thread} memberIds={approval.readerIds} />
            </Card>
          </TitledSection>
        </>
      )}
    </DetailScaffold>
  );
}

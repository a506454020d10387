import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import type { ReportView } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { NextButton } from '@/components/comments/NextButton';
import { IconButton } from '@/components/IconButton';
import { ArticleSkeleton } from '@/components/Skeleton';
import { Spinner } from '@/components/Spinner';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { getSettledData } from '@/layout/queryState';
import type { LocalReport } from '@/lib/reports/localReport';
import type { RootNavigation } from '@/navigation/types';
import { useComments } from '@/services/comments';
import { useShareReportPdf } from '@/services/reports/pdf';
import { useMarkReportRead, usePrefetchUnreadReports, useReport, useUnreadReports } from '@/services/reports/reading';
import { useCurrentMember } from '@/stores/session';

import { ReportArticle } from './ReportArticle';
import { ReportByline } from './ReportByline';
import { ReportReaders } from './ReportReaders';

function getReaderIds({ authorId, recipientIds }: ReportView): string[] {
  return [authorId, ...recipientIds];
}

type Props = { reportId: string; unsavedEdit: LocalReport | undefined; onShowReport: (reportId: string) => void };

export function SubmittedReport({ reportId, unsavedEdit, onShowReport }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const currentMemberId = useCurrentMember().id;
  const scrollRef = useRef<ScrollView>(null);
  const query = useReport(reportId);
  const target = { targetType: 'report', targetId: reportId } as const;
  const thread = useComments(target);
  const nextUnreadId = useUnreadReports().ids.find((id) => id !== reportId);
  const { sharePdf, isPreparing } = useShareReportPdf();
  useMarkReportRead(query.data, useIsFocused());
  usePrefetchUnreadReports();

  // Search also links to drafts that were written on another device.
  const isDraft = getSettledData(query)?.state === 'draft';
  useEffect(() => {
    if (isDraft) navigation.replace('ReportEditor', { reportId });
  }, [isDraft, navigation, reportId]);

  const openEditor = (): void => navigation.navigate('ReportEditor', { reportId });

  return (
    <DetailScaffold
      title={query.data ? t(`typeTitles.${query.data.type}`) : t('detail.title')}
      query={query}
      scrollRef={scrollRef}
      background="surface"
      skeleton={<ArticleSkeleton />}
      errorTitle={t('detail.loadError')}
      unavailableTitle={t('detail.unavailable')}
      renderActions={(report) => (
        <>
          {report.authorId === currentMemberId && (
            <IconButton icon={Pencil} iconSize={20} label={t('common:actions.edit')} onPress={openEditor} />
          )}
          <View className="w-11">
            {isPreparing ? (
              <Spinner />
            ) : (
              <IconButton icon={Share} iconSize={20} label={t('pdf.share')} onPress={() => sharePdf(report)} />
            )}
          </View>
        </>
      )}
      renderFooter={(report) => (
        <CommentComposer
          target={target}
          memberIds={getReaderIds(report)}
          onSent={() => scrollRef.current?.scrollToEnd()}
          idleAction={
            nextUnreadId !== undefined &&
            report.authorId !== currentMemberId && (
              <NextButton label={t('detail.nextUnread')} onPress={() => onShowReport(nextUnreadId)} />
            )
          }
        />
      )}
    >
      {(report) => (
        <>
          {unsavedEdit && (
            <Banner
              icon={Pencil}
              message={unsavedEdit.refusalMessage ?? t('detail.unsavedEdit')}
              action={{ label: t('detail.continueEditing'), onPress: openEditor }}
            />
          )}
          <ReportArticle report={report}>
            <ReportByline report={report} />
          </ReportArticle>
          <ReportReaders recipients={report.recipients} />
          <View className="border-t border-border">
            <CommentThread thread={thread} memberIds={getReaderIds(report)} />
          </View>
        </>
      )}
    </DetailScaffold>
  );
}

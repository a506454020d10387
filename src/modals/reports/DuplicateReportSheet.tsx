import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { IconTile } from '@/components/IconTile';
import type { DuplicateReport, ReportEditor } from '@/components/reports/useReportEditor';
import { Text } from '@/components/Text';
import { formatShortDate } from '@/lib/formatDate';
import { Sheet } from '@/modals/Sheet';
import { SheetRow } from '@/modals/SheetRow';
import type { SheetControls } from '@/modals/sheetStore';
import type { RootNavigation } from '@/navigation/types';
import { useMergeIntoReport } from '@/services/reports/ownReports';
import { showErrorToast, showToast } from '@/stores/toast';

type Props = SheetControls & { editor: ReportEditor };

/** The ways to resolve a second daily report for one date. Each of them keeps the text. */
export function DuplicateReportSheet({ editor, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<RootNavigation>();
  const mergeIntoReport = useMergeIntoReport();
  const { draft, duplicate, isBlank } = editor;
  const canSend = isOpen && editor.isComplete();

  function openExisting({ reportId, isDraft }: DuplicateReport): void {
    const openRoute = isBlank ? navigation.replace : navigation.push;
    openRoute(isDraft ? 'ReportEditor' : 'ReportDetail', { reportId });
  }

  async function addToExisting({ reportId }: DuplicateReport): Promise<void> {
    try {
      await mergeIntoReport(draft.id, reportId);
    } catch (error) {
      return showErrorToast(getErrorMessage(error));
    }
    navigation.replace('ReportEditor', { reportId });
    showToast(t('duplicate.added'));
  }

  async function changeToAdhoc(): Promise<void> {
    editor.changeKind({ type: 'adhoc' });
    const outcome = canSend ? await draft.submit({ waitsForServer: false }) : 'refused';
    if (outcome !== 'refused') editor.finishSubmission(outcome);
  }

  const chooseOption = (resolveDuplicate: (report: DuplicateReport) => void) => (): void => {
    onClose();
    if (duplicate) resolveDuplicate(duplicate);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('duplicate.title')}>
      <Text color="foreground-secondary" className="px-5 pb-3">
        {t('duplicate.message', { date: formatShortDate(draft.content.date) })}
      </Text>
      <SheetRow
        leading={<IconTile icon={FileText} />}
        label={t('duplicate.open')}
        description={isBlank ? undefined : t('duplicate.openHint')}
        onPress={chooseOption(openExisting)}
      />
      {!isBlank && (
        <SheetRow
          leading={<IconTile icon={ListPlus} tone="green" />}
          label={t('duplicate.add')}
          description={t('duplicate.addHint')}
          onPress={chooseOption(addToExisting)}
        />
      )}
      <SheetRow
        leading={<IconTile icon={Zap} tone="violet" />}
        label={t(canSend ? 'duplicate.sendAdhoc' : 'duplicate.writeAdhoc')}
        description={t('duplicate.adhocHint')}
        onPress={chooseOption(changeToAdhoc)}
      />
    </Sheet>
  );
}

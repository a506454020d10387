import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/api/generated/types.gen';
import { StateView } from '@/components/StateView';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { summarizeImport } from '@/lib/admin/importSections';
import { getImportWorkbook, useTemporaryPasswordCount } from '@/services/admin/memberImport';
import { useDownload } from '@/services/downloads';

type Props = { report: ImportReport };

export function ImportResultStep({ report }: Props): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const download = useDownload();
  // An import that is repeated after a lost response adds nobody, but its passwords are still to be saved.
  const hasPasswords = useTemporaryPasswordCount() > 0 || report.added.length > 0;
  const summary = summarizeImport(report);
  const closeAction = { label: t('common:actions.done'), onPress: navigation.goBack };
  const saveAction = {
    label: t('import.savePasswords'),
    icon: Download,
    isLoading: download.isDownloading,
    onPress: () => download.saveFile(getImportWorkbook('passwords')),
  };
  return (
    <ScreenFrame header={<ScreenHeader title={t('import.title')} />}>
      <ScrollBody>
        <StateView
          icon={CircleCheck}
          tone="green"
          title={t('import.doneTitle')}
          message={hasPasswords ? `${summary}\n\n${t('import.doneMessage')}` : summary}
          action={hasPasswords ? saveAction : closeAction}
          secondaryAction={hasPasswords ? closeAction : undefined}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

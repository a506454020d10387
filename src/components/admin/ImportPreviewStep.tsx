import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FooterBar } from '@/layout/FooterBar';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { buildImportSections, type ImportItem, summarizeImport } from '@/lib/admin/importSections';
import type { ImportPreview, MemberImport } from '@/services/admin/memberImport';
import { useIsLargeText } from '@/theme/useIsLargeText';

const ITEM_TILES = {
  problem: { icon: CircleAlert, tone: 'red' },
  department: { icon: Network, tone: 'violet' },
  added: { icon: UserPlus, tone: 'green' },
  updated: { icon: UserPen, tone: 'blue' },
} as const;

/** The value of `numberOfLines` that never truncates. */
const UNLIMITED_LINES = 0;

function renderItem({ kind, title, subtitle }: ImportItem): ReactNode {
  const tile = <IconTile {...ITEM_TILES[kind]} size={32} />;
  return <ListRow leading={tile} title={title} titleLines={2} subtitle={subtitle} subtitleLines={UNLIMITED_LINES} />;
}

type Props = Pick<MemberImport, 'chooseFile' | 'refreshPreview' | 'confirmImport' | 'isImporting'> & {
  preview: ImportPreview;
};

export function ImportPreviewStep({
  preview,
  chooseFile,
  refreshPreview,
  confirmImport,
  isImporting,
}: Props): ReactNode {
  const { t } = useTranslation('admin');
  const { fileName, report } = preview;
  const sections = useMemo(() => buildImportSections(report), [report]);
  const isLargeText = useIsLargeText();
  const memberCount = report.added.length + report.updated.length;
  const ignoredColumns = report.ignoredColumns.join(', ');
  return (
    <ListScaffold
      header={<ScreenHeader title={t('import.previewTitle')} subtitle={t('import.previewSubtitle')} />}
      offlineMessage={t('import.offline')}
      footer={
        <FooterBar>
          <Button
            variant="secondary"
            label={t('import.changeFile')}
            isDisabled={isImporting}
            onPress={chooseFile}
            className={isLargeText ? 'grow' : ''}
          />
          <Button
            label={t('import.confirm', { count: memberCount })}
            isDisabled={memberCount === 0}
            isLoading={isImporting}
            onPress={confirmImport}
            className="flex-1"
          />
        </FooterBar>
      }
      listHeader={
        <>
          <Card padding="none">
            <ListRow
              leading={<IconTile icon={FileSpreadsheet} tone="green" />}
              title={fileName}
              subtitle={summarizeImport(report)}
              subtitleLines={2}
            />
          </Card>
          {ignoredColumns ? (
            <Banner icon={Info} message={t('import.ignoredColumns', { columns: ignoredColumns })} />
          ) : null}
        </>
      }
      query={{ data: report, error: null, fetchStatus: 'idle', refetch: refreshPreview }}
      sections={sections}
      getKey={({ key }) => key}
      renderItem={renderItem}
      empty={{
        icon: CircleCheck,
        tone: 'green',
        title: t('import.noChangesTitle'),
        message: t('import.noChangesMessage'),
      }}
    />
  );
}

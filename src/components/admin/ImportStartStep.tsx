import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { TitledSection } from '@/components/TitledSection';
import { FooterBar } from '@/layout/FooterBar';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { getImportWorkbook, type MemberImport, useTemporaryPasswordCount } from '@/services/admin/memberImport';
import { useDownload } from '@/services/downloads';
import type { RemoteFile } from '@/sync/downloads';

const COLUMNS = ['loginId', 'name', 'department', 'title', 'email', 'phone'] as const;
const REQUIRED_COLUMNS: readonly string[] = ['loginId', 'name'];

type DownloadRowProps = { file: RemoteFile; title: string; subtitle: string; leading: ReactNode };

function DownloadRow({ file, ...rowProps }: DownloadRowProps): ReactNode {
  const download = useDownload();
  return (
    <ListRow
      {...rowProps}
      subtitleLines={3}
      trailing={download.isDownloading ? <Spinner /> : <Icon icon={Download} color="link" />}
      onPress={() => download.saveFile(file)}
    />
  );
}

type Props = Pick<MemberImport, 'chooseFile' | 'isChecking' | 'fileError'>;

export function ImportStartStep({ chooseFile, isChecking, fileError }: Props): ReactNode {
  const { t } = useTranslation(['admin', 'organization']);
  const passwordCount = useTemporaryPasswordCount();
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('import.title')} />}
      offlineMessage={t('import.offline')}
      toolbar={fileError && <Banner tone="red" icon={CircleAlert} message={fileError} />}
      footer={
        <FooterBar>
          <Button
            icon={FileUp}
            label={t(isChecking ? 'import.checking' : 'import.chooseFile')}
            isLoading={isChecking}
            onPress={chooseFile}
            className="flex-1"
          />
        </FooterBar>
      }
    >
      <ScrollBody>
        <Text color="foreground-secondary" className="px-0.5">
          {t('import.introduction')}
        </Text>
        <RowGroup>
          <DownloadRow
            file={getImportWorkbook('template')}
            leading={<IconTile icon={FileSpreadsheet} tone="green" />}
            title={t('import.template')}
            subtitle={t('import.templateHint')}
          />
          {passwordCount > 0 && (
            <DownloadRow
              file={getImportWorkbook('passwords')}
              leading={<IconTile icon={KeyRound} tone="amber" />}
              title={t('import.fileNames.passwords')}
              subtitle={t('import.passwordsHint', { count: passwordCount })}
            />
          )}
        </RowGroup>
        <TitledSection title={t('import.columns')} footnote={t('import.columnsFootnote')}>
          <RowGroup>
            {COLUMNS.map((column) => (
              <ListRow
                key={column}
                title={t(`organization:fields.${column}`)}
                subtitle={t(`import.examples.${column}`)}
                subtitleLines={2}
                badge={REQUIRED_COLUMNS.includes(column) && <Badge tone="blue" label={t('import.required')} />}
              />
            ))}
          </RowGroup>
        </TitledSection>
      </ScrollBody>
    </ScreenFrame>
  );
}

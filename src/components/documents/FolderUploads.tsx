import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView } from '@/api/generated';
import { RowGroup } from '@/components/RowGroup';
import { TitledSection } from '@/components/TitledSection';
import { UploadRow } from '@/components/uploads/UploadRow';

type Props = { files: AttachmentView[] };

export function FolderUploads({ files }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return (
    <TitledSection
      title={t('upload.queued', { count: files.length })}
      action={{ label: t('upload.manage'), onPress: () => navigation.navigate('WaitingToSend') }}
    >
      <RowGroup>
        {files.map(({ id }) => (
          <UploadRow key={id} fileId={id} />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

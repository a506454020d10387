import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { RowGroup } from '@/components/RowGroup';
import { formatFileSize } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/formatText';

import { SecurePageImage } from './SecurePageImage';

type Props = { mailId: string; attachments: AttachmentView[] };

export function SecureAttachmentList({ mailId, attachments }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  if (attachments.length === 0) return null;
  return (
    <RowGroup>
      {attachments.map((file) => (
        <ListRow
          key={file.id}
          title={file.name}
          subtitle={joinDetails(t('pages.viewOnly'), formatFileSize(file.size), file.caption)}
          subtitleLines={3}
          leading={
            <View className="overflow-hidden rounded-control">
              <FileTypeTile file={file} />
              {file.kind === 'image' && <SecurePageImage mailId={mailId} fileId={file.id} pageIndex={0} isThumbnail />}
            </View>
          }
          trailing={<Icon icon={Eye} />}
          onPress={() => navigation.navigate('SecurePages', { mailId, fileId: file.id, name: file.name })}
        />
      ))}
    </RowGroup>
  );
}

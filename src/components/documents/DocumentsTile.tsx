import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';
import { formatRelativeTime } from '@/lib/formatDate';
import { useRecentDocuments } from '@/services/documents';

export function DocumentsTile(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { data, isLoading } = useRecentDocuments();
  const updatedAt = data?.[0]?.updatedAt;
  const summary = updatedAt ? t('tile.updated', { time: formatRelativeTime(updatedAt) }) : t('tile.empty');
  return (
    <WorkTile
      icon={Folder}
      tone="gray"
      title={t('title')}
      summary={isLoading ? undefined : summary}
      onPress={() => navigation.navigate('Documents')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';

import { useDueTaskSummary } from './useDueTaskSummary';

export function ProjectsTile(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  return (
    <WorkTile
      icon={FolderKanban}
      tone="green"
      title={t('list.title')}
      summary={useDueTaskSummary()}
      onPress={() => navigation.navigate('Projects')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/home/SummaryCard';
import { useDueTaskCount } from '@/services/projects/tasks';

export function TasksDueCard(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const dueTasks = useDueTaskCount();
  const fallbackValue = dueTasks.state === 'loading' ? undefined : '–';
  return (
    <SummaryCard
      icon={SquareCheckBig}
      tone="green"
      label={t('summary.tasksDue')}
      value={dueTasks.state === 'ready' ? dueTasks.text : fallbackValue}
      onPress={() => navigation.navigate('WorkOverview', { scope: 'tasks' })}
    />
  );
}

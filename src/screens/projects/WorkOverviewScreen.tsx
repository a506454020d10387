import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskView, TodoView } from '@/api/generated/types.gen';
import { TaskRow } from '@/components/projects/TaskRow';
import { TodoQuickAdd } from '@/components/projects/TodoQuickAdd';
import { TodoRow } from '@/components/projects/TodoRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { joinDetails } from '@/lib/formatText';
import { getDueGroup } from '@/lib/projects/dueDates';
import { groupIntoSections } from '@/lib/sections';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/services/clock';
import { OVERVIEW_SCOPES, useWorkOverview } from '@/services/projects/workOverview';

export function WorkOverviewScreen({ route, navigation }: ScreenProps<'WorkOverview'>): ReactNode {
  const scope = route.params?.scope ?? 'all';
  const { t } = useTranslation(['projects', 'common']);
  const today = useToday();
  const { items, query } = useWorkOverview(scope);
  const sections = groupIntoSections(
    items,
    (item) => getDueGroup(item, today),
    (group, groupItems) => joinDetails(t(`groups.${group}`), !query.hasNextPage && String(groupItems.length)),
  );

  function renderItem(item: TaskView | TodoView): ReactNode {
    if ('title' in item) return <TaskRow task={item} detail="project" />;
    return <TodoRow todo={item} subtitle={joinDetails(scope === 'all' && t('todo.label'), item.projectName)} />;
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('overview.title')} />}
      toolbar={
        <SegmentedControl
          options={OVERVIEW_SCOPES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={scope}
          onChange={(newScope) => navigation.setParams({ scope: newScope })}
        />
      }
      listHeader={scope !== 'tasks' && <TodoQuickAdd />}
      offlineMessage={t('common:states.offlineChanges')}
      query={query}
      sections={sections}
      getKey={(item) => item.id}
      renderItem={renderItem}
      empty={{
        icon: ListChecks,
        tone: 'green',
        title: t(`overview.empty.${scope}.title`),
        message: t(`overview.empty.${scope}.message`),
        action:
          scope === 'tasks'
            ? { label: t('overview.openProjects'), onPress: () => navigation.popTo('Projects') }
            : undefined,
      }}
      errorTitle={t('overview.loadError')}
    />
  );
}

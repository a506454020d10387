import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectView } from '@/api/generated/types.gen';
import { Footnote } from '@/components/Footnote';
import { QueryList } from '@/layout/QueryList';
import { groupIntoSections } from '@/lib/sections';
import { useTodos } from '@/services/projects/todos';

import { TodoQuickAdd } from './TodoQuickAdd';
import { TodoRow } from './TodoRow';

type Props = { project: ProjectView; listHeader: ReactNode };

export function ProjectTodoList({ project, listHeader }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { items, query } = useTodos(project.id);
  const sections = groupIntoSections(
    items,
    (todo) => (todo.done ? 'done' : 'todo'),
    (status) => t(`common:status.${status}`),
  );
  return (
    <QueryList
      query={query}
      sections={sections}
      getKey={(todo) => todo.id}
      renderItem={(todo) => <TodoRow todo={todo} />}
      listHeader={
        <>
          {listHeader}
          {project.status === 'active' && <TodoQuickAdd project={project} />}
        </>
      }
      listFooter={items.length > 0 && <Footnote text={t('todo.privateInProject')} />}
      empty={{
        icon: ListChecks,
        tone: 'green',
        title: t('overview.empty.todos.title'),
        message: t('todo.privateInProject'),
      }}
      errorTitle={t('todo.loadError')}
    />
  );
}

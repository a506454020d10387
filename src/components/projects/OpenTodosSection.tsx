import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { RowsSkeleton } from '@/components/Skeleton';
import { Span } from '@/components/Text';
import { TitledSection } from '@/components/TitledSection';
import { useQueryState } from '@/layout/queryState';
import { RetryBanner } from '@/layout/RetryBanner';
import { EMPTY_TODO } from '@/lib/projects/formSchemas';
import { promptTodo } from '@/modals/projects/promptTodo';
import { useTodos, useTodoWrites } from '@/services/projects/todos';
import { showToast } from '@/stores/toast';

import { TodoRow } from './TodoRow';

const MAX_ROW_COUNT = 5;

/** The Work tab's preview of the member's next to-dos. */
export function OpenTodosSection(): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { items, query } = useTodos();
  const { addTodo } = useTodoWrites();
  const state = useQueryState(query);
  const openTodos = items.filter((todo) => !todo.done).slice(0, MAX_ROW_COUNT);

  async function createTodo(): Promise<void> {
    const values = await promptTodo({ initialValues: EMPTY_TODO });
    if (values && (await addTodo(values))) showToast(t('todo.added'));
  }

  return (
    <TitledSection
      title={t('todo.mine')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('WorkOverview', { scope: 'todos' }),
      }}
    >
      <View className="gap-3">
        {state === 'error' && <RetryBanner message={t('todo.loadError')} onRetry={query.refetch} />}
        {state === 'loading' ? (
          <RowsSkeleton leading="avatar" rowCount={2} />
        ) : (
          <RowGroup>
            {openTodos.map((todo) => (
              <TodoRow key={todo.id} todo={todo} />
            ))}
            <ListRow
              title={<Span color="link">{t('todo.add')}</Span>}
              leading={
                <View className="w-[26px] ps-px">
                  <Icon icon={Plus} size={22} color="link" />
                </View>
              }
              onPress={createTodo}
            />
          </RowGroup>
        )}
      </View>
    </TitledSection>
  );
}

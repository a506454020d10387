import { memo, type ReactNode } from 'react';

import type { TodoView } from '@/api/generated/types.gen';
import { Checkbox } from '@/components/Checkbox';
import { ListRow } from '@/components/ListRow';
import { Span } from '@/components/Text';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { promptTodo } from '@/modals/projects/promptTodo';
import { useTodoWrites } from '@/services/projects/todos';

import { DueBadge } from './DueBadge';

type Props = { todo: TodoView; subtitle?: string | null };

export const TodoRow = memo(function TodoRow({ todo, subtitle }: Props): ReactNode {
  const { editTodo, setTodoDone, deleteTodoWithUndo } = useTodoWrites();

  async function openEditor(): Promise<void> {
    const initialValues = { text: todo.text, due: todo.due };
    const values = await promptTodo({ initialValues, onDelete: () => deleteTodoWithUndo(todo) });
    if (values) await editTodo(todo, pickChangedFields(initialValues, values));
  }

  const finishedText = (
    <Span color="foreground-muted" weight="regular" style={{ textDecorationLine: 'line-through' }}>
      {todo.text}
    </Span>
  );
  return (
    <ListRow
      title={todo.done ? finishedText : todo.text}
      titleLines={3}
      subtitle={subtitle}
      badge={todo.due && !todo.done ? <DueBadge due={todo.due} /> : null}
      leadingAction={
        <Checkbox label={todo.text} isChecked={todo.done} onChange={(isDone) => setTodoDone(todo, isDone)} />
      }
      onPress={openEditor}
    />
  );
});

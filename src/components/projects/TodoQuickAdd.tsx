import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectView } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { formatMediumDate } from '@/lib/formatDate';
import { playHaptic } from '@/lib/haptics';
import { EMPTY_TODO, todoFormSchema } from '@/lib/projects/formSchemas';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import { useTodoWrites } from '@/services/projects/todos';
import { useMemberValue } from '@/services/useMemberValue';
import { showToast } from '@/stores/toast';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { project?: ProjectView };

/** Adds to-dos one after another without closing the keyboard. Its text is kept until it is added. */
export function TodoQuickAdd({ project }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { addTodo } = useTodoWrites();
  const isLargeText = useIsLargeText();
  const { pickDate } = useDateTimePickers();
  const [draft, setDraft] = useMemberValue(`todoDraft.${project?.id ?? 'personal'}`, EMPTY_TODO);
  const hasText = draft.text.trim() !== '';
  const { data: values, error } = todoFormSchema.safeParse(draft);

  async function pickDueDate(): Promise<void> {
    const due = await pickDate({ title: t('due.label'), value: draft.due });
    if (due) setDraft({ ...draft, due });
  }

  async function submitDraft(): Promise<void> {
    if (!values) return;
    playHaptic('selection');
    setDraft(EMPTY_TODO);
    // The new row can be under the keyboard, so a toast confirms it.
    if (await addTodo(values, project)) showToast(t('todo.added'));
    else setDraft(draft);
  }

  return (
    <Field label={t('todo.add')} isLabelHidden error={hasText ? error?.issues[0]?.message : undefined}>
      <Card padding="none">
        <View className="flex-row items-center pe-1 ps-[15px]">
          <Icon icon={Plus} size={22} color="link" />
          <Input
            aria-label={t('todo.add')}
            placeholder={t(project && !isLargeText ? 'todo.addPrivate' : 'todo.add')}
            value={draft.text}
            onChangeText={(text) => setDraft({ ...draft, text })}
            returnKeyType="done"
            submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={submitDraft}
            style={{ flex: 1, minHeight: 52, marginStart: 15 }}
          />
          <IconButton
            icon={Calendar}
            label={t('due.label')}
            color="foreground-muted"
            iconSize={20}
            onPress={pickDueDate}
          />
          {hasText && <IconButton icon={ArrowUp} label={t('common:actions.add')} color="link" onPress={submitDraft} />}
        </View>
        {draft.due ? (
          <View className="-mt-2 flex-row pb-1 ps-[52px]">
            <Chip
              label={formatMediumDate(draft.due)}
              trailingIcon={X}
              onPress={() => setDraft({ ...draft, due: null })}
            />
          </View>
        ) : null}
      </Card>
    </Field>
  );
}

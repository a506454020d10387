import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { DueDateField } from '@/components/projects/DueDateField';
import { i18n } from '@/i18n';
import { createFormResolver } from '@/lib/formResolver';
import { todoFormSchema, type TodoFormValues } from '@/lib/projects/formSchemas';
import { presentFormSheet } from '@/modals/presentFormSheet';
import { Sheet } from '@/modals/Sheet';

type Options = { initialValues: TodoFormValues; onDelete?: () => void };

type Props = Options & { onChange: (values: TodoFormValues) => void; onSave: (values: TodoFormValues) => void };

function TodoForm({ initialValues, onChange, onSave, onDelete }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: initialValues,
    resolver: createFormResolver(todoFormSchema),
  });
  const submitForm = handleSubmit((values) => onSave(values));

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange],
  );

  return (
    <View className="gap-4 px-5">
      <FormTextField
        control={control}
        name="text"
        label={t('todo.label')}
        autoFocus={initialValues.text === ''}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="due"
        render={({ field: { value, onChange: setDue } }) => <DueDateField value={value} onChange={setDue} />}
      />
      <View className="flex-row items-center gap-2">
        {onDelete && (
          <IconButton icon={Trash} variant="outlined" color="red" label={t('todo.delete')} onPress={onDelete} />
        )}
        <Button label={t('common:actions.save')} onPress={submitForm} className="flex-1" />
      </View>
    </View>
  );
}

/** Resolves with the values to save, or `undefined` if the member discards them or deletes the to-do. */
export async function promptTodo({ initialValues, onDelete }: Options): Promise<TodoFormValues | undefined> {
  let enteredValues = initialValues;
  const hasChanges = (): boolean =>
    enteredValues.text !== initialValues.text || enteredValues.due !== initialValues.due;
  const result = await presentFormSheet<TodoFormValues | 'delete'>(hasChanges, (controls, finish) => (
    <Sheet {...controls} title={i18n.t(onDelete ? 'projects:todo.edit' : 'projects:todo.new')}>
      <TodoForm
        initialValues={enteredValues}
        onChange={(values) => (enteredValues = values)}
        onSave={finish}
        onDelete={onDelete && (() => finish('delete'))}
      />
    </Sheet>
  ));
  if (result !== 'delete') return result;
  onDelete?.();
  return undefined;
}

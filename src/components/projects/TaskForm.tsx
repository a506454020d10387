import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { RefusalBanner } from '@/components/uploads/RefusalBanner';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { taskFormSchema, type TaskFormValues } from '@/lib/projects/formSchemas';
import { MemberField } from '@/modals/members/memberFields';
import { useDirectory } from '@/services/directory';
import type { TaskFields } from '@/services/projects/taskWrites';
import type { FormRefusal } from '@/sync/writes/refusedInput';

import { DueDateField } from './DueDateField';
import { TaskStatusControl } from './TaskStatusControl';

type Props = {
  title: string;
  submitLabel?: string;
  /** The members who can be assigned. */
  memberIds: string[];
  /** Read once: a later change to the task does not replace what the member has typed. */
  defaultValues: TaskFormValues;
  /** The form starts with its `values` in place of those of `defaultValues`. */
  refusal?: FormRefusal<TaskFormValues>;
  /** Resolves with whether the phone stored the write. */
  onSave: (fields: TaskFields, changedFields: Partial<TaskFields>) => Promise<boolean>;
  onSaved: () => void;
};

export function TaskForm({ title, submitLabel, memberIds, defaultValues, refusal, onSave, onSaved }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { closeForm } = useFormExit();
  const directory = useDirectory().data;
  const [initialValues] = useState(defaultValues);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<TaskFormValues>({
    defaultValues: { ...defaultValues, ...refusal?.values },
    resolver: createFormResolver(taskFormSchema),
  });
  const { control, formState, handleSubmit } = form;

  function addAssignee(values: TaskFormValues): TaskFields {
    return { ...values, assignee: (values.assigneeId && directory?.membersById.get(values.assigneeId)) || null };
  }

  async function saveTask(values: TaskFormValues): Promise<void> {
    const fields = addAssignee(values);
    if (!(await onSave(fields, pickChangedFields(addAssignee(initialValues), fields)))) return;
    setIsSaved(true);
    onSaved();
    closeForm();
  }

  return (
    <FormScaffold
      title={title}
      submitLabel={submitLabel}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting || isSaved}
      offlineMessage={t('common:states.offlineChanges')}
      onSubmit={handleSubmit(saveTask)}
    >
      {refusal && <RefusalBanner failure={refusal.failure} form={form} />}
      <FormTextField
        control={control}
        name="title"
        label={t('task.title')}
        placeholder={t('task.titlePlaceholder')}
        autoFocus={initialValues.title === ''}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { value, onChange }, fieldState }) => (
          <MemberField
            label={t('task.assignee')}
            placeholder={t('task.unassigned')}
            error={fieldState.error?.message}
            allowedIds={memberIds}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="due"
        render={({ field: { value, onChange } }) => <DueDateField value={value} onChange={onChange} />}
      />
      <Field label={t('task.status')}>
        <Controller
          control={control}
          name="status"
          render={({ field: { value, onChange } }) => <TaskStatusControl value={value} onChange={onChange} />}
        />
      </Field>
      <FormTextField control={control} name="description" label={t('description')} multiline />
    </FormScaffold>
  );
}

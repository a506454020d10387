import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoardType, BoardView } from '@/api/generated/types.gen';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { boardFormSchema, type BoardFormValues, WRITER_ROLES } from '@/lib/boards/schemas';
import { createFormResolver } from '@/lib/formResolver';
import { useSaveBoard } from '@/services/boards/boards';

import { BoardTypeField } from './BoardTypeField';

const NEW_BOARD: BoardFormValues = { name: '', description: '', type: 'general', writerRole: 'all' };

type Props = {
  /** The board to edit. Without it, the form creates one. */
  board?: BoardView;
};

export function BoardForm({ board }: Props): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const { closeForm } = useFormExit();
  const [id] = useState(() => board?.id ?? randomUUID());
  const form = useForm<BoardFormValues>({
    defaultValues: board ?? NEW_BOARD,
    resolver: createFormResolver(boardFormSchema),
  });
  const { control } = form;
  const typeField = useController({ control, name: 'type' }).field;
  const writerRoleField = useController({ control, name: 'writerRole' }).field;
  const save = useSaveBoard({ id, isNew: !board }, form);

  function changeType(type: BoardType): void {
    typeField.onChange(type);
    // A notice notifies the whole company, so by default only admins write one.
    writerRoleField.onChange(type === 'notice' ? 'admin' : 'all');
  }

  return (
    <FormScaffold
      title={t(board ? 'admin.edit' : 'admin.new')}
      submitLabel={board ? undefined : t('common:actions.create')}
      isDirty={form.formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={form.handleSubmit((values) => save.mutate(values, { onSuccess: () => closeForm() }))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        returnKeyType="done"
      />
      <BoardTypeField value={typeField.value} isReadOnly={board !== undefined} onChange={changeType} />
      <Field label={t('form.writerRole')} hint={t('form.writerRoleHint')}>
        <SegmentedControl
          options={WRITER_ROLES.map((value) => ({ value, label: t(`writerRoles.${value}`) }))}
          value={writerRoleField.value}
          onChange={writerRoleField.onChange}
        />
      </Field>
    </FormScaffold>
  );
}

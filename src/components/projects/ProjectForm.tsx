import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProjectView } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/FormTextField';
import { RefusalBanner } from '@/components/uploads/RefusalBanner';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { projectFormSchema, type ProjectFormValues } from '@/lib/projects/formSchemas';
import { MembersField } from '@/modals/members/memberFields';
import { useSaveProject } from '@/services/projects/projectWrites';
import type { AcceptedOutcome } from '@/services/useQueuedMutation';
import { useRefusedInput } from '@/services/useRefusedInput';
import { useCurrentMember } from '@/stores/session';

type Props = {
  /** The project to edit. Without it, the form creates one. */
  project?: ProjectView;
  /** The refused write whose input the form starts with. */
  refusedWriteId?: string;
  /** Navigates away from the form. */
  onSaved: (projectId: string, outcome: AcceptedOutcome) => void;
};

export function ProjectForm({ project, refusedWriteId, onSaved }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const memberId = useCurrentMember().id;
  const { markFormSaved } = useFormExit();
  const { refusedInput, discardRefusedInput } = useRefusedInput<ProjectFormValues>(refusedWriteId);
  // One id for every attempt makes a retry after a lost response a replay.
  const [projectId] = useState(() => project?.id ?? randomUUID());
  const form = useForm<ProjectFormValues>({
    defaultValues: {
      name: project?.name ?? '',
      description: project?.description ?? '',
      memberIds: [],
      ...refusedInput?.sentValues,
    },
    resolver: createFormResolver(projectFormSchema),
  });
  const save = useSaveProject({ id: projectId, isNew: !project }, form);

  function leaveForm(outcome: AcceptedOutcome): void {
    discardRefusedInput();
    markFormSaved();
    onSaved(projectId, outcome);
  }

  return (
    <FormScaffold
      title={t(project ? 'project.edit' : 'project.new')}
      submitLabel={project ? undefined : t('common:actions.create')}
      offlineMessage={t('common:states.offlineChanges')}
      isDirty={form.formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={form.handleSubmit((values) => save.mutate(values, { onSuccess: leaveForm }))}
    >
      {refusedInput && <RefusalBanner failure={refusedInput.failure} form={form} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('project.name')}
        autoFocus={!project}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('description')}
        placeholder={t('project.descriptionPlaceholder')}
        multiline
      />
      {!project && (
        <Controller
          control={form.control}
          name="memberIds"
          render={({ field: { value, onChange }, fieldState }) => (
            <MembersField
              label={t('members.title')}
              placeholder={t('members.onlyYou')}
              hint={t('members.hint')}
              error={fieldState.error?.message}
              excludedIds={[memberId]}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </FormScaffold>
  );
}

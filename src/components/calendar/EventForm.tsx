import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/FormTextField';
import { RefusalBanner } from '@/components/uploads/RefusalBanner';
import { FormScaffold } from '@/layout/FormScaffold';
import { eventFormSchema, type EventFormValues } from '@/lib/calendar/eventForm';
import { createFormResolver } from '@/lib/formResolver';
import { playHaptic } from '@/lib/haptics';
import { MembersField } from '@/modals/members/memberFields';
import { useQueuedMutation } from '@/services/useQueuedMutation';
import { showToast } from '@/stores/toast';
import type { FormRefusal } from '@/sync/writes/refusedInput';
import type { WriteRequest } from '@/sync/writes/write';

import { LayerFields } from './form/LayerFields';
import { ReminderField } from './form/ReminderField';
import { ScheduleFields } from './form/ScheduleFields';

type Props = {
  title: string;
  submitLabel?: string;
  /** Read once: a later change to the event does not replace what the member has typed. */
  defaultValues: EventFormValues;
  /** The form starts with its `values` in place of those of `defaultValues`. */
  refusal?: FormRefusal<EventFormValues>;
  /** What is edited of a repeating event. One occurrence keeps the layer and the repeat of its series. */
  scope?: 'occurrence' | 'series';
  buildWrite: (values: EventFormValues, initialValues: EventFormValues) => WriteRequest;
  /** Shown when the server acknowledges the write at once. */
  savedMessage: string;
  onSaved: (values: EventFormValues, details: { initialValues: EventFormValues; isQueued: boolean }) => void;
};

export function EventForm({
  title,
  submitLabel,
  defaultValues,
  refusal,
  scope,
  buildWrite,
  savedMessage,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const [initialValues] = useState(defaultValues);
  const form = useForm<EventFormValues>({
    defaultValues: { ...defaultValues, ...refusal?.values },
    resolver: createFormResolver(eventFormSchema),
  });
  const { control } = form;
  const save = useQueuedMutation({
    buildWrite: (values: EventFormValues) => buildWrite(values, initialValues),
    onAcknowledged: () => showToast(savedMessage),
    form,
  });

  function submitValues(values: EventFormValues): void {
    save.mutate(values, {
      onSuccess(outcome) {
        playHaptic('success');
        onSaved(values, { initialValues, isQueued: outcome.type === 'queued' });
      },
    });
  }

  return (
    <FormScaffold
      title={title}
      submitLabel={submitLabel}
      offlineMessage={t('common:states.offlineChanges')}
      isDirty={form.formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={form.handleSubmit(submitValues, () => playHaptic('error'))}
    >
      {refusal && <RefusalBanner failure={refusal.failure} form={form} />}
      {scope && <Banner tone="violet" icon={Repeat} message={t(`scope.${scope}Hint`)} />}
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={initialValues.title === '' && !refusal}
        returnKeyType="done"
      />
      <ScheduleFields form={form} canRepeat={scope !== 'occurrence'} />
      {scope !== 'occurrence' && <LayerFields control={control} />}
      <Controller
        control={control}
        name="attendeeIds"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <MembersField
            label={t('form.attendees')}
            placeholder={t('form.attendeesPlaceholder')}
            error={error?.message}
            value={value}
            onChange={onChange}
            onClear={() => onChange([])}
          />
        )}
      />
      <FormTextField control={control} name="location" icon={MapPin} label={t('form.location')} returnKeyType="done" />
      <ReminderField control={control} />
      <FormTextField control={control} name="description" label={t('form.notes')} multiline />
    </FormScaffold>
  );
}

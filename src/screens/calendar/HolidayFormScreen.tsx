import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormTextField } from '@/components/FormTextField';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { titleSchema } from '@/lib/richText/contentSchemas';
import { CalendarDateField } from '@/modals/dateTimeFields';
import type { ScreenProps } from '@/navigation/types';
import { useCompanyHolidays, useSaveHoliday } from '@/services/calendar/settings';

/** Adds a holiday, or renames the one in the route's params. */
export function HolidayFormScreen({ route: { params } }: ScreenProps<'HolidayForm'>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const holiday = params?.date ? params : undefined;
  const { closeForm } = useFormExit();
  const holidays = useCompanyHolidays().data?.items ?? [];
  const save = useSaveHoliday();
  const dateSchema = z
    .string()
    .min(1, t('common:validation.required'))
    .refine((date) => date === holiday?.date || holidays.every((other) => other.date !== date), t('holiday.dateTaken'));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: holiday ?? { name: '', date: '' },
    resolver: createFormResolver(z.object({ name: titleSchema, date: dateSchema })),
  });
  return (
    <FormScaffold
      title={t(holiday ? 'holiday.rename' : 'holiday.new')}
      isDirty={formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={handleSubmit((values) => save.mutate(values, { onSuccess: closeForm }))}
    >
      <FormTextField control={control} name="name" label={t('holiday.name')} autoFocus returnKeyType="done" />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <CalendarDateField
            label={t('holiday.date')}
            hint={t('holiday.explanation')}
            error={error?.message}
            isDisabled={holiday !== undefined}
            value={value || null}
            onChange={onChange}
          />
        )}
      />
    </FormScaffold>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ApiFailure, applyFieldErrors, type FormErrorTarget, RefusalError } from '@/api/errors';

import { Banner } from '../Banner';

type Props<Values extends FieldValues> = { failure: ApiFailure; form: FormErrorTarget<Values> };

/** Says why the input of a reopened form was refused, and puts the field errors beside their fields. */
export function RefusalBanner<Values extends FieldValues>({ failure, form }: Props<Values>): ReactNode {
  const { t } = useTranslation('sync');
  useEffect(() => void applyFieldErrors(new RefusalError(failure), form), [failure, form]);
  return <Banner tone="red" icon={CircleAlert} message={t('unsent.refused', { message: failure.message })} />;
}

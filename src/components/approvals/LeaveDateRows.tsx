import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposeRow } from '@/components/editor/ComposeRow';
import type { DraftForm } from '@/components/editor/useDraftForm';
import { changeStartDate, type LeaveDates } from '@/lib/approvals/approvalContent';
import { formatFullDate } from '@/lib/formatDate';
import { useDateTimePickers } from '@/modals/useDateTimePickers';

type Props = { value: LeaveDates; form: DraftForm; onChange: (changes: Partial<LeaveDates>) => void };

export function LeaveDateRows({ value, form, onChange }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const { pickDate } = useDateTimePickers();
  const { startDate, endDate } = value;

  async function pickStartDate(): Promise<void> {
    const date = await pickDate({ title: t('editor.firstDay'), value: startDate });
    if (date) onChange(changeStartDate(value, date));
  }

  async function pickEndDate(): Promise<void> {
    const date = await pickDate({ title: t('editor.lastDay'), value: endDate, minDate: startDate ?? undefined });
    if (date) onChange({ endDate: date });
  }

  return (
    <>
      <ComposeRow
        label={t('editor.from')}
        value={startDate ? formatFullDate(startDate) : ''}
        placeholder={t('editor.firstDay')}
        icon={Calendar}
        error={form.getError('startDate')}
        onPress={pickStartDate}
      />
      <ComposeRow
        label={t('editor.to')}
        value={endDate ? formatFullDate(endDate) : ''}
        placeholder={t('editor.lastDay')}
        icon={Calendar}
        error={form.getError('endDate')}
        onPress={pickEndDate}
      />
    </>
  );
}

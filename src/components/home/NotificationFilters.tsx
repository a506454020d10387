import AtSign from 'lucide-react-native/icons/at-sign';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { pickOption } from '@/modals/pickOption';
import type { NotificationFilter } from '@/services/notifications';

import { NOTIFICATION_KINDS, useNotificationTypes } from './notificationKinds';

type Props = { filter: NotificationFilter; onChange: (filter: NotificationFilter) => void };

export function NotificationFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  // Mentions have a chip of their own.
  const types = useNotificationTypes().filter((type) => type !== 'mention');
  const selectedType = types.find((type) => type === filter);

  async function pickType(): Promise<void> {
    const pickedType = await pickOption({
      title: t('filters.typeTitle'),
      options: types.map((type) => ({ value: type, label: t(`types.${type}`), ...NOTIFICATION_KINDS[type] })),
      value: selectedType,
    });
    if (pickedType) onChange(pickedType);
  }

  return (
    <ChipRow
      options={[
        { value: 'all', label: t('common:all') },
        { value: 'unread', label: t('common:unread') },
        { value: 'mention', label: t('types.mention'), icon: AtSign },
      ]}
      value={filter}
      onChange={onChange}
    >
      <Chip
        label={selectedType ? t(`types.${selectedType}`) : t('filters.type')}
        trailingIcon={ChevronDown}
        isSelected={selectedType !== undefined}
        onPress={pickType}
      />
    </ChipRow>
  );
}

import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberChip } from '@/components/members/MemberChip';
import { Text } from '@/components/Text';
import { formatNames } from '@/lib/directory/formatNames';
import { type MembersOptions, pickMembers } from '@/modals/members/pickMembers';
import { useMembers } from '@/services/directory';

import { ComposeRow } from './ComposeRow';

const MAX_CHIP_COUNT = 3;

type Props = Pick<MembersOptions, 'allowedIds' | 'excludedIds' | 'limit'> & {
  label: string;
  pickerTitle?: string;
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  error?: string;
};

/** The "To" row of a compose screen. */
export function RecipientsRow({
  label,
  pickerTitle = label,
  value,
  onChange,
  error,
  ...pickerOptions
}: Props): ReactNode {
  const { t } = useTranslation('editor');
  const members = useMembers(value);
  const countText = value.length > 0 ? t('members.count', { count: value.length }) : '';

  async function openPicker(): Promise<void> {
    const memberIds = await pickMembers({ title: pickerTitle, selectedIds: value, ...pickerOptions });
    if (memberIds) onChange(memberIds);
  }

  return (
    <ComposeRow
      label={label}
      value={formatNames(members, MAX_CHIP_COUNT) || countText}
      placeholder={t('members.add')}
      icon={CirclePlus}
      iconColor="link"
      error={error}
      onPress={openPicker}
    >
      {members.length > 0 && (
        <>
          {members.slice(0, MAX_CHIP_COUNT).map((member) => (
            <MemberChip key={member.id} member={member} />
          ))}
          {members.length > MAX_CHIP_COUNT && (
            <Text variant="secondary" weight="semibold" color="foreground-muted">
              +{members.length - MAX_CHIP_COUNT}
            </Text>
          )}
        </>
      )}
    </ComposeRow>
  );
}

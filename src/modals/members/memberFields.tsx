import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { formatNames } from '@/lib/directory/formatNames';
import type { MemberScope } from '@/lib/directory/pickerRows';
import { useMembers } from '@/services/directory';

import { pickMember, pickMembers } from './pickMembers';

type SharedProps = Omit<SelectFieldProps, 'value' | 'onPress'> & MemberScope;

type MemberFieldProps = SharedProps & { value: string | null | undefined; onChange: (memberId: string) => void };

/** A form field that holds one member id. */
export function MemberField({ value, onChange, allowedIds, excludedIds, ...fieldProps }: MemberFieldProps): ReactNode {
  const [member] = useMembers(value ? [value] : []);

  async function openPicker(): Promise<void> {
    const memberId = await pickMember({ title: fieldProps.label, selectedId: value, allowedIds, excludedIds });
    if (memberId) onChange(memberId);
  }

  return <SelectField icon={User} value={member?.name} onPress={openPicker} {...fieldProps} />;
}

type MembersFieldProps = SharedProps & {
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  limit?: number;
};

/** A form field that holds several member ids. */
export function MembersField({
  value,
  onChange,
  allowedIds,
  excludedIds,
  limit,
  ...fieldProps
}: MembersFieldProps): ReactNode {
  const members = useMembers(value);

  async function openPicker(): Promise<void> {
    const memberIds = await pickMembers({
      title: fieldProps.label,
      selectedIds: value,
      allowedIds,
      excludedIds,
      limit,
    });
    if (memberIds) onChange(memberIds);
  }

  return <SelectField icon={Users} value={formatNames(members, 3)} onPress={openPicker} {...fieldProps} />;
}

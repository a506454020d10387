import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipRow';
import { addCalendarDays, getToday } from '@/lib/calendarDate';
import { isFilterSet, type TaskFilter } from '@/lib/projects/taskRules';
import { pickMember } from '@/modals/members/pickMembers';
import { useMembers } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';

type Props = { memberIds: string[]; filter: TaskFilter; onChange: (filter: TaskFilter) => void };

export function TaskFilterChips({ memberIds, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const memberId = useCurrentMember().id;
  const isMine = filter.assigneeId === memberId;
  const [colleague] = useMembers(filter.assigneeId && !isMine ? [filter.assigneeId] : []);

  async function toggleColleague(): Promise<void> {
    if (colleague) return onChange({ ...filter, assigneeId: undefined });
    const assigneeId = await pickMember({ title: t('task.assignee'), allowedIds: memberIds });
    if (assigneeId) onChange({ ...filter, assigneeId });
  }

  return (
    <ChipScroller>
      <Chip role="checkbox" label={t('common:all')} isSelected={!isFilterSet(filter)} onPress={() => onChange({})} />
      <Chip
        role="checkbox"
        label={t('filter.mine')}
        isSelected={isMine}
        onPress={() => onChange({ ...filter, assigneeId: isMine ? undefined : memberId })}
      />
      <Chip
        label={colleague?.name ?? t('task.assignee')}
        isSelected={colleague !== undefined}
        trailingIcon={colleague ? X : ChevronDown}
        onPress={toggleColleague}
      />
      <Chip
        role="checkbox"
        label={t('groups.overdue')}
        isSelected={filter.dueBy !== undefined}
        onPress={() => onChange({ ...filter, dueBy: filter.dueBy ? undefined : addCalendarDays(getToday(), -1) })}
      />
    </ChipScroller>
  );
}

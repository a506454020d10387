import FileUp from 'lucide-react-native/icons/file-up';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminMemberRow } from '@/components/admin/AdminMemberRow';
import { useFirstMembersPrompt } from '@/components/admin/useFirstMembersPrompt';
import { StateView } from '@/components/StateView';
import { HeaderButton } from '@/layout/HeaderButton';
import { ChipRow } from '@/components/ChipRow';
import { getNoResultsState } from '@/components/noResultsState';
import { RowsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { SearchableHeader } from '@/layout/SearchableHeader';
import { filterMembers, MEMBER_FILTERS, type MemberFilter } from '@/lib/admin/filterMembers';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import type { ScreenProps } from '@/navigation/types';
import { useDirectory } from '@/services/directory';

export function AdminMembersScreen({ navigation }: ScreenProps<'AdminMembers'>): ReactNode {
  const { t } = useTranslation(['admin', 'organization']);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const query = useDirectory();
  const directory = query.data;
  const members = useMemo(
    () => filterMembers([...(directory?.membersById.values() ?? [])], filter, searchText),
    [directory, filter, searchText],
  );
  const firstMembersPrompt = useFirstMembersPrompt();
  const isOnlyMember = firstMembersPrompt !== undefined && members.length === 1;

  return (
    <ListScaffold
      header={
        <SearchableHeader
          title={t('organization:members')}
          placeholder={t('members.search')}
          onSearch={setSearchText}
          actions={
            <HeaderButton
              variant="tinted"
              icon={FileUp}
              label={t('import.action')}
              onPress={() => navigation.navigate('MemberImport')}
            />
          }
        />
      }
      toolbar={
        <ChipRow
          options={MEMBER_FILTERS.map((value) => ({ value, label: t(`members.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      floatingButton={
        isOnlyMember ? undefined : { label: t('members.add'), onPress: () => navigation.navigate('MemberNew') }
      }
      query={query}
      items={members}
      getKey={({ id }) => id}
      renderItem={(member) => (
        <AdminMemberRow member={member} departmentName={findDepartmentName(directory, member.id)} />
      )}
      listFooter={isOnlyMember && <StateView {...firstMembersPrompt} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={
        !searchText && (filter === 'unassigned' || filter === 'disabled')
          ? { icon: UserCheck, tone: 'green', title: t(`members.empty.${filter}`) }
          : getNoResultsState()
      }
      errorTitle={t('organization:loadError')}
    />
  );
}

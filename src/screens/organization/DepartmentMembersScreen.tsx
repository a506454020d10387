import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNoResultsState } from '@/components/noResultsState';
import { ColleagueRow } from '@/components/organization/ColleagueRow';
import { RowsSkeleton } from '@/components/Skeleton';
import type { StateViewProps } from '@/components/StateView';
import { ListScaffold } from '@/layout/ListScaffold';
import { SearchableHeader } from '@/layout/SearchableHeader';
import { formatDepartmentPath } from '@/lib/directory/directoryIndex';
import { searchMembers } from '@/lib/directory/searchDirectory';
import { joinDetails } from '@/lib/formatText';
import { groupMembersByDepartment } from '@/lib/organization/departmentTree';
import type { ScreenProps } from '@/navigation/types';
import { useDirectory } from '@/services/directory';
import { useCurrentOrganization } from '@/stores/session';

export function DepartmentMembersScreen({ route }: ScreenProps<'DepartmentMembers'>): ReactNode {
  const { t } = useTranslation('organization');
  const organization = useCurrentOrganization();
  const [searchText, setSearchText] = useState('');
  const query = useDirectory();
  const directory = query.data;
  const departmentId = route.params?.departmentId;
  const root = departmentId ? directory?.departmentsById.get(departmentId) : undefined;
  const isMissing = departmentId !== undefined && !root;

  const sections = useMemo(() => {
    if (!directory || isMissing) return [];
    return groupMembersByDepartment(directory, root).map(({ department, members }) => {
      const items = searchText ? searchMembers(members, searchText) : members;
      const path = department ? formatDepartmentPath(directory, department.id) : t('noDepartment');
      return { key: department?.id ?? 'unassigned', title: joinDetails(path, String(items.length)), items };
    });
  }, [directory, root, isMissing, searchText, t]);

  function getEmptyState(): StateViewProps {
    if (isMissing)
      return { icon: Users, tone: 'gray', title: t('department.missing'), message: t('department.missingMessage') };
    if (!searchText) return { icon: Users, title: t('department.emptyTitle'), message: t('department.emptyMessage') };
    return getNoResultsState(t('chart.noResults'));
  }

  const title = departmentId ? (root?.name ?? t('fields.department')) : organization.name;
  return (
    <ListScaffold
      header={<SearchableHeader title={title} placeholder={t('search')} onSearch={setSearchText} />}
      query={query}
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(member) => <ColleagueRow member={member} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={getEmptyState()}
      errorTitle={t('loadError')}
    />
  );
}

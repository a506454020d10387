import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFirstMembersPrompt } from '@/components/admin/useFirstMembersPrompt';
import { StateView } from '@/components/StateView';
import { getNoResultsState } from '@/components/noResultsState';
import { QueryList } from '@/layout/QueryList';
import { findDepartmentName, formatDepartmentPath } from '@/lib/directory/directoryIndex';
import { useDirectory } from '@/services/directory';
import { useCurrentOrganization } from '@/stores/session';

import { ChartNodeRow } from './ChartNodeRow';
import { ColleagueRow } from './ColleagueRow';
import { type ChartItem, useChartSections } from './useChartSections';

type Props = { searchText: string };

export const ChartList = memo(function ChartList({ searchText }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const organization = useCurrentOrganization();
  const firstMembersPrompt = useFirstMembersPrompt();
  const query = useDirectory();
  const directory = query.data;
  const { sections, toggleDepartment } = useChartSections(directory, searchText);

  function renderItem(item: ChartItem): ReactNode {
    if (item.type === 'company') return <ChartNodeRow name={organization.name} memberCount={item.memberCount} />;
    if (item.type === 'member') {
      const departmentName = searchText ? findDepartmentName(directory, item.member.id) : undefined;
      return <ColleagueRow member={item.member} departmentName={departmentName} />;
    }
    const { id, name, members, children } = item.department;
    if (item.type === 'departmentMatch') {
      const path = directory ? formatDepartmentPath(directory, id) : name;
      return <ChartNodeRow departmentId={id} name={path} memberCount={members.length} />;
    }
    return (
      <ChartNodeRow
        departmentId={id}
        name={name}
        memberCount={members.length}
        depth={item.depth}
        isExpanded={item.isExpanded}
        onToggle={children.length > 0 ? () => toggleDepartment(id) : undefined}
      />
    );
  }

  return (
    <QueryList
      // Search results start at the top, wherever the tree was scrolled to.
      key={searchText ? 'results' : 'tree'}
      query={query}
      sections={sections}
      getKey={({ key }) => key}
      renderItem={renderItem}
      empty={getNoResultsState(t('chart.noResults'))}
      // The only member of a company is its admin.
      listFooter={!searchText && firstMembersPrompt && <StateView {...firstMembersPrompt} />}
      errorTitle={t('loadError')}
    />
  );
});

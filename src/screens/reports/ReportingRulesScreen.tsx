import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getTreeIndent } from '@/components/organization/treeIndent';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { type DepartmentNode, flattenDepartments } from '@/lib/directory/directoryIndex';
import { formatClockTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { findEffectiveRule, formatWorkingDays } from '@/lib/reports/reportingRule';
import type { ScreenProps } from '@/navigation/types';
import { type DepartmentRules, useDepartmentRules } from '@/services/reports/rules';

type RowProps = DepartmentRules & { department: DepartmentNode; depth: number; onPress: () => void };

function DepartmentRuleRow({ directory, rules, department, depth, onPress }: RowProps): ReactNode {
  const { t } = useTranslation('reports');
  const rule = findEffectiveRule(directory, rules, department.id);
  const isOwnRule = rule?.deptId === department.id;

  function describeRule(): string {
    if (!rule) return t('rule.none');
    if (!isOwnRule) return t('rule.inherited', { name: directory.departmentsById.get(rule.deptId)?.name });
    return joinDetails(formatWorkingDays(rule.workingDays), t('today.due', { time: formatClockTime(rule.dueTime) }));
  }

  return (
    <ListRow
      leading={
        <View style={{ paddingStart: getTreeIndent(depth) }}>
          {isOwnRule ? (
            <IconTile icon={CalendarClock} />
          ) : (
            <IconTile icon={rule ? CornerDownRight : Users} tone="gray" />
          )}
        </View>
      }
      title={department.name}
      subtitle={describeRule()}
      hasChevron
      onPress={onPress}
    />
  );
}

export function ReportingRulesScreen({ navigation }: ScreenProps<'ReportingRules'>): ReactNode {
  const { t } = useTranslation('reports');
  const query = useDepartmentRules();
  const { data } = query;
  const rows = data && flattenDepartments(data.directory.rootDepartments);
  return (
    <ListScaffold
      header={<ScreenHeader title={t('rule.listTitle')} />}
      listHeader={Boolean(rows?.length) && <Banner tone="blue" icon={Info} message={t('rule.intro')} />}
      query={query}
      errorTitle={t('rule.loadError')}
      items={rows}
      getKey={({ department }) => department.id}
      renderItem={(row) =>
        data && (
          <DepartmentRuleRow
            {...data}
            {...row}
            onPress={() => navigation.navigate('ReportingRuleForm', { deptId: row.department.id })}
          />
        )
      }
      empty={{
        icon: Network,
        title: t('rule.emptyTitle'),
        message: t('rule.emptyMessage'),
        action: { label: t('rule.openDepartments'), onPress: () => navigation.navigate('AdminDepartments') },
      }}
    />
  );
}

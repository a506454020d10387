import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { getTreeIndent } from './treeIndent';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = {
  /** Undefined for the company itself. */
  departmentId?: string;
  name: string;
  memberCount: number;
  /** Undefined for a row that has no column for the expand button. */
  depth?: number;
  isExpanded?: boolean;
  onToggle?: () => void;
};

/** The company or one department in the chart. Pressing it lists its members. */
export function ChartNodeRow({ departmentId, name, memberCount, depth, isExpanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const navigation = useNavigation();
  const lineLimit = useLineLimit(2);
  return (
    <View className="flex-row items-center" style={{ paddingStart: getTreeIndent(depth ?? 0) }}>
      {onToggle && (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          iconSize={18}
          color="foreground-muted"
          label={t(isExpanded ? 'chart.collapse' : 'chart.expand', { name })}
          onPress={onToggle}
        />
      )}
      <Pressable
        role="button"
        aria-label={`${name}, ${t('memberCount', { count: memberCount })}`}
        onPress={() => navigation.navigate('DepartmentMembers', { departmentId })}
        className="min-h-[52px] flex-1 flex-row items-center py-2 pe-3.5 active:opacity-60"
      >
        {!onToggle && <View className={depth === undefined ? 'w-3.5' : 'w-11'} />}
        <IconTile icon={departmentId ? Users : Building} tone={departmentId ? 'gray' : 'blue'} size={32} />
        <Text weight="semibold" numberOfLines={lineLimit} className="flex-1 px-2.5">
          {name}
        </Text>
        <Text variant="secondary" color="foreground-muted">
          {t('chart.count', { value: memberCount })}
        </Text>
      </Pressable>
    </View>
  );
}

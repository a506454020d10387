import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Checkbox } from '@/components/Checkbox';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { RowsSkeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { useHardwareBack } from '@/components/useHardwareBack';
import { QueryFallback } from '@/layout/QueryFallback';
import { findDepartmentName, formatDepartmentPath } from '@/lib/directory/directoryIndex';
import { buildPickerRows, type MemberScope, type PickerRow } from '@/lib/directory/pickerRows';
import { joinDetails } from '@/lib/formatText';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { SheetList } from '@/modals/SheetList';
import { SheetRow } from '@/modals/SheetRow';
import { useDirectory } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';

const SEARCH_DELAY_MS = 100;

type Props = MemberScope & {
  isMultiple: boolean;
  selectedIds: readonly string[];
  /** Receives one member, or everyone in a department. */
  onToggle: (memberIds: string[]) => void;
  /** Shown under the search field. */
  children?: ReactNode;
};

type OptionProps = Pick<Props, 'isMultiple' | 'onToggle'> & {
  member: MemberView;
  departmentName?: string;
  isChecked: boolean;
};

const MemberOption = memo(function MemberOption(props: OptionProps): ReactNode {
  const { member, departmentName, isMultiple, isChecked, onToggle } = props;
  return (
    <SheetRow
      role={isMultiple ? 'checkbox' : 'radio'}
      label={member.name}
      description={joinDetails(member.title, departmentName)}
      leading={<Avatar member={member} />}
      isChecked={isChecked}
      onPress={() => onToggle([member.id])}
    />
  );
});

/** The content of the member picker: a search field, and the departments and members that it finds. */
export function MemberBrowser({
  allowedIds,
  excludedIds,
  isMultiple,
  selectedIds,
  onToggle,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const directoryQuery = useDirectory();
  const directory = directoryQuery.data;
  const ownDepartmentId = useCurrentMember().deptId;
  const [searchText, setSearchText] = useState('');
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  // Not `useDeferredValue`: FlashList changes its layouts while rendering, so its render must not be interrupted.
  const query = useDebouncedValue(searchText.trim(), searchText ? SEARCH_DELAY_MS : 0);
  const department = directory?.departmentsById.get(departmentId ?? '');
  const rows = useMemo(
    () =>
      directory ? buildPickerRows(directory, { allowedIds, excludedIds, query, department, ownDepartmentId }) : [],
    [directory, allowedIds, excludedIds, query, department, ownDepartmentId],
  );
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);

  const openParentDepartment = (): void => setDepartmentId(department?.parentId ?? null);
  useHardwareBack(department !== undefined, openParentDepartment);

  // Memoized, so that a keystroke renders only the field.
  const renderRow = useCallback(
    ({ item: row }: { item: PickerRow }) => {
      const isSelected = (memberId: string): boolean => selectedIdSet.has(memberId);
      switch (row.type) {
        case 'header':
          return (
            <View className="-mt-2 px-[18px]">
              <SectionHeader title={t(`members.${row.key}`)} />
            </View>
          );
        case 'member':
          return (
            <MemberOption
              member={row.member}
              departmentName={findDepartmentName(directory, row.member.id)}
              isMultiple={isMultiple}
              isChecked={isSelected(row.member.id)}
              onToggle={onToggle}
            />
          );
        case 'openDepartment':
          if (!isMultiple) return null;
          return (
            <SheetRow
              role="checkbox"
              label={t('members.everyoneIn', { name: row.department.name })}
              description={t('members.count', { count: row.memberIds.length })}
              leading={<IconTile icon={Users} />}
              isChecked={row.memberIds.every(isSelected)}
              onPress={() => onToggle(row.memberIds)}
            />
          );
        case 'department':
          return (
            <View className="pe-[5px] ps-1.5">
              <ListRow
                title={row.department.name}
                subtitle={joinDetails(
                  row.key === ownDepartmentId && t('members.ownDepartment'),
                  t('members.count', { count: row.memberIds.length }),
                )}
                leading={<IconTile icon={Users} tone="gray" />}
                hasChevron
                onPress={() => {
                  setDepartmentId(row.key);
                  setSearchText('');
                }}
                action={
                  isMultiple && (
                    <Checkbox
                      label={t('members.everyoneIn', { name: row.department.name })}
                      isChecked={row.memberIds.every(isSelected)}
                      onChange={() => onToggle(row.memberIds)}
                    />
                  )
                }
              />
            </View>
          );
      }
    },
    [directory, isMultiple, onToggle, ownDepartmentId, selectedIdSet, t],
  );

  return (
    <>
      <SearchField
        placeholder={t('members.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-5 mb-1"
      />
      {children}
      {directory && department && !query && (
        <View className="flex-row items-center pe-5 ps-2">
          <IconButton icon={ChevronLeft} label={t('members.parentDepartment')} onPress={openParentDepartment} />
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="head" className="flex-1">
            {formatDepartmentPath(directory, department.id)}
          </Text>
        </View>
      )}
      <SheetList
        key={departmentId}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <View className="px-5 pt-2">
            <QueryFallback query={directoryQuery} skeleton={<RowsSkeleton leading="avatar" />} />
            {directory && (
              <StateView
                icon={query ? SearchX : Users}
                tone="gray"
                title={query ? t('common:states.noResultsTitle') : t('members.empty')}
                message={query ? t('common:states.noResultsMessage') : t('members.emptyMessage')}
              />
            )}
          </View>
        }
      />
    </>
  );
}

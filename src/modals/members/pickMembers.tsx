import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { MemberChip } from '@/components/members/MemberChip';
import { Text } from '@/components/Text';
import type { MemberScope } from '@/lib/directory/pickerRows';
import { toggleIds } from '@/lib/idLists';
import { Sheet } from '@/modals/Sheet';
import { presentSheet, type SheetControls } from '@/modals/sheetStore';
import { useMembers } from '@/services/directory';
import { showErrorToast } from '@/stores/toast';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { MemberBrowser } from './MemberBrowser';

const MAX_RECIPIENT_COUNT = 500;

export type MembersOptions = MemberScope & {
  title: string;
  selectedIds?: readonly string[];
  /** Defaults to 500. */
  limit?: number;
  /** Defaults to "Done". */
  confirmLabel?: string;
  /** Disables the confirm button while no one is selected. */
  isRequired?: boolean;
  /** Shows the selection in picking order. By default the latest comes first, where it is visible without scrolling. */
  isOrdered?: boolean;
};

type Props = MembersOptions & { controls: SheetControls; onConfirm: (memberIds: string[]) => void };

function MembersSheet({
  controls,
  title,
  selectedIds: initialIds = [],
  limit = MAX_RECIPIENT_COUNT,
  confirmLabel,
  isRequired = false,
  isOrdered = false,
  onConfirm,
  ...scope
}: Props): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const selectedMembers = useMembers(isOrdered ? selectedIds : [...selectedIds].reverse());
  const buttonLabel = confirmLabel ?? t('common:actions.done');

  function toggleMembers(memberIds: string[]): void {
    const nextIds = toggleIds(selectedIds, memberIds);
    if (nextIds.length > limit) showErrorToast(t('members.limit', { count: limit }));
    else setSelectedIds(nextIds);
  }

  return (
    <Sheet
      {...controls}
      size="tall"
      title={title}
      action={
        <Button
          size="small"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          label={selectedIds.length > 0 ? `${buttonLabel} (${selectedIds.length})` : buttonLabel}
          isDisabled={isRequired && selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      }
      // On Android the sheet's drag gesture would take over the horizontal scroll of the chips.
      canDragContent={false}
    >
      <MemberBrowser {...scope} isMultiple selectedIds={selectedIds} onToggle={toggleMembers}>
        <View className="border-b border-border">
          <FlatList
            horizontal
            data={selectedMembers}
            renderItem={({ item }) => <MemberChip member={item} onRemove={() => toggleMembers([item.id])} />}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ minHeight: 48, alignItems: 'center', gap: 8, paddingHorizontal: 20 }}
            ListEmptyComponent={
              <Text variant="secondary" color="foreground-muted">
                {t('members.noneSelected')}
              </Text>
            }
          />
        </View>
      </MemberBrowser>
    </Sheet>
  );
}

/** Resolves with the member ids in the order in which they were chosen, or `undefined` if the sheet is dismissed. */
export function pickMembers(options: MembersOptions): Promise<string[] | undefined> {
  return presentSheet<string[]>((controls, finish) => (
    <MembersSheet {...options} controls={controls} onConfirm={finish} />
  ));
}

/** Resolves with one member id, or `undefined` if the sheet is dismissed. */
export function pickMember({
  title,
  selectedId,
  ...scope
}: MemberScope & { title: string; selectedId?: string | null }): Promise<string | undefined> {
  return presentSheet<string | undefined>((controls, finish) => (
    <Sheet {...controls} size="tall" title={title}>
      <MemberBrowser
        {...scope}
        isMultiple={false}
        selectedIds={selectedId ? [selectedId] : []}
        onToggle={([memberId]) => finish(memberId)}
      />
    </Sheet>
  ));
}

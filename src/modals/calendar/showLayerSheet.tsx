import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { CALENDAR_LAYERS, LAYER_STYLES, SHARED_STYLE } from '@/lib/calendar/layers';
import { formatNames } from '@/lib/directory/formatNames';
import { joinDetails } from '@/lib/formatText';
import { useCalendarSharing, useHiddenLayers, useUpdateCalendarSharing } from '@/services/calendar/layers';
import { useCurrentMember } from '@/stores/session';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { pickMembers } from '../members/pickMembers';
import { Sheet } from '../Sheet';
import { SheetRow } from '../SheetRow';
import { presentSheet, type SheetControls } from '../sheetStore';

type RowProps = { id: string; label: string; color: ColorName; isDisabled?: boolean };

function LayerRow({ id, color, ...rowProps }: RowProps): ReactNode {
  const colors = useColors();
  const { hiddenIds, toggleLayer } = useHiddenLayers();
  return (
    <SheetRow
      role="checkbox"
      leading={<View className="m-[5px] h-3 w-3 rounded-full" style={{ backgroundColor: colors[color] }} />}
      isChecked={!hiddenIds.includes(id)}
      onPress={() => toggleLayer(id)}
      {...rowProps}
    />
  );
}

function LayerSheet(controls: SheetControls): ReactNode {
  const { t } = useTranslation(['calendar', 'common', 'sync']);
  const memberId = useCurrentMember().id;
  const { data: sharing, isFetching } = useCalendarSharing();
  const sharingUpdate = useUpdateCalendarSharing();
  const isPersonalHidden = useHiddenLayers().hiddenIds.includes('personal');

  async function chooseViewers(): Promise<void> {
    const selectedIds = sharing?.viewers.map(({ id }) => id);
    const viewerIds = await pickMembers({ title: t('sharing.pickerTitle'), selectedIds, excludedIds: [memberId] });
    if (viewerIds) sharingUpdate.mutate(viewerIds);
  }

  function describeSharing(): string {
    if (!sharing) return t(isFetching ? 'common:loading' : 'sharing.unavailable');
    if (sharing.viewers.length === 0) return t('sharing.private');
    return t('sharing.viewers', { names: formatNames(sharing.viewers, 2) });
  }

  return (
    <Sheet {...controls} title={t('layerSheet.title')}>
      {CALENDAR_LAYERS.map((layer) => (
        <LayerRow key={layer} id={layer} label={t(`layers.${layer}`)} color={LAYER_STYLES[layer].color} />
      ))}
      {sharing && sharing.owners.length > 0 && (
        <View className="px-[18px]">
          <SectionHeader title={t('layerSheet.sharedWithYou')} />
        </View>
      )}
      {sharing?.owners.map(({ id, name }) => (
        <LayerRow key={id} id={id} label={name} color={SHARED_STYLE.color} isDisabled={isPersonalHidden} />
      ))}
      <Divider className="mx-5 my-2" />
      <SheetRow
        icon={UserPlus}
        label={t('sharing.label')}
        description={joinDetails(describeSharing(), sharing?.isUnsent && t('sync:unsent.badge'))}
        isDisabled={!sharing || sharingUpdate.isPending}
        onPress={chooseViewers}
      />
    </Sheet>
  );
}

export function showLayerSheet(): void {
  void presentSheet((controls) => <LayerSheet {...controls} />);
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { type CalendarView, formatViewTitle } from '@/lib/calendar/views';
import { type CalendarDate, toLocalDate } from '@/lib/calendarDate';
import { showLayerSheet } from '@/modals/calendar/showLayerSheet';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import { useHiddenLayers } from '@/services/calendar/layers';
import { useToday } from '@/services/clock';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

type Props = { view: CalendarView; date: CalendarDate; onSelectDate: (date: CalendarDate) => void };

export function CalendarHeader({ view, date, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { pickDate } = useDateTimePickers();
  const today = useToday();
  const hasHiddenLayers = useHiddenLayers().hiddenIds.length > 0;
  const title = formatViewTitle(view, date);
  const year = toLocalDate(date).getFullYear();

  async function openDatePicker(): Promise<void> {
    const pickedDate = await pickDate({ title: t('goToDate'), value: date });
    if (pickedDate) onSelectDate(pickedDate);
  }

  const actions = (
    <>
      <Button
        variant="text"
        size="small"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        label={t('common:time.today')}
        onPress={() => onSelectDate(today)}
        className="-me-2 -ms-4"
      />
      <IconButton
        icon={Layers}
        label={t('layerSheet.title')}
        color={hasHiddenLayers ? 'link' : undefined}
        onPress={showLayerSheet}
      />
    </>
  );
  return (
    <ScreenHeader actions={actions}>
      <Pressable
        role="button"
        aria-label={`${title}, ${t('goToDate')}`}
        onPress={openDatePicker}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start active:opacity-60"
      >
        <View className="shrink">
          <Text variant="header" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {view !== 'month' && year !== toLocalDate(today).getFullYear() && (
            <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {year}
            </Text>
          )}
        </View>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
    </ScreenHeader>
  );
}

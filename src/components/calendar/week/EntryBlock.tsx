import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeEntry, formatEntryTime } from '@/lib/calendar/calendarText';
import type { CalendarEntry } from '@/lib/calendar/entries';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useCurrentMember } from '@/stores/session';
import { COMPACT_FONT_SCALE, TYPE_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { useOpenEntry } from '../useOpenEntry';

const MAX_WORD_COUNT = 8;
/** The borders and padding above and below the text. */
const VERTICAL_INSET = 6;

type Props = {
  entry: CalendarEntry;
  date: CalendarDate;
  /** `bar` has one line, `narrow` wraps its title, and `wide` also has the time and the location. */
  variant: 'bar' | 'narrow' | 'wide';
  style: ViewStyle & { height: number };
};

export function EntryBlock({ entry, date, variant, style }: Props): ReactNode {
  const { t } = useTranslation('sync');
  const colors = useColors();
  const openEntry = useOpenEntry(entry);
  const time = formatEntryTime(entry, date);
  const isUnsent = entry.kind === 'event' && entry.event.isUnsent;
  const details = joinDetails(describeEntry(entry, useCurrentMember().id), isUnsent && t('unsent.badge'));
  const { tone } = entry.style;
  const isUnanswered = entry.kind === 'event' && entry.event.response === 'pending';
  // One Text per word clips a word that is wider than the column, where a single Text would break it in the middle.
  const titleParts = variant === 'narrow' ? entry.title.split(' ', MAX_WORD_COUNT) : [entry.title];
  const isWide = variant === 'wide';
  const titleVariant = isWide ? 'label' : 'micro';
  // A column of the week cannot grow with the text, so larger text would only show fewer letters.
  const maxFontSizeMultiplier = isWide ? COMPACT_FONT_SCALE : 1;
  const textScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier);
  const { lineHeight } = TYPE_SCALE[titleVariant];
  const lineCount = Math.max(1, Math.floor((style.height - VERTICAL_INSET) / (lineHeight * textScale)));
  const textProps = { color: tone, numberOfLines: 1, maxFontSizeMultiplier };
  return (
    <Pressable
      role="button"
      testID="week-entry"
      aria-label={`${entry.title}, ${formatFullDate(date)}, ${time}, ${details}`}
      disabled={!openEntry}
      onPress={openEntry}
      className="p-px active:opacity-60"
      style={style}
    >
      <View
        className={`flex-1 overflow-hidden rounded-md border ${isUnanswered ? 'border-dashed' : ''} ${isWide ? 'px-2' : 'ps-0.5'} ${variant === 'bar' ? 'justify-center' : 'pt-0.5'}`}
        style={{
          backgroundColor: colors[`${tone}-tint`],
          borderColor: colors[isUnanswered ? tone : (`${tone}-tint` as const)],
        }}
      >
        <View className="overflow-hidden" style={{ maxHeight: lineCount * lineHeight * textScale }}>
          <View className="flex-row flex-wrap items-center gap-x-[3px]">
            {isUnsent && variant !== 'bar' && <Icon icon={CloudUpload} size={12} color={tone} />}
            {titleParts.map((part, index) => (
              <Text
                key={index}
                variant={titleVariant}
                className={`max-w-full ${entry.isInactive ? 'line-through' : ''}`}
                {...textProps}
              >
                {part}
              </Text>
            ))}
          </View>
          {isWide &&
            [time, details].slice(0, lineCount - 1).map((line) => (
              <Text key={line} variant="caption" style={{ lineHeight }} {...textProps}>
                {line}
              </Text>
            ))}
        </View>
      </View>
    </Pressable>
  );
}

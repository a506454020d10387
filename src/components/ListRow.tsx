import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = {
  /** A string, or `Span` runs. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleLines?: number;
  subtitleLines?: number;
  /** An `IconTile` or `Avatar`. */
  leading?: ReactNode;
  /** Small text at the end of the title line, usually a time. With large text it has a line of its own. */
  meta?: string;
  /** A badge or dot at the end of the subtitle line. */
  status?: ReactNode;
  /** A badge, a value or, in a row without `onPress`, a small button. With large text it moves under the subtitle. */
  badge?: ReactNode;
  /** An icon or switch at the end, centered vertically. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls with their own press handlers. They are siblings of the row's button, so screen readers reach them. */
  leadingAction?: ReactNode;
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
};

export function ListRow({
  title,
  subtitle,
  titleLines = 1,
  subtitleLines = 1,
  leading,
  meta,
  status,
  badge,
  trailing,
  hasChevron = false,
  leadingAction,
  action,
  children,
  onPress,
  onLongPress,
  'aria-label': accessibleName,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const titleLineLimit = useLineLimit(titleLines);
  const subtitleLineLimit = useLineLimit(subtitleLines);
  const hasSecondLine = Boolean(subtitle || status);
  const paddingClassName = `${hasSecondLine ? 'py-[11px]' : 'py-2.5'} ${leadingAction ? '' : 'ps-3.5'} ${action ? '' : 'pe-3.5'}`;
  const className = `min-h-[52px] flex-1 flex-row items-center gap-3 ${paddingClassName}`;
  const metaText = meta ? (
    <Text variant="caption" color="foreground-muted" className="pt-[3px]">
      {meta}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" numberOfLines={titleLineLimit} className="flex-1">
            {title}
          </Text>
          {!isLargeText && metaText}
        </View>
        {hasSecondLine && (
          <View className={`min-h-[22px] flex-row items-center gap-x-2 ${isLargeText ? 'flex-wrap' : ''}`}>
            <Text
              variant="secondary"
              color="foreground-muted"
              numberOfLines={subtitleLineLimit}
              className={isLargeText ? 'w-3/4 grow' : 'flex-1'}
            >
              {subtitle}
            </Text>
            {status}
          </View>
        )}
        {isLargeText && metaText}
        {isLargeText && badge ? <View className="items-start pt-1">{badge}</View> : null}
        {children}
      </View>
      {!isLargeText && badge ? <View className="max-w-[45%]">{badge}</View> : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {leadingAction ? <View className="px-1">{leadingAction}</View> : null}
      {onPress || onLongPress ? (
        <Pressable
          role="button"
          aria-label={accessibleName}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
          className={`active:bg-fill ${className}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action ? <View className="flex-row items-center px-1">{action}</View> : null}
    </View>
  );
}

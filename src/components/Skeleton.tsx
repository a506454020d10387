import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS_PERCENT = [46, 60, 38, 54, 42, 64, 50];

type BlockProps = { className: string };

/** One gray shape. `className` gives its size and radius. */
export function SkeletonBlock({ className }: BlockProps): ReactNode {
  return <View className={`bg-fill ${className}`} />;
}

type LineProps = { widthPercent: number };

export function SkeletonLine({ widthPercent }: LineProps): ReactNode {
  return <View className="h-3 rounded-full bg-fill" style={{ width: `${widthPercent}%` }} />;
}

type Props = { children: ReactNode };

/** Pulses the shapes inside it and announces them once as "Loading". */
export function Skeleton({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}

const LEADING_CLASSES = { tile: 'h-10 w-10 rounded-control', avatar: 'h-10 w-10 rounded-full' };

type HeadingProps = LineProps & { leading: keyof typeof LEADING_CLASSES };

function SkeletonHeading({ leading, widthPercent }: HeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className={LEADING_CLASSES[leading]} />
      <View className="flex-1 gap-2">
        <SkeletonLine widthPercent={widthPercent} />
        <SkeletonLine widthPercent={widthPercent + 28} />
      </View>
    </View>
  );
}

type RowsProps = { leading?: HeadingProps['leading']; rowCount?: number };

function SkeletonRows({ leading = 'tile', rowCount }: RowsProps): ReactNode {
  return (
    <RowGroup>
      {TITLE_WIDTHS_PERCENT.slice(0, rowCount).map((widthPercent) => (
        <View key={widthPercent} className="px-3.5 py-3">
          <SkeletonHeading leading={leading} widthPercent={widthPercent} />
        </View>
      ))}
    </RowGroup>
  );
}

export function RowsSkeleton(props: RowsProps): ReactNode {
  return (
    <Skeleton>
      <SkeletonRows {...props} />
    </Skeleton>
  );
}

/** A card with a title and a short text, above a group of rows. */
export function SummarySkeleton({ leading }: Pick<RowsProps, 'leading'>): ReactNode {
  return (
    <Skeleton>
      <Card className="mb-3 gap-3">
        <SkeletonBlock className="h-5 w-3/5 rounded-full" />
        <SkeletonLine widthPercent={92} />
        <SkeletonLine widthPercent={70} />
      </Card>
      <SkeletonRows leading={leading} rowCount={3} />
    </Skeleton>
  );
}

type CardsProps = { cardCount?: number };

/** Cards with an author and a paragraph: a feed, or a detail screen. */
export function CardsSkeleton({ cardCount = 3 }: CardsProps): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3">
        {TITLE_WIDTHS_PERCENT.slice(0, cardCount).map((widthPercent) => (
          <Card key={widthPercent} className="gap-3">
            <SkeletonHeading leading="avatar" widthPercent={widthPercent} />
            <SkeletonLine widthPercent={100} />
            <SkeletonLine widthPercent={92} />
            <SkeletonLine widthPercent={widthPercent} />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

/** A title, a byline and a paragraph, for a reading screen that has no cards. */
export function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-4 pt-1">
        <SkeletonBlock className="h-5 w-3/4 rounded-full" />
        <SkeletonHeading leading="avatar" widthPercent={40} />
        {[96, 88, 92, 54].map((widthPercent) => (
          <SkeletonLine key={widthPercent} widthPercent={widthPercent} />
        ))}
      </View>
    </Skeleton>
  );
}

export function FieldsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-5 pt-1">
        {[22, 34, 26, 30].map((widthPercent) => (
          <View key={widthPercent} className="gap-2.5">
            <SkeletonLine widthPercent={widthPercent} />
            <SkeletonBlock className="h-[50px] rounded-control" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

export function PhotoGridSkeleton(): ReactNode {
  const indexes = [0, 1, 2];
  return (
    <Skeleton>
      <View className="gap-2">
        {indexes.map((rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {indexes.map((columnIndex) => (
              <SkeletonBlock key={columnIndex} className="aspect-square flex-1 rounded-control" />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

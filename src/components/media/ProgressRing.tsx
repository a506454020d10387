import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon } from '../Icon';

const DIAMETER = 32;
const STROKE_WIDTH = 3;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type Props = {
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  cancelLabel: string;
  onCancel: () => void;
};

/** The progress of a transfer, drawn around its cancel button. */
export function ProgressRing({ progress, color, cancelLabel, onCancel }: Props): ReactNode {
  const { t } = useTranslation('media');
  const stroke = useColors()[color];
  const circleProps = {
    cx: DIAMETER / 2,
    cy: DIAMETER / 2,
    r: RADIUS,
    fill: 'none',
    stroke,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <Pressable
      role="button"
      aria-label={t('attachments.withProgress', { label: cancelLabel, percent: Math.round(progress * 100) })}
      onPress={() => onCancel()}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="absolute -rotate-90">
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...circleProps} strokeOpacity={0.3} />
          <Circle {...circleProps} strokeLinecap="round" strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]} />
        </Svg>
      </View>
      <Icon icon={X} size={14} color={color} strokeWidth={2.5} />
    </Pressable>
  );
}

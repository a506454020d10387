import type { ReactNode } from 'react';
import { I18nManager, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';
import type { Tone } from '@/theme/colors';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = I18nManager.isRTL ? -18 : 18;

type Props = {
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, description, icon, tone, value, onChange, isDisabled = false }: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [value],
  );
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      className={`active:bg-fill ${isDisabled ? 'opacity-50' : ''}`}
    >
      <ListRow
        title={label}
        titleLines={2}
        subtitle={description}
        subtitleLines={4}
        leading={icon && <IconTile icon={icon} tone={tone} size={32} />}
        trailing={
          <View className={`w-[46px] rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-foreground-muted/40'}`}>
            <Animated.View style={thumbStyle}>
              <View className="h-[22px] w-[22px] rounded-full bg-white" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}

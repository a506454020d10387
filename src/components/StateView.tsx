import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export type StateViewProps = {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** What happened and what to do next. */
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

/** An empty, error, waiting or permission state, centered in the free space of its parent. */
export function StateView({ icon, tone, title, message, action, secondaryAction }: StateViewProps): ReactNode {
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center self-center px-6 py-10">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="foreground-secondary" className="mt-3 text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-5 gap-3 self-stretch">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

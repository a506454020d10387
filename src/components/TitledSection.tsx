import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionAction } from './SectionHeader';
import { Text } from './Text';

type Props = { title: string; action?: SectionAction; footnote?: string; children: ReactNode };

/** A titled block in a container that already puts 12 points between its blocks. */
export function TitledSection({ title, action, footnote, children }: Props): ReactNode {
  return (
    <View className="-mt-3">
      <SectionHeader title={title} action={action} />
      {children}
      {footnote ? (
        <Text variant="label" weight="regular" color="foreground-muted" className="px-0.5 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

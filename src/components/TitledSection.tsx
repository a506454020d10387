import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Footnote } from './Footnote';
import { SectionHeader, type SectionAction } from './SectionHeader';

type Props = { title: string; action?: SectionAction; footnote?: string; children: ReactNode };

/** A titled block in a container that already puts 12 points between its blocks. */
export function TitledSection({ title, action, footnote, children }: Props): ReactNode {
  return (
    <View className="-mt-3">
      <SectionHeader title={title} action={action} />
      {children}
      {footnote ? <Footnote text={footnote} className="pt-2" /> : null}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarMember } from '@/components/Avatar';
import { Text } from '@/components/Text';

type Props = {
  member: AvatarMember;
  title: string;
  subtitle: string | undefined;
  trailing?: ReactNode;
  comment: string | null;
  isLast: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
};

/** A step or a history entry, connected to the next one by a vertical line. */
export function TimelineRow({ member, title, subtitle, trailing, comment, isLast, children }: Props): ReactNode {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center pt-0.5">
        <Avatar member={member} size={36} />
        {!isLast && <View className="mb-0.5 mt-1 w-0.5 grow rounded-full bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <View
          className={`flex-row flex-wrap content-center items-center justify-between gap-x-2 ${subtitle ? '' : 'min-h-10'}`}
        >
          <Text weight="semibold" className="min-w-0 shrink">
            {title}
          </Text>
          {trailing}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="foreground-muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {comment ? (
          <View className="mt-1.5 rounded-control bg-background px-3 py-2">
            <Text variant="secondary" selectable>
              {comment}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

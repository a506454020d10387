import { type ComponentProps, type ReactNode, useMemo } from 'react';

import { Span, Text } from '@/components/Text';
import { useOpenLink } from '@/components/useOpenLink';
import type { MentionLabel } from '@/lib/mentions/mentionDraft';
import { splitTextSegments } from '@/lib/mentions/splitTextSegments';
import { openMemberCard } from '@/navigation/openItem';
import type { ColorName } from '@/theme/colors';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  text: string;
  mentionLabels?: readonly MentionLabel[];
  /** The color of mentions and links. */
  accentColor?: ColorName;
};

/** Plain text in which a mention opens the member's card and a link opens in its app. */
export function MentionText({ text, mentionLabels, accentColor = 'link', ...textProps }: Props): ReactNode {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitTextSegments(text, mentionLabels ?? []), [text, mentionLabels]);
  return (
    <Text {...textProps}>
      {segments.map((segment, index) => {
        switch (segment.kind) {
          case 'text':
            return segment.text;
          case 'mention':
            return (
              <Span key={index} weight="semibold" color={accentColor} onPress={() => openMemberCard(segment.memberId)}>
                {segment.text}
              </Span>
            );
          case 'link':
            return (
              <Span
                key={index}
                role="link"
                color={accentColor}
                className="underline"
                onPress={() => openLink(segment.url)}
              >
                {segment.text}
              </Span>
            );
        }
      })}
    </Text>
  );
}

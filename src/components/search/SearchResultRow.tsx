import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchResult, TextSegment } from '@/api/generated';
import { NOTIFICATION_KINDS } from '@/components/home/notificationKinds';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { Span, Text } from '@/components/Text';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useLineLimit } from '@/theme/useLineLimit';

function renderSegments(segments: TextSegment[]): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Span key={index} weight="semibold" color="amber" className="bg-amber-tint">
        {text}
      </Span>
    ) : (
      text
    ),
  );
}

type Props = { result: SearchResult; onOpen: (result: SearchResult) => void };

export const SearchResultRow = memo(function SearchResultRow({ result, onOpen }: Props): ReactNode {
  const { t } = useTranslation('search');
  const lineLimit = useLineLimit(1);
  // The title of a chat result is already the name of its room.
  const origin = (result.scope !== 'chat' && result.containerName) || result.author.name;
  return (
    <ListRow
      leading={
        <View className="self-start">
          {result.scope === 'document' ? (
            <FileTypeTile file={{ name: result.title.map(({ text }) => text).join('') }} />
          ) : (
            <IconTile {...NOTIFICATION_KINDS[result.scope]} />
          )}
        </View>
      }
      title={renderSegments(result.title)}
      titleLines={2}
      subtitle={result.snippet.length > 0 && renderSegments(result.snippet)}
      subtitleLines={2}
      onPress={() => onOpen(result)}
    >
      <Text variant="caption" color="foreground-muted" numberOfLines={lineLimit} className="pt-1">
        {joinDetails(t(`scopes.${result.scope}`), origin, formatListTime(result.occurredAt))}
      </Text>
    </ListRow>
  );
});

import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { MentionText } from '@/components/mentions/MentionText';
import { Text } from '@/components/Text';
import { formatCommentStatus } from '@/lib/comments/commentText';
import type { ThreadComment } from '@/services/comments';

type Props = { answer: ThreadComment; isAccepted: boolean; onShowMenu: () => void; children?: ReactNode };

export function AnswerCard({ answer, isAccepted, onShowMenu, children }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const { author } = answer;
  return (
    <View
      testID="answer"
      className={`gap-2 rounded-card border bg-surface p-3.5 ${isAccepted ? 'border-green' : 'border-border'}`}
    >
      {isAccepted && <Badge label={t('answers.accepted')} tone="green" icon={Check} className="self-start" />}
      <View className="flex-row items-center gap-2.5">
        <Avatar member={author} size={32} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
          <Text weight="semibold" className="min-w-0 shrink">
            {author.name}
          </Text>
          <Text variant="caption" color="foreground-muted" className="shrink">
            {formatCommentStatus(answer)}
          </Text>
        </View>
        <IconButton
          icon={Ellipsis}
          iconSize={18}
          color="foreground-muted"
          label={t('answers.menu', { name: author.name })}
          onPress={onShowMenu}
          className="-mx-2.5 -my-1.5"
        />
      </View>
      <MentionText text={answer.text} mentionLabels={answer.mentionLabels} />
      {children}
    </View>
  );
}

import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MessagePreview } from '@/api/generated';
import { describeMessage } from '@/lib/chat/chatText';
import type { ShownMessage } from '@/lib/chat/message';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from '../Icon';
import { AttachmentGrid } from '../media/AttachmentGrid';
import { MentionText } from '../mentions/MentionText';
import { Text } from '../Text';
import { LinkCard } from './LinkCard';
import { VoiceClip } from './VoiceClip';

const BUBBLE_CLASS_NAME = 'max-w-full rounded-[18px]';
const TAIL_RADIUS = 6;

type QuoteProps = { quote: MessagePreview; isOwn: boolean; onPress: () => void; onLongPress: () => void };

function Quote({ quote, isOwn, onPress, onLongPress }: QuoteProps): ReactNode {
  const { t } = useTranslation('chat');
  const text = describeMessage(quote);
  return (
    <Pressable
      role="button"
      aria-label={t('message.showQuoted', { name: quote.sender.name, text })}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`mx-1.5 -mb-0.5 mt-1.5 rounded-[13px] px-2.5 py-1.5 active:opacity-70 ${isOwn ? 'bg-black/20' : 'bg-fill'}`}
    >
      <Text variant="label" color={isOwn ? 'white' : 'link'} numberOfLines={1}>
        {quote.sender.name}
      </Text>
      <Text variant="secondary" color={isOwn ? 'white' : 'foreground-secondary'} numberOfLines={2}>
        {text}
      </Text>
    </Pressable>
  );
}

type Props = {
  message: ShownMessage;
  isOwn: boolean;
  onLongPress: () => void;
  onQuotePress: (messageId: string) => void;
};

/** The attachments, link card and bubble of one message. Its parent aligns them to the sender's side. */
export function MessageBody({ message, isOwn, onLongPress, onQuotePress }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const { text, attachments, link, replyTo } = message;
  // Android draws the class `rounded-es` on the opposite corner.
  const tailStyle = isOwn ? { borderBottomEndRadius: TAIL_RADIUS } : { borderBottomStartRadius: TAIL_RADIUS };

  if (message.state === 'sent' && message.deletedAt) {
    return (
      <View
        className={`flex-row items-center gap-1.5 border border-border px-3.5 py-2 ${BUBBLE_CLASS_NAME}`}
        style={tailStyle}
      >
        <Icon icon={Ban} size={14} />
        <Text variant="secondary" color="foreground-muted" className="shrink">
          {t('message.deleted')}
        </Text>
      </View>
    );
  }

  const clip = message.kind === 'voice' ? attachments[0] : undefined;
  return (
    <>
      {(link || (!clip && attachments.length > 0)) && (
        <View className={`max-w-full gap-1 ${isLargeText ? 'w-full' : 'w-[260px]'}`}>
          <AttachmentGrid attachments={attachments} onLongPress={onLongPress} />
          {link && <LinkCard link={link} onLongPress={onLongPress} />}
        </View>
      )}
      {Boolean(text || clip || replyTo) && (
        // Not one accessible element, so that screen readers reach the quote and the play button inside it.
        <Pressable
          accessible={false}
          focusable={false}
          onLongPress={onLongPress}
          className={`active:opacity-80 ${BUBBLE_CLASS_NAME} ${isOwn ? 'bg-primary' : 'border border-border bg-surface'}`}
          style={tailStyle}
        >
          {replyTo && (
            <Quote quote={replyTo} isOwn={isOwn} onPress={() => onQuotePress(replyTo.id)} onLongPress={onLongPress} />
          )}
          {clip && <VoiceClip clip={clip} isOwn={isOwn} onLongPress={onLongPress} />}
          {text !== '' && (
            <View className="px-3.5 py-2">
              <MentionText
                text={text}
                mentionLabels={message.mentionLabels}
                variant="reading"
                color={isOwn ? 'white' : 'foreground'}
                accentColor={isOwn ? 'white' : 'link'}
                accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
                onAccessibilityAction={onLongPress}
                style={{ lineHeight: 22 }}
              />
              {message.state === 'sent' && message.editedAt !== null && (
                <Text variant="caption" color={isOwn ? 'white' : 'foreground-muted'} className="self-end">
                  {t('message.edited')}
                </Text>
              )}
            </View>
          )}
        </Pressable>
      )}
    </>
  );
}

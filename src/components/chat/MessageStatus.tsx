import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { hasUnsentChange, type ShownMessage } from '@/lib/chat/message';
import { formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ColorName } from '@/theme/colors';

import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import type { MessageActions } from './useMessageActions';

type LabelProps = { label: string; icon?: IconComponent; color?: ColorName; iconColor?: ColorName };

function StatusLabel({ label, icon, color = 'foreground-muted', iconColor = color }: LabelProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      {icon && <Icon icon={icon} size={14} color={iconColor} />}
      <Text variant="caption" weight={icon ? 'regular' : 'semibold'} color={color}>
        {label}
      </Text>
    </View>
  );
}

/** The negative margin lets the 44-point touch target take the height of one caption. */
function StatusButton({ onPress, ...labelProps }: LabelProps & { onPress: () => void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="-my-3.5 min-w-11 items-center py-3.5 active:opacity-60">
      <StatusLabel {...labelProps} />
    </Pressable>
  );
}

type Props = { message: ShownMessage; readCount: number; isDirect: boolean; actions: MessageActions };

/** The delivery state under one's own message. */
export function MessageStatus({ message, readCount, isDirect, actions }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common', 'uploads']);
  const time = formatTime(message.createdAt);

  if (hasUnsentChange(message)) return <StatusLabel icon={Clock} label={t('uploads:title')} />;
  if (message.state === 'sending') return <StatusLabel icon={Clock} label={t('message.sending')} />;
  if (message.state === 'failed') {
    return (
      <View aria-live="polite" className="items-end gap-1">
        {message.refusal !== undefined && (
          <Text variant="caption" color="red">
            {message.refusal}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 pb-2">
          <StatusLabel icon={CircleAlert} color="red" label={t('common:status.failed')} />
          <StatusButton
            color="link"
            label={t('common:actions.retry')}
            onPress={() => actions.retryMessage(message.id)}
          />
          <StatusButton label={t('common:actions.delete')} onPress={() => actions.confirmDeletion(message)} />
        </View>
      </View>
    );
  }
  if (message.state !== 'sent' || readCount === 0) {
    return <StatusLabel icon={Check} label={joinDetails(t('common:status.sent'), time)} />;
  }
  if (isDirect) return <StatusLabel icon={CheckCheck} iconColor="link" label={joinDetails(t('message.read'), time)} />;
  return (
    <StatusButton
      icon={CheckCheck}
      iconColor="link"
      label={joinDetails(t('message.readBy', { readCount }), time)}
      onPress={() => actions.showReaders(message)}
    />
  );
}

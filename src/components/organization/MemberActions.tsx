import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MemberView } from '@/api/generated/types.gen';
import { useOpenDirectRoom } from '@/components/chat/useOpenDirectRoom';
import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { usePhoneLink } from './usePhoneLink';

type TileProps = { icon: IconComponent; label: string; isDisabled?: boolean; onPress: () => void };

function ActionTile({ icon, label, isDisabled = false, onPress }: TileProps): ReactNode {
  const stateClassName = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-1 rounded-card border border-border bg-surface py-3 active:bg-fill ${stateClassName}`}
    >
      <Icon icon={icon} size={22} color="link" />
      <Text variant="caption" weight="semibold" color="link" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

type Props = { member: MemberView };

export function MemberActions({ member }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const navigation = useNavigation();
  const callMember = usePhoneLink('tel');
  const textMember = usePhoneLink('sms');
  const { openDirectRoom, isOpening } = useOpenDirectRoom();
  const hasPhone = member.phones.length > 0;
  return (
    <View className="flex-row gap-2">
      <ActionTile icon={Phone} label={t('tel.action')} isDisabled={!hasPhone} onPress={() => callMember(member)} />
      <ActionTile
        icon={MessageSquareText}
        label={t('sms.action')}
        isDisabled={!hasPhone}
        onPress={() => textMember(member)}
      />
      <ActionTile
        icon={MessageCircle}
        label={t('card.chat')}
        isDisabled={isOpening}
        onPress={() => openDirectRoom(member.id)}
      />
      <ActionTile
        icon={Mail}
        label={t('card.mail')}
        onPress={() => navigation.navigate('MailCompose', { to: member.mailAddress })}
      />
    </View>
  );
}

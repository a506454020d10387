import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import { joinDetails } from '@/lib/formatText';
import { useDirectory } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

/** A picture of the card in caller_id_overlay.xml over a call screen, with the member's own details. */
export function PopupPreview(): ReactNode {
  const { t } = useTranslation('callerId');
  const member = useCurrentMember();
  const details = joinDetails(findDepartmentName(useDirectory().data, member.id), member.title);
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.description', { content: joinDetails(member.name, details) })}
      className="gap-3.5 rounded-card border border-border bg-black/90 p-3.5"
    >
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="label" color="white" className="text-center opacity-80">
        {t('preview.title')}
      </Text>
      <View className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-3.5">
        <Logo size={44} />
        <View className="flex-1">
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption" color="foreground-muted">
            {t('popup.heading')}
          </Text>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="title" numberOfLines={2}>
            {member.name}
          </Text>
          {details ? (
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="secondary"
              color="foreground-secondary"
              numberOfLines={2}
            >
              {details}
            </Text>
          ) : null}
        </View>
        <View className="self-start">
          <Icon icon={X} />
        </View>
      </View>
      <View className="flex-row justify-around">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-alert">
          <Icon icon={PhoneOff} size={18} color="white" />
        </View>
        <View className="h-10 w-10 items-center justify-center rounded-full bg-layer-project">
          <Icon icon={Phone} size={18} color="white" />
        </View>
      </View>
    </View>
  );
}

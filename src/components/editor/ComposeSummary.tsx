import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

type Props = { summary: string; attachmentCount: number; onPress: () => void };

/** Replaces the fields of a compose screen while the body has the keyboard. */
export function ComposeSummary({ summary, attachmentCount, onPress }: Props): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <Pressable
      role="button"
      aria-label={`${t('compose.showFields')}, ${summary}`}
      onPress={() => onPress()}
      className="mb-1.5 min-h-11 justify-center px-4 active:opacity-70"
    >
      <View className="min-h-[38px] flex-row items-center gap-2 rounded-control bg-fill px-3">
        <Text variant="secondary" color="foreground-secondary" numberOfLines={1} className="flex-1">
          {summary || t('compose.showFields')}
        </Text>
        {attachmentCount > 0 && (
          <>
            <Icon icon={Paperclip} size={15} color="foreground-secondary" />
            <Text variant="secondary" color="foreground-secondary">
              {attachmentCount}
            </Text>
          </>
        )}
        <Icon icon={ChevronDown} size={18} />
      </View>
    </Pressable>
  );
}

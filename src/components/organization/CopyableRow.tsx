import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCopyText } from '@/components/useCopyText';

type Props = { label: string; value: string };

/** A labeled value with a button that copies it. */
export function CopyableRow({ label, value }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const copyText = useCopyText();
  return (
    <View className="flex-row items-center pe-1 ps-3.5">
      <View className="flex-1 gap-0.5 py-2.5">
        <Text variant="caption" color="foreground-muted">
          {label}
        </Text>
        <Text>{value}</Text>
      </View>
      <IconButton
        icon={Copy}
        iconSize={18}
        color="foreground-muted"
        label={t('card.copy', { label })}
        onPress={() => copyText(value)}
      />
    </View>
  );
}

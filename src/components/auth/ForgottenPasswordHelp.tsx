import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Sheet } from '@/modals/Sheet';

export function ForgottenPasswordHelp(): ReactNode {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button
        label={t('help.action')}
        variant="text"
        size="small"
        onPress={() => setIsOpen(true)}
        className="-mt-3 self-center"
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} aria-label={t('help.title')}>
        <View className="gap-3 px-5 pt-2">
          <IconTile icon={KeyRound} size={48} />
          <Text role="heading" variant="title">
            {t('help.title')}
          </Text>
          <Text color="foreground-secondary">{t('help.message')}</Text>
          <Text variant="secondary" color="foreground-muted">
            {t('help.onlyAdmin')}
          </Text>
          <Button label={t('help.close')} onPress={closeSheet} className="mt-2" />
        </View>
      </Sheet>
    </>
  );
}

import { find as findLinks } from 'linkifyjs';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';

type Props = {
  initialUrl: string | undefined;
  /** An empty `url` removes the link. */
  onApply: (url: string) => void;
  onCancel: () => void;
};

/** Replaces the toolbar while a link's address is typed. */
export function LinkBar({ initialUrl, onApply, onCancel }: Props): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const [address, setAddress] = useState(initialUrl ?? '');
  const url = findLinks(address, { defaultProtocol: 'https' })[0]?.href;

  function applyUrl(): void {
    if (url) onApply(url);
  }

  return (
    <View className="flex-row items-center px-1">
      <IconButton icon={X} label={t('common:actions.cancel')} color="foreground-secondary" onPress={onCancel} />
      <Input
        autoFocus
        aria-label={t('link.address')}
        placeholder={t('link.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={applyUrl}
        style={{ flex: 1, minHeight: 48 }}
      />
      {initialUrl ? (
        <IconButton icon={Unlink} label={t('link.remove')} color="red" onPress={() => onApply('')} />
      ) : null}
      <IconButton icon={Check} label={t('link.apply')} color="link" isDisabled={!url} onPress={applyUrl} />
    </View>
  );
}

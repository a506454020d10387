import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';

import { Sheet } from './Sheet';
import { presentSheet } from './sheetStore';

type Options = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; isDestructive?: boolean };

/** Asks a yes-or-no question. Dismissing the sheet counts as no. */
export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Options): Promise<boolean> {
  const isConfirmed = await presentSheet<boolean>((controls, finish) => (
    <Sheet {...controls} aria-label={title}>
      <View className="gap-2 px-5 pt-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="foreground-secondary">{message}</Text> : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => finish(true)}
          className="mt-3"
        />
        <Button label={cancelLabel ?? i18n.t('actions.cancel')} variant="secondary" onPress={controls.onClose} />
      </View>
    </Sheet>
  ));
  return isConfirmed ?? false;
}

/** Asks whether to discard input that has not been saved. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('discard.keepEditing'),
    isDestructive: true,
  });
}

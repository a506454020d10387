import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_CAPTION_LENGTH, rotateItemClockwise, type CaptureItem } from '@/lib/media/captureItem';
import type { CaptureSession } from '@/services/capture/captureSession';

import { Button } from '../Button';
import { CheckMark } from '../Checkbox';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { WrappingInput } from '../WrappingInput';
import { CaptureTray } from './CaptureTray';

type Props = {
  session: CaptureSession;
  item: CaptureItem;
  onSelect: (index: number) => void;
  onMarkUp: () => void;
  onAttach: () => void;
};

export function ReviewFooter({ session, item, onSelect, onMarkUp, onAttach }: Props): ReactNode {
  const { t } = useTranslation('media');
  const { items, status, isOriginalQuality } = useStore(session.store);
  const isBusy = status !== 'editing';

  function getConfirmLabel(): string {
    const ownerType = session.request.owner.type;
    if (ownerType === 'member') return t('review.usePhoto');
    return t(ownerType === 'folder' ? 'review.upload' : 'review.attach', { count: items.length });
  }

  return (
    <View className="gap-2.5 pb-4 pt-3.5">
      <View className="min-h-11 flex-row items-end justify-end gap-2 px-4">
        {session.request.hasCaptions && (
          <WrappingInput
            key={item.id}
            aria-label={t('attachments.caption')}
            placeholder={t('attachments.addCaption')}
            variant="row"
            value={item.caption}
            onChangeText={(caption) => session.updateItem({ ...item, caption })}
            maxLength={MAX_CAPTION_LENGTH}
            readOnly={isBusy}
            returnKeyType="done"
            className="max-h-32 flex-1 rounded-[22px] bg-fill"
            style={{ paddingHorizontal: 16, paddingTop: 11, paddingBottom: 12 }}
          />
        )}
        {item.kind === 'image' && (
          <>
            <IconButton
              icon={PencilLine}
              iconSize={20}
              variant="filled"
              label={t('markup.title')}
              isDisabled={isBusy}
              onPress={onMarkUp}
            />
            <IconButton
              icon={RotateCw}
              iconSize={20}
              variant="filled"
              label={t('review.rotate')}
              isDisabled={isBusy}
              onPress={() => session.updateItem(rotateItemClockwise(item))}
            />
          </>
        )}
      </View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <CaptureTray items={items} selectedIndex={items.indexOf(item)} onSelect={onSelect} />
        </View>
        {items.some(({ kind }) => kind === 'image') && (
          <Pressable
            role="checkbox"
            aria-label={t('review.originalQuality')}
            aria-checked={isOriginalQuality}
            disabled={isBusy}
            onPress={() => session.setOriginalQuality(!isOriginalQuality)}
            className="min-h-11 flex-row items-center gap-2 pe-4 ps-3 active:opacity-70"
          >
            <CheckMark isChecked={isOriginalQuality} />
            <Text variant="secondary" weight="medium" color="foreground-secondary">
              {t('review.original')}
            </Text>
          </Pressable>
        )}
      </View>
      <Button
        label={getConfirmLabel()}
        isLoading={isBusy}
        onPress={() => {
          Keyboard.dismiss();
          onAttach();
        }}
        className="mx-4"
      />
    </View>
  );
}

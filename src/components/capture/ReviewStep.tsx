import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { getRotatedSize, type CaptureItem } from '@/lib/media/captureItem';
import { confirmAction } from '@/modals/confirmAction';
import type { CaptureSession } from '@/services/capture/captureSession';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { IconButton } from '../IconButton';
import { DarkScreen } from '../media/DarkScreen';
import { MediaPager } from '../media/MediaPager';
import { togglePlayback, VideoControls } from '../media/VideoControls';
import { Text } from '../Text';
import { useHardwareBack } from '../useHardwareBack';
import { EditedPicture } from './EditedPicture';
import { MarkupEditor } from './MarkupEditor';
import { ReviewFooter } from './ReviewFooter';
import { useMarkupFlattener } from './useMarkupFlattener';

type Props = { session: CaptureSession; initialIndex: number; onBack: () => void };

export function ReviewStep({ session, initialIndex, onBack }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const isFocused = useIsFocused();
  const { items, status } = useStore(session.store);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isMarkingUp, setIsMarkingUp] = useState(false);
  const { flattenMarkup, snapshotView } = useMarkupFlattener();
  const index = Math.min(selectedIndex, items.length - 1);
  const item = items[index];
  const isEditable = status === 'editing';
  // Attaching moves the file, so the player releases it first.
  const videoUri = isFocused && isEditable && item?.kind === 'video' ? item.uri : null;
  const player = useVideoPlayer(videoUri);

  useHardwareBack(isFocused && isEditable, () => (isMarkingUp ? setIsMarkingUp(false) : onBack()));

  async function deleteItem({ id, kind }: CaptureItem): Promise<void> {
    const title = t(kind === 'image' ? 'review.deletePhotoTitle' : 'review.deleteVideoTitle');
    if (await confirmAction({ title, confirmLabel: t('common:actions.remove'), isDestructive: true }))
      session.removeItem(id);
  }

  function handleTap(): void {
    Keyboard.dismiss();
    if (videoUri) togglePlayback(player);
  }

  if (!item) return null;
  if (isMarkingUp) {
    return (
      <DarkScreen>
        <MarkupEditor
          item={item}
          onChange={(strokes) => session.updateItem({ ...item, strokes })}
          onDone={() => setIsMarkingUp(false)}
        />
      </DarkScreen>
    );
  }
  return (
    <View className="flex-1 overflow-hidden">
      {snapshotView}
      <DarkScreen>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-row items-center justify-between px-4 py-2.5">
            <IconButton
              icon={ArrowLeft}
              variant="filled"
              label={t('common:actions.back')}
              isDisabled={!isEditable}
              onPress={onBack}
            />
            <Text role="heading" weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('position', { position: index + 1, count: items.length })}
            </Text>
            <IconButton
              icon={Trash}
              variant="filled"
              label={t('common:actions.delete')}
              isDisabled={!isEditable}
              onPress={() => deleteItem(item)}
            />
          </View>
          <View className="flex-1">
            <MediaPager
              items={items}
              index={index}
              onIndexChange={setSelectedIndex}
              getSize={getRotatedSize}
              renderPicture={(pageItem, size) => <EditedPicture item={pageItem} size={size} />}
              player={videoUri ? player : null}
              pageClassName="rounded-sheet bg-background"
              onTap={handleTap}
            />
            {videoUri && (
              <View className="absolute bottom-3 w-full px-4">
                <VideoControls key={videoUri} player={player} durationSec={item.durationSec} />
              </View>
            )}
          </View>
          <ReviewFooter
            session={session}
            item={item}
            onSelect={setSelectedIndex}
            onMarkUp={() => setIsMarkingUp(true)}
            onAttach={() => session.attachItems(flattenMarkup)}
          />
        </KeyboardAvoidingView>
      </DarkScreen>
    </View>
  );
}

import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CameraGate } from '@/components/capture/CameraGate';
import { CameraStep } from '@/components/capture/CameraStep';
import { ReviewStep } from '@/components/capture/ReviewStep';
import { DarkScreen } from '@/components/media/DarkScreen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { playHaptic } from '@/lib/haptics';
import { confirmCaptureDiscard } from '@/modals/confirmCaptureDiscard';
import type { ScreenProps } from '@/navigation/types';
import { getCaptureSession } from '@/services/capture/captureSession';

/** The camera and the review are steps of one route, so that one guard covers every way of leaving them. */
export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation('media');
  const isFocused = useIsFocused();
  const [session] = useState(() => getCaptureSession(route.params.sessionId));
  const [source, setSource] = useState(route.params.source);
  const [reviewIndex, setReviewIndex] = useState<number | null>(null);
  const itemCount = useStore(session.store, ({ items }) => items.length);
  const status = useStore(session.store, (state) => state.status);
  const isFinished = status === 'attached' || (source !== 'camera' && status === 'editing' && itemCount === 0);
  if (itemCount === 0 && reviewIndex !== null) setReviewIndex(null);

  useEffect(() => session.closeSession, [session]);

  usePreventRemove(itemCount > 0 && !isFinished, async ({ data }) => {
    if (status === 'attaching') return;
    const isConfirmed = await confirmCaptureDiscard(itemCount, source);
    if (isConfirmed) session.discardItems();
    if (isConfirmed || source === 'recovered') navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isFinished || !isFocused) return;
    if (status === 'attached') playHaptic('success');
    navigation.goBack();
  }, [isFinished, isFocused, navigation, status]);

  async function switchToLibrary(): Promise<void> {
    if ((await session.importFromLibrary()) > 0) setSource('library');
  }

  if (source === 'library' && (status === 'importing' || itemCount === 0)) {
    return (
      <DarkScreen>
        <View className="flex-1 items-center justify-center gap-4 px-6">
          <Spinner size="large" color="white" />
          <Text color="foreground-secondary" className="text-center">
            {t('review.preparing')}
          </Text>
        </View>
      </DarkScreen>
    );
  }
  if (source !== 'camera') return <ReviewStep session={session} initialIndex={0} onBack={navigation.goBack} />;
  if (reviewIndex !== null) {
    return <ReviewStep session={session} initialIndex={reviewIndex} onBack={() => setReviewIndex(null)} />;
  }
  const libraryAction = {
    label: t('camera.chooseFromLibrary'),
    isLoading: status === 'importing',
    onPress: switchToLibrary,
  };
  return (
    <CameraGate alternative={libraryAction}>
      <CameraStep session={session} libraryAction={libraryAction} onReview={setReviewIndex} />
    </CameraGate>
  );
}

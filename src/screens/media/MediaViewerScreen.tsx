import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { AttachmentImage } from '@/components/media/AttachmentImage';
import { DarkScreen } from '@/components/media/DarkScreen';
import { MediaPager } from '@/components/media/MediaPager';
import { ProgressRing } from '@/components/media/ProgressRing';
import { VideoControls } from '@/components/media/VideoControls';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/formatDate';
import { getMediaSize } from '@/lib/media/captureItem';
import type { ScreenProps } from '@/navigation/types';
import { usePlatform } from '@/platform/PlatformContext';
import { useDownload } from '@/services/downloads';
import { useMediaSource } from '@/services/mediaSource';
import { useIsOnline } from '@/services/network';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

function DownloadActions({ attachment }: { attachment: AttachmentView }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { progress, saveFile, shareFile, cancel } = useDownload();
  if (progress !== null) {
    const cancelLabel = t('attachments.cancelDownloadOf', { name: attachment.name });
    return <ProgressRing progress={progress} color="white" cancelLabel={cancelLabel} onCancel={cancel} />;
  }
  return (
    <View className="flex-row">
      <IconButton icon={Download} label={t('viewer.save')} onPress={() => saveFile(attachment)} />
      <IconButton icon={Share} label={t('common:actions.share')} onPress={() => shareFile(attachment)} />
    </View>
  );
}

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { attachments, initialFileId } = route.params;
  const { t } = useTranslation(['media', 'common']);
  const { crashReporter } = usePlatform();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      attachments.findIndex(({ id }) => id === initialFileId),
    ),
  );
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const attachment = attachments[index];
  const playback = useMediaSource(isFocused && attachment?.kind === 'video' ? attachment : null);
  const player = useVideoPlayer(playback.source);
  if (!attachment) return null;
  const { kind, name, caption, capturedAt, durationSec } = attachment;

  function retryPlayback(): void {
    if (!playback.source) return playback.retry();
    // On iOS, expo-video also caches the body of an error response as video data.
    player.replaceAsync({ ...playback.source, useCaching: false }).catch(crashReporter.recordError);
  }

  function renderVideoControls(): ReactNode {
    const errorView = (
      <Banner
        message={t(isOnline ? 'player.failed' : 'player.offline')}
        action={{ label: t('common:actions.retry'), onPress: retryPlayback }}
      />
    );
    if (playback.hasFailed) return errorView;
    if (!playback.source) {
      return (
        <View className="min-h-11 justify-center gap-2">
          <Text variant="caption" color="foreground-secondary">
            {t('player.loading')}
          </Text>
          <ProgressBar progress={playback.downloadProgress} label={t('player.loading')} />
        </View>
      );
    }
    return (
      <VideoControls
        key={playback.source.uri}
        player={player}
        durationSec={durationSec}
        playsAutomatically
        errorView={errorView}
      />
    );
  }

  // Hidden and not unmounted, so that a download continues and a video does not start again.
  const barStyle = { display: areControlsVisible ? 'flex' : 'none' } as const;
  return (
    <DarkScreen>
      <View className="flex-1">
        <MediaPager
          items={attachments}
          index={index}
          onIndexChange={setIndex}
          getSize={getMediaSize}
          renderPicture={(item) => <AttachmentImage attachment={item} isLarge />}
          player={playback.source && player}
          onTap={() => setAreControlsVisible(!areControlsVisible)}
          onSwipeDown={navigation.goBack}
        />
        <View
          className="absolute top-0 min-h-14 w-full flex-row items-center gap-1 bg-black/60 px-1.5"
          style={barStyle}
        >
          <IconButton icon={X} label={t('common:actions.close')} onPress={navigation.goBack} />
          <View className="flex-1">
            <Text role="heading" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {attachments.length > 1
                ? t('position', { position: index + 1, count: attachments.length })
                : t(kind === 'video' ? 'kinds.video' : 'kinds.photo')}
            </Text>
            <Text
              variant="caption"
              color="foreground-secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {capturedAt ? t('viewer.capturedAt', { time: formatDateTime(capturedAt) }) : name}
            </Text>
          </View>
          <DownloadActions attachment={attachment} />
        </View>
        {caption || kind === 'video' ? (
          <View className="absolute bottom-0 w-full gap-3 bg-black/60 p-4" style={barStyle}>
            {caption ? (
              <ScrollView className="max-h-44 grow-0">
                <Text variant="reading">{caption}</Text>
              </ScrollView>
            ) : null}
            {kind === 'video' && renderVideoControls()}
          </View>
        ) : null}
      </View>
    </DarkScreen>
  );
}

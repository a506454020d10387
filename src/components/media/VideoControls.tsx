import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { formatDuration } from '@/lib/formatNumber';

import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { SeekBar } from './SeekBar';

const POSITION_POLL_INTERVAL_MS = 100;
const END_TOLERANCE_SEC = 0.1;
const TIME_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

function seekPlayer(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

export function togglePlayback(player: VideoPlayer): void {
  if (player.playing) return player.pause();
  if (player.currentTime >= player.duration - END_TOLERANCE_SEC) seekPlayer(player, 0);
  player.play();
}

type Props = {
  player: VideoPlayer;
  durationSec: number | null | undefined;
  playsAutomatically?: boolean;
  /** Shown in place of the controls when the video cannot be loaded or decoded. */
  errorView?: ReactNode;
};

/** Needs a `key` that changes with `player`, because its state comes from that player's events. */
export function VideoControls({ player, durationSec, playsAutomatically = false, errorView }: Props): ReactNode {
  const { t } = useTranslation('media');
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [positionSec, setPositionSec] = useState(0);
  const isAutoPlayPending = useRef(playsAutomatically);
  const totalSec = durationSec ?? (player.duration || 0);

  useEffect(() => {
    if (status !== 'readyToPlay' || !isAutoPlayPending.current) return;
    isAutoPlayPending.current = false;
    player.play();
  }, [player, status]);

  useEffect(() => {
    const timer = setInterval(() => setPositionSec(player.currentTime), POSITION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player]);

  function seekTo(targetSec: number): void {
    seekPlayer(player, targetSec);
    setPositionSec(targetSec);
  }

  if (status === 'error') return errorView ?? <Banner message={t('player.noPreview')} />;
  return (
    <View className="flex-row items-center gap-3 rounded-full bg-surface/90 pe-4 ps-1">
      <View className="-me-2 h-11 w-11 items-center justify-center">
        {status === 'loading' ? (
          <Spinner color="white" />
        ) : (
          <IconButton
            icon={isPlaying ? Pause : Play}
            iconSize={20}
            label={t(isPlaying ? 'player.pause' : 'player.play')}
            onPress={() => togglePlayback(player)}
          />
        )}
      </View>
      <Text variant="caption" weight="medium" style={TIME_STYLE}>
        {formatDuration(positionSec)}
      </Text>
      <SeekBar positionSec={positionSec} durationSec={totalSec} onSeek={seekTo} />
      <Text variant="caption" weight="medium" color="foreground-secondary" style={TIME_STYLE}>
        {formatDuration(totalSec)}
      </Text>
    </View>
  );
}

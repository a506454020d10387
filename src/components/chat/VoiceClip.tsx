import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { formatDuration } from '@/lib/formatNumber';
import { clampFraction } from '@/lib/media/geometry';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { useVoicePlayback } from './VoicePlayback';
import { Waveform } from './Waveform';

const BAR_COUNT = 24;
const WAVEFORM_WIDTH = 118;

/** A file that is still uploading has no `waveform`, and gets flat bars. */
function sampleLevels(waveform: number[] | null): number[] {
  return Array.from(
    { length: BAR_COUNT },
    (_, index) => waveform?.[Math.floor((index * waveform.length) / BAR_COUNT)] ?? 0,
  );
}

type Props = { clip: AttachmentView; isOwn: boolean; onLongPress: () => void };

export function VoiceClip({ clip, isOwn, onLongPress }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const playback = useVoicePlayback();
  const pressedFractionRef = useRef(0);
  const durationSec = clip.durationSec ?? 0;
  const isActive = playback.fileId === clip.id;
  const isPlaying = isActive && playback.isPlaying;
  const iconColor = isOwn ? 'primary' : 'white';

  return (
    <View className="flex-row items-center gap-1 py-[3px] pe-3 ps-1.5">
      <Pressable
        role="button"
        aria-label={isPlaying ? t('voice.pause') : t('voice.play', { duration: formatDuration(durationSec) })}
        onPress={() => playback.togglePlayback(clip)}
        onLongPress={onLongPress}
        className="h-11 w-11 items-center justify-center active:opacity-70"
      >
        <View className={`h-8 w-8 items-center justify-center rounded-full ${isOwn ? 'bg-white' : 'bg-primary'}`}>
          {isActive && playback.isLoading ? (
            <Spinner color={iconColor} />
          ) : (
            <Icon icon={isPlaying ? Pause : Play} size={15} color={iconColor} />
          )}
        </View>
      </Pressable>
      <Pressable
        aria-hidden
        focusable={false}
        onPressIn={({ nativeEvent }) =>
          (pressedFractionRef.current = clampFraction(nativeEvent.locationX / WAVEFORM_WIDTH))
        }
        onPress={() =>
          isActive ? playback.seekTo(pressedFractionRef.current * durationSec) : playback.togglePlayback(clip)
        }
        onLongPress={onLongPress}
        className="h-11 justify-center"
        style={{ width: WAVEFORM_WIDTH }}
      >
        <Waveform
          levels={sampleLevels(clip.waveform)}
          progress={isActive ? playback.positionSec / durationSec : 0}
          variant={isOwn ? 'onPrimary' : 'plain'}
        />
      </Pressable>
      <Text
        variant="caption"
        color={isOwn ? 'white' : 'foreground-muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="ms-1"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatDuration(isActive ? playback.positionSec : durationSec)}
      </Text>
    </View>
  );
}

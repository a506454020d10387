import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_VOICE_DURATION_MS } from '@/lib/chat/voiceRecorder';
import { formatDuration } from '@/lib/formatNumber';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Span, Text } from '../Text';
import type { VoiceRecording } from './useVoiceRecording';
import { Waveform } from './Waveform';

type Props = {
  recording: VoiceRecording;
  /** How far the held finger has moved toward Cancel, from 0 to 1. Null while the button is not held. */
  slideProgress: number | null;
};

function SlideHint({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation('chat');
  const isCancelling = progress === 1;
  const color = isCancelling ? 'red' : 'foreground-muted';
  return (
    <View className="shrink flex-row items-center gap-1" style={{ marginEnd: progress * 24 }}>
      <Icon icon={isCancelling ? Trash : ChevronLeft} size={16} color={color} />
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink"
      >
        {t(isCancelling ? 'voice.releaseToCancel' : 'voice.slideToCancel')}
      </Text>
    </View>
  );
}

/** Covers the composer's input during a recording. The input stays mounted, so the keyboard does not move. */
export function RecordingBar({ recording, slideProgress }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const { phase, durationMs, levels } = recording;

  function renderHint(): ReactNode {
    if (durationMs >= MAX_VOICE_DURATION_MS && slideProgress !== 1) {
      return (
        <Text
          variant="caption"
          color="amber"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
          aria-live="polite"
        >
          {t('voice.limitReached')}
        </Text>
      );
    }
    return slideProgress === null ? <Waveform levels={levels} progress={1} /> : <SlideHint progress={slideProgress} />;
  }

  return (
    <View className="absolute inset-0 flex-row items-center gap-2 bg-surface pe-16 ps-5">
      {slideProgress === null && (
        <IconButton
          icon={Trash}
          color="red"
          label={t('voice.discard')}
          onPress={recording.discardRecording}
          className="-ms-3.5"
        />
      )}
      <View className={`h-2.5 w-2.5 rounded-full ${phase === 'recording' ? 'bg-alert' : 'bg-foreground-muted'}`} />
      <Text
        role="timer"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatDuration(Math.floor(durationMs / 1000))}
        <Span weight="regular" color="foreground-muted">{` / ${formatDuration(MAX_VOICE_DURATION_MS / 1000)}`}</Span>
      </Text>
      <View className="flex-1 flex-row justify-end overflow-hidden">{renderHint()}</View>
    </View>
  );
}

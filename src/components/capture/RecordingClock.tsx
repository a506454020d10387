import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/lib/formatNumber';
import { MAX_RECORDING_DURATION_SEC } from '@/lib/media/recordingLimits';

import { Span, Text } from '../Text';

const TICK_INTERVAL_MS = 250;
const WARNING_THRESHOLD_SEC = 15;

type Props = { isRunning: boolean };

/** The elapsed and remaining time of a recording that started when this component mounted. */
export function RecordingClock({ isRunning }: Props): ReactNode {
  const { t } = useTranslation('media');
  const [elapsedSec, setElapsedSec] = useState(0);
  const remainingSec = Math.max(0, MAX_RECORDING_DURATION_SEC - elapsedSec);

  useEffect(() => {
    if (!isRunning) return;
    const startedAt = Date.now();
    const timer = setInterval(() => setElapsedSec(Math.floor((Date.now() - startedAt) / 1000)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return (
    <View
      accessible
      role="timer"
      className="flex-row items-center gap-2 self-center rounded-full bg-black/70 px-3.5 py-1.5"
    >
      <View className="h-2.5 w-2.5 rounded-full bg-alert" />
      <Text weight="semibold" style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(elapsedSec)}
        <Span weight="regular" color={remainingSec <= WARNING_THRESHOLD_SEC ? 'accent' : 'foreground-secondary'}>
          {` · ${t('camera.remaining', { duration: formatDuration(remainingSec) })}`}
        </Span>
      </Text>
    </View>
  );
}

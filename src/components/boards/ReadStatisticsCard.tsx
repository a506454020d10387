import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadStatistics } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';

type Props = ReadStatistics & { onPress: () => void };

export function ReadStatisticsCard({ readCount, audienceCount, onPress }: Props): ReactNode {
  const { t } = useTranslation('boards');
  if (audienceCount === 0) return null;
  const summary = t('readers.summary', { readCount, audienceCount });
  return (
    <Card padding="none">
      <ListRow leading={<IconTile icon={Eye} />} title={summary} hasChevron onPress={onPress}>
        <View aria-hidden className="py-1.5">
          <ProgressBar progress={readCount / audienceCount} label={summary} />
        </View>
      </ListRow>
    </Card>
  );
}

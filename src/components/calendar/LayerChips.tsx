import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipRow';
import { CALENDAR_LAYERS, LAYER_STYLES } from '@/lib/calendar/layers';
import { useHiddenLayers } from '@/services/calendar/layers';

export function LayerChips(): ReactNode {
  const { t } = useTranslation('calendar');
  const { hiddenIds, toggleLayer } = useHiddenLayers();
  return (
    <ChipScroller>
      {CALENDAR_LAYERS.map((layer) => (
        <Chip
          key={layer}
          role="checkbox"
          label={t(`layers.${layer}`)}
          dotColor={LAYER_STYLES[layer].color}
          isSelected={!hiddenIds.includes(layer)}
          onPress={() => toggleLayer(layer)}
        />
      ))}
    </ChipScroller>
  );
}

import { useTranslation } from 'react-i18next';

import { useHiddenLayers } from '@/services/calendar/layers';

/** Returns the hint for a period without entries. */
export function useEmptyMessage(): string {
  const { t } = useTranslation('calendar');
  return t(useHiddenLayers().hiddenIds.length > 0 ? 'empty.hiddenLayers' : 'empty.message');
}

import SearchX from 'lucide-react-native/icons/search-x';

import { i18n } from '@/i18n';

import type { StateViewProps } from './StateView';

export function getNoResultsState(message: string = i18n.t('states.noResultsMessage')): StateViewProps {
  return { icon: SearchX, tone: 'gray', title: i18n.t('states.noResultsTitle'), message };
}

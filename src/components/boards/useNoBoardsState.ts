import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StateViewProps } from '@/components/StateView';
import { useIsAdmin } from '@/stores/session';

import { BOARD_APPEARANCES } from './boardAppearances';

export function useNoBoardsState(): StateViewProps {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return {
    ...BOARD_APPEARANCES.notice,
    title: t('list.emptyTitle'),
    message: t(isAdmin ? 'list.emptyAdminMessage' : 'list.emptyMessage'),
    action: isAdmin ? { label: t('list.create'), onPress: () => navigation.navigate('BoardNew') } : undefined,
  };
}

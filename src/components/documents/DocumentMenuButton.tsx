import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentView } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { showActionSheet } from '@/modals/showActionSheet';
import { useCloseScreen } from '@/navigation/useCloseScreen';

import { useEntryActions } from './useEntryActions';

type Props = { document: DocumentView };

export function DocumentMenuButton({ document }: Props): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const actions = useEntryActions(document, closeScreen);
  if (actions.length === 0) return null;
  return <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => showActionSheet({ actions })} />;
}

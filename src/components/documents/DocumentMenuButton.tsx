import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentView } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { showActionSheet } from '@/modals/showActionSheet';

import { useEntryActions } from './useEntryActions';

type Props = { document: DocumentView };

export function DocumentMenuButton({ document }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useEntryActions(document, () => navigation.isFocused() && navigation.goBack());
  if (actions.length === 0) return null;
  return <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => showActionSheet({ actions })} />;
}

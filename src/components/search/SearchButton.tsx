import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchScope } from '@/api/generated';
import { IconButton } from '@/components/IconButton';

type Props = { scope?: SearchScope; roomId?: string };

/** A header action that opens search with `scope` selected, or limited to one chat room. */
export function SearchButton({ scope, roomId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('actions.search')}
      onPress={() => navigation.navigate('Search', { scope, roomId })}
    />
  );
}

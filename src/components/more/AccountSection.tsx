import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { TitledSection } from '@/components/TitledSection';
import { WaitingToSendRow } from '@/components/uploads/WaitingToSendRow';

import { StorageRow } from './StorageRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  return (
    <TitledSection title={t('accountSection')}>
      <RowGroup>
        <SelectRow
          icon={KeyRound}
          tone="amber"
          label={t('password.title')}
          onPress={() => navigation.navigate('OwnPassword')}
        />
        <SelectRow
          icon={TabletSmartphone}
          tone="green"
          label={t('devices.title')}
          onPress={() => navigation.navigate('OwnDevices')}
        />
        <WaitingToSendRow />
        <StorageRow />
      </RowGroup>
    </TitledSection>
  );
}

import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/Footnote';
import { OwnDeviceRow } from '@/components/more/OwnDeviceRow';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { groupIntoSections } from '@/lib/sections';
import { useOwnDevices } from '@/services/devices';

export function OwnDevicesScreen(): ReactNode {
  const { t } = useTranslation(['more', 'admin']);
  const query = useOwnDevices();
  return (
    <ListScaffold
      header={<ScreenHeader title={t('devices.title')} />}
      query={query}
      sections={groupIntoSections(
        query.data ?? [],
        ({ state }) => state,
        (state) => t(`admin:devices.sections.${state}`),
      )}
      getKey={({ id }) => id}
      renderItem={(device) => <OwnDeviceRow device={device} />}
      listFooter={query.data && <Footnote text={t('devices.footnote')} />}
      empty={{ icon: Smartphone, tone: 'amber', title: t('devices.empty') }}
      errorTitle={t('admin:devices.loadError')}
    />
  );
}

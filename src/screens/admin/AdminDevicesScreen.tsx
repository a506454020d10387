import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow, PendingDeviceCard } from '@/components/admin/DeviceRows';
import { getNoResultsState } from '@/components/noResultsState';
import { RowsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { SearchableHeader } from '@/layout/SearchableHeader';
import { joinDetails } from '@/lib/formatText';
import { groupIntoSections } from '@/lib/sections';
import { useDeviceCounts, useDeviceList } from '@/services/devices';

export function AdminDevicesScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const query = useDeviceList(searchText);
  const counts = useDeviceCounts();

  const sections = groupIntoSections(
    query.data ?? [],
    (device) => device.state,
    (state) => joinDetails(t(`devices.sections.${state}`), !searchText && counts?.[state].toString()),
  );

  return (
    <ListScaffold
      header={
        <SearchableHeader title={t('devices.title')} placeholder={t('devices.search')} onSearch={setSearchText} />
      }
      query={query}
      sections={sections.map((section) => ({ ...section, rowStyle: section.key === 'pending' ? 'cards' : 'grouped' }))}
      getKey={(device) => device.id}
      renderItem={(device) =>
        device.state === 'pending' ? <PendingDeviceCard device={device} /> : <DeviceRow device={device} />
      }
      skeleton={<RowsSkeleton leading="avatar" />}
      // The admin's own device is always listed, so only a search can be empty.
      empty={getNoResultsState()}
      errorTitle={t('devices.loadError')}
    />
  );
}

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnsentCategory, OWNER_TAGS } from '@/components/uploads/unsentCategories';
import { UnsentItemNote } from '@/components/uploads/UnsentItemNote';
import { UnsentItemRow } from '@/components/uploads/UnsentItemRow';
import { UploadRow } from '@/components/uploads/UploadRow';
import { useUnsentActions } from '@/components/uploads/useUnsentActions';
import type { ListSection } from '@/layout/listCells';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { joinDetails } from '@/lib/formatText';
import { useAccount } from '@/services/account';
import { useUnsentGroups } from '@/services/unsentGroups';
import type { ItemGroup, OwnerGroup } from '@/sync/uploads/unsentGroups';

export function WaitingToSendScreen(): ReactNode {
  const { t } = useTranslation('uploads');
  const { flush, platform } = useAccount();
  const groups = useUnsentGroups();
  const { showItemActions, getOwnerAction } = useUnsentActions();

  function buildItemSections({ item, uploads }: ItemGroup): ListSection<ReactElement>[] {
    const messageId = item.roomId ? item.id : undefined;
    const roomTitle = item.roomId ? uploads[0]?.owner.title : undefined;
    return [
      {
        key: item.id,
        title: joinDetails(getUnsentCategory(item.tag).name, roomTitle ?? item.label),
        action: { label: t('actions.options'), onPress: () => showItemActions(item) },
        items: uploads.map(({ file }) => <UploadRow key={file.id} fileId={file.id} messageId={messageId} />),
      },
      {
        key: `${item.id}/note`,
        rowStyle: 'plain',
        items: [<UnsentItemNote key="note" item={item} uploads={uploads} />],
      },
    ];
  }

  function buildOwnerSection(group: OwnerGroup): ListSection<ReactElement> {
    return {
      key: `${group.owner.type}/${group.owner.id}/uploads`,
      title: joinDetails(getUnsentCategory(OWNER_TAGS[group.owner.type]).name, group.owner.title),
      action: getOwnerAction(group),
      items: group.uploads.map(({ file }) => <UploadRow key={file.id} fileId={file.id} />),
    };
  }

  // Sending can take minutes, so the refresh spinner does not wait for it.
  async function startSending(): Promise<void> {
    flush().catch(platform.crashReporter.recordError);
  }

  const uploadSections = [
    ...groups.itemsWithUploads.flatMap(buildItemSections),
    ...groups.otherUploads.map(buildOwnerSection),
  ];
  const itemSection = {
    key: 'items',
    title: uploadSections.length > 0 ? t('otherItems') : undefined,
    items: groups.itemsWithoutUploads.map((item) => <UnsentItemRow key={item.id} item={item} />),
  };

  return (
    <ListScaffold
      header={<ScreenHeader title={t('title')} />}
      offlineMessage={t('offline')}
      query={{ data: groups, error: null, fetchStatus: 'idle', refetch: startSending }}
      sections={[...uploadSections, itemSection]}
      getKey={(row) => String(row.key)}
      renderItem={(row) => row}
      empty={{ icon: CloudCheck, tone: 'green', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailBox } from '@/api/generated/types.gen';
import { ChipRow } from '@/components/ChipRow';
import { MailRow } from '@/components/mail/MailRow';
import { SearchButton } from '@/components/search/SearchButton';
import { RowsSkeleton } from '@/components/Skeleton';
import { QueryList } from '@/layout/QueryList';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { MailboxItem } from '@/lib/mail/mailboxItems';
import type { ScreenProps } from '@/navigation/types';
import { useMailbox, useMailboxCounts, useMailOverview } from '@/services/mail/mailboxes';

const BOXES: MailBox[] = ['inbox', 'sent', 'scheduled', 'awaitingApproval', 'drafts'];
const BOX_ICONS = { inbox: Inbox, sent: Send, scheduled: Clock, awaitingApproval: Stamp, drafts: Pencil };

const getItemKey = ({ id }: MailboxItem): string => id;
const renderMailRow = (item: MailboxItem): ReactNode => <MailRow {...item} />;

export function MailboxScreen({ route, navigation }: ScreenProps<'Mailbox'>): ReactNode {
  const { t } = useTranslation('mail');
  const box = route.params?.box ?? 'inbox';
  const { query, items } = useMailbox(box);
  const { refetch: refetchOverview } = useMailOverview();
  const counts = useMailboxCounts();
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('title')} actions={<SearchButton scope="mail" />} />}
      toolbar={
        <ChipRow
          options={BOXES.map((value) => ({ value, label: t(`boxes.${value}`), count: counts[value] }))}
          value={box}
          onChange={(newBox) => navigation.setParams({ box: newBox })}
        />
      }
      floatingButton={{ label: t('compose.title'), onPress: () => navigation.navigate('MailCompose') }}
    >
      <QueryList
        key={box}
        query={query}
        onRefresh={() => Promise.all([query.refetch(), refetchOverview()])}
        items={items}
        getKey={getItemKey}
        renderItem={renderMailRow}
        skeleton={<RowsSkeleton leading="avatar" />}
        errorTitle={t('list.loadError')}
        empty={{
          icon: BOX_ICONS[box],
          tone: 'teal',
          title: t(`empty.${box}.title`),
          message: t(`empty.${box}.message`),
        }}
      />
    </ScreenFrame>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ReportRecipient } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { AvatarStack } from '@/components/AvatarStack';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/formatDate';
import { Sheet } from '@/modals/Sheet';
import { SheetList } from '@/modals/SheetList';

/** More rows than this get a full-height, virtualized list. */
const MAX_FITTED_ROW_COUNT = 8;

function ReaderRow({ member, readAt }: ReportRecipient): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <View className="px-1.5">
      <ListRow
        leading={<Avatar member={member} />}
        title={member.name}
        subtitle={readAt && formatDateTime(readAt)}
        badge={readAt ? <Badge label={t('readers.read')} tone="green" /> : <Badge label={t('mine.notRead')} />}
      />
    </View>
  );
}

type Props = { recipients: ReportRecipient[] };

/** "Read by 1 of 2", which opens who has read the report and when. */
export function ReportReaders({ recipients }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  if (recipients.length === 0) return null;
  const readers = recipients.filter(({ readAt }) => readAt);
  const orderedRecipients = [...readers, ...recipients.filter(({ readAt }) => !readAt)];
  const summary = t('readers.summary', { readCount: readers.length, recipientCount: recipients.length });
  const isLong = recipients.length > MAX_FITTED_ROW_COUNT;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="-my-1.5 min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <AvatarStack members={orderedRecipients.map(({ member }) => member)} size={26} />
        <Text variant="secondary" color="foreground-secondary" className="flex-1">
          {summary}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={summary} size={isLong ? 'tall' : 'content'}>
        {isLong ? (
          <SheetList
            data={orderedRecipients}
            keyExtractor={({ member }) => member.id}
            renderItem={({ item }) => <ReaderRow {...item} />}
          />
        ) : (
          orderedRecipients.map((recipient) => <ReaderRow key={recipient.member.id} {...recipient} />)
        )}
      </Sheet>
    </>
  );
}

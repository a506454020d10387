import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageView } from '@/api/generated';
import { RoomMemberRow } from '@/components/chat/RoomMemberRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { splitRecipients } from '@/lib/chat/roomUpdates';
import { joinDetails } from '@/lib/formatText';
import { useRoom } from '@/services/chat/rooms';

import { Sheet } from '../Sheet';
import { SheetList } from '../SheetList';
import { presentSheet } from '../sheetStore';

type Props = { message: MessageView };

function ReaderList({ message }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const recipients = splitRecipients(useRoom(message.roomId).data?.members ?? [], message);
  const [group, setGroup] = useState<keyof typeof recipients>('readers');
  return (
    <>
      <View className="px-5 pb-2">
        <SegmentedControl
          options={[
            { value: 'readers', label: joinDetails(t('readers.read'), String(recipients.readers.length)) },
            { value: 'nonReaders', label: joinDetails(t('readers.unread'), String(recipients.nonReaders.length)) },
          ]}
          value={group}
          onChange={setGroup}
        />
      </View>
      <SheetList
        data={recipients[group]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RoomMemberRow member={item} />}
        contentContainerStyle={{ paddingHorizontal: 6 }}
        ListEmptyComponent={
          <Text color="foreground-muted" className="p-8 text-center">
            {t(group === 'readers' ? 'readers.noneRead' : 'readers.allRead')}
          </Text>
        }
      />
    </>
  );
}

export function showReaders(message: MessageView): void {
  void presentSheet((controls) => (
    <Sheet {...controls} size="tall" title={i18n.t('chat:readers.title')}>
      <ReaderList message={message} />
    </Sheet>
  ));
}

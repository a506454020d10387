import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MailView } from '@/api/generated/types.gen';
import { RichTextReader } from '@/components/editor/RichTextReader';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { Text } from '@/components/Text';

import { MailBanners } from './MailBanners';
import { MailByline } from './MailByline';
import { SecureAttachmentList } from './SecureAttachmentList';

type Props = { mail: MailView };

export function MailArticle({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const { id, subject, body, attachments, secure, state } = mail;
  return (
    <View className="gap-3">
      <Text role="heading" variant="title" selectable={!secure}>
        {subject || t('list.noSubject')}
      </Text>
      <MailByline mail={mail} />
      <MailBanners mail={mail} />
      {body ? (
        <View className="-mb-2">
          <RichTextReader html={body} isSelectable={!secure} />
        </View>
      ) : null}
      {secure && state !== 'draft' ? (
        <SecureAttachmentList mailId={id} attachments={attachments} />
      ) : (
        <AttachmentGrid attachments={attachments} />
      )}
    </View>
  );
}

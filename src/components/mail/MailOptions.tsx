import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComposeError } from '@/components/editor/ComposeError';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import type { MailContent } from '@/lib/mail/mailContent';
import { formatMailTime } from '@/lib/mail/sendTime';
import { useSendTimePicker } from '@/modals/mail/useSendTimePicker';
import { pickMember } from '@/modals/members/pickMembers';
import { useMembers } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';

type Options = Pick<MailContent, 'secure' | 'sendAt' | 'approverId'>;

type Props = { value: Options; onChange: (changes: Partial<Options>) => void; error: string | undefined };

export function MailOptions({ value: { secure, sendAt, approverId }, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const currentMemberId = useCurrentMember().id;
  const [approver] = useMembers(approverId ? [approverId] : []);
  const pickSendTime = useSendTimePicker();

  async function toggleSendTime(isOn: boolean): Promise<void> {
    const pickedTime = isOn ? await pickSendTime() : null;
    onChange({ sendAt: pickedTime ?? null });
  }

  async function toggleApproval(isOn: boolean): Promise<void> {
    const pickedId = isOn ? await pickMember({ title: t('options.approver'), excludedIds: [currentMemberId] }) : null;
    onChange({ approverId: pickedId ?? null });
  }

  return (
    <View>
      <SectionHeader title={t('options.title')} />
      <ComposeError message={error} className="px-0.5" />
      <RowGroup>
        <SwitchRow
          icon={ShieldCheck}
          tone="teal"
          label={t('options.secure')}
          description={t('options.secureHint')}
          value={secure}
          onChange={(isOn) => onChange({ secure: isOn })}
        />
        <SwitchRow
          icon={Clock}
          tone="violet"
          label={t('options.sendLater')}
          description={sendAt ? formatMailTime(sendAt) : t('options.sendLaterHint')}
          value={sendAt !== null}
          onChange={toggleSendTime}
        />
        <SwitchRow
          icon={Stamp}
          tone="amber"
          label={t('options.approval')}
          description={approver?.name ?? t('options.approvalHint')}
          value={approverId !== null}
          onChange={toggleApproval}
        />
      </RowGroup>
    </View>
  );
}

import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { listMemberPhones } from '@/lib/organization/memberPhones';
import { showActionSheet } from '@/modals/showActionSheet';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/stores/toast';

const SCHEME_ICONS = { tel: Phone, sms: MessageSquareText };

/** Returns a function that opens the dialer or the SMS app. With several numbers, it asks which one first. */
export function usePhoneLink(scheme: 'tel' | 'sms'): (member: MemberView) => void {
  const { t } = useTranslation('organization');
  const { links } = usePlatform();
  return (member) => {
    const actions = listMemberPhones(member).map(({ number, displayNumber }) => ({
      label: displayNumber,
      icon: SCHEME_ICONS[scheme],
      onPress: () => void links.openUrl(`${scheme}:${number}`).catch(() => showErrorToast(t(`${scheme}.failed`))),
    }));
    if (actions.length > 1) showActionSheet({ title: t(`${scheme}.member`, { name: member.name }), actions });
    else actions[0]?.onPress();
  };
}

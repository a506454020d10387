import BookUser from 'lucide-react-native/icons/book-user';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';

import { findMembers } from '@/lib/directory/directoryIndex';
import { pickMembers } from '@/modals/members/pickMembers';
import { pickOption } from '@/modals/pickOption';
import { useEnsurePermission } from '@/modals/useEnsurePermission';
import type { PickedContact } from '@/platform/contacts';
import { usePlatform } from '@/platform/PlatformContext';
import { useDirectory } from '@/services/directory';
import { showErrorToast } from '@/stores/toast';

/** Returns a function that picks addresses from the organization chart or the phone's contacts. Cancelling gives none. */
export function useAddressPicker(): () => Promise<string[]> {
  const { t } = useTranslation('mail');
  const { contacts, crashReporter } = usePlatform();
  const ensureContactsPermission = useEnsurePermission('contacts');
  const directory = useDirectory().data;

  async function pickMemberAddresses(): Promise<string[]> {
    const memberIds = await pickMembers({ title: t('picker.title'), selectedIds: [] });
    return findMembers(directory, memberIds ?? []).map(({ mailAddress }) => mailAddress);
  }

  async function pickContact(): Promise<PickedContact | null> {
    try {
      return (await ensureContactsPermission()) ? await contacts.pickContact() : null;
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('picker.contactsFailed'));
      return null;
    }
  }

  async function pickContactAddresses(): Promise<string[]> {
    const contact = await pickContact();
    if (!contact) return [];
    if (contact.emails.length === 0) showErrorToast(t('picker.noEmail', { name: contact.name }));
    if (contact.emails.length <= 1) return contact.emails;
    const options = contact.emails.map((email) => ({ value: email, label: email }));
    const address = await pickOption({ title: contact.name, options });
    return address ? [address] : [];
  }

  return async () => {
    const source = await pickOption({
      title: t('picker.title'),
      options: [
        { value: 'members', label: t('picker.members'), icon: Network, isDisabled: !directory },
        { value: 'contacts', label: t('picker.contacts'), icon: BookUser },
      ],
    });
    if (!source) return [];
    return source === 'members' ? pickMemberAddresses() : pickContactAddresses();
  };
}

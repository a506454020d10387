import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { searchMembers } from '@/lib/directory/searchDirectory';
import { joinDetails } from '@/lib/formatText';
import type { AddressEntry } from '@/lib/mail/mailContent';
import { useDirectory } from '@/services/directory';

const MAX_SUGGESTION_COUNT = 4;

type Props = { entry: AddressEntry; onSelect: (address: string) => void };

/** The members who match the text that is being typed. */
export function AddressSuggestions({ entry: { addresses, typedText }, onSelect }: Props): ReactNode {
  const directory = useDirectory().data;
  if (!directory || typedText.trim() === '') return null;
  const addedAddresses = new Set(addresses.map((address) => address.toLowerCase()));
  const members = searchMembers(directory.activeMembers, typedText)
    .filter(({ mailAddress }) => !addedAddresses.has(mailAddress))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (members.length === 0) return null;
  return (
    <RowGroup className="mb-2">
      {members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar member={member} size={32} />}
          title={member.name}
          subtitle={joinDetails(member.title, member.email)}
          subtitleLines={2}
          onPress={() => onSelect(member.mailAddress)}
        />
      ))}
    </RowGroup>
  );
}

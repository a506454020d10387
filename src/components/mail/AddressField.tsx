import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ComposeError } from '@/components/editor/ComposeError';
import { ComposeLabel } from '@/components/editor/ComposeLabel';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { findMemberByAddress, hasOnlyAddresses, isEntryFinished, parseAddresses } from '@/lib/mail/addresses';
import { type AddressEntry, buildAddressEntry } from '@/lib/mail/mailContent';
import { useAddressPicker } from '@/modals/mail/useAddressPicker';
import { useDirectory } from '@/services/directory';

import { AddressChip } from './AddressChip';
import { AddressSuggestions } from './AddressSuggestions';

const COLLAPSED_CHIP_COUNT = 6;

type Props = {
  label: string;
  placeholder?: string;
  value: AddressEntry;
  onChange: (entry: AddressEntry) => void;
  isRefused: (address: string) => boolean;
  error?: string;
  autoFocus?: boolean;
};

/** To or Cc: chips, an input that suggests members and accepts addresses, and a button for the pickers. */
export function AddressField({ label, placeholder, value, onChange, isRefused, error, autoFocus }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const directory = useDirectory().data;
  const pickAddresses = useAddressPicker();
  const inputRef = useRef<TextInput>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedAddress, setSelectedAddress] = useState<string>();
  const { addresses, typedText } = value;
  const hiddenCount = isExpanded ? 0 : Math.max(0, addresses.length - COLLAPSED_CHIP_COUNT);

  function changeEntry(entry: AddressEntry): void {
    setSelectedAddress(undefined);
    onChange(entry);
  }

  function addAddresses(newAddresses: string[]): void {
    changeEntry(buildAddressEntry([...addresses, ...newAddresses]));
  }

  function changeText(text: string): void {
    if (isEntryFinished(text)) addAddresses(parseAddresses(text));
    else changeEntry({ addresses, typedText: text });
  }

  // Part of a name stays in the input, because its suggestions are still needed.
  function finishTypedAddress(): void {
    setSelectedAddress(undefined);
    if (typedText && hasOnlyAddresses(typedText)) addAddresses(parseAddresses(typedText));
  }

  function removeAddress(removedAddress: string): void {
    changeEntry({ addresses: addresses.filter((address) => address !== removedAddress), typedText });
  }

  // Android reports the Backspace that deletes the last composing character after the change, when the input is already
  // empty. The first Backspace in an empty input therefore only selects the last address.
  function handleBackspace(): void {
    if (selectedAddress) removeAddress(selectedAddress);
    else if (!typedText) setSelectedAddress(addresses.at(-1));
  }

  async function openPicker(): Promise<void> {
    const pickedAddresses = await pickAddresses();
    const typedAddresses = hasOnlyAddresses(typedText) ? parseAddresses(typedText) : [];
    if (pickedAddresses.length > 0) addAddresses([...typedAddresses, ...pickedAddresses]);
  }

  return (
    <View className={`border-b ${error ? 'border-red' : 'border-border'}`}>
      <View className="-me-2.5 flex-row items-start gap-2 py-0.5">
        <View className="min-h-11 justify-center">
          <ComposeLabel label={label} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          {hiddenCount > 0 && (
            <Chip label={t('compose.moreAddresses', { count: hiddenCount })} onPress={() => setIsExpanded(true)} />
          )}
          {addresses.slice(hiddenCount).map((address) => (
            <AddressChip
              key={address}
              address={address}
              member={findMemberByAddress(directory, address)}
              isRefused={isRefused(address)}
              isSelected={address === selectedAddress}
              onRemove={() => removeAddress(address)}
            />
          ))}
          <Input
            ref={inputRef}
            variant="row"
            aria-label={label}
            placeholder={addresses.length === 0 ? placeholder : undefined}
            value={typedText}
            onChangeText={changeText}
            onBlur={finishTypedAddress}
            onSubmitEditing={finishTypedAddress}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && handleBackspace()}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="done"
            submitBehavior="submit"
            style={{ flexGrow: 1, width: typedText ? 160 : 32, minHeight: 44 }}
          />
        </View>
        <IconButton
          icon={CirclePlus}
          iconSize={20}
          color="link"
          label={t('compose.addTo', { label })}
          onPress={openPicker}
        />
      </View>
      <AddressSuggestions
        entry={value}
        onSelect={(address) => {
          addAddresses([address]);
          inputRef.current?.focus();
        }}
      />
      <ComposeError message={error} />
    </View>
  );
}

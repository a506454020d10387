import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { MAX_PHONE_COUNT } from '@/lib/organization/formSchemas';
import { getPhoneLabel } from '@/lib/organization/memberPhones';

type Props = { value: string[]; onChange: (phones: string[]) => void; error?: string };

export function PhoneListField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const phones = value.length > 0 ? value : [''];
  return (
    <View className="gap-1.5">
      <Field label={t('fields.phones')} hint={t('phones.hint')} error={error}>
        {phones.map((phone, index) => (
          <View key={index} className="flex-row items-center gap-1">
            <View className="flex-1">
              <TextField
                label={getPhoneLabel(index)}
                isLabelHidden
                keyboardType="phone-pad"
                autoFocus={index > 0 && phone === ''}
                value={phone}
                onChangeText={(text) =>
                  onChange(phones.map((other, otherIndex) => (otherIndex === index ? text : other)))
                }
              />
            </View>
            {phones.length > 1 && (
              <IconButton
                icon={CircleMinus}
                color="foreground-muted"
                label={t('phones.remove', { label: getPhoneLabel(index) })}
                onPress={() => onChange(phones.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </View>
        ))}
      </Field>
      {phones.length < MAX_PHONE_COUNT && phones.every(Boolean) && (
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={t('phones.add')}
          onPress={() => onChange([...phones, ''])}
          className="self-start"
        />
      )}
    </View>
  );
}

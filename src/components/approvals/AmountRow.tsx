import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ComposeError } from '@/components/editor/ComposeError';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import type { ApprovalContent } from '@/lib/approvals/approvalContent';
import { pickCurrency } from '@/modals/approvals/pickCurrency';

type Value = Pick<ApprovalContent, 'amount' | 'currency'>;

type Props = { value: Value; error: string | undefined; onChange: (changes: Partial<Value>) => void };

export function AmountRow({ value: { amount, currency }, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('approvals');

  async function changeCurrency(): Promise<void> {
    const newCurrency = await pickCurrency(currency);
    if (newCurrency) onChange({ currency: newCurrency });
  }

  return (
    <View className={`border-b ${error ? 'border-red' : 'border-border'}`}>
      <View className="flex-row items-center gap-3 py-0.5">
        <Text variant="secondary" color="foreground-muted">
          {t('amount.label')}
        </Text>
        <Input
          aria-label={t('amount.label')}
          keyboardType="decimal-pad"
          returnKeyType="done"
          placeholder="0"
          value={amount}
          onChangeText={(text) => onChange({ amount: text })}
          style={{ flex: 1, minHeight: 48 }}
        />
        <Button
          variant="secondary"
          size="small"
          isPill
          label={currency}
          aria-label={`${t('amount.currency')}, ${currency}`}
          trailingIcon={ChevronDown}
          onPress={changeCurrency}
        />
      </View>
      <ComposeError message={error} />
    </View>
  );
}

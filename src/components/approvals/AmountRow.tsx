import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ComposeError } from '@/components/editor/ComposeError';
import { ComposeLabel } from '@/components/editor/ComposeLabel';
import { Input } from '@/components/Input';
import type { ApprovalContent } from '@/lib/approvals/approvalContent';
import { pickCurrency } from '@/modals/approvals/pickCurrency';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Value = Pick<ApprovalContent, 'amount' | 'currency'>;

type Props = { value: Value; error: string | undefined; onChange: (changes: Partial<Value>) => void };

export function AmountRow({ value: { amount, currency }, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const isLargeText = useIsLargeText();

  async function changeCurrency(): Promise<void> {
    const newCurrency = await pickCurrency(currency);
    if (newCurrency) onChange({ currency: newCurrency });
  }

  return (
    <View className={`border-b ${error ? 'border-red' : 'border-border'}`}>
      <View className={`flex-row items-center gap-x-3 py-0.5 ${isLargeText ? 'flex-wrap' : ''}`}>
        <ComposeLabel label={t('amount.label')} className={isLargeText ? 'w-full' : ''} />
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

import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CopyableRow } from '@/components/organization/CopyableRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useCopyText } from '@/components/useCopyText';
import { Sheet } from '@/modals/Sheet';
import { presentSheet, type SheetControls } from '@/modals/sheetStore';
import { useCurrentOrganization } from '@/stores/session';

type SignInDetails = { name: string; loginId: string; password: string };

function SignInDetailsSheet({ details, ...controls }: SheetControls & { details: SignInDetails }): ReactNode {
  const { t } = useTranslation(['admin', 'organization', 'common']);
  const { companyCode } = useCurrentOrganization();
  const copyText = useCopyText();
  const rows = [
    { label: t('company.code'), value: companyCode },
    { label: t('organization:fields.loginId'), value: details.loginId },
    { label: t('signIn.password'), value: details.password },
  ];
  return (
    <Sheet {...controls} title={t('signIn.title')}>
      <View className="gap-3 px-5">
        <Text color="foreground-secondary">{t('signIn.message', { name: details.name })}</Text>
        <RowGroup>
          {rows.map((row) => (
            <CopyableRow key={row.label} {...row} />
          ))}
        </RowGroup>
        <View className="flex-row gap-2">
          <Button variant="secondary" label={t('common:actions.done')} onPress={controls.onClose} className="flex-1" />
          <Button
            icon={Copy}
            label={t('signIn.copyAll')}
            onPress={() => copyText(rows.map(({ label, value }) => `${label}: ${value}`).join('\n'))}
            className="flex-1"
          />
        </View>
      </View>
    </Sheet>
  );
}

export function showSignInDetails(details: SignInDetails): void {
  void presentSheet((controls) => <SignInDetailsSheet {...controls} details={details} />);
}

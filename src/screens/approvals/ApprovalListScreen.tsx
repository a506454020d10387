import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTags } from '@/api/tags';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { ChipRow } from '@/components/ChipRow';
import { SearchButton } from '@/components/search/SearchButton';
import { QueryList } from '@/layout/QueryList';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useAccount } from '@/services/account';
import { useApprovalBox, useApprovalBoxCounts } from '@/services/approvals/boxes';

const BOXES = ['toApprove', 'drafted', 'inProgress', 'completed', 'rejected'] as const;

const BOX_ICONS = {
  toApprove: Stamp,
  drafted: FilePenLine,
  inProgress: Hourglass,
  completed: CircleCheckBig,
  rejected: CircleX,
};

export function ApprovalListScreen({ route, navigation }: ScreenProps<'Approvals'>): ReactNode {
  const { t } = useTranslation('approvals');
  const { queryClient } = useAccount();
  const box = route.params?.box ?? 'toApprove';
  const { query, items } = useApprovalBox(box);
  const counts = useApprovalBoxCounts();
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('title')} actions={<SearchButton scope="approval" />} />}
      toolbar={
        <ChipRow
          options={BOXES.map((value) => ({ value, label: t(`boxes.${value}.name`), count: counts?.[value] }))}
          value={box}
          onChange={(newBox) => navigation.setParams({ box: newBox })}
        />
      }
      floatingButton={{ label: t('list.new'), onPress: () => navigation.navigate('ApprovalEditor') }}
    >
      <QueryList
        key={box}
        query={query}
        onRefresh={() => invalidateTags(queryClient, ['approvals'])}
        items={items}
        getKey={({ id }) => id}
        renderItem={(approval) => <ApprovalRow approval={approval} />}
        empty={{
          icon: BOX_ICONS[box],
          tone: 'amber',
          title: t(`boxes.${box}.emptyTitle`),
          message: t(`boxes.${box}.emptyMessage`),
        }}
        errorTitle={t('list.loadError')}
      />
    </ScreenFrame>
  );
}

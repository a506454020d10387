import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipRow';
import { formatShortDate } from '@/lib/formatDate';
import { useDirectory } from '@/services/directory';
import { isFilterActive, type ReportFilter } from '@/services/reports/reading';

const REPORT_TYPES = ['daily', 'adhoc'] as const;

type Props = { filter: ReportFilter; onChange: (filter: ReportFilter) => void };

/** The quick filters, after one removable chip for each filter that was set in the sheet. */
export function ReportFilterChips({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const directory = useDirectory().data;
  const { authorId, deptId, start, end } = filter;
  const sheetFilterLabels = {
    authorId: authorId && (directory?.membersById.get(authorId)?.name ?? t('filter.author')),
    deptId: deptId && (directory?.departmentsById.get(deptId)?.name ?? t('filter.department')),
    start: start && t('filter.startChip', { date: formatShortDate(start) }),
    end: end && t('filter.endChip', { date: formatShortDate(end) }),
  };
  return (
    <ChipScroller>
      <Chip role="checkbox" label={t('common:all')} isSelected={!isFilterActive(filter)} onPress={() => onChange({})} />
      {Object.entries(sheetFilterLabels).map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected
            trailingIcon={X}
            onPress={() => onChange({ ...filter, [name]: undefined })}
          />
        ) : null,
      )}
      <Chip
        role="checkbox"
        label={t('common:unread')}
        isSelected={filter.unread}
        onPress={() => onChange({ ...filter, unread: filter.unread ? undefined : true })}
      />
      {REPORT_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={t(`types.${type}`)}
          isSelected={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
        />
      ))}
    </ChipScroller>
  );
}

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { listDepartmentOptions } from '@/lib/organization/departmentTree';
import { CalendarDateField } from '@/modals/dateTimeFields';
import { MemberField } from '@/modals/members/memberFields';
import { OptionField } from '@/modals/OptionField';
import { Sheet } from '@/modals/Sheet';
import type { SheetControls } from '@/modals/sheetStore';
import { useDirectory } from '@/services/directory';
import { isFilterActive, type ReportFilter } from '@/services/reports/reading';
import { useExportReports } from '@/services/reports/spreadsheet';

type FieldsProps = { filter: ReportFilter; onChange: (filter: ReportFilter) => void };

function FilterFields({ filter, onChange }: FieldsProps): ReactNode {
  const { t } = useTranslation('reports');
  const departmentOptions = listDepartmentOptions(useDirectory().data);

  function bindField(name: 'authorId' | 'deptId' | 'start' | 'end'): {
    value: string | null;
    onChange: (value: string | null) => void;
    onClear: () => void;
  } {
    return {
      value: filter[name] ?? null,
      onChange: (value) => onChange({ ...filter, [name]: value }),
      onClear: () => onChange({ ...filter, [name]: undefined }),
    };
  }

  return (
    <>
      <MemberField label={t('filter.author')} placeholder={t('filter.anyone')} {...bindField('authorId')} />
      {departmentOptions.length > 0 && (
        <OptionField
          label={t('filter.department')}
          placeholder={t('filter.anyDepartment')}
          icon={Network}
          options={departmentOptions}
          {...bindField('deptId')}
        />
      )}
      <CalendarDateField
        label={t('filter.start')}
        placeholder={t('filter.anyDate')}
        maxDate={filter.end ?? undefined}
        {...bindField('start')}
      />
      <CalendarDateField
        label={t('filter.end')}
        placeholder={t('filter.anyDate')}
        minDate={filter.start ?? undefined}
        {...bindField('end')}
      />
    </>
  );
}

/** Each change applies to the list at once. */
export function ReportFilterSheet({ filter, onChange, isOpen, onClose }: SheetControls & FieldsProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { exportReports, isExporting } = useExportReports();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filter.title')}
      action={
        isFilterActive(filter) && (
          <Button
            label={t('filter.reset')}
            variant="text"
            size="small"
            onPress={() => onChange({})}
            className="-me-3.5"
          />
        )
      }
    >
      <View className="gap-3 px-5">
        <FilterFields filter={filter} onChange={onChange} />
        <View className="mt-2 gap-2">
          <Button label={t('filter.show')} onPress={onClose} />
          <Button
            label={t('export')}
            icon={FileSpreadsheet}
            variant="secondary"
            isLoading={isExporting}
            onPress={() => exportReports({ ...filter, box: 'received' })}
          />
        </View>
      </View>
    </Sheet>
  );
}

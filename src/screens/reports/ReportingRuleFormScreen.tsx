import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportingRuleForm } from '@/components/reports/ReportingRuleForm';
import { FormFallback } from '@/layout/FormFallback';
import type { ScreenProps } from '@/navigation/types';
import { useDepartmentRules } from '@/services/reports/rules';

export function ReportingRuleFormScreen({ route }: ScreenProps<'ReportingRuleForm'>): ReactNode {
  const { t } = useTranslation('reports');
  const query = useDepartmentRules();
  if (!query.data) return <FormFallback title={t('rule.title')} query={query} />;
  return <ReportingRuleForm departmentId={route.params.deptId} {...query.data} />;
}

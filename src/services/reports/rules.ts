import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { FormErrorTarget } from '@/api/errors';
import {
  deleteReportingRuleMutation,
  listReportingRulesOptions,
  setReportingRuleMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { ReportingRuleView } from '@/api/generated/types.gen';
import type { DirectoryIndex } from '@/lib/directory/directoryIndex';
import type { ReportingRuleValues } from '@/lib/reports/reportingRule';
import { type DirectoryQuery, useDirectory } from '@/services/directory';
import { useOnlineMutation } from '@/services/useOnlineMutation';
import { showToast } from '@/stores/toast';

export type DepartmentRules = { directory: DirectoryIndex; rules: ReportingRuleView[] };

/** The rules together with the directory, which says how they are inherited. */
export function useDepartmentRules(): Pick<DirectoryQuery, 'error' | 'fetchStatus'> & {
  data: DepartmentRules | undefined;
  refetch: () => Promise<unknown>;
} {
  const rulesQuery = useQuery(listReportingRulesOptions());
  const directoryQuery = useDirectory();
  return {
    data: rulesQuery.data && directoryQuery.data && { directory: directoryQuery.data, rules: rulesQuery.data.items },
    error: rulesQuery.error ?? directoryQuery.error,
    fetchStatus: rulesQuery.data ? directoryQuery.fetchStatus : rulesQuery.fetchStatus,
    refetch: () => Promise.all([rulesQuery.refetch(), directoryQuery.refetch()]),
  };
}

type RuleWrites = {
  saveRule: (values: ReportingRuleValues) => void;
  removeRule: () => void;
  isSaving: boolean;
  isRemoving: boolean;
};

export function useRuleWrites(
  departmentId: string,
  form: FormErrorTarget<ReportingRuleValues>,
  onDone: () => void,
): RuleWrites {
  const { t } = useTranslation('reports');
  const saving = useOnlineMutation({ ...setReportingRuleMutation(), invalidates: ['reports'], form });
  const removal = useOnlineMutation({ ...deleteReportingRuleMutation(), invalidates: ['reports'] });
  const path = { id: departmentId };

  function finishWrite(message: string): void {
    showToast(message);
    onDone();
  }

  return {
    saveRule: (body) => saving.mutate({ path, body }, { onSuccess: () => finishWrite(t('rule.saved')) }),
    removeRule: () => removal.mutate({ path }, { onSuccess: () => finishWrite(t('rule.removed')) }),
    isSaving: saving.isPending,
    isRemoving: removal.isPending,
  };
}

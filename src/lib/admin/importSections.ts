import type { ImportProblemView, ImportReport } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/formatText';
import { groupIntoSections, type Section } from '@/lib/sections';

type ImportItemKind = 'problem' | 'department' | 'added' | 'updated';
export type ImportItem = { kind: ImportItemKind; key: string; title: string; subtitle?: string };

function describeProblem({ rowNumber, loginId, name, message }: ImportProblemView): ImportItem {
  const title = joinDetails(i18n.t('admin:import.row', { rowNumber }), name || loginId);
  return { kind: 'problem', key: String(rowNumber), title, subtitle: message };
}

/** Lists what needs the admin's attention first: skipped rows, then changes to the company, then new members. */
export function buildImportSections(report: ImportReport): Section<ImportItem>[] {
  const items = [
    ...report.problems.map(describeProblem),
    ...report.newDepartmentPaths.map((path): ImportItem => ({ kind: 'department', key: path, title: path })),
    ...report.updated.map(({ loginId, name, changedFields }): ImportItem => {
      const fieldNames = changedFields.map((field) => i18n.t(`organization:fields.${field}`)).join(', ');
      return { kind: 'updated', key: loginId, title: name, subtitle: joinDetails(loginId, fieldNames) };
    }),
    ...report.added.map(({ loginId, name, departmentPath }): ImportItem => ({
      kind: 'added',
      key: loginId,
      title: name,
      subtitle: joinDetails(loginId, departmentPath),
    })),
  ];
  return groupIntoSections(
    items,
    ({ kind }) => kind,
    (kind, { length }) => i18n.t(`admin:import.sections.${kind}`, { total: length }),
  );
}

/** "12 new · 3 updated · 1 skipped" */
export function summarizeImport({ added, updated, unchangedCount, problems }: ImportReport): string {
  return joinDetails(
    added.length > 0 && i18n.t('admin:import.totals.added', { total: added.length }),
    updated.length > 0 && i18n.t('admin:import.totals.updated', { total: updated.length }),
    unchangedCount > 0 && i18n.t('admin:import.totals.unchanged', { total: unchangedCount }),
    problems.length > 0 && i18n.t('admin:import.totals.skipped', { total: problems.length }),
  );
}

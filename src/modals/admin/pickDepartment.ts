import { i18n } from '@/i18n';
import type { DirectoryIndex } from '@/lib/directory/directoryIndex';
import { listDepartmentOptions } from '@/lib/organization/departmentTree';
import { pickSearchableOption } from '@/modals/SearchableOptions';

type Options = {
  title: string;
  directory: DirectoryIndex;
  value: string | null;
  /** The label of the option that resolves to null. */
  noneLabel: string;
  /** Omits this department and everything below it. */
  excludedId?: string;
};

export function pickDepartment({
  directory,
  noneLabel,
  excludedId,
  ...pickerOptions
}: Options): Promise<string | null | undefined> {
  return pickSearchableOption({
    ...pickerOptions,
    placeholder: i18n.t('admin:departments.name'),
    options: [{ value: null, label: noneLabel }, ...listDepartmentOptions(directory, excludedId)],
  });
}

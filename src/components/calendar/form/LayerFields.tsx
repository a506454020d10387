import Building from 'lucide-react-native/icons/building';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Network from 'lucide-react-native/icons/network';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EventLayer } from '@/api/generated';
import type { FieldProps } from '@/components/Field';
import { SelectField } from '@/components/SelectField';
import { EVENT_LAYERS, type EventFormValues } from '@/lib/calendar/eventForm';
import { LAYER_STYLES } from '@/lib/calendar/layers';
import { listDepartmentOptions } from '@/lib/organization/departmentTree';
import { OptionField } from '@/modals/OptionField';
import type { PickerOption } from '@/modals/pickOption';
import { pickSearchableOption } from '@/modals/SearchableOptions';
import { useDirectory } from '@/services/directory';
import { useProjects } from '@/services/projects/projects';
import { useCurrentMember, useIsAdmin } from '@/stores/session';

const LAYER_ICONS = { personal: User, project: FolderKanban, department: Network, company: Building };

function useProjectOptions(): PickerOption<string>[] | undefined {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useProjects('active');
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return data?.map(({ id, name }) => ({ value: id, label: name }));
}

type OwnerFieldProps = FieldProps & {
  options: PickerOption<string>[];
  value: string | null;
  onChange: (ownerRef: string) => void;
};

function OwnerField({ options, value, onChange, ...fieldProps }: OwnerFieldProps): ReactNode {
  const { t } = useTranslation();
  async function openPicker(): Promise<void> {
    const ownerRef = await pickSearchableOption({
      title: fieldProps.label,
      placeholder: t('actions.search'),
      options,
      value,
    });
    if (ownerRef) onChange(ownerRef);
  }
  return (
    <SelectField value={options.find((option) => option.value === value)?.label} onPress={openPicker} {...fieldProps} />
  );
}

type Props = { control: Control<EventFormValues> };

/** The layer, and the project or department where the layer needs one. */
export function LayerFields({ control }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const isAdmin = useIsAdmin();
  const { deptId } = useCurrentMember();
  const layer = useController({ control, name: 'layer' }).field;
  const owner = useController({ control, name: 'ownerRef' });
  const ownerOptions = { project: useProjectOptions(), department: listDepartmentOptions(useDirectory().data) };

  function findRestriction(value: EventLayer): string | undefined {
    if (value === 'project') return ownerOptions.project?.length === 0 ? t('form.noProjects') : undefined;
    return value === 'personal' || isAdmin ? undefined : t('form.adminsOnly');
  }

  function changeLayer(value: EventLayer): void {
    if (value === layer.value) return;
    const onlyProjectId = ownerOptions.project?.length === 1 ? ownerOptions.project[0]?.value : undefined;
    const defaultOwners = { project: onlyProjectId, department: deptId, personal: null, company: null };
    layer.onChange(value);
    owner.field.onChange(defaultOwners[value] ?? null);
  }

  return (
    <>
      <OptionField
        icon={LAYER_ICONS[layer.value]}
        label={t('form.layer')}
        hint={t(`audience.${layer.value}`)}
        options={EVENT_LAYERS.map((value) => ({
          value,
          label: t(`layers.${value}`),
          description: findRestriction(value) ?? t(`audience.${value}`),
          icon: LAYER_ICONS[value],
          tone: LAYER_STYLES[value].tone,
          isDisabled: findRestriction(value) !== undefined,
        }))}
        value={layer.value}
        onChange={changeLayer}
      />
      {(layer.value === 'project' || layer.value === 'department') && (
        <OwnerField
          label={t(`layers.${layer.value}`)}
          error={owner.fieldState.error?.message}
          options={ownerOptions[layer.value] ?? []}
          value={owner.field.value}
          onChange={owner.field.onChange}
        />
      )}
    </>
  );
}

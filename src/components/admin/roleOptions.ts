import type { MemberRole } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { MEMBER_ROLES } from '@/lib/organization/formSchemas';
import type { PickerOption } from '@/modals/pickOption';

export function buildRoleOptions(): PickerOption<MemberRole>[] {
  return MEMBER_ROLES.map((role) => ({
    value: role,
    label: i18n.t(`admin:roles.${role}.name`),
    description: i18n.t(`admin:roles.${role}.description`),
  }));
}

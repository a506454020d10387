import { z } from 'zod/v3';

import type { ReportingRuleView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { ISO_WEEKDAYS } from '@/lib/calendarDate';
import { type DirectoryIndex, getDepartmentPath } from '@/lib/directory/directoryIndex';
import { formatIsoWeekday } from '@/lib/formatDate';
import { bodySchema } from '@/lib/richText/contentSchemas';
import { isRichTextEmpty } from '@/lib/richText/html';

export const reportingRuleSchema = z.object({
  workingDays: z
    .array(z.number(), { errorMap: () => ({ message: i18n.t('reports:rule.workingDaysRequired') }) })
    .min(1),
  dueTime: z.string(),
  timeZone: z.string(),
  recipientIds: z.array(z.string()),
  supervisorIds: z.array(z.string()),
  exemptMemberIds: z.array(z.string()),
  // An empty template selects the default one, in each member's language.
  template: bodySchema.transform((html) => (isRichTextEmpty(html) ? '' : html)),
});

export type ReportingRuleValues = z.infer<typeof reportingRuleSchema>;

export function buildDefaultRule(timeZone: string): ReportingRuleValues {
  return {
    workingDays: [1, 2, 3, 4, 5],
    dueTime: '18:00',
    timeZone,
    recipientIds: [],
    supervisorIds: [],
    exemptMemberIds: [],
    template: '',
  };
}

/** Returns the department's own rule, or else that of the nearest department above it. */
export function findEffectiveRule(
  directory: DirectoryIndex,
  rules: readonly ReportingRuleView[],
  departmentId: string,
): ReportingRuleView | undefined {
  return getDepartmentPath(directory, departmentId)
    .flatMap(({ id }) => rules.find(({ deptId }) => deptId === id) ?? [])
    .at(-1);
}

/** "Mon–Fri" for three or more consecutive days, otherwise "Mon, Wed". */
export function formatWorkingDays(workingDays: readonly number[]): string {
  const names = ISO_WEEKDAYS.filter((weekday) => workingDays.includes(weekday)).map((weekday) =>
    formatIsoWeekday(weekday),
  );
  const isRange = names.length > 2 && Math.max(...workingDays) - Math.min(...workingDays) === names.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

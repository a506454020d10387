import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RichTextReader } from '@/components/editor/RichTextReader';
import { Field } from '@/components/Field';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import {
  buildDefaultRule,
  findEffectiveRule,
  reportingRuleSchema,
  type ReportingRuleValues,
} from '@/lib/reports/reportingRule';
import { getDefaultTemplate } from '@/lib/reports/template';
import { confirmAction } from '@/modals/confirmAction';
import { ClockTimeField } from '@/modals/dateTimeFields';
import { MembersField } from '@/modals/members/memberFields';
import { TimeZoneField } from '@/modals/TimeZoneField';
import { type DepartmentRules, useRuleWrites } from '@/services/reports/rules';
import { useCurrentOrganization } from '@/stores/session';

import { TemplateEditor } from './TemplateEditor';
import { WorkingDaysField } from './WorkingDaysField';

const MEMBER_FIELDS = ['recipientIds', 'supervisorIds', 'exemptMemberIds'] as const;

type Props = DepartmentRules & { departmentId: string };

export function ReportingRuleForm({ directory, rules, departmentId }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const { timeZone } = useCurrentOrganization();
  const department = directory.departmentsById.get(departmentId);
  const rule = findEffectiveRule(directory, rules, departmentId);
  const isOwnRule = rule?.deptId === departmentId;
  const form = useForm<ReportingRuleValues>({
    defaultValues: rule ?? buildDefaultRule(timeZone),
    resolver: createFormResolver(reportingRuleSchema),
  });
  const { control, formState } = form;
  const template = useController({ control, name: 'template' }).field;
  const [isEditingTemplate, setIsEditingTemplate] = useState(false);
  const { saveRule, removeRule, isSaving, isRemoving } = useRuleWrites(departmentId, form, useFormExit().closeForm);
  const templateHtml = template.value || getDefaultTemplate();

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('rule.removeTitle'), message: t('rule.removeMessage'), confirmLabel: t('rule.remove') };
    if (await confirmAction({ ...question, isDestructive: true })) removeRule();
  }

  if (isEditingTemplate)
    return (
      <TemplateEditor value={templateHtml} onChange={template.onChange} onClose={() => setIsEditingTemplate(false)} />
    );

  return (
    <FormScaffold
      title={department?.name ?? t('rule.title')}
      isDirty={formState.isDirty}
      isSubmitting={isSaving}
      onSubmit={form.handleSubmit(saveRule)}
    >
      {rule && !isOwnRule && (
        <Banner
          tone="blue"
          icon={CornerDownRight}
          message={t('rule.inheritedHint', { name: directory.departmentsById.get(rule.deptId)?.name })}
        />
      )}
      <Controller
        control={control}
        name="workingDays"
        render={({ field, fieldState }) => (
          <WorkingDaysField
            label={t('rule.workingDays')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="dueTime"
        render={({ field }) => (
          <ClockTimeField label={t('rule.dueTime')} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => (
          <TimeZoneField label={t('rule.timeZone')} value={field.value} onChange={field.onChange} />
        )}
      />
      {MEMBER_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <MembersField
              label={t(`rule.${name}.label`)}
              hint={t(`rule.${name}.hint`)}
              placeholder={t('rule.noOne')}
              allowedIds={name === 'exemptMemberIds' ? department?.members.map(({ id }) => id) : undefined}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Field label={t('rule.template')} hint={t('rule.templateHint')} error={formState.errors.template?.message}>
        <Card padding="row">
          <RichTextReader html={templateHtml} isSelectable={false} />
          <Button
            label={t('rule.editTemplate')}
            icon={Pencil}
            variant="tinted"
            size="small"
            onPress={() => setIsEditingTemplate(true)}
          />
        </Card>
      </Field>
      {isOwnRule && (
        <Button label={t('rule.remove')} variant="destructive" isLoading={isRemoving} onPress={confirmRemoval} />
      )}
    </FormScaffold>
  );
}

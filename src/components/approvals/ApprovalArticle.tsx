import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalView } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { RichTextReader } from '@/components/editor/RichTextReader';
import { IconTile } from '@/components/IconTile';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatFormDetails } from '@/lib/approvals/approvalContent';
import { toLocalDate } from '@/lib/calendarDate';
import { formatMediumDate, formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { isRichTextEmpty } from '@/lib/richText/html';

import { FORM_TYPE_TILES } from './formTypeTiles';

type Props = { approval: ApprovalView };

function FormDetailsPanel({ approval }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const { formType, startDate, endDate, currency } = approval;
  const value = formatFormDetails(approval, formatMediumDate);
  if (!value) return null;
  const label =
    startDate && endDate
      ? t('detail.dayCount', { count: differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate)) + 1 })
      : joinDetails(t('amount.label'), currency);
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-background p-2">
      <IconTile {...FORM_TYPE_TILES[formType]} />
      <View className="flex-1">
        <Text variant="header" selectable>
          {value}
        </Text>
        <Text variant="label" weight="regular" color="foreground-muted">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ApprovalArticle({ approval }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const { state, number, title, drafter, departmentName, submittedAt, body, attachments } = approval;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge status={state} />
        <Text variant="caption" color="foreground-muted" selectable>
          {t('detail.number', { number })}
        </Text>
      </View>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      <Text variant="secondary" color="foreground-muted">
        {joinDetails(drafter.name, departmentName, submittedAt && formatShortDate(submittedAt))}
      </Text>
      <FormDetailsPanel approval={approval} />
      {!isRichTextEmpty(body) && (
        <View className="-mb-2">
          <RichTextReader html={body} />
        </View>
      )}
      <AttachmentGrid attachments={attachments} />
    </Card>
  );
}

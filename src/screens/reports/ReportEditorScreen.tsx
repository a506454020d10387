import Calendar from 'lucide-react-native/icons/calendar';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ComposeRow } from '@/components/editor/ComposeRow';
import { RecipientsRow } from '@/components/editor/RecipientsRow';
import { InsertChips } from '@/components/reports/InsertChips';
import { useReportEditor } from '@/components/reports/useReportEditor';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ComposeScaffold } from '@/layout/ComposeScaffold';
import { getToday } from '@/lib/calendarDate';
import { findMembers } from '@/lib/directory/directoryIndex';
import { formatShortNames } from '@/lib/directory/formatNames';
import { formatFullDate, formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ReportContent } from '@/lib/reports/reportContent';
import { insertIntoFirstSection } from '@/lib/reports/template';
import { DuplicateReportSheet } from '@/modals/reports/DuplicateReportSheet';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import type { ScreenProps } from '@/navigation/types';
import { useDirectory } from '@/services/directory';
import { useSetDayOff } from '@/services/reports/reportDays';
import { useCurrentMember } from '@/stores/session';
import { showUndoToast } from '@/stores/toast';

export function ReportEditorScreen({ route, navigation }: ScreenProps<'ReportEditor'>): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { reportId, type = 'daily', date = getToday() } = route.params ?? {};
  const editor = useReportEditor(reportId, { type, date });
  const { draft, form, isBlank, duplicate } = editor;
  const { content } = draft;
  const directory = useDirectory().data;
  const currentMemberId = useCurrentMember().id;
  const { pickDate } = useDateTimePickers();
  const setDayOff = useSetDayOff();
  const [isResolvingDuplicate, setIsResolvingDuplicate] = useState(false);
  if (isResolvingDuplicate && !duplicate) setIsResolvingDuplicate(false);

  function getSummary(version: ReportContent): string {
    const names = formatShortNames(findMembers(directory, version.recipientIds));
    return joinDetails(formatShortDate(version.date), names && t('editor.toNames', { names }), version.title);
  }

  async function changeDate(): Promise<void> {
    const newDate = await pickDate({ title: t('editor.date'), value: content.date, maxDate: getToday() });
    if (newDate) editor.changeKind({ date: newDate });
  }

  function markDayOff(): void {
    setDayOff(content.date, true);
    navigation.goBack();
    showUndoToast(t('dayOff.marked', { date: formatShortDate(content.date) }), () => setDayOff(content.date, false));
  }

  // With the keyboard open, the chips are hidden as soon as typing starts.
  function renderChips(isWriting: boolean): ReactNode {
    if (content.type !== 'daily' || draft.isSubmitted || (isWriting && !isBlank)) return null;
    return (
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 pb-1"
        >
          <InsertChips
            date={content.date}
            body={content.body}
            onInsert={(html) => draft.update(({ body }) => ({ body: insertIntoFirstSection(body, html) }))}
          />
          {isBlank && editor.isExpected && !duplicate && (
            <Chip icon={TreePalm} label={t('dayOff.mark')} onPress={markDayOff} />
          )}
        </ScrollView>
      </View>
    );
  }

  const firstField = content.type === 'daily' ? 'body' : 'title';
  return (
    <ComposeScaffold
      draft={draft}
      form={form}
      ownerType="report"
      title={draft.isSubmitted || !draft.isReady ? t('editor.editTitle') : t(`typeTitles.${content.type}`)}
      submitLabel={t(draft.isSubmitted ? 'common:actions.save' : 'common:actions.submit')}
      getSummary={getSummary}
      titleInput={{
        label: t('editor.title'),
        value: content.title,
        onChange: (title) => draft.update({ title }),
        error: form.getError('title'),
      }}
      autoFocus={isBlank && content.recipientIds.length > 0 ? firstField : undefined}
      renderBodyActions={renderChips}
      problem={
        duplicate
          ? {
              message: t('duplicate.message', { date: formatShortDate(content.date) }),
              action: { label: t('duplicate.options'), onPress: () => setIsResolvingDuplicate(true) },
            }
          : undefined
      }
      handledRefusalCodes={['daily_report_exists']}
      waitsForServer={editor.needsServerCheck}
      onRefused={() => setIsResolvingDuplicate(true)}
      onSubmitted={editor.finishSubmission}
    >
      <SegmentedControl
        options={[
          { value: 'daily', label: t('types.daily') },
          { value: 'adhoc', label: t('types.adhoc') },
        ]}
        value={content.type}
        onChange={(newType) => editor.changeKind({ type: newType })}
      />
      <ComposeRow label={t('editor.date')} value={formatFullDate(content.date)} icon={Calendar} onPress={changeDate} />
      <RecipientsRow
        label={t('editor.to')}
        pickerTitle={t('editor.recipients')}
        value={content.recipientIds}
        excludedIds={[currentMemberId]}
        error={form.getError('recipientIds')}
        onChange={(recipientIds) => draft.update({ recipientIds })}
      />
      <DuplicateReportSheet
        editor={editor}
        isOpen={isResolvingDuplicate}
        onClose={() => setIsResolvingDuplicate(false)}
      />
    </ComposeScaffold>
  );
}

import History from 'lucide-react-native/icons/history';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { getDaysFromToday } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import type { ReportContent } from '@/lib/reports/reportContent';
import { containsBlocks, findPreviousPlan } from '@/lib/reports/template';
import { buildBulletList } from '@/lib/richText/html';
import { useFinishedTasks } from '@/services/projects/tasks';
import { useReportOverview } from '@/services/reports/reportDays';

type Props = Pick<ReportContent, 'date' | 'body'> & { onInsert: (blocksHtml: string) => void };

/** Chips that add known text to a daily report. Each one disappears once the body has its text. */
export function InsertChips({ date, body, onInsert }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'projects']);
  const plan = findPreviousPlan(useReportOverview().data?.recentDailyReports ?? [], date);
  const missingTaskTitles = useFinishedTasks(date)
    .map((task) => task.title)
    .filter((title) => !containsBlocks(body, buildBulletList([title])));
  const insertions = [
    plan && {
      icon: History,
      label:
        getDaysFromToday(plan.date) === -1
          ? t('editor.yesterdayPlan')
          : t('editor.earlierPlan', { date: formatShortDate(plan.date) }),
      html: plan.html,
    },
    missingTaskTitles.length > 0 && {
      icon: SquareCheckBig,
      label: t('projects:task.finishedCount', { count: missingTaskTitles.length }),
      html: buildBulletList(missingTaskTitles),
    },
  ];
  return insertions.map(
    (insertion) =>
      insertion &&
      !containsBlocks(body, insertion.html) && (
        <Chip
          key={insertion.label}
          icon={insertion.icon}
          label={insertion.label}
          onPress={() => onInsert(insertion.html)}
        />
      ),
  );
}

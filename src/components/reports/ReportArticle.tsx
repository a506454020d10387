import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RichTextReader } from '@/components/editor/RichTextReader';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { Text } from '@/components/Text';
import type { ReportContent } from '@/lib/reports/reportContent';
import { removeBlankSections } from '@/lib/reports/template';

type Props = {
  report: Pick<ReportContent, 'title' | 'body' | 'attachments'>;
  /** Between the title and the body. */
  children?: ReactNode;
};

export function ReportArticle({ report, children }: Props): ReactNode {
  const html = removeBlankSections(report.body);
  return (
    <View className="gap-3">
      <Text role="heading" variant="title" selectable>
        {report.title}
      </Text>
      {children}
      {html ? (
        // The reader's last block has its own bottom margin.
        <View className="-mb-2">
          <RichTextReader html={html} />
        </View>
      ) : null}
      <AttachmentGrid attachments={report.attachments} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DocumentView } from '@/api/generated';
import { Card } from '@/components/Card';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { Text } from '@/components/Text';
import { describeAudience, describeEntry } from '@/lib/documents/documentText';
import { addLineBreakOpportunities } from '@/lib/documents/entryNames';

type Props = { document: DocumentView };

export function DocumentSummary({ document }: Props): ReactNode {
  const { file } = document;
  return (
    <Card className="gap-3">
      {file.hasPreview ? <AttachmentGrid attachments={[file]} /> : <FileTypeTile file={file} size={56} />}
      <View className="gap-1">
        <Text role="heading" variant="title">
          {addLineBreakOpportunities(document.name)}
        </Text>
        <Text variant="secondary" color="foreground-secondary">
          {describeEntry(document)}
        </Text>
        <Text variant="secondary" color="foreground-muted">
          {describeAudience(document.scope, document.rootName)}
        </Text>
      </View>
    </Card>
  );
}

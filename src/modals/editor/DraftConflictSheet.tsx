import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RichTextReader } from '@/components/editor/RichTextReader';
import type { ComposeContent } from '@/components/editor/useDraftForm';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/formatText';
import { mergeContent } from '@/lib/richText/mergeContent';
import { Sheet } from '@/modals/Sheet';
import type { SheetControls } from '@/modals/sheetStore';
import type { DraftEditor } from '@/services/drafts';

const SIDES = [
  { side: 'mine', icon: Smartphone, tone: 'blue' },
  { side: 'theirs', icon: MonitorSmartphone, tone: 'violet' },
] as const;

type Props<Content extends ComposeContent> = SheetControls & {
  draft: Pick<DraftEditor<Content>, 'conflict' | 'resolveConflict' | 'update'>;
  getSummary: (content: Content) => string;
};

/** Shows both versions of a draft that two devices changed. */
export function DraftConflictSheet<Content extends ComposeContent>({
  draft,
  getSummary,
  isOpen,
  onClose,
}: Props<Content>): ReactNode {
  const { t } = useTranslation('editor');
  const { conflict } = draft;
  if (!conflict) return null;

  function keepVersion(side: 'mine' | 'theirs'): void {
    onClose();
    draft.resolveConflict(side);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('conflict.title')}>
      <View className="gap-3 px-5">
        <Text color="foreground-secondary">{t('conflict.message')}</Text>
        {SIDES.map(({ side, icon, tone }) => {
          const content = conflict[side];
          const count = content.attachments.length;
          return (
            <Card key={side} padding="row" className="gap-2">
              <Badge label={t(`conflict.${side}.label`)} icon={icon} tone={tone} className="self-start" />
              <Text variant="secondary" color="foreground-muted">
                {joinDetails(getSummary(content), count > 0 && t('conflict.attachmentCount', { count }))}
              </Text>
              <RichTextReader html={content.body} />
              <Button
                label={t(`conflict.${side}.keep`)}
                variant="tinted"
                size="small"
                onPress={() => keepVersion(side)}
              />
            </Card>
          );
        })}
        <Button
          label={t('conflict.keepBoth')}
          variant="secondary"
          onPress={() => {
            keepVersion('mine');
            draft.update((content) => mergeContent(content, conflict.theirs));
          }}
        />
      </View>
    </Sheet>
  );
}

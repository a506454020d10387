import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextToolbar } from '@/components/editor/RichTextToolbar';
import { useRichTextEditor } from '@/components/editor/useRichTextEditor';
import { useHardwareBack } from '@/components/useHardwareBack';
import { HeaderButton } from '@/layout/HeaderButton';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { usePlatform } from '@/platform/PlatformContext';

type Props = { value: string; onChange: (html: string) => void; onClose: () => void };

/** Takes the whole screen in place of the rule's form, because the editor needs the height above the keyboard. */
export function TemplateEditor({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common', 'editor']);
  const { RichTextView } = usePlatform();
  const controller = useRichTextEditor({ value, onChange, placeholder: t('editor:compose.bodyPlaceholder') });

  async function closeEditor(): Promise<void> {
    await controller.flushChanges();
    onClose();
  }
  useHardwareBack(true, closeEditor);

  return (
    <ScreenFrame
      background="surface"
      offlineMessage={null}
      header={
        <ScreenHeader
          title={t('rule.template')}
          onBack={closeEditor}
          actions={<HeaderButton label={t('common:actions.done')} onPress={closeEditor} />}
        />
      }
      footer={<RichTextToolbar controller={controller} />}
    >
      <RichTextView editor={controller.editor} accessibilityLabel={t('editor:compose.body')} />
    </ScreenFrame>
  );
}

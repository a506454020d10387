import { type EditorBridge, RichText } from '@10play/tentap-editor';
import type { ComponentType, ReactElement } from 'react';

export type RichTextViewProps = { editor: EditorBridge; accessibilityLabel: string };

/** Hosts the editor's web document and fills its parent. */
export type RichTextViewAdapter = ComponentType<RichTextViewProps>;

export function WebViewRichText({ editor, accessibilityLabel }: RichTextViewProps): ReactElement {
  // The document's CSS already applies the font scale, which Android's default textZoom would apply again.
  return (
    <RichText editor={editor} accessibilityLabel={accessibilityLabel} containerStyle={{ flex: 1 }} textZoom={100} />
  );
}

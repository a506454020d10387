import { type EditorBridge, RichText } from '@10play/tentap-editor';
import { type ComponentType, type ReactElement, useReducer } from 'react';

export type RichTextViewProps = { editor: EditorBridge; accessibilityLabel: string };

/** Hosts the editor's web document and fills its parent. */
export type RichTextViewAdapter = ComponentType<RichTextViewProps>;

export function WebViewRichText({ editor, accessibilityLabel }: RichTextViewProps): ReactElement {
  // The system ends a WebView's process to free memory, such as for the camera, and leaves the view blank.
  const [mountKey, remountWebView] = useReducer((key: number) => key + 1, 0);

  return (
    <RichText
      key={mountKey}
      editor={editor}
      accessibilityLabel={accessibilityLabel}
      containerStyle={{ flex: 1 }}
      // The document's CSS already applies the font scale, which Android's default would apply again.
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

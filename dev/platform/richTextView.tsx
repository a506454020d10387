import { type EditorBridge, editorHtml } from '@10play/tentap-editor';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { RichTextViewProps } from '@/platform/richTextView';

/** Inter stands in for the phone's system font, which a desktop browser may lack. */
function buildFontFace(fontModule: number, weight: number): string {
  return `@font-face { font-family: Roboto; font-weight: ${weight}; src: url("${Asset.fromModule(fontModule).uri}"); }`;
}

/** Sets the globals and styles that tentap 1.0.1 injects into its WebView. */
function buildEditorDocument(editor: EditorBridge): string {
  const bridges = editor.bridgeExtensions ?? [];
  const configs = bridges.map(({ name, config, extendConfig }) => [name, { optionsConfig: config, extendConfig }]);
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configs)),
    whiteListBridgeExtensions: bridges.map(({ name }) => name),
    initialContent: editor.initialContent,
    editable: editor.editable,
    disableColorHighlight: editor.disableColorHighlight,
    dynamicHeight: editor.dynamicHeight,
    platform: 'web',
    contentInjected: true,
  };
  const styles = [
    `<style>${buildFontFace(Inter_400Regular, 400)}${buildFontFace(Inter_600SemiBold, 600)}</style>`,
    ...bridges.map(({ name, extendCSS }) => `<style data-tag="${name}">${extendCSS ?? ''}</style>`),
  ];
  const script =
    `Object.assign(window, ${JSON.stringify(globals).replaceAll('<', '\\u003c')});` +
    'window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, parent.origin) };';
  const bodyIndex = editorHtml.lastIndexOf('<body>');
  return `${editorHtml.slice(0, bodyIndex)}${styles.join('')}<script>${script}</script>${editorHtml.slice(bodyIndex)}`;
}

/** Runs tentap's real editor document in an iframe, since a browser has no WebView. */
export function IframeRichText({ editor, accessibilityLabel }: RichTextViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [editorDocument] = useState(() => buildEditorDocument(editor));

  useImperativeHandle(
    editor.webviewRef as Ref<unknown>,
    () => ({
      postMessage: (data: string) => iframeRef.current?.contentWindow?.postMessage(data, window.origin),
      injectJavaScript: (script: string) => (iframeRef.current?.contentWindow as typeof window | null)?.eval(script),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.source !== iframeRef.current?.contentWindow || typeof event.data !== 'string') return;
      const message: unknown = JSON.parse(event.data);
      editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(message, editor));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [editor]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={editorDocument}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

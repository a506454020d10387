import {
  BridgeExtension,
  ColorBridge,
  CoreBridge,
  CoreEditorActionType,
  type CoreMessages,
  HighlightBridge,
  ImageBridge,
  PlaceholderBridge,
  TenTapStartKit,
} from '@10play/tentap-editor';

/** The server removes inline images and colors: pictures are attachments, and colors must follow the theme. */
const UNSUPPORTED_BRIDGES: BridgeExtension[] = [ColorBridge, HighlightBridge, ImageBridge];

/**
 * Runs in the editor's WebView after each load and reports its height. It replaces `dynamicHeight` of tentap 1.0.1,
 * which throws when a slow start makes Tiptap recreate the editor.
 */
export const HEIGHT_OBSERVER_SCRIPT = `
  document.querySelectorAll('.ProseMirror').forEach((element) => {
    new ResizeObserver(() => {
      const message = { type: '${CoreEditorActionType.DocumentHeight}', payload: element.offsetHeight };
      if (element.isConnected) window.ReactNativeWebView.postMessage(JSON.stringify(message));
    }).observe(element);
  });
`;

type DocumentListeners = { onLoad: () => void; onFocus: () => void; onHeightChange: (height: number) => void };

function createListenerBridge({ onLoad, onFocus, onHeightChange }: DocumentListeners): BridgeExtension {
  let wasFocused = false;
  return new BridgeExtension<object, object, CoreMessages>({
    forceName: 'documentListener',
    onEditorMessage: (message) => {
      if (message.type === CoreEditorActionType.EditorReady) onLoad();
      if (message.type === CoreEditorActionType.DocumentHeight) onHeightChange(message.payload);
      if (message.type === CoreEditorActionType.StateUpdate) {
        if (message.payload.isFocused && !wasFocused) onFocus();
        wasFocused = message.payload.isFocused;
      }
      return false;
    },
  });
}

/** Of two bridges with one name, tentap keeps the later. */
export function createEditorBridges(css: string, listeners: DocumentListeners): BridgeExtension[] {
  return [
    ...TenTapStartKit.filter((bridge) => !UNSUPPORTED_BRIDGES.includes(bridge)),
    // The placeholder's text is in `css`: tentap does not escape quotes in an extension's configuration.
    PlaceholderBridge.configureExtension({ showOnlyCurrent: false }).configureCSS(''),
    CoreBridge.configureCSS(css),
    createListenerBridge(listeners),
  ];
}

import { CoreBridge, type EditorBridge, useEditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

import { findFirstEmptyPosition } from '@/lib/richText/findFirstEmptyPosition';
import { useSheetStore } from '@/modals/sheetStore';
import { buildEditorCss } from '@/theme/richText';
import { useColors, useThemeScheme } from '@/theme/useColors';

import { createEditorBridges, HEIGHT_OBSERVER_SCRIPT } from './editorBridges';

/** tentap's `getHTML` never settles if the WebView is gone. */
const FLUSH_TIMEOUT_MS = 1000;
/** The editor clamps a position to its document. */
const END_POSITION = Number.MAX_SAFE_INTEGER;

type Options = {
  /** HTML. Only a value that the editor did not report itself is written into the document. */
  value: string;
  onChange: (html: string) => void;
  placeholder: string;
  /** Puts the cursor in the first empty paragraph, or at the end. */
  autoFocus?: boolean;
};

export type RichTextController = {
  editor: EditorBridge;
  contentHeight: number;
  /** True from focus until the keyboard closes. Unlike focus, it lasts while a toolbar control is in use. */
  isWriting: boolean;
  stopWriting: () => void;
  /** Reports any edit that `onChange` has not received yet, and resolves with the current value. */
  flushChanges: () => Promise<string>;
};

export function useRichTextEditor({ value, onChange, placeholder, autoFocus = false }: Options): RichTextController {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const css = buildEditorCss({ colors, scheme: useThemeScheme(), fontScale, placeholder });
  const [loadCount, setLoadCount] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isWriting, setIsWriting] = useState(autoFocus);
  const [preparation, setPreparation] = useState<{ loadCount: number; shouldFocus: boolean }>();
  const isPrepared = preparation?.loadCount === loadCount;
  const shouldFocus = isPrepared && preparation.shouldFocus;
  const [initialOptions] = useState(() => ({
    initialContent: value,
    bridgeExtensions: createEditorBridges(css, {
      onLoad: () => setLoadCount((count) => count + 1),
      onFocus: () => setIsWriting(true),
      onHeightChange: setContentHeight,
    }),
  }));
  const shownValueRef = useRef(value);
  // The editor normalizes HTML, so edits are detected against its own output. Null until the document has loaded.
  const documentHtmlRef = useRef<string | null>(null);

  const editor = useEditorBridge({
    ...initialOptions,
    // A keystroke during `prepareDocument` would count as unedited, and the cursor would then move away from it.
    editable: isPrepared,
    // Android opens the keyboard only through tentap's own autofocus.
    autofocus: shouldFocus && Platform.OS === 'android',
    theme: useMemo(() => ({ webview: { backgroundColor: colors.surface } }), [colors]),
    onChange: () => void reportChanges(),
  });

  async function reportChanges(): Promise<void> {
    if (documentHtmlRef.current === null) return;
    const html = await editor.getHTML();
    if (documentHtmlRef.current === null || html === documentHtmlRef.current) return;
    documentHtmlRef.current = html;
    shownValueRef.current = html;
    onChange(html);
  }

  function stopWriting(): void {
    editor.blur();
    setIsWriting(false);
  }

  /** Takes the document's current content as unedited. */
  async function resetChanges(): Promise<void> {
    documentHtmlRef.current = null;
    documentHtmlRef.current = await editor.getHTML();
  }

  // A document can load more than once, and each time it starts from `initialContent`.
  const prepareDocument = useEffectEvent(async () => {
    editor.injectJS(HEIGHT_OBSERVER_SCRIPT);
    if (value !== initialOptions.initialContent) editor.setContent(value);
    await resetChanges();
    if (isWriting) {
      const position = findFirstEmptyPosition(await editor.getJSON()) ?? END_POSITION;
      editor.setSelection(position, position);
    }
    return { loadCount, shouldFocus: isWriting };
  });
  useEffect(() => {
    let isLatestLoad = true;
    if (loadCount > 0) void prepareDocument().then((result) => isLatestLoad && setPreparation(result));
    return () => {
      isLatestLoad = false;
    };
  }, [loadCount]);

  const focusDocument = useEffectEvent(() => {
    if (isWriting) editor.focus(null);
  });
  useEffect(() => {
    if (shouldFocus) focusDocument();
  }, [shouldFocus]);

  const applyCss = useEffectEvent(() => editor.injectCSS(css, CoreBridge.name));
  useEffect(() => {
    if (loadCount > 0) applyCss();
  }, [css, loadCount]);

  // A passive effect could run after the next keystroke and mistake this render's value for an outside change.
  const showValue = useEffectEvent(() => {
    stopWriting();
    editor.setContent(value);
    void resetChanges();
  });
  useLayoutEffect(() => {
    if (value === shownValueRef.current) return;
    shownValueRef.current = value;
    showValue();
  }, [value]);

  // Android's Back button closes the keyboard without blurring the document, and a sheet's `Keyboard.dismiss` reaches
  // only native inputs.
  const interruptWriting = useEffectEvent(stopWriting);
  useEffect(() => {
    if (!isWriting) return;
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () => interruptWriting());
    const unsubscribeFromSheets = useSheetStore.subscribe((state, previousState) => {
      if (state.openCount > previousState.openCount) interruptWriting();
    });
    return () => {
      keyboardSubscription.remove();
      unsubscribeFromSheets();
    };
  }, [isWriting]);

  return {
    editor,
    contentHeight,
    isWriting,
    stopWriting,
    async flushChanges() {
      await Promise.race([reportChanges(), new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS))]);
      return shownValueRef.current;
    },
  };
}

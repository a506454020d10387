import { act, render, screen } from '@testing-library/react-native';
import { setFontScale } from '@tests/fontScale';

import { WebViewRichText } from '@/platform/richTextView';

import { useRichTextEditor } from './useRichTextEditor';

type Action = { type: string; payload: { messageId?: string } };

function Editor() {
  const { editor } = useRichTextEditor({ value: '<p></p>', onChange: jest.fn(), placeholder: '', autoFocus: true });
  return <WebViewRichText editor={editor} accessibilityLabel="Body" />;
}

/** Renders tentap's native side. The test takes the part of the web document. */
function renderEditor() {
  const actions: Action[] = [];
  const webView = {
    postMessage: (data: string) => actions.push(JSON.parse(data).payload),
    injectJavaScript: jest.fn(),
    requestFocus: jest.fn(),
  };
  render(<Editor />, { createNodeMock: () => webView });

  async function emitMessage(type: string, payload?: object) {
    const { onMessage } = screen.getByLabelText('Body').props;
    await act(async () => onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } }));
  }

  function answerRequest(format: 'html' | 'json', content: unknown) {
    const { messageId } = actions.findLast(({ type }) => type === `get-${format}`)!.payload;
    return emitMessage(`send-${format}-back`, { messageId, content });
  }

  return { actions, emitMessage, answerRequest };
}

// On Android tentap starts timers that it never clears.
beforeEach(() => jest.useFakeTimers());

test('the document is read-only until its initial content has been read', async () => {
  const { actions, emitMessage } = renderEditor();

  await emitMessage('editor-ready');

  expect(actions.findLast(({ type }) => type === 'set-editable')?.payload).toBe(false);
});

test('autoFocus places the cursor before the document accepts input', async () => {
  const { actions, emitMessage, answerRequest } = renderEditor();

  await emitMessage('editor-ready');
  await answerRequest('html', '<p></p>');
  await answerRequest('json', { type: 'doc', content: [{ type: 'paragraph' }] });

  expect(actions.filter(({ type }) => ['set-selection', 'set-editable', 'focus'].includes(type)).slice(-3)).toEqual([
    { type: 'set-selection', payload: { from: 1, to: 1 } },
    { type: 'set-editable', payload: true },
    { type: 'focus', payload: null },
  ]);
});

test('the document applies the system text size once', () => {
  setFontScale(2);

  renderEditor();

  const { injectedJavaScript, textZoom } = screen.getByLabelText('Body').props;
  expect(injectedJavaScript).toContain('font: 32px');
  expect(textZoom).toBe(100);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s mounts a new WebView', (eventProp) => {
  renderEditor();
  const webView = screen.getByLabelText('Body');

  act(() => webView.props[eventProp]());

  expect(screen.getByLabelText('Body')).not.toBe(webView);
});

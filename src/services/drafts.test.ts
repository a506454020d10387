import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { useToastStore } from '@/stores/toast';
import { advanceTime } from '@tests/async';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { createNoteService, EMPTY_NOTE, NOTE_ROUTE, noteDraftKind } from '@tests/noteDrafts';
import { renderHookWithProviders } from '@tests/render';

import { useDraft } from './drafts';

jest.mock('@/api/operations', () => jest.requireActual('@tests/noteDrafts').noteOperations);
jest.mock('@/sync/drafts/draftKinds', () => ({ DRAFT_KINDS: [jest.requireActual('@tests/noteDrafts').noteDraftKind] }));

let app: SignedInApp;
let service: ReturnType<typeof createNoteService>;

const waitUntilIdle = () => act(() => advanceTime(5_000));

async function openEditor(id?: string) {
  const { result, unmount } = renderHookWithProviders(
    () => useDraft(noteDraftKind, { id, initialContent: EMPTY_NOTE }),
    app,
  );
  await waitUntilIdle();
  return {
    editor: result,
    closeEditor: unmount,
    typeText: (text: string) => act(async () => result.current.update({ text })),
    submitDraft: () => act(() => result.current.submit()),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  service = createNoteService();
  app.server.on(NOTE_ROUTE, service.handleRequest);
});

test('the status tells where the draft is saved', async () => {
  const { editor, typeText } = await openEditor();
  expect(editor.current.status).toBe('unchanged');

  await typeText('Dock');
  expect(editor.current.status).toBe('savedOnPhone');

  await waitUntilIdle();
  expect(editor.current.status).toBe('saved');
});

test('a storage failure shows in the status and keeps the text', async () => {
  const { editor, typeText } = await openEditor();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await typeText('Dock');

  expect(editor.current).toMatchObject({ status: 'saveFailed', content: { text: 'Dock' } });
});

test('an autosave and its own change event write nothing back into the editor', async () => {
  const { editor, typeText } = await openEditor();
  await typeText('보고ㅅ');
  const { content, contentKey } = editor.current;

  await waitUntilIdle();
  app.server.emit('records.changed', { resource: 'reports' });
  await waitUntilIdle();

  expect(editor.current.content).toBe(content);
  expect(editor.current.contentKey).toBe(contentKey);
});

test("opens another device's draft and keeps its contentKey at the first edit", async () => {
  service.saveFromOtherDevice('a', 'Theirs');
  const { editor, typeText } = await openEditor('a');
  const { content, contentKey } = editor.current;

  await typeText('Theirs, continued');

  expect(content.text).toBe('Theirs');
  expect(editor.current.contentKey).toBe(contentKey);
});

test('a conflict offers both versions', async () => {
  const { editor, typeText } = await openEditor();
  await typeText('Shared');
  await waitUntilIdle();

  await typeText('Mine');
  service.saveFromOtherDevice(editor.current.id, 'Theirs');
  await waitUntilIdle();
  await waitUntilIdle();

  expect(editor.current.conflict).toMatchObject({ mine: { text: 'Mine' }, theirs: { text: 'Theirs' } });
});

test('a file that is added after its editor has closed goes to its own draft', async () => {
  const first = await openEditor();
  const { id, update } = first.editor.current;
  first.closeEditor();
  const second = await openEditor();

  await act(async () => update({ attachments: [{ id: 'photo' }] }));

  expect(app.account.drafts.getDraft(id)?.content.attachments).toEqual([{ id: 'photo' }]);
  expect(second.editor.current.content.attachments).toEqual([]);
});

test('a change event after Submit does not take the submit back', async () => {
  const { editor, typeText, submitDraft } = await openEditor();
  setOnline(false);
  await typeText('Dock');
  await submitDraft();

  await typeText('Dock ');

  expect(editor.current.status).toBe('waiting');
});

test('a submit that is refused after reconnecting is announced', async () => {
  app.server.on(NOTE_ROUTE, () => refuse(409, 'daily_report_exists'));
  const { typeText, submitDraft, closeEditor } = await openEditor();
  setOnline(false);
  await typeText('Dock');
  await submitDraft();
  closeEditor();

  setOnline(true);
  await waitUntilIdle();

  expect(useToastStore.getState().toast?.message).toContain('Message for daily_report_exists');
});

test('a refusal that the editor shows is not announced again', async () => {
  app.server.on(NOTE_ROUTE, () => refuse(409, 'daily_report_exists'));
  const { editor, typeText, submitDraft } = await openEditor();
  await typeText('Dock');

  await submitDraft();

  expect(editor.current.refusal?.code).toBe('daily_report_exists');
  expect(useToastStore.getState().toast).toBeNull();
});

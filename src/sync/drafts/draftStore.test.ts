import { onlineManager } from '@tanstack/react-query';

import { advanceTime } from '@tests/async';
import { type FakeServer, installFakeServer, refuse } from '@tests/fakeServer';
import { injectFaults } from '@tests/faults';
import { createNoteService, EMPTY_NOTE, NOTE_ROUTE, type NoteContent, noteDraftKind } from '@tests/noteDrafts';
import { createFakeUploads, startSyncModules } from '@tests/syncModules';

import { UNDO_HOLD_MS } from '../writes/write';
import type { DraftStore, DraftTarget } from './draftStore';

jest.mock('@/api/operations', () => jest.requireActual('@tests/noteDrafts').noteOperations);

let server: FakeServer;
let service: ReturnType<typeof createNoteService>;
let uploads: ReturnType<typeof createFakeUploads>;
let drafts: DraftStore;

function getTarget(id = 'a'): DraftTarget<NoteContent> {
  const note = service.notes.get(id);
  const base = note ? noteDraftKind.toVersion(note) : { content: EMPTY_NOTE, revision: null, isSubmitted: false };
  return { kindName: 'note', id, base };
}

const typeText = (text: string, id = 'a') => drafts.editDraft(getTarget(id), (content) => ({ ...content, text }));
const waitUntilIdle = () => advanceTime(70_000);

function attachFile(fileId: string, id = 'a') {
  uploads.startUpload(fileId);
  return drafts.editDraft(getTarget(id), (content) => ({
    ...content,
    attachments: [...content.attachments, { id: fileId }],
  }));
}

async function launchApp() {
  ({ drafts } = await startSyncModules(uploads, [noteDraftKind]));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = installFakeServer();
  service = createNoteService();
  uploads = createFakeUploads();
  server.on(NOTE_ROUTE, service.handleRequest);
  await launchApp();
});

describe('editing', () => {
  test('a kill right after typing loses neither text nor attachments', async () => {
    await typeText('Dock 3');
    await attachFile('photo');

    await launchApp();

    expect(drafts.getDraft('a')?.content).toEqual({ text: 'Dock 3', attachments: [{ id: 'photo' }] });
  });

  test('a change that alters nothing creates no draft', async () => {
    await typeText('');

    expect(drafts.getDraft('a')).toBeUndefined();
  });

  test('a burst of typing is one save to the server', async () => {
    for (const text of ['D', 'Do', 'Dock']) {
      await typeText(text);
      await advanceTime(500);
    }
    await waitUntilIdle();

    expect(service.storedVersions).toMatchObject([{ text: 'Dock', isSubmitted: false }]);
  });

  test('an autosave adds a file once it is uploaded', async () => {
    await attachFile('photo');
    await waitUntilIdle();

    uploads.finishUpload('photo');
    await waitUntilIdle();

    expect(service.storedVersions.map(({ fileIds }) => fileIds)).toEqual([[], ['photo']]);
  });

  test('an edit of a submitted record stays on the phone until it is submitted', async () => {
    service.saveFromOtherDevice('a', 'Original', true);
    await typeText('Edited');
    await waitUntilIdle();
    expect(service.notes.get('a')?.text).toBe('Original');

    await drafts.submitDraft(getTarget());

    expect(service.notes.get('a')).toMatchObject({ text: 'Edited', isSubmitted: true });
  });
});

describe('submitting', () => {
  test('five taps store one version', async () => {
    await typeText('Dock');

    const outcomes = await Promise.all(Array.from({ length: 5 }, () => drafts.submitDraft(getTarget())));
    await waitUntilIdle();

    expect(new Set(outcomes)).toEqual(new Set(['sent']));
    expect(service.storedVersions).toMatchObject([{ text: 'Dock', isSubmitted: true }]);
  });

  test('an offline submit survives a restart and is sent once, after its attachments', async () => {
    onlineManager.setOnline(false);
    await attachFile('photo');
    expect(await drafts.submitDraft(getTarget())).toBe('queued');

    await launchApp();
    onlineManager.setOnline(true);
    await waitUntilIdle();
    expect(service.storedVersions).toEqual([]);
    uploads.finishUpload('photo');
    await waitUntilIdle();

    expect(service.storedVersions).toMatchObject([{ fileIds: ['photo'], isSubmitted: true }]);
    expect(uploads.hasLocalFile('photo')).toBe(false);
  });

  test('a submit that follows a save with a lost response carries the later text', async () => {
    server.on(NOTE_ROUTE, injectFaults(['lostResponse'], service.handleRequest));
    await typeText('First');
    await drafts.flush();

    await typeText('Second');

    expect(await drafts.submitDraft(getTarget())).toBe('sent');
    expect(service.notes.get('a')).toMatchObject({ text: 'Second', isSubmitted: true });
  });

  test('a refusal returns the content to the draft with its code and details', async () => {
    server.on(NOTE_ROUTE, () => refuse(409, 'daily_report_exists', { details: { reportId: 'b' } }));
    await typeText('Dock');

    expect(await drafts.submitDraft(getTarget())).toBe('refused');
    await waitUntilIdle();

    const refusal = { code: 'daily_report_exists', details: { reportId: 'b' }, isSubmit: true };
    expect(drafts.getDraft('a')).toMatchObject({ phase: 'editing', content: { text: 'Dock' }, refusal });
    expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);
  });

  test('sendWithoutPendingFiles submits now and adds the rest later', async () => {
    await attachFile('photo');
    await attachFile('video');
    uploads.finishUpload('photo');
    await drafts.submitDraft(getTarget());

    await drafts.sendWithoutPendingFiles('a');
    await waitUntilIdle();
    uploads.finishUpload('video');
    await waitUntilIdle();

    expect(service.storedVersions).toMatchObject([
      { fileIds: ['photo'], isSubmitted: true },
      { fileIds: ['photo', 'video'], isSubmitted: true },
    ]);
  });
});

describe('two devices', () => {
  async function createConflict() {
    await typeText('Shared');
    await waitUntilIdle();
    await typeText('Mine');
    service.saveFromOtherDevice('a', 'Theirs');
    await waitUntilIdle();
  }

  test('a conflict overwrites neither version', async () => {
    await createConflict();

    expect(drafts.getDraft('a')).toMatchObject({ content: { text: 'Mine' }, refusal: { code: 'revision_conflict' } });
    expect(service.notes.get('a')?.text).toBe('Theirs');
  });

  test.each([
    ['mine', 'Mine'],
    ['theirs', 'Theirs'],
  ] as const)('choosing %s leaves %s on both sides', async (choice, text) => {
    await createConflict();

    await drafts.resolveConflict('a', choice, getTarget().base);
    await waitUntilIdle();

    expect(drafts.getDraft('a')).toMatchObject({ content: { text }, refusal: null });
    expect(service.notes.get('a')?.text).toBe(text);
  });

  test("a replay that returns the other device's revision does not let the next save overwrite it", async () => {
    server.on(NOTE_ROUTE, injectFaults(['lostResponse'], service.handleRequest));
    await typeText('First');
    await drafts.flush();

    await typeText('Mine');
    service.saveFromOtherDevice('a', 'Theirs');
    await waitUntilIdle();

    expect(service.notes.get('a')?.text).toBe('Theirs');
  });

  test('a draft without local changes follows the other device', async () => {
    await typeText('Shared');
    await waitUntilIdle();

    service.saveFromOtherDevice('a', 'Theirs');
    server.emit('records.changed', { resource: 'reports' });
    await advanceTime(1_000);

    expect(drafts.getDraft('a')).toMatchObject({ content: { text: 'Theirs' }, revision: 2 });
  });

  test('a burst of change events reads a draft once', async () => {
    await typeText('Shared');
    await waitUntilIdle();
    const initialRequestCount = server.getRequests(NOTE_ROUTE).length;

    for (let index = 0; index < 20; index++) server.emit('records.changed', { resource: 'reports' });
    await advanceTime(2_000);

    expect(server.getRequests(NOTE_ROUTE)).toHaveLength(initialRequestCount + 1);
  });

  test('moveDraft saves the content of a draft that the other device deleted', async () => {
    await typeText('Mine');
    service.deleteNote('a');
    await waitUntilIdle();

    await drafts.moveDraft('a', 'b');
    await waitUntilIdle();

    expect(service.notes.get('b')?.text).toBe('Mine');
  });
});

describe('deleting', () => {
  test('Undo within the hold time keeps the record', async () => {
    service.saveFromOtherDevice('a', 'Dock');
    await drafts.deleteDraft(getTarget());
    await advanceTime(UNDO_HOLD_MS - 1);
    await drafts.flush();

    await drafts.reopenDraft('a');
    await waitUntilIdle();

    expect(service.notes.has('a')).toBe(true);
  });

  test('a new draft is created after the deletion of the one that it replaces', async () => {
    service.saveFromOtherDevice('a', 'Old');
    await drafts.deleteDraft(getTarget());

    await typeText('New', 'b');
    await waitUntilIdle();

    expect(server.getRequests(NOTE_ROUTE).map(({ target }) => target)).toEqual(['DELETE /notes/a', 'POST /notes/b']);
  });

  test('keeps a file that another draft refers to', async () => {
    await attachFile('own');
    await attachFile('shared');
    await attachFile('shared', 'b');

    await drafts.deleteDraft(getTarget());
    await waitUntilIdle();

    expect(['own', 'shared'].filter(uploads.hasLocalFile)).toEqual(['shared']);
  });

  test('drops only the local edit of a submitted record', async () => {
    service.saveFromOtherDevice('a', 'Original', true);
    await typeText('Edited');

    await drafts.deleteDraft(getTarget());
    await waitUntilIdle();

    expect(drafts.getDraft('a')).toBeUndefined();
    expect(service.notes.get('a')?.text).toBe('Original');
  });
});

test('a submit that does not wait is queued at once, and its refusal returns it to editing', async () => {
  server.on(NOTE_ROUTE, () => refuse(409, 'daily_report_exists'));
  await typeText('Dock 3');

  const outcome = await drafts.submitDraft(getTarget(), { waitsForServer: false });
  await waitUntilIdle();

  expect(outcome).toBe('queued');
  expect(drafts.getDraft('a')).toMatchObject({
    phase: 'editing',
    content: { text: 'Dock 3' },
    refusal: { isSubmit: true },
  });
});

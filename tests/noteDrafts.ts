import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { OperationCall } from '@/api/operations';
import { type DraftKind, toAttachmentFields } from '@/sync/drafts/draft';

import { type FakeRequest, refuse } from './fakeServer';

/** A minimal draftable record, so that the draft mechanism is tested apart from any feature's rules. */
export type Note = { text: string; fileIds: string[]; isSubmitted: boolean; revision: number };
export type NoteContent = { text: string; attachments: { id: string }[] };

export const NOTE_ROUTE = ':method /notes/:id';
export const EMPTY_NOTE: NoteContent = { text: '', attachments: [] };

function buildCall(method: string, id: string, data?: object): OperationCall {
  return { operation: 'note', input: { method, url: `/notes/${id}`, data } } as unknown as OperationCall;
}

function buildBody({ text, attachments }: NoteContent, isSubmitted: boolean) {
  return { text, isSubmitted, fileIds: toAttachmentFields(attachments).fileIds };
}

/** Replaces `@/api/operations` in a test, because the generated client has no note operations. */
export const noteOperations = {
  sendOperation: async (http: AxiosInstance, { input }: { input: AxiosRequestConfig }) => (await http(input)).data,
};

export const noteDraftKind: DraftKind<NoteContent, Note> = {
  name: 'note',
  tag: 'reports',
  getLabel: (content) => content.text,
  buildCreate: ({ id, content, isSubmit }) => buildCall('POST', id, buildBody(content, isSubmit)),
  buildUpdate: ({ id, content, isSubmit }, version) =>
    buildCall('PUT', id, { ...buildBody(content, isSubmit), ...version }),
  buildDelete: (id) => buildCall('DELETE', id),
  buildRead: (id) => buildCall('GET', id),
  getQueryKey: (id) => [{ _id: 'getNote', id, tags: ['reports'] }],
  toVersion: ({ text, fileIds, revision, isSubmitted }) => ({
    content: { text, attachments: fileIds.map((id) => ({ id })) },
    revision,
    isSubmitted,
  }),
};

/** Implements the API's replay and revision rules for notes. */
export function createNoteService() {
  const notes = new Map<string, Note>();
  const deletedIds = new Set<string>();
  const mutationIds = new Set<unknown>();
  /** Every version that a request stored. A replay stores none. */
  const storedVersions: Note[] = [];

  function storeNote(id: string, { text, fileIds, isSubmitted }: FakeRequest['body']): Note {
    const note = { text, fileIds, isSubmitted, revision: (notes.get(id)?.revision ?? 0) + 1 } as Note;
    notes.set(id, note);
    storedVersions.push(note);
    return note;
  }

  function deleteNote(id: string): null {
    notes.delete(id);
    deletedIds.add(id);
    return null;
  }

  function handleRequest({ params: { method, id = '' }, body }: FakeRequest): unknown {
    const note = notes.get(id);
    if (method === 'POST' && !deletedIds.has(id)) return note ?? storeNote(id, body);
    if (!note) return refuse(404, 'not_found');
    if (method === 'DELETE') return deleteNote(id);
    if (method === 'GET' || mutationIds.has(body.mutationId)) return note;
    if (body.baseRevision !== note.revision) return refuse(409, 'revision_conflict');
    mutationIds.add(body.mutationId);
    return storeNote(id, body);
  }

  return {
    notes,
    storedVersions,
    handleRequest,
    deleteNote,
    saveFromOtherDevice: (id: string, text: string, isSubmitted = false) =>
      storeNote(id, { text, fileIds: [], isSubmitted }),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from '../storage';
import type { UploadTracker } from '../writes/write';
import { type Draft, getFileIds, isFinishedDraft } from './draft';

const KEY_PREFIX = 'draft/';

export type DraftState = { draftsById: Record<string, Draft> };

export interface DraftRepository {
  store: StoreApi<DraftState>;
  load(): Promise<void>;
  getDraft(id: string): Draft | undefined;
  listDrafts(): Draft[];
  /** Updates memory at once, and resolves when storage has followed. */
  putDraft(draft: Draft): Promise<void>;
  removeDraft(draft: Draft): Promise<void>;
  /** Deletes the local copies of `fileIds`, except those that an unfinished draft refers to. */
  releaseFiles(fileIds: string[]): Promise<void>;
}

export function createDraftRepository(storage: JsonStorage, uploads: UploadTracker): DraftRepository {
  const store = createStore<DraftState>(() => ({ draftsById: {} }));
  const listDrafts = (): Draft[] => Object.values(store.getState().draftsById);

  function setDrafts(drafts: Draft[]): void {
    store.setState({ draftsById: Object.fromEntries(drafts.map((draft) => [draft.id, draft])) });
  }

  function releaseFiles(fileIds: string[]): Promise<void> {
    const usedFileIds = listDrafts().flatMap((draft) => (isFinishedDraft(draft) ? [] : getFileIds(draft.content)));
    return uploads.removeUploads(fileIds.filter((fileId) => !usedFileIds.includes(fileId)));
  }

  async function eraseDraft(draft: Draft): Promise<void> {
    await storage.remove(KEY_PREFIX + draft.id);
    await releaseFiles(getFileIds(draft.content));
  }

  return {
    store,
    listDrafts,
    releaseFiles,
    getDraft: (id) => store.getState().draftsById[id],
    load: async () => setDrafts(await storage.readAll<Draft>(KEY_PREFIX)),
    putDraft(draft) {
      store.setState(({ draftsById }) => ({ draftsById: { ...draftsById, [draft.id]: draft } }));
      return isFinishedDraft(draft) ? eraseDraft(draft) : storage.write(KEY_PREFIX + draft.id, draft);
    },
    removeDraft(draft) {
      setDrafts(listDrafts().filter(({ id }) => id !== draft.id));
      return eraseDraft(draft);
    },
  };
}

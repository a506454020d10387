import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFileExtension } from '@/lib/media/fileNames';
import { FileTooLargeError, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import type { LocalPath } from '@/platform/files';

import type { AccountContext } from '../accountModule';
import { describePickedFile, type PickedFile, type Upload, type UploadOwner, type UploadProgress } from './upload';

const KEY_PREFIX = 'uploads/';

type UploadsById = Readonly<Record<string, Upload>>;

/** Keeps each upload's entry and files on the phone. */
export type UploadStore = {
  state: StoreApi<UploadsById>;
  /** `listener` is called when an upload is added, updated or removed, but not for progress. */
  subscribe(listener: () => void): () => void;
  load(): Promise<void>;
  add(pickedFile: PickedFile, owner: UploadOwner): Promise<Upload>;
  update(id: string, changes: Partial<Upload>): void;
  /** Changes the entry in memory only. */
  setProgress(id: string, progress: UploadProgress): void;
  remove(id: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
};

export function createUploadStore({ memberId, platform, storage }: AccountContext): UploadStore {
  const { files, crashReporter } = platform;
  const rootDirectory: LocalPath = `documents/uploads/${memberId}`;
  const state = createStore<UploadsById>(() => ({}));
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  async function storeUpload(id: string, pickedFile: PickedFile, owner: UploadOwner): Promise<Upload> {
    // iOS players choose a decoder by the extension.
    const path: LocalPath = `${rootDirectory}/${id}/content${getFileExtension(pickedFile.name)}`;
    await files.moveFile(pickedFile.uri, path);
    const size = (await files.getSize(path)) ?? 0;
    if (size > MAX_FILE_SIZE_BYTES) throw new FileTooLargeError(pickedFile.name, size);

    const posterPath: LocalPath = `${rootDirectory}/${id}/poster.jpg`;
    if (pickedFile.posterUri) await files.moveFile(pickedFile.posterUri, posterPath);

    const upload: Upload = {
      file: describePickedFile(pickedFile, id, size),
      owner,
      path,
      posterPath: pickedFile.posterUri ? posterPath : null,
      createdAt: Date.now(),
      state: 'waiting',
      error: null,
      bytesSent: 0,
      secondsLeft: null,
    };
    await storage.write(KEY_PREFIX + id, upload);
    return upload;
  }

  return {
    state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async load() {
      const uploads = await storage.readAll<Upload>(KEY_PREFIX);
      uploads.sort((first, second) => first.createdAt - second.createdAt);
      for (const upload of uploads) {
        // A transfer does not outlive the process that started it.
        state.setState({ [upload.file.id]: upload.state === 'uploading' ? { ...upload, state: 'waiting' } : upload });
      }
    },

    async add(pickedFile, owner) {
      const id = randomUUID();
      const upload = await storeUpload(id, pickedFile, owner).catch(async (error: unknown) => {
        await files.deletePath(`${rootDirectory}/${id}`);
        throw error;
      });
      state.setState({ [id]: upload });
      notifyListeners();
      return upload;
    },

    update(id, changes) {
      const upload = state.getState()[id];
      if (!upload) return;
      const updatedUpload = { ...upload, ...changes };
      state.setState({ [id]: updatedUpload });
      // If this write is lost, the next launch repeats the upload, which the server treats as a replay.
      storage.write(KEY_PREFIX + id, updatedUpload).catch(crashReporter.recordError);
      notifyListeners();
    },

    setProgress(id, progress) {
      const upload = state.getState()[id];
      if (upload?.state === 'uploading') state.setState({ [id]: { ...upload, ...progress } });
    },

    async remove(id) {
      const { [id]: upload, ...otherUploads } = state.getState();
      if (!upload) return;
      state.setState(otherUploads, true);
      notifyListeners();
      await storage.remove(KEY_PREFIX + id);
      await files.deletePath(`${rootDirectory}/${id}`);
    },

    deleteAllFiles: () => files.deletePath(rootDirectory),
  };
}

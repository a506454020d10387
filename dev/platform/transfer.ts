import axios from 'axios';

import type { NamedFile, TransferAdapter } from '@/platform/transfer';

import type { BrowserFileAdapter } from './files';

// Like the phone's transfers, these bypass the API client's interceptors and resolve for every status.
const httpClient = axios.create({ adapter: 'xhr', validateStatus: () => true });

async function startBrowserDownload({ uri, name }: NamedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function createBrowserTransferAdapter(files: BrowserFileAdapter): TransferAdapter {
  return {
    async sendFile({ url, method, source, formFields, headers, signal, onProgress }) {
      const file = await files.readBlob(source);
      const response = await httpClient.request<string>({
        url,
        method,
        headers,
        signal,
        data: formFields ? axios.toFormData({ ...formFields, file }) : file,
        responseType: 'text',
        onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? 0),
      });
      return { status: response.status, body: response.data };
    },

    async downloadFile({ url, destination, headers, signal, onProgress }) {
      const response = await httpClient.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? 0),
      });
      if (response.status === 200) await files.writeBlob(destination, response.data);
      return response.status;
    },

    // A media element cannot send an Authorization header, so the whole file is fetched first.
    async resolvePlaybackSource({ uri, headers }) {
      const response = await httpClient.get<Blob>(uri, { headers, responseType: 'blob' });
      if (response.status !== 200) throw new Error(`GET uri=${uri} returned status=${response.status}`);
      return { uri: URL.createObjectURL(response.data) };
    },

    async saveFile(file) {
      await startBrowserDownload(file);
      return 'saved';
    },

    shareFile: startBrowserDownload,
    openFile: startBrowserDownload,
  };
}

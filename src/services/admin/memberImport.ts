import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { getErrorMessage, parseErrorText } from '@/api/errors';
import { countTemporaryPasswordsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type {
  ExportMemberTemplateData,
  ExportTemporaryPasswordsData,
  ImportMembersData,
  ImportReport,
  PreviewMemberImportData,
} from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { BINARY_MIME, SPREADSHEET_MIME } from '@/lib/media/mimeTypes';
import { DOWNLOAD_DIRECTORY, type LocalPath } from '@/platform/files';
import { useAccount } from '@/services/account';
import { pickDeviceFiles } from '@/services/capture/pickers';
import { useOnlineMutation } from '@/services/useOnlineMutation';
import { showErrorToast } from '@/stores/toast';
import type { AccountContext } from '@/sync/accountModule';
import type { RemoteFile } from '@/sync/downloads';
import { runWithStallTimeout } from '@/sync/stallTimeout';

export type ImportPreview = { fileName: string; report: ImportReport };

export type MemberImport = {
  /** Opens the file picker, then previews the chosen file. */
  chooseFile: () => void;
  isChecking: boolean;
  /** Why the chosen file cannot be used. */
  fileError: string | undefined;
  preview: ImportPreview | undefined;
  refreshPreview: () => Promise<void>;
  confirmImport: () => void;
  isImporting: boolean;
  result: ImportReport | undefined;
};

/** Its `message` is for the user. */
class MemberFileError extends Error {}

function describeError(error: unknown): string {
  return error instanceof MemberFileError ? error.message : getErrorMessage(error);
}

async function sendMemberFile(
  account: AccountContext,
  apiPath: (PreviewMemberImportData | ImportMembersData)['url'],
  source: LocalPath,
): Promise<ImportReport> {
  const headers = { ...account.getRequestHeaders(), 'Content-Type': BINARY_MIME };
  const request = { url: account.serverUrl + apiPath, method: 'POST', source, headers } as const;
  const { status, body } = await runWithStallTimeout(new AbortController().signal, (signal, onProgress) =>
    account.platform.transfer.sendFile({ ...request, signal, onProgress }),
  ).catch((cause: unknown) => {
    throw new MemberFileError(i18n.t('sync:errors.unreachable'), { cause });
  });
  if (status === 200) return JSON.parse(body) as ImportReport;
  const failure = parseErrorText(status, body);
  if (status === 401) account.reportUnauthorized(failure.code);
  throw new MemberFileError(failure.message);
}

/** The server keeps nothing between the preview and the import, so each sends the file. Repeating either is safe. */
export function useMemberImport(): MemberImport {
  const account = useAccount();
  const { files, crashReporter } = account.platform;
  const [path] = useState<LocalPath>(() => `${DOWNLOAD_DIRECTORY}/${randomUUID()}` as const);
  useEffect(() => () => void files.deletePath(path).catch(crashReporter.recordError), [files, crashReporter, path]);

  const check = useMutation({
    // Without `uri`, the file that was chosen before is checked again.
    async mutationFn({ uri, name }: { uri?: string; name: string }): Promise<ImportPreview> {
      if (uri) await files.moveFile(uri, path);
      return { fileName: name, report: await sendMemberFile(account, '/member-import/preview', path) };
    },
  });
  const confirmation = useOnlineMutation({
    mutationFn: () => sendMemberFile(account, '/member-import', path),
    invalidates: ['organization'],
    onError: (error) => showErrorToast(describeError(error)),
  });

  async function chooseFile(): Promise<void> {
    // Providers label CSV files with many different types, so the picker offers every file.
    const [file] = await pickDeviceFiles({ multiple: false });
    if (file) check.mutate(file);
  }

  return {
    chooseFile: () => void chooseFile().catch((error: unknown) => showErrorToast(describeError(error))),
    isChecking: check.isPending,
    fileError: check.error ? describeError(check.error) : undefined,
    preview: check.data,
    refreshPreview: async () => check.data && check.mutate({ name: check.data.fileName }),
    confirmImport: () => confirmation.mutate(),
    isImporting: confirmation.isPending,
    result: confirmation.data,
  };
}

/** Counts the imported members who have not replaced their temporary password. */
export function useTemporaryPasswordCount(): number {
  return useQuery({ ...countTemporaryPasswordsOptions(), refetchOnMount: 'always' }).data?.count ?? 0;
}

export function getImportWorkbook(kind: 'template' | 'passwords'): RemoteFile {
  const path: (ExportMemberTemplateData | ExportTemporaryPasswordsData)['url'] = `/member-import/${kind}`;
  return { path, name: `${i18n.t(`admin:import.fileNames.${kind}`)}.xlsx`, mime: SPREADSHEET_MIME };
}

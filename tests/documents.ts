import type { AttachmentView, FolderEntryView, FolderView, RootFolderView } from '@/api/generated';

export function buildRootFolder(fields: Partial<RootFolderView> = {}): RootFolderView {
  return {
    id: 'company',
    name: 'Harbor Supply',
    scope: 'company',
    isMember: true,
    isReadOnly: false,
    folderCount: 0,
    documentCount: 0,
    ...fields,
  };
}

export function buildFolder(fields: Partial<FolderView> = {}): FolderView {
  return {
    id: 'finance',
    name: 'Finance',
    parentId: 'company',
    rootId: 'company',
    scope: 'company',
    isReadOnly: false,
    canManage: true,
    path: [{ id: 'company', name: 'Harbor Supply' }],
    ...fields,
  };
}

function buildFile(name: string): AttachmentView {
  return {
    id: `file of ${name}`,
    name,
    mime: 'application/pdf',
    size: 2048,
    kind: 'other',
    width: null,
    height: null,
    durationSec: null,
    blurhash: null,
    hasPreview: false,
    capturedAt: null,
    waveform: null,
    caption: '',
  };
}

export function buildDocumentEntry({ name = 'Rates.pdf', ...fields }: Partial<FolderEntryView> = {}): FolderEntryView {
  return {
    id: 'rates',
    name,
    parentId: 'finance',
    rootId: 'company',
    rootName: 'Harbor Supply',
    scope: 'company',
    file: buildFile(name),
    version: 1,
    updatedAt: '2026-06-01T12:00:00Z',
    updatedBy: { id: 'priya', name: 'Priya Nair', photoFileId: null },
    folderCount: 0,
    documentCount: 0,
    isReadOnly: false,
    canManage: true,
    ...fields,
  };
}

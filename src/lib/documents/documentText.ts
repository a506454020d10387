import type { DocumentView, FolderEntryView, FolderLink, FolderScope, FolderView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

import { formatListTime } from '../formatDate';
import { formatFileSize } from '../formatNumber';
import { joinDetails } from '../formatText';

/** The server names the company's and a member's root folder after their owner. */
export function getRootName(scope: FolderScope, ownerName: string): string {
  return scope === 'company' || scope === 'personal' ? i18n.t(`documents:roots.${scope}`) : ownerName;
}

function nameRootLink(scope: FolderScope, links: FolderLink[]): FolderLink[] {
  return links.map(({ id, name }, index) => ({ id, name: index === 0 ? getRootName(scope, name) : name }));
}

/** Returns the folders from the root down to and including the given one. */
export function getFolderPath({ id, name, path, scope }: FolderView): FolderLink[] {
  return nameRootLink(scope, [...path, { id, name }]);
}

export function getDocumentPath({ path, scope }: DocumentView): FolderLink[] {
  return nameRootLink(scope, path);
}

export function getFolderName({ name, parentId, scope }: FolderView): string {
  return parentId === null ? getRootName(scope, name) : name;
}

export function describeAudience(scope: FolderScope, rootName: string): string {
  return i18n.t(`documents:audience.${scope}`, { name: rootName });
}

export function describeContents({
  folderCount,
  documentCount,
}: Pick<FolderEntryView, 'folderCount' | 'documentCount'>): string {
  const counts = joinDetails(
    folderCount > 0 && i18n.t('documents:counts.folders', { count: folderCount }),
    documentCount > 0 && i18n.t('documents:counts.files', { count: documentCount }),
  );
  return counts || i18n.t('documents:counts.empty');
}

export function formatVersion(version: number): string {
  return i18n.t('documents:versions.number', { version });
}

export function describeEntry(entry: FolderEntryView): string {
  const { file, version, updatedAt } = entry;
  if (!file) return describeContents(entry);
  return joinDetails(version > 1 && formatVersion(version), formatFileSize(file.size), formatListTime(updatedAt));
}

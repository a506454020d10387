import type { UnsentItem } from '../unsentItems';
import type { Upload, UploadOwner } from './upload';

export type ItemGroup = { item: UnsentItem; uploads: Upload[] };
export type OwnerGroup = { owner: UploadOwner; uploads: Upload[] };

export type UnsentGroups = {
  itemsWithUploads: ItemGroup[];
  itemsWithoutUploads: UnsentItem[];
  /** Unfinished uploads that no unsent item holds: those of folders, chat rooms and drafts that are being written. */
  otherUploads: OwnerGroup[];
};

export function groupUnsentItems(items: UnsentItem[], uploads: Upload[]): UnsentGroups {
  const itemGroups = items.map((item) => ({
    item,
    uploads: uploads.filter(({ file }) => item.fileIds.includes(file.id)),
  }));

  const heldFileIds = new Set(items.flatMap((item) => item.fileIds));
  const ownerGroups = new Map<string, OwnerGroup>();
  for (const upload of uploads) {
    if (upload.state === 'uploaded' || heldFileIds.has(upload.file.id)) continue;
    // A project's room and folder have the same id.
    const ownerKey = `${upload.owner.type}/${upload.owner.id}`;
    const earlierUploads = ownerGroups.get(ownerKey)?.uploads ?? [];
    ownerGroups.set(ownerKey, { owner: upload.owner, uploads: [...earlierUploads, upload] });
  }

  return {
    itemsWithUploads: itemGroups.filter((group) => group.uploads.length > 0),
    itemsWithoutUploads: itemGroups.filter((group) => group.uploads.length === 0).map((group) => group.item),
    otherUploads: [...ownerGroups.values()],
  };
}

export function hasFailedUpload(uploads: Upload[]): boolean {
  return uploads.some((upload) => upload.state === 'failed');
}

/** An item counts once with all of its uploads. A blocked one is not sent until the user acts. */
export function countUnsentGroups(groups: UnsentGroups): { totalCount: number; blockedCount: number } {
  const blockedFlags = [
    ...groups.itemsWithUploads.map(({ item, uploads }) => item.isRefused || hasFailedUpload(uploads)),
    ...groups.itemsWithoutUploads.map((item) => item.isRefused),
    ...groups.otherUploads.flatMap(({ uploads }) => uploads.map((upload) => upload.state === 'failed')),
  ];
  return { totalCount: blockedFlags.length, blockedCount: blockedFlags.filter(Boolean).length };
}

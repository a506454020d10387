import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/navigation/types';

type StackRoute = { name: string; params?: object };

const DOCUMENT_ROUTE_NAMES = ['Documents', 'Folder', 'Document'];

function showsFolder({ name, params }: StackRoute, folderId: string | null): boolean {
  if (folderId === null) return name === 'Documents';
  return name === 'Folder' && params !== undefined && 'folderId' in params && params.folderId === folderId;
}

/** Counts the screens above the one of `folderId`. Returns null if going back would close another feature's screen. */
export function countScreensAboveFolder(routes: readonly StackRoute[], folderId: string | null): number | null {
  for (const [screenCount, route] of [...routes].reverse().entries()) {
    if (showsFolder(route, folderId)) return screenCount;
    if (!DOCUMENT_ROUTE_NAMES.includes(route.name)) break;
  }
  return null;
}

/** Returns a function that opens a folder, or for `null` the list of root folders. It goes back to one that is open. */
export function useOpenFolder(): (folderId: string | null) => void {
  const navigation = useNavigation<RootNavigation>();
  return (folderId) => {
    const screenCount = countScreensAboveFolder(navigation.getState().routes, folderId);
    if (screenCount === 0) return;
    if (screenCount !== null) navigation.pop(screenCount);
    else if (folderId === null) navigation.push('Documents');
    else navigation.push('Folder', { folderId });
  };
}

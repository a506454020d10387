import type { RootFolderView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

import { groupIntoSections, type Section } from '../sections';

type SectionKey = 'main' | 'departments' | 'projects' | 'otherDepartments';

function getSectionKey({ scope, isMember }: RootFolderView): SectionKey {
  if (scope === 'department') return isMember ? 'departments' : 'otherDepartments';
  return scope === 'project' ? 'projects' : 'main';
}

export function groupRootFolders(roots: RootFolderView[]): Section<RootFolderView>[] {
  return groupIntoSections(roots, getSectionKey, (key) => i18n.t(`documents:sections.${key}`));
}

import type { MemberView } from '@/api/generated/types.gen';
import { searchMembers } from '@/lib/directory/searchDirectory';

export const MEMBER_FILTERS = ['all', 'admins', 'unassigned', 'disabled'] as const;

export type MemberFilter = (typeof MEMBER_FILTERS)[number];

const PREDICATES: Record<MemberFilter, (member: MemberView) => boolean> = {
  all: () => true,
  admins: ({ role, status }) => role === 'admin' && status === 'active',
  unassigned: ({ deptId, status }) => deptId === null && status === 'active',
  disabled: ({ status }) => status === 'disabled',
};

/** Searches like the organization chart, and by login ID as well. */
export function filterMembers(members: readonly MemberView[], filter: MemberFilter, searchText: string): MemberView[] {
  const candidates = members.filter(PREDICATES[filter]);
  if (!searchText) return candidates;
  const loginIdMatches = candidates.filter(({ loginId }) => loginId.startsWith(searchText.toLowerCase()));
  return [...new Set([...loginIdMatches, ...searchMembers(candidates, searchText)])];
}

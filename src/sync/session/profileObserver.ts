import { QueryObserver } from '@tanstack/react-query';

import { getAccount } from '@/api/generated';
import type { ApiTag } from '@/api/tags';
import type { Profile } from '@/stores/session';

import type { AccountContext } from '../accountModule';
import { MEMORY_ONLY } from '../queryCache';

/** The operation's own tag is `auth`, but edits of the member and the organization are announced as `organization`. */
const PROFILE_TAGS: ApiTag[] = ['auth', 'organization'];

export const PROFILE_QUERY_KEY = [{ _id: 'profile', tags: PROFILE_TAGS }];

export function createProfileObserver({ queryClient, http }: AccountContext): QueryObserver<Profile> {
  return new QueryObserver<Profile>(queryClient, {
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => (await getAccount({ axios: http, signal })).data,
    // The session stores the profile.
    meta: MEMORY_ONLY,
  });
}

import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getMailOptions,
  getMailOverviewOptions,
  listMailsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { MailBox, MailOverview, MailSummary, MailView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { buildMailboxItems, type MailboxItem } from '@/lib/mail/mailboxItems';
import { useDirectory } from '@/services/directory';
import { useDrafts } from '@/services/drafts';
import { useQueuedWrites } from '@/services/writes';
import { useCurrentMember } from '@/stores/session';
import { mailDraftKind } from '@/sync/drafts/mailDraftKind';
import type { QueuedWrite } from '@/sync/writes/write';

const SECURE_MAIL_IN_MEMORY_ONLY = { shouldPersist: (mail: MailView): boolean => !mail.secure };

type ReadState = { id: string; isUnread: boolean };

function isUnreadAfterMarks({ id, isUnread }: ReadState, readMarks: QueuedWrite<'markMailRead'>[]): boolean {
  const lastMark = readMarks.filter(({ input }) => input.path.id === id).at(-1);
  return lastMark ? !lastMark.input.body.isRead : isUnread;
}

export function useMailOverview(): UseQueryResult<MailOverview> {
  return useQuery(getMailOverviewOptions());
}

/** The Drafts count includes the drafts that exist only on this phone. */
export function useMailboxCounts(): Partial<Record<MailBox, number>> {
  const overview = useMailOverview().data;
  const localCount = useDrafts(mailDraftKind, Infinity).filter(
    ({ phase, revision }) => phase === 'editing' && revision === null,
  ).length;
  return {
    inbox: overview?.unreadCount,
    scheduled: overview?.scheduledCount,
    awaitingApproval: overview?.awaitingApprovalCount,
    drafts: (overview?.draftCount ?? 0) + localCount,
  };
}

/** `items` includes the drafts, read marks and deletions that the server does not have yet. */
export function useMailbox(box: MailBox): { query: UseInfiniteQueryResult<MailSummary[]>; items: MailboxItem[] } {
  const query = useInfiniteQuery({
    ...listMailsInfiniteOptions({ query: { box } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const drafts = useDrafts(mailDraftKind, query.dataUpdatedAt);
  const readMarks = useQueuedWrites(['markMailRead'], query.dataUpdatedAt);
  const deletions = useQueuedWrites(['deleteMail'], query.dataUpdatedAt);
  const directory = useDirectory().data;
  const memberId = useCurrentMember().id;
  const items = buildMailboxItems(query.data ?? [], drafts, { box, memberId, directory })
    .filter(({ id }) => !deletions.some(({ input }) => input.path.id === id))
    .map((item) => ({ ...item, isUnread: isUnreadAfterMarks(item, readMarks) }));
  return { query, items };
}

export function useMail(id: string): UseQueryResult<MailView> {
  return useQuery({ ...getMailOptions({ path: { id } }), meta: SECURE_MAIL_IN_MEMORY_ONLY });
}

export function useIsMailUnread({ data: mail, dataUpdatedAt }: UseQueryResult<MailView>): boolean {
  const readMarks = useQueuedWrites(['markMailRead'], dataUpdatedAt);
  return mail !== undefined && isUnreadAfterMarks(mail, readMarks);
}

/** Whether this phone holds the mail as a draft, or has yet to send it. */
export function useHasLocalDraft(id: string): boolean {
  return useDrafts(mailDraftKind, Infinity).some((draft) => draft.id === id && draft.phase !== 'deleting');
}

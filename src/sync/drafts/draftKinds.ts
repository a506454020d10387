import { approvalDraftKind } from './approvalDraftKind';
import type { DraftKind } from './draft';
import { mailDraftKind } from './mailDraftKind';
import { postDraftKind } from './postDraftKind';
import { reportDraftKind } from './reportDraftKind';

/** Every draftable record type. A background launch sends drafts without loading their screens. */
export const DRAFT_KINDS: DraftKind[] = [reportDraftKind, approvalDraftKind, mailDraftKind, postDraftKind];

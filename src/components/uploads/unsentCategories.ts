import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';

import type { ApiTag } from '@/api/tags';
import type { TileAppearance } from '@/components/IconTile';
import { i18n } from '@/i18n';
import type { UploadOwner } from '@/sync/uploads/upload';

import { NOTIFICATION_KINDS } from '../home/notificationKinds';

const APPEARANCES = {
  approvals: NOTIFICATION_KINDS.approval,
  boards: NOTIFICATION_KINDS.board,
  calendar: NOTIFICATION_KINDS.event,
  chat: NOTIFICATION_KINDS.chat,
  comments: { icon: MessageSquare, tone: 'blue' },
  documents: NOTIFICATION_KINDS.document,
  mail: NOTIFICATION_KINDS.mail,
  projects: NOTIFICATION_KINDS.task,
  reports: NOTIFICATION_KINDS.report,
  other: { icon: Pencil, tone: 'gray' },
} satisfies Record<string, TileAppearance>;

export const OWNER_TAGS: Record<UploadOwner['type'], ApiTag> = {
  approval: 'approvals',
  folder: 'documents',
  mail: 'mail',
  member: 'organization',
  post: 'boards',
  report: 'reports',
  room: 'chat',
};

function hasAppearance(tag: string | undefined): tag is keyof typeof APPEARANCES {
  return tag !== undefined && tag in APPEARANCES;
}

export function getUnsentCategory(tag: ApiTag | undefined): TileAppearance & { name: string } {
  const key = hasAppearance(tag) ? tag : 'other';
  return { ...APPEARANCES[key], name: i18n.t(`uploads:categories.${key}`) };
}

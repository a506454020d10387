import AtSign from 'lucide-react-native/icons/at-sign';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Stamp from 'lucide-react-native/icons/stamp';

import type { NotificationType } from '@/api/generated';
import type { TileAppearance } from '@/components/IconTile';
import { useIsAdmin } from '@/stores/session';

/** In the order in which filters and settings list the types. */
export const NOTIFICATION_KINDS: Record<NotificationType, TileAppearance> = {
  mention: { icon: AtSign, tone: 'pink' },
  chat: { icon: MessageCircle, tone: 'blue' },
  report: { icon: FileText, tone: 'blue' },
  approval: { icon: Stamp, tone: 'amber' },
  task: { icon: SquareCheckBig, tone: 'green' },
  event: { icon: Calendar, tone: 'violet' },
  mail: { icon: Mail, tone: 'teal' },
  board: { icon: Megaphone, tone: 'pink' },
  document: { icon: Folder, tone: 'gray' },
  device: { icon: Smartphone, tone: 'amber' },
  account: { icon: KeyRound, tone: 'red' },
};

/** Returns the types that the member can receive. */
export function useNotificationTypes(): NotificationType[] {
  const isAdmin = useIsAdmin();
  const types = Object.keys(NOTIFICATION_KINDS) as NotificationType[];
  return types.filter((type) => isAdmin || type !== 'device');
}

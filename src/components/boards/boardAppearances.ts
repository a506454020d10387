import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Newspaper from 'lucide-react-native/icons/newspaper';

import type { BoardSummary, BoardType } from '@/api/generated/types.gen';
import type { TileAppearance } from '@/components/IconTile';

export const BOARD_APPEARANCES: Record<BoardType, TileAppearance> = {
  notice: { icon: Megaphone, tone: 'pink' },
  general: { icon: Newspaper, tone: 'blue' },
  gallery: { icon: Images, tone: 'violet' },
  qa: { icon: MessageCircleQuestionMark, tone: 'green' },
};

export function getBoardAppearance({ type, isArchived }: BoardSummary): TileAppearance {
  return isArchived ? { ...BOARD_APPEARANCES[type], tone: 'gray' } : BOARD_APPEARANCES[type];
}

import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { ApprovalFormType } from '@/api/generated/types.gen';
import type { TileAppearance } from '@/components/IconTile';

export const FORM_TYPE_TILES: Record<ApprovalFormType, TileAppearance> = {
  general: { icon: FileText, tone: 'blue' },
  leave: { icon: TreePalm, tone: 'teal' },
  expense: { icon: ReceiptText, tone: 'violet' },
  purchase: { icon: ShoppingCart, tone: 'amber' },
};

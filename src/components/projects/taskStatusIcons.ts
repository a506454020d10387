import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import type { TaskStatus } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';

export const TASK_STATUS_ICONS: Record<TaskStatus, { icon: IconComponent; color: ColorName }> = {
  todo: { icon: Circle, color: 'foreground-muted' },
  doing: { icon: CircleDot, color: 'link' },
  done: { icon: CircleCheck, color: 'green' },
};

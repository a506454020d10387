import type { ReactNode } from 'react';

import { BoardForm } from '@/components/boards/BoardForm';

export function BoardNewScreen(): ReactNode {
  return <BoardForm />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardForm } from '@/components/boards/BoardForm';
import { FormFallback } from '@/layout/FormFallback';
import type { ScreenProps } from '@/navigation/types';
import { useBoard } from '@/services/boards/boards';

export function BoardEditScreen({ route }: ScreenProps<'BoardEdit'>): ReactNode {
  const { t } = useTranslation('boards');
  const query = useBoard(route.params.boardId);
  return query.data ? <BoardForm board={query.data} /> : <FormFallback title={t('admin.edit')} query={query} />;
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { IconButton } from '@/components/IconButton';
import { TaskDetails } from '@/components/projects/TaskDetails';
import { useTaskMenu } from '@/components/projects/useTaskMenu';
import { SummarySkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TitledSection } from '@/components/TitledSection';
import { DetailScaffold } from '@/layout/DetailScaffold';
import type { ScreenProps } from '@/navigation/types';
import { useComments } from '@/services/comments';
import { useProjectMemberIds } from '@/services/projects/projects';
import { useTask } from '@/services/projects/tasks';

export function TaskScreen({ route, navigation }: ScreenProps<'TaskDetail'>): ReactNode {
  const { taskId } = route.params;
  const { t } = useTranslation(['projects', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const query = useTask(taskId);
  const target = { targetType: 'task', targetId: taskId } as const;
  const thread = useComments(target);
  const memberIds = useProjectMemberIds(query);
  const showMenu = useTaskMenu(() => navigation.goBack());
  const isEditable = query.data?.project.status === 'active';

  return (
    <DetailScaffold
      title={t('task.label')}
      query={query}
      scrollRef={scrollRef}
      offlineMessage={t('common:states.offlineChanges')}
      skeleton={<SummarySkeleton />}
      errorTitle={t('task.loadError')}
      unavailableTitle={t('task.unavailable')}
      renderActions={(task) =>
        isEditable && (
          <>
            <IconButton
              icon={Pencil}
              label={t('task.edit')}
              onPress={() => navigation.navigate('TaskEdit', { taskId })}
            />
            <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={() => showMenu(task)} />
          </>
        )
      }
      renderFooter={() =>
        isEditable &&
        !query.isUnsent && (
          <CommentComposer target={target} memberIds={memberIds} onSent={() => scrollRef.current?.scrollToEnd()} />
        )
      }
    >
      {(task) => (
        <>
          <TaskDetails task={task} memberIds={memberIds} />
          <TitledSection title={t('task.comments')}>
            {query.isUnsent ? (
              <Text variant="secondary" color="foreground-muted" className="py-3">
                {t('task.unsent')}
              </Text>
            ) : (
              <CommentThread thread={thread} memberIds={memberIds} isReadOnly={!isEditable} />
            )}
          </TitledSection>
        </>
      )}
    </DetailScaffold>
  );
}

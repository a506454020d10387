import type { ReactNode } from 'react';

import { ProjectForm } from '@/components/projects/ProjectForm';
import type { ScreenProps } from '@/navigation/types';

export function ProjectNewScreen({ route, navigation }: ScreenProps<'ProjectNew'>): ReactNode {
  return (
    <ProjectForm
      refusedWriteId={route.params?.refusedWriteId}
      onSaved={(projectId, outcome) =>
        outcome.type === 'queued' ? navigation.goBack() : navigation.replace('ProjectDetail', { projectId })
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectForm } from '@/components/projects/ProjectForm';
import { FormFallback } from '@/layout/FormFallback';
import type { ScreenProps } from '@/navigation/types';
import { useProject } from '@/services/projects/projects';

export function ProjectEditScreen({ route, navigation }: ScreenProps<'ProjectEdit'>): ReactNode {
  const { t } = useTranslation('projects');
  const query = useProject(route.params.projectId);
  if (!query.data) return <FormFallback title={t('project.edit')} query={query} />;
  return (
    <ProjectForm
      project={query.data}
      refusedWriteId={route.params.refusedWriteId}
      onSaved={() => navigation.goBack()}
    />
  );
}

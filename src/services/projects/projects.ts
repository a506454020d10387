import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FormErrorTarget } from '@/api/errors';
import {
  getProjectOptions,
  getProjectQueryKey,
  listProjectOwnershipsInfiniteOptions,
  listProjectsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  addProjectMembers,
  closeProject,
  createProject,
  removeProjectMember,
  reopenProject,
  transferProject,
  updateProject,
} from '@/api/generated/sdk.gen';
import type { ProjectOwnership, ProjectStatus, ProjectView, TaskView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import type { ProjectFormValues } from '@/lib/projects/formSchemas';
import type { RecordChange } from '@/lib/projects/recordChanges';
import { adjustTaskCounts } from '@/lib/projects/taskRules';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';
import { useCurrentMember } from '@/stores/session';

import { findListedRecord, type RecordList, type RecordQuery, useQueuedChanges } from './recordChanges';
import { TASK_OPERATIONS, type TaskQuery } from './tasks';

function applyTaskChanges(project: ProjectView, changes: RecordChange<TaskView>[]): ProjectView {
  if (changes.length === 0) return project;
  return { ...project, taskCounts: adjustTaskCounts(project.taskCounts, project.id, changes) };
}

export function useProjects(status: ProjectStatus): UseInfiniteQueryResult<ProjectView[]> {
  const options = listProjectsInfiniteOptions({ query: { status } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<ProjectView> });
}

/** Like `useProjects`, with task counts that include this phone's queued changes. */
export function useProjectsWithProgress(status: ProjectStatus): RecordList<ProjectView> {
  const query = useProjects(status);
  const changes = useQueuedChanges<TaskView>(TASK_OPERATIONS, query.dataUpdatedAt);
  const items = useMemo(
    () => query.data?.map((project) => applyTaskChanges(project, changes)) ?? [],
    [query.data, changes],
  );
  return { items, query };
}

export function useProject(projectId: string, enabled = true): RecordQuery<ProjectView> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    ...getProjectOptions({ path: { id: projectId } }),
    ...findListedRecord<ProjectView>(queryClient, ['listProjects'], projectId),
    refetchOnMount: 'always',
    enabled,
  });
  const changes = useQueuedChanges<TaskView>(TASK_OPERATIONS, dataUpdatedAt);
  return { data: data && applyTaskChanges(data, changes), error, fetchStatus, refetch };
}

/** Returns the members of a task's project. Until they have loaded, the only one known is the current member. */
export function useProjectMemberIds({ data: task, projectMemberIds }: TaskQuery): string[] {
  const memberId = useCurrentMember().id;
  const project = useProject(task?.projectId ?? '', task !== undefined && projectMemberIds === undefined).data;
  return projectMemberIds ?? project?.memberIds ?? [memberId];
}

export function useProjectOwnerships(): UseInfiniteQueryResult<ProjectOwnership[]> {
  const options = listProjectOwnershipsInfiniteOptions();
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<ProjectOwnership> });
}

export function useSaveProject(
  { id, isNew }: { id: string; isNew: boolean },
  form: FormErrorTarget<ProjectFormValues>,
): Mutation<ProjectFormValues> {
  const queryClient = useQueryClient();
  async function saveProject({ memberIds, ...body }: ProjectFormValues): Promise<void> {
    const request = isNew ? createProject({ body: { ...body, id, memberIds } }) : updateProject({ path: { id }, body });
    queryClient.setQueryData(getProjectQueryKey({ path: { id } }), (await request).data);
  }
  return useOnlineMutation({ mutationFn: saveProject, invalidates: ['projects'], form });
}

function useProjectMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>): Mutation<Variables> {
  return useOnlineMutation({ mutationFn, invalidates: ['projects', 'chat', 'calendar', 'documents'] });
}

export function useSetProjectStatus(id: string): Mutation<ProjectStatus> {
  return useProjectMutation((status) => (status === 'closed' ? closeProject : reopenProject)({ path: { id } }));
}

export function useAddProjectMembers(id: string): Mutation<string[]> {
  return useProjectMutation((memberIds) => addProjectMembers({ path: { id }, body: { memberIds } }));
}

export function useRemoveProjectMember(id: string): Mutation<string> {
  return useProjectMutation((memberId) => removeProjectMember({ path: { id, memberId } }));
}

export function useTransferProject(): Mutation<{ id: string; ownerId: string }> {
  return useProjectMutation(({ id, ownerId }) => transferProject({ path: { id }, body: { ownerId } }));
}

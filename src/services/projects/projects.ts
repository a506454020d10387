import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getProjectOptions,
  listProjectOwnershipsInfiniteOptions,
  listProjectsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { ProjectOwnership, ProjectStatus, ProjectView, TaskView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import type { RecordChange } from '@/lib/projects/recordChanges';
import { adjustTaskCounts } from '@/lib/projects/taskRules';
import type { Patched } from '@/lib/recordPatches';
import { usePatchedList, usePatchedRecord } from '@/services/patchedQueries';
import { useCurrentMember } from '@/stores/session';

import { findListedRecord, type RecordList, type RecordQuery, useQueuedChanges } from './recordChanges';
import { TASK_OPERATIONS, type TaskQuery } from './tasks';

function applyTaskChanges(project: Patched<ProjectView>, changes: RecordChange<TaskView>[]): Patched<ProjectView> {
  if (changes.length === 0) return project;
  return { ...project, taskCounts: adjustTaskCounts(project.taskCounts, project.id, changes) };
}

export function useProjects(status: ProjectStatus): UseInfiniteQueryResult<ProjectView[]> {
  const options = listProjectsInfiniteOptions({ query: { status } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<ProjectView> });
}

/** Like `useProjects`, with this phone's queued changes to projects and their task counts. */
export function useProjectsWithProgress(status: ProjectStatus): RecordList<Patched<ProjectView>> {
  const query = usePatchedList('project', useProjects(status), (projects: ProjectView[]) =>
    projects.filter((project) => project.status === status),
  );
  const changes = useQueuedChanges<TaskView>(TASK_OPERATIONS, query.dataUpdatedAt);
  const items = useMemo(
    () => query.data?.map((project) => applyTaskChanges(project, changes)) ?? [],
    [query.data, changes],
  );
  return { items, query };
}

export function useProject(projectId: string, enabled = true): RecordQuery<Patched<ProjectView>> {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...getProjectOptions({ path: { id: projectId } }),
    ...findListedRecord<ProjectView>(queryClient, ['listProjects'], projectId),
    refetchOnMount: 'always',
    enabled,
  });
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = usePatchedRecord('project', query);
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

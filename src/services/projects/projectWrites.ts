import { useQueryClient } from '@tanstack/react-query';

import type { FormErrorTarget } from '@/api/errors';
import {
  type MemberSummary,
  type ProjectOwnership,
  type ProjectStatus,
  type ProjectView,
  transferProject,
} from '@/api/generated';
import { getProjectQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { OperationCall } from '@/api/operations';
import type { ApiTag } from '@/api/tags';
import { i18n } from '@/i18n';
import type { ProjectFormValues } from '@/lib/projects/formSchemas';
import type { RecordPatch } from '@/lib/recordPatches';
import { useFindMemberSummaries } from '@/services/directory';
import { useOnlineMutation } from '@/services/useOnlineMutation';
import { type QueuedMutation, useQueuedMutation } from '@/services/useQueuedMutation';
import { useCurrentMember } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { WriteRequest } from '@/sync/writes/write';

const DEPENDENT_TAGS: ApiTag[] = ['projects', 'chat', 'calendar', 'documents', 'comments'];
const FIRST_MEMBER_COUNT = 3;

/** A project's status, members and owner decide which writes to its tasks, events, room and folder are allowed. */
function buildAccessWrite(
  id: string,
  call: OperationCall,
  label: string,
  patches: RecordPatch<ProjectView>[],
): WriteRequest {
  return { ...call, recordId: id, isBarrier: true, tags: DEPENDENT_TAGS, label, patches: { project: patches } };
}

function useBuildMemberFields(): (memberIds: string[]) => Pick<ProjectView, 'memberIds' | 'firstMembers'> {
  const findMembers = useFindMemberSummaries();
  return (memberIds) => ({ memberIds, firstMembers: findMembers(memberIds.slice(0, FIRST_MEMBER_COUNT)) });
}

export function useSaveProject(
  { id, isNew }: { id: string; isNew: boolean },
  form: FormErrorTarget<ProjectFormValues>,
): QueuedMutation<ProjectFormValues> {
  const queryClient = useQueryClient();
  const owner = useCurrentMember();
  const buildMemberFields = useBuildMemberFields();

  function buildCreate(values: ProjectFormValues): WriteRequest {
    const record: ProjectView = {
      ...values,
      ...buildMemberFields([owner.id, ...values.memberIds]),
      id,
      status: 'active',
      ownerId: owner.id,
      owner,
      taskCounts: { todo: 0, doing: 0, done: 0 },
      nextDue: null,
      createdAt: new Date().toISOString(),
    };
    return {
      operation: 'createProject',
      input: { body: { ...values, id } },
      recordId: id,
      tags: ['projects'],
      label: i18n.t('sync:labels.createProject', { name: values.name }),
      patches: { project: [{ type: 'create', record }] },
      formValues: values,
    };
  }

  function buildUpdate({ name, description }: ProjectFormValues): WriteRequest {
    const body = { name, description };
    return {
      operation: 'updateProject',
      input: { path: { id }, body },
      recordId: id,
      tags: ['projects'],
      label: i18n.t('sync:labels.updateProject', { name }),
      patches: { project: [{ type: 'update', match: { id }, fields: body }] },
      formValues: body,
    };
  }

  return useQueuedMutation({
    buildWrite: isNew ? buildCreate : buildUpdate,
    onAcknowledged: (project: ProjectView) => queryClient.setQueryData(getProjectQueryKey({ path: { id } }), project),
    form,
  });
}

export function useSetProjectStatus(project: ProjectView): QueuedMutation<ProjectStatus> {
  const queryClient = useQueryClient();
  const { id, name } = project;
  return useQueuedMutation({
    buildWrite(status) {
      const operation = status === 'closed' ? 'closeProject' : 'reopenProject';
      // The counts of `project` already include the queued task changes, which a list adds again.
      const record = queryClient.getQueryData<ProjectView>(getProjectQueryKey({ path: { id } }));
      return buildAccessWrite(
        id,
        { operation, input: { path: { id } } },
        i18n.t(`sync:labels.${operation}`, { name }),
        [
          { type: 'add', record: { ...project, taskCounts: (record ?? project).taskCounts } },
          { type: 'update', match: { id }, fields: { status } },
        ],
      );
    },
  });
}

export function useAddProjectMembers(): QueuedMutation<{ project: ProjectView; memberIds: string[] }> {
  const buildMemberFields = useBuildMemberFields();
  return useQueuedMutation({
    buildWrite: ({ project: { id, name, memberIds: currentIds }, memberIds }) =>
      buildAccessWrite(
        id,
        { operation: 'addProjectMembers', input: { path: { id }, body: { memberIds } } },
        i18n.t('sync:labels.addMembers', { name }),
        [{ type: 'update', match: { id }, fields: buildMemberFields([...currentIds, ...memberIds]) }],
      ),
    onAcknowledged: (_project, { memberIds }) =>
      showToast(i18n.t('projects:members.added', { count: memberIds.length })),
  });
}

export function useRemoveProjectMember({ id, name, memberIds }: ProjectView): QueuedMutation<MemberSummary> {
  const buildMemberFields = useBuildMemberFields();
  return useQueuedMutation({
    buildWrite: (member) =>
      buildAccessWrite(
        id,
        { operation: 'removeProjectMember', input: { path: { id, memberId: member.id } } },
        i18n.t('sync:labels.removeMember', { name, member: member.name }),
        [
          {
            type: 'update',
            match: { id },
            fields: buildMemberFields(memberIds.filter((other) => other !== member.id)),
          },
        ],
      ),
  });
}

export function useLeaveProject({ id, name }: ProjectView): QueuedMutation<void> {
  const memberId = useCurrentMember().id;
  return useQueuedMutation({
    buildWrite: () =>
      buildAccessWrite(
        id,
        { operation: 'removeProjectMember', input: { path: { id, memberId } } },
        i18n.t('sync:labels.leave', { name }),
        [{ type: 'remove', match: { id } }],
      ),
  });
}

type Transfer = { project: ProjectOwnership; owner: MemberSummary };

/** The transfer of another member's project is an admin action, which needs a connection. */
export function useTransferProject(): (transfer: Transfer) => void {
  const memberId = useCurrentMember().id;
  const confirmTransfer = (_response: unknown, { owner }: Transfer): void =>
    showToast(i18n.t('projects:transfer.done', { name: owner.name }));
  const adminTransfer = useOnlineMutation({
    mutationFn: ({ project, owner }: Transfer) =>
      transferProject({ path: { id: project.id }, body: { ownerId: owner.id } }),
    invalidates: DEPENDENT_TAGS,
    onSuccess: confirmTransfer,
  });
  const ownerTransfer = useQueuedMutation({
    buildWrite: ({ project: { id, name }, owner }: Transfer) =>
      buildAccessWrite(
        id,
        { operation: 'transferProject', input: { path: { id }, body: { ownerId: owner.id } } },
        i18n.t('sync:labels.transferProject', { name }),
        [{ type: 'update', match: { id }, fields: { ownerId: owner.id, owner: { ...owner, status: 'active' } } }],
      ),
    onAcknowledged: confirmTransfer,
  });
  return (transfer) => (transfer.project.ownerId === memberId ? ownerTransfer : adminTransfer).mutate(transfer);
}

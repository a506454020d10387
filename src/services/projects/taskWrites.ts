import { useTranslation } from 'react-i18next';

import type { MemberSummary, ProjectView, TaskStatus, TaskView } from '@/api/generated/types.gen';
import type { OperationCall } from '@/api/operations';
import { playHaptic } from '@/lib/haptics';
import { type TaskFormValues, toTaskFormValues } from '@/lib/projects/formSchemas';
import { useCurrentMember } from '@/stores/session';
import { showUndoToast } from '@/stores/toast';
import type { WriteRequest } from '@/sync/writes/write';

import { useChangeQueue } from './recordChanges';

/** `assignee` accompanies `assigneeId`, so that rows can show the name before the server answers. */
export type TaskFields = TaskFormValues & { assignee: MemberSummary | null };

type TaskWrites = {
  /** Like `editTask`, resolves with whether the phone stored the write. */
  addTask: (project: ProjectView, fields: TaskFields & { id: string }) => Promise<boolean>;
  editTask: (task: TaskView, fields: Partial<TaskFields>) => Promise<boolean>;
  moveTaskWithUndo: (task: TaskView, status: TaskStatus) => Promise<void>;
  deleteTaskWithUndo: (task: TaskView) => Promise<void>;
};

function buildRequest(call: OperationCall, task: TaskView): WriteRequest {
  // The comment thread of a new task is 404 until the server has the task.
  return { ...call, recordId: task.id, label: task.title, tags: ['projects', 'calendar', 'comments'] };
}

function buildSaveRequest(call: OperationCall, task: TaskView): WriteRequest {
  return { ...buildRequest(call, task), formValues: toTaskFormValues(task) };
}

function buildStatusFields(status: TaskStatus): Pick<TaskView, 'status' | 'completedAt'> {
  return { status, completedAt: status === 'done' ? new Date().toISOString() : null };
}

export function useTaskWrites(): TaskWrites {
  const { t } = useTranslation('projects');
  const creator = useCurrentMember();
  const { enqueueSave, enqueueDelete } = useChangeQueue<TaskView>();

  function enqueueUpdate(
    task: TaskView,
    fields: Partial<TaskFields & Pick<TaskView, 'completedAt'>>,
  ): Promise<boolean> {
    const { assignee, ...body } = fields;
    const changedTask = { ...task, ...fields };
    const call: OperationCall = { operation: 'updateTask', input: { path: { id: task.id }, body } };
    return enqueueSave(buildSaveRequest(call, changedTask), task, changedTask);
  }

  return {
    addTask(project, { assignee, ...fields }) {
      const body = { ...fields, ...buildStatusFields(fields.status), projectId: project.id };
      const task = { ...body, project, assignee, creator, commentCount: 0, createdAt: new Date().toISOString() };
      return enqueueSave(buildSaveRequest({ operation: 'createTask', input: { body } }, task), null, task);
    },
    editTask: (task, fields) =>
      enqueueUpdate(task, { ...fields, ...(fields.status && buildStatusFields(fields.status)) }),
    async moveTaskWithUndo(task, status) {
      playHaptic(status === 'done' ? 'success' : 'selection');
      const fields = buildStatusFields(status);
      if (!(await enqueueUpdate(task, fields))) return;
      const previousFields = { status: task.status, completedAt: task.completedAt };
      showUndoToast(t(`task.moved.${status}`), () => enqueueUpdate({ ...task, ...fields }, previousFields));
    },
    deleteTaskWithUndo(task) {
      const call: OperationCall = { operation: 'deleteTask', input: { path: { id: task.id } } };
      return enqueueDelete(buildRequest(call, task), task, t('task.deleted'));
    },
  };
}

import type { ProjectView, TaskView, TodoView } from '@/api/generated/types.gen';

import { buildProfile } from './profile';

const CREATED_AT = '2024-01-01T09:00:00Z';
const { member } = buildProfile();

export function buildProject(fields: Partial<ProjectView> = {}): ProjectView {
  return {
    id: 'project-1',
    name: 'Warehouse move',
    description: '',
    status: 'active',
    ownerId: member.id,
    owner: member,
    memberIds: [member.id],
    firstMembers: [member],
    taskCounts: { todo: 1, doing: 0, done: 0 },
    nextDue: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildTask(fields: Partial<TaskView> = {}): TaskView {
  return {
    id: 'task-1',
    projectId: 'project-1',
    project: buildProject(),
    title: 'Order rack labels',
    description: '',
    assigneeId: member.id,
    assignee: member,
    creator: member,
    due: null,
    status: 'todo',
    commentCount: 0,
    createdAt: CREATED_AT,
    completedAt: null,
    ...fields,
  };
}

export function buildTodo(fields: Partial<TodoView> = {}): TodoView {
  return {
    id: 'todo-1',
    memberId: member.id,
    projectId: null,
    projectName: null,
    text: 'Call the supplier',
    done: false,
    due: null,
    createdAt: CREATED_AT,
    completedAt: null,
    ...fields,
  };
}

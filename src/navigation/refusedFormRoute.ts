import type { QueuedWrite } from '@/sync/writes/write';

import type { RouteTarget } from './types';

/** Returns the form that reopens the input of `write`, if the write is refused and has one. */
export function findRefusedFormRoute(write: QueuedWrite | undefined): RouteTarget | undefined {
  if (write?.state !== 'refused' || !write.formValues) return undefined;
  const { id: refusedWriteId, recordId } = write;
  if (write.failure?.status === 404 && write.operation !== 'createProject') {
    // An event can be created again. A task cannot without its project, which may be what is missing.
    const isEventWrite = write.operation === 'createEvent' || write.operation === 'updateEvent';
    return isEventWrite ? { name: 'EventNew', params: { refusedWriteId } } : undefined;
  }
  switch (write.operation) {
    case 'createEvent':
      return { name: 'EventNew', params: { refusedWriteId } };
    case 'updateEvent': {
      const params = { eventId: write.input.path.id, refusedWriteId };
      const occurrence = write.input.query?.occurrence;
      return { name: 'EventEdit', params: occurrence ? { ...params, occurrence, scope: 'occurrence' } : params };
    }
    case 'createProject':
      return { name: 'ProjectNew', params: { refusedWriteId } };
    case 'updateProject':
      return { name: 'ProjectEdit', params: { projectId: recordId, refusedWriteId } };
    case 'createTask':
      return { name: 'TaskNew', params: { projectId: write.input.body.projectId, refusedWriteId } };
    case 'updateTask':
      return { name: 'TaskEdit', params: { taskId: recordId, refusedWriteId } };
    default:
      return undefined;
  }
}

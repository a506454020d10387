import type { WriteRequest } from '@/sync/writes/write';

export function buildCreateWrite(id: string, text = 'Hello'): WriteRequest<'createComment'> {
  const body = { id, targetType: 'report' as const, targetId: 'report-1', text };
  return { operation: 'createComment', input: { body }, recordId: id, tags: ['comments'], label: text };
}

export function buildUpdateWrite(id: string, text: string): WriteRequest<'updateComment'> {
  const input = { path: { id }, body: { text } };
  return { operation: 'updateComment', input, recordId: id, tags: ['comments'], label: text };
}

export function buildDeleteWrite(id: string): WriteRequest<'deleteComment'> {
  return { operation: 'deleteComment', input: { path: { id } }, recordId: id, tags: ['comments'], label: id };
}

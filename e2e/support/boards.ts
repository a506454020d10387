import { type BoardType, createBoard, createPost, type PostCreate } from '@/api/generated';

import type { TestMember, TestOrganization } from './members';

/** Returns the id of the new board. */
export async function createTestBoard({ admin }: TestOrganization, type: BoardType, name = 'Lounge'): Promise<string> {
  return (await createBoard({ client: admin.client, body: { name, type } })).data.id;
}

/** Returns the id of the new post. */
export async function publishPost({ client }: TestMember, boardId: string, body: PostCreate): Promise<string> {
  return (await createPost({ client, path: { id: boardId }, body })).data.id;
}

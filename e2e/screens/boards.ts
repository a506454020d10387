import { createBoard, listBoards, listPosts } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens, type RouteLookup } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';
import { getEditorBody } from '../support/editor';

async function findBoardId(client: Client, boardName: string): Promise<string> {
  const { items } = (await listBoards({ client })).data;
  return String(items.find(({ name }) => name === boardName)?.id);
}

function routeToBoard(boardName: string, suffix = ''): RouteLookup {
  return async (client) => `boards/${await findBoardId(client, boardName)}${suffix}`;
}

function routeToPost(boardName: string, index: number, suffix = ''): RouteLookup {
  return async (client) => {
    const { items } = (await listPosts({ client, path: { id: await findBoardId(client, boardName) } })).data;
    return `posts/${items[index]?.id}${suffix}`;
  };
}

async function createEmptyBoardRoute(client: Client): Promise<string> {
  const { data: board } = await createBoard({ client, body: { name: 'Ideas', type: 'general' } });
  return `boards/${board.id}`;
}

defineScreens('boards', [
  { name: 'list', route: 'boards' },
  { name: 'notices', login: 'admin', route: routeToBoard('Notices') },
  { name: 'general', route: routeToBoard('Lounge'), states: [] },
  { name: 'gallery', route: routeToBoard('Team photos'), states: [] },
  { name: 'questions', route: routeToBoard('Ask anything'), states: [] },
  { name: 'archived', route: routeToBoard('Office renovation'), states: [] },
  { name: 'notice', login: 'admin', route: routeToPost('Notices', 0) },
  { name: 'readers', login: 'admin', route: routeToPost('Notices', 0, '/readers') },
  { name: 'post-menu', login: 'admin', route: routeToPost('Notices', 0), buttons: ['More options'] },
  { name: 'post', route: routeToPost('Lounge', 1), states: [] },
  { name: 'post-end', route: routeToPost('Lounge', 1), scrollsToEnd: true, states: [] },
  { name: 'answers-end', route: routeToPost('Ask anything', 1), scrollsToEnd: true, states: [] },
  { name: 'answered-question', route: routeToPost('Ask anything', 0), states: [] },
  { name: 'open-question', route: routeToPost('Ask anything', 1), states: [] },
  { name: 'editor', login: 'admin', route: routeToBoard('Notices', '/write') },
  {
    name: 'editor-filled',
    route: routeToBoard('Lounge', '/write'),
    async prepare(page) {
      await page.getByLabel('Title').fill('Running group');
      await getEditorBody(page).fill('We meet at the gate on Thursdays at six.');
    },
    submit: 'Post',
  },
  { name: 'editor-errors', route: routeToBoard('Team photos', '/write'), buttons: ['Post'] },
  { name: 'admin', login: 'admin', route: 'admin/boards' },
  { name: 'admin-reorder', login: 'admin', route: 'admin/boards', prepare: (page) => pressButton(page, 'Reorder') },
  { name: 'admin-menu', login: 'admin', route: 'admin/boards', buttons: ['Options for Lounge'] },
  { name: 'board-new', login: 'admin', route: 'admin/boards/new', states: [] },
  {
    name: 'board-edit',
    login: 'admin',
    route: async (client) => `admin/boards/${await findBoardId(client, 'Notices')}`,
    submit: 'Save',
  },
  { name: 'board-errors', login: 'admin', route: 'admin/boards/new', buttons: ['Create'] },
  {
    name: 'board-discard',
    login: 'admin',
    route: 'admin/boards/new',
    prepare: (page) => page.getByRole('textbox', { name: 'Name' }).fill('Ideas'),
    buttons: ['Close'],
  },
  { name: 'archive-board', login: 'admin', route: 'admin/boards', buttons: ['Options for Lounge', 'Archive'] },
  { name: 'delete-post', login: 'admin', route: routeToPost('Notices', 0), buttons: ['More options', 'Delete post'] },
  { name: 'answer-menu', login: 'admin', route: routeToPost('Ask anything', 0), buttons: [/^Options for/] },
  { name: 'accept-answer-menu', route: routeToPost('Ask anything', 1), buttons: [/^Options for/] },
  { name: 'reopen-question-menu', route: routeToPost('Ask anything', 2), buttons: [/^Options for/] },
  { name: 'own-post-menu', route: routeToPost('Ask anything', 1), buttons: ['More options'] },
  { name: 'archived-board-menu', login: 'admin', route: 'admin/boards', buttons: ['Options for Office renovation'] },
  { name: 'archived-post', route: routeToPost('Office renovation', 0), states: [] },
  { name: 'empty-board', login: 'admin', route: createEmptyBoardRoute, states: [] },
]);

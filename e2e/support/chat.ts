import type { Locator, Page } from '@playwright/test';

import { createRoom, type MessageView, sendMessage } from '@/api/generated';

import type { TestMember, TestOrganization } from './members';

export const LONG_PRESS_MS = 900;

type TestGroup = { jun: TestMember; mina: TestMember; roomId: string; route: string };

export async function createTestGroup(organization: TestOrganization): Promise<TestGroup> {
  const jun = await organization.createMember('Jun Park');
  const mina = await organization.createMember('Mina Kim');
  const body = { kind: 'group' as const, name: 'Shift leads', memberIds: [mina.id] };
  const { data: room } = await createRoom({ client: jun.client, body });
  return { jun, mina, roomId: room.id, route: `rooms/${room.id}` };
}

export async function postText(sender: TestMember, roomId: string, text: string): Promise<MessageView> {
  return (await sendMessage({ client: sender.client, path: { id: roomId }, body: { text } })).data;
}

/** Posts "Line <number>" for each number from `first` to `last`. */
export async function postNumberedLines(
  sender: TestMember,
  roomId: string,
  first: number,
  last: number,
): Promise<void> {
  for (let number = first; number <= last; number += 1) await postText(sender, roomId, `Line ${number}`);
}

export const getComposer = (page: Page): Locator => page.getByRole('textbox', { name: 'Message', exact: true });

/** Leaves out the composer's copies of the text and the screens under the room. */
export const getBubble = (page: Page, text: string): Locator =>
  page.getByTestId('message-list').getByText(text, { exact: true });

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function openMessageMenu(page: Page, text: string): Promise<void> {
  return getBubble(page, text).click({ delay: LONG_PRESS_MS });
}

export async function chooseMessageAction(page: Page, text: string, action: string): Promise<void> {
  await openMessageMenu(page, text);
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

import type { Page } from '@playwright/test';

import { getDirectory } from '@/api/generated';
import type { Client } from '@/api/generated/client';

export async function findMemberId(client: Client, loginId: string): Promise<string | undefined> {
  const { data } = await getDirectory({ client });
  return data.members.find((member) => member.loginId === loginId)?.id;
}

export async function chooseMemberFile(page: Page, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'Staff list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

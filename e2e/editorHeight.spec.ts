import { expect, test } from './fixtures';
import { getEditorBody } from './support/editor';

test('a long body is shown in full after writing ends', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'approvals/new' });
  const body = getEditorBody(page);

  await body.click();
  await page.keyboard.type(`${'a\n'.repeat(7)}Last line`);
  await page.getByRole('button', { name: /General/ }).click();

  await expect(page.getByLabel('Title')).toBeVisible();
  await expect.poll(async () => (await page.locator('iframe').boundingBox())?.height).toBeGreaterThan(200);
  await expect.poll(async () => (await page.locator('iframe').boundingBox())?.height).toBeLessThan(400);
});

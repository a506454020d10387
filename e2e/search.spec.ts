import { expect, test } from './fixtures';
import { createTestBoard, publishPost } from './support/boards';
import { createTestGroup, postNumberedLines, postText } from './support/chat';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

test('a new post is found with its match highlighted, and opens', async ({ organization, openApp }) => {
  await publishPost(organization.admin, await createTestBoard(organization, 'general'), { title: 'Budget plan' });
  const { page } = await openApp(await organization.createMember('Jun Park'));

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByPlaceholder('Search Crewday').fill('budget');

  const result = page.getByRole('button', { name: /Budget plan/ });
  await expect(result.getByText('Budget', { exact: true })).not.toHaveCSS('background-color', TRANSPARENT);
  await result.click();
  await expect(page.getByRole('heading', { name: 'Budget plan' })).toBeVisible();
});

test('a chat result opens the room at its message and leaves a recent search', async ({ organization, openApp }) => {
  const { jun, mina, roomId } = await createTestGroup(organization);
  await postText(mina, roomId, 'The forklift is charging');
  await postNumberedLines(jun, roomId, 1, 60);
  const { page } = await openApp(jun);
  const searchField = page.getByPlaceholder('Search Crewday');

  await page.getByRole('button', { name: 'Search' }).click();
  await searchField.fill('forklift');
  await page.getByRole('button', { name: /Shift leads.*The forklift is charging.*Chat/ }).click();

  await expect(page.getByTestId('highlighted-message').getByText('The forklift is charging')).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await searchField.clear();
  await expect(page.getByRole('button', { name: 'forklift', exact: true })).toBeVisible();
});

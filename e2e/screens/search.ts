import type { Page } from '@playwright/test';

import { defineScreens } from '../screenshots/defineScreens';

function enterQuery(query: string, expectedText: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByRole('searchbox').fill(query);
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  };
}

async function saveRecentSearch(page: Page): Promise<void> {
  await enterQuery('dock', /^Report · /)(page);
  await page.getByRole('searchbox').press('Enter');
  await enterQuery('', 'Recent searches')(page);
}

defineScreens('search', [
  { name: 'intro', route: 'search', states: [] },
  { name: 'hint', route: 'search', prepare: enterQuery('b', 'Keep typing') },
  { name: 'results', route: 'search', prepare: enterQuery('budget', /^Report · /) },
  {
    name: 'request',
    route: 'search',
    prepare: (page) => page.getByRole('searchbox').fill('forklift'),
    states: ['offline', 'loading', 'error'],
  },
  { name: 'no-results', route: 'search', prepare: enterQuery('zeppelin', 'No results') },
  { name: 'recent', route: 'search', prepare: saveRecentSearch },
]);

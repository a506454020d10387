import { expect, type Page, type Request } from '@playwright/test';

import { getServiceUrl } from './serviceUrls';

function isApiRead(request: Request): boolean {
  return request.method() === 'GET' && request.url().startsWith(`${getServiceUrl('api')}/`);
}

/** Leaves every later GET request to the API unanswered. */
export async function stallReads(page: Page): Promise<void> {
  await page.route(`${getServiceUrl('api')}/**`, (route) =>
    isApiRead(route.request()) ? undefined : route.continue(),
  );
}

/** Returns an array that receives the URL of every later GET request to the API. */
export function recordReads(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (isApiRead(request)) urls.push(request.url());
  });
  return urls;
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await page.waitForFunction(() => !automation.isFetching());
}

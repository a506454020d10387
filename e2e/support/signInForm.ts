import type { Page } from '@playwright/test';

import type { Login } from './members';

export async function submitSignInForm(
  page: Page,
  { companyCode, loginId, password }: Omit<Login, 'deviceId'>,
): Promise<void> {
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('ID', { exact: true }).fill(loginId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

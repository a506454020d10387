import type { Page } from '@playwright/test';

import { defineScreens } from '../screenshots/defineScreens';
import { getDemoLogin } from '../screenshots/demoApps';
import { submitSignInForm } from '../support/signInForm';

const login = getDemoLogin('member');

async function showEndedSession(page: Page, code: string, expectedText: string): Promise<void> {
  await page.route('**/me', (route) => route.fulfill({ status: 401, json: { code, message: code } }));
  await submitSignInForm(page, login);
  await page.getByText(expectedText).waitFor();
}

defineScreens('auth', [
  { name: 'sign-in', login: null },
  {
    name: 'server-address',
    login: null,
    async prepare(page, app) {
      await page.addInitScript(() => localStorage.setItem('crewday.dev.serverUrl', ''));
      await app.restart();
      await page.getByLabel('Server address').waitFor();
    },
  },
  {
    name: 'rate-limited',
    login: null,
    async prepare(page) {
      const json = { code: 'too_many_attempts', message: 'Sign-in failed 10 times. Try again in 15 minutes.' };
      await page.route('**/auth/sign-in', (route) => route.fulfill({ status: 429, json }));
      await submitSignInForm(page, login);
      await page.getByText(json.message).waitFor();
    },
  },
  {
    name: 'signing-in',
    login: null,
    async prepare(page) {
      await page.context().route('**/auth/sign-in', () => undefined);
      await submitSignInForm(page, login);
    },
  },
  { name: 'missing-fields', login: null, buttons: ['Sign in'] },
  {
    name: 'wrong-password',
    login: null,
    async prepare(page) {
      await submitSignInForm(page, { ...login, password: 'mistyped' });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'unreachable',
    login: null,
    async prepare(page) {
      await page.route('**/auth/sign-in', (route) => route.abort());
      await submitSignInForm(page, login);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'forgotten-password',
    login: null,
    buttons: ['Forgot your password?'],
  },
  {
    name: 'pending-device',
    login: null,
    async prepare(page) {
      await submitSignInForm(page, getDemoLogin('pendingDevice'));
      await page.getByRole('button', { name: 'Check again' }).waitFor();
    },
  },
  {
    name: 'declined-device',
    login: null,
    async prepare(page) {
      await page.route('**/auth/device-state', (route) => route.fulfill({ json: { state: 'revoked' } }));
      await submitSignInForm(page, getDemoLogin('pendingDevice'));
      await page.getByRole('button', { name: 'Ask again' }).waitFor();
    },
  },
  { name: 'revoked', login: null, prepare: (page) => showEndedSession(page, 'device_revoked', 'access was removed') },
  { name: 'disabled', login: null, prepare: (page) => showEndedSession(page, 'member_disabled', 'was disabled') },
  { name: 'expired', login: null, prepare: (page) => showEndedSession(page, 'session_expired', 'Sign in again') },
  {
    name: 'required-password-change',
    login: null,
    async prepare(page) {
      await page.route('**/auth/sign-in', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), mustChangePassword: true } });
      });
      await submitSignInForm(page, login);
      await page.getByRole('button', { name: 'Change password' }).waitFor();
    },
  },
  { name: 'sign-out', route: 'more', buttons: ['Sign out'] },
  {
    name: 'sign-out-unsent',
    route: 'settings/notifications',
    async prepare(page, app) {
      const quietHours = page.getByRole('switch', { name: 'Quiet hours' });
      await quietHours.waitFor();
      await app.goOffline();
      await quietHours.click();
      await app.navigate('more');
    },
    buttons: ['Sign out'],
  },
]);

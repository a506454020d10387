import type { Browser } from '@playwright/test';

import type { Client } from '@/api/generated/client';

import { deviceId } from '../../dev/device.json';
import testLogins from '../../dev/testLogins.json';
import { AppDriver } from '../support/AppDriver';
import { createApiSession, type Login } from '../support/members';
import { dismissSheet } from './buttons';
import { applyVariant } from './capture';

export type LoginName = 'member' | 'admin' | 'approver' | 'emptyCompany';

// The demo's working hours are in this machine's time zone.
const CONTEXT_OPTIONS = { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone };

export function getDemoLogin(name: LoginName | 'pendingDevice'): Login {
  return { ...testLogins[name], password: testLogins.password, deviceId };
}

const demoClients = new Map<LoginName, Client>();

export async function getDemoClient(name: LoginName): Promise<Client> {
  const client = demoClients.get(name) ?? (await createApiSession(getDemoLogin(name))).client;
  demoClients.set(name, client);
  return client;
}

/** Keeps one loaded app for each login, because loading the bundle costs more than showing a screen. */
export class DemoAppPool {
  private readonly idleApps = new Map<LoginName | null, AppDriver>();

  /** Returns the app on a tab, or on the sign-in screen when `login` is null. */
  async acquireApp(browser: Browser, login: LoginName | null): Promise<AppDriver> {
    const idleApp = this.idleApps.get(login);
    this.idleApps.delete(login);
    if (idleApp) return idleApp;
    const app = await AppDriver.launch(browser, deviceId, CONTEXT_OPTIONS);
    if (login) await app.signIn(getDemoLogin(login));
    return app;
  }

  async releaseApp(login: LoginName | null, app: AppDriver): Promise<void> {
    await dismissSheet(app.page);
    await app.goOnline();
    await app.page.evaluate(() => automation.resetNavigation());
    await applyVariant(app.page, 'light');
    this.idleApps.set(login, app);
  }
}

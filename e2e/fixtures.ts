import { type BrowserContextOptions, expect, test as baseTest } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Destination } from '../dev/automation';
import { AppDriver } from './support/AppDriver';
import { createOrganization, type Login, type TestOrganization } from './support/members';

type Fixtures = {
  /** A new organization with one admin, used by this test alone. */
  organization: TestOrganization;
  /** Opens the app on the sign-in screen, by default on a device that the server has never seen. */
  openSignedOutApp: (options?: BrowserContextOptions & { deviceId?: string }) => Promise<AppDriver>;
  /** Opens the app signed in on the member's approved device, on Home or at `route`. */
  openApp: (member: Login, options?: BrowserContextOptions & { route?: Destination }) => Promise<AppDriver>;
};

export const test = baseTest.extend<Fixtures>({
  organization: async ({}, provide) => provide(await createOrganization()),

  openSignedOutApp: async ({ browser }, provide) => {
    const apps: AppDriver[] = [];
    await provide(async ({ deviceId = randomUUID(), ...options } = {}) => {
      const app = await AppDriver.launch(browser, deviceId, options);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(
      apps.flatMap((app) => app.uncaughtErrors.map((error) => error.stack)),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  openApp: ({ openSignedOutApp }, provide) =>
    provide(async (member, { route, ...options } = {}) => {
      const app = await openSignedOutApp({ ...options, deviceId: member.deviceId });
      await app.signIn(member);
      if (route) await app.navigate(route);
      return app;
    }),
});

export { expect };
export type { AppDriver };
export type { TestMember, TestOrganization } from './support/members';

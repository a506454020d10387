import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Destination } from '../../dev/automation';
import type { Login } from './members';
import { getServiceUrl } from './serviceUrls';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: PHONE_VIEWPORT,
  locale: 'en-US',
  timezoneId: 'UTC',
  colorScheme: 'light',
  reducedMotion: 'reduce',
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
};

/** The headless shell needs `--use-fake-ui-for-media-stream`, which also grants what the context has refused. */
function enforceMediaPermissions(): void {
  const { mediaDevices, permissions } = navigator;
  // The initial blank page has no media devices.
  if (!mediaDevices) return;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const requirePermission = async (name: PermissionName): Promise<void> => {
    const { state } = await permissions.query({ name });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
  };
  mediaDevices.getUserMedia = async (constraints) => {
    if (constraints?.audio) await requirePermission('microphone');
    if (constraints?.video) await requirePermission('camera');
    return getUserMedia(constraints);
  };
}

/** React's development build reports every element and render to DevTools through these, which is slow. */
function disableReactProfiling(): void {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
}

/** One phone: the app in a browser context of its own, with its own storage, network state and device ID. */
export class AppDriver {
  readonly page: Page;
  readonly uncaughtErrors: Error[] = [];

  private constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  static async launch(browser: Browser, deviceId: string, options: BrowserContextOptions = {}): Promise<AppDriver> {
    const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
    await context.addInitScript(enforceMediaPermissions);
    await context.addInitScript(disableReactProfiling);
    await context.addInitScript(
      (overrides) => {
        if (window === window.top && location.protocol === 'http:') Object.assign(localStorage, overrides);
      },
      { 'crewday.dev.serverUrl': getServiceUrl('api'), 'crewday.dev.deviceId': deviceId },
    );
    const app = new AppDriver(await context.newPage());
    await app.restart();
    return app;
  }

  /** Kills and reopens the app. Storage is kept. This also works offline. */
  async restart(): Promise<void> {
    await this.page.goto(getServiceUrl('app'));
    const [startupError] = this.uncaughtErrors;
    if (startupError) throw startupError;
  }

  /** Signs in without the form, and waits until the tabs can be shown. */
  async signIn({ companyCode, loginId, password }: Omit<Login, 'deviceId'>): Promise<void> {
    await this.page.evaluate((credentials) => automation.signIn(credentials), { companyCode, loginId, password });
    await this.waitForNavigator();
  }

  async navigate(destination: Destination): Promise<void> {
    await this.waitForNavigator();
    await this.page.evaluate((target) => automation.navigateTo(target), destination);
  }

  async goOffline(): Promise<void> {
    // A phone has its bundle and assets offline. `route.fetch` runs outside the browser, so it still reaches them.
    await this.page.route(`${getServiceUrl('app')}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium treats a page from `route.fulfill` as a public site, which needs this permission to reach the test API.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async close(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }

  private async waitForNavigator(): Promise<void> {
    await this.page.waitForFunction(() => automation.isNavigationReady());
  }
}

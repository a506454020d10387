import { expect, type Page, type Route, test } from '@playwright/test';

import type { Client } from '@/api/generated/client';

import type { Destination } from '../../dev/automation';
import type { AppDriver } from '../support/AppDriver';
import { getServiceUrl } from '../support/serviceUrls';
import { applyVariant, captureScreen, waitUntilSettled } from './capture';
import { createDemoClient, DemoAppPool, type LoginName } from './demoApps';
import { selection, type State } from './selection';

type ScreenDefinition = {
  name: string;
  /** Defaults to `member`. Null is the signed-out app. */
  login?: LoginName | null;
  /** Defaults to Home. A function can look up an id with the login's API client. */
  route?: Destination | ((client: Client) => Promise<Destination>);
  /** Opens a sheet or fills a form. It runs once for each state, in English at 390 points. */
  prepare?: (page: Page, app: AppDriver) => Promise<unknown>;
  /** Repeats `prepare` in Korean. Only a tab needs this, because a language change remounts it. */
  prepareKorean?: (page: Page) => Promise<unknown>;
  /** The states to capture besides `loaded`. */
  states?: State[];
};

const READ_HANDLERS: Partial<Record<State, (route: Route) => unknown>> = {
  // A request that is never answered keeps the screen loading.
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 502, contentType: 'text/html', body: 'Bad Gateway' }),
  missing: (route) => route.fulfill({ status: 404, json: { code: 'not_found', message: 'Not found' } }),
};

const appPool = new DemoAppPool();

function getDefaultStates({ login, route, prepare }: ScreenDefinition): State[] {
  if (login === null || prepare) return [];
  return ['offline', 'loading', 'error', typeof route === 'function' ? 'missing' : 'empty'];
}

async function showScreen(
  app: AppDriver,
  screen: ScreenDefinition,
  login: LoginName | null,
  state: State,
): Promise<void> {
  const handleRead = READ_HANDLERS[state];
  if (handleRead) {
    await app.page.waitForFunction(() => !automation.isFetching());
    await app.page.route(`${getServiceUrl('api')}/**`, (route) =>
      route.request().method() === 'GET' ? handleRead(route) : route.continue(),
    );
    await app.page.evaluate(() => automation.resetQueries());
  }
  if (login && screen.route) {
    const route = typeof screen.route === 'function' ? await screen.route(await createDemoClient(login)) : screen.route;
    await app.navigate(route);
  }
  await screen.prepare?.(app.page, app);
  await waitUntilSettled(app.page, state);
  if (state === 'offline') await app.goOffline();
}

/** Declares the screens and sheets of a feature for `npm run screenshots`. */
export function defineScreens(feature: string, screens: ScreenDefinition[]): void {
  // Violations are reported last, because Playwright restarts the browser after each failed test.
  const violations: string[] = [];
  test.afterAll(() => expect(violations, 'accessibility violations').toEqual([]));

  for (const screen of screens.filter(({ name }) => selection.screenNames?.includes(name) ?? true)) {
    const { name, login: screenLogin = 'member', states = getDefaultStates(screen) } = screen;
    for (const state of selection.states.filter((candidate) => candidate === 'loaded' || states.includes(candidate))) {
      test(`${feature}/${name} ${state}`, async ({ browser }) => {
        const login = state === 'empty' ? 'emptyCompany' : screenLogin;
        const app = await appPool.acquireApp(browser, login);
        await showScreen(app, screen, login, state);
        for (const variant of selection.variants) {
          await applyVariant(app.page, variant);
          if (variant === 'korean') await screen.prepareKorean?.(app.page);
          violations.push(...(await captureScreen(app.page, `${feature}/${name}`, state, variant)));
        }
        expect(
          app.uncaughtErrors.map((error) => error.stack),
          'uncaught errors in the app',
        ).toEqual([]);
        // `prepare` can leave drafts, dialogs and permissions behind, so its app is not reused.
        await (screen.prepare || !login ? app.close() : appPool.releaseApp(login, app));
      });
    }
  }
}

import { expect, type Page, type Route, test } from '@playwright/test';

import type { Client } from '@/api/generated/client';

import type { Destination } from '../../dev/automation';
import type { AppDriver } from '../support/AppDriver';
import { getServiceUrl } from '../support/serviceUrls';
import { type ButtonName, dismissSheet, pressButtonsByIndex, pressButtonsByName } from './buttons';
import { applyVariant, captureScreen, waitUntilSettled } from './capture';
import { DemoAppPool, getDemoClient, type LoginName } from './demoApps';
import { selection, type State } from './selection';

/** Looks up an id with the API client of the screen's login. */
export type RouteLookup = (client: Client) => Promise<Destination>;

type ScreenDefinition = {
  name: string;
  /** Defaults to `member`. Null is the signed-out app. */
  login?: LoginName | null;
  /** Defaults to Home. */
  route?: Destination | RouteLookup;
  /** Fills a form or changes the app's state, in English at 390 points. The app is not reused afterwards. */
  prepare?: (page: Page, app: AppDriver) => Promise<unknown>;
  /** The English names of the buttons that open a sheet or show a form's errors. They are pressed again in Korean. */
  buttons?: ButtonName[];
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

function getDefaultStates({ login, route, prepare, buttons }: ScreenDefinition): State[] {
  if (login === null || prepare || buttons) return [];
  return ['offline', 'loading', 'error', typeof route === 'function' ? 'missing' : 'empty'];
}

/** Empties the query cache and sends the next reads to `handleRead`, or to the server when it is undefined. */
async function setReadHandler(page: Page, handleRead: ((route: Route) => unknown) | undefined): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  if (handleRead) {
    await page.waitForFunction(() => !automation.isFetching());
    await page.route(`${getServiceUrl('api')}/**`, (route) =>
      route.request().method() === 'GET' ? handleRead(route) : route.continue(),
    );
  }
  await page.evaluate(() => automation.resetQueries());
}

async function showScreen(
  app: AppDriver,
  { route = '/', prepare }: ScreenDefinition,
  login: LoginName | null,
  state: State,
): Promise<void> {
  if (state in READ_HANDLERS) await setReadHandler(app.page, READ_HANDLERS[state]);
  if (login) await app.navigate(typeof route === 'function' ? await route(await getDemoClient(login)) : route);
  await prepare?.(app.page, app);
  if (state === 'offline') {
    await waitUntilSettled(app.page, state);
    await app.goOffline();
  }
}

/** Returns the violations of all variants. */
async function captureVariants(page: Page, screenPath: string, state: State, buttons: ButtonName[]): Promise<string[]> {
  const violations: string[] = [];
  const buttonIndexes = await pressButtonsByName(page, buttons);
  for (const variant of selection.variants) {
    // A sheet or a field error keeps the language in which it appeared.
    if (variant === 'korean' && buttons.length > 0) {
      await dismissSheet(page);
      await page.evaluate(() => automation.setLanguage('ko'));
      await pressButtonsByIndex(page, buttonIndexes);
    }
    await applyVariant(page, variant);
    violations.push(...(await captureScreen(page, screenPath, state, variant)));
  }
  return violations;
}

async function annotateRoutes(page: Page): Promise<void> {
  const annotations = await page.evaluate(() => [
    { type: 'capturedRoute', description: automation.getRouteName() },
    ...automation.listRouteNames().map((description) => ({ type: 'declaredRoute', description })),
  ]);
  test.info().annotations.push(...annotations);
}

/** Declares the screens and sheets of a feature for `npm run screenshots`. */
export function defineScreens(feature: string, screens: ScreenDefinition[]): void {
  // Violations are reported last, because Playwright restarts the browser after each failed test.
  const violations: string[] = [];
  test.afterAll(() => expect(violations, 'accessibility and text layout violations').toEqual([]));

  for (const screen of screens.filter(({ name }) => selection.screenNames?.includes(name) ?? true)) {
    const { name, login: screenLogin = 'member', buttons = [], states = getDefaultStates(screen) } = screen;
    for (const state of selection.states.filter((candidate) => candidate === 'loaded' || states.includes(candidate))) {
      test(`${feature}/${name} ${state}`, async ({ browser }) => {
        const login = state === 'empty' ? 'emptyCompany' : screenLogin;
        const app = await appPool.acquireApp(browser, login);
        await showScreen(app, screen, login, state);
        violations.push(...(await captureVariants(app.page, `${feature}/${name}`, state, buttons)));
        await annotateRoutes(app.page);
        expect(
          app.uncaughtErrors.map((error) => error.stack),
          'uncaught errors in the app',
        ).toEqual([]);

        // `prepare` can leave drafts, dialogs and permissions behind.
        if (screen.prepare || !login) return app.close();
        await appPool.releaseApp(login, app);
        if (state in READ_HANDLERS) await setReadHandler(app.page, undefined);
      });
    }
  }
}

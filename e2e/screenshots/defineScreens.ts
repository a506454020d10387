import { expect, type Page, type Route, test } from '@playwright/test';

import type { Client } from '@/api/generated/client';

import type { Destination } from '../../dev/automation';
import type { AppDriver } from '../support/AppDriver';
import { getServiceUrl } from '../support/serviceUrls';
import { type ButtonName, dismissSheet, pressButtonsByIndex, pressButtonsByName } from './buttons';
import { applyVariant, captureScreen, scrollToEnd, waitUntilSettled } from './capture';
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
  /** Runs `prepare` again in Korean, because a tab loses its state on a language change. */
  repeatsPrepare?: boolean;
  /** The English names of the buttons that open a sheet or show a form's errors. They are pressed again in Korean. */
  buttons?: ButtonName[];
  /** Scrolls to the end of the content in every variant. */
  scrollsToEnd?: boolean;
  /** The English name of the button that saves. It is pressed last, in the `saving` and `save-error` states only. */
  submit?: ButtonName;
  /** The states to capture besides `loaded` and those of `submit`. */
  states?: State[];
};

type RequestHandler = (route: Route) => unknown;

const leaveUnanswered: RequestHandler = () => undefined;
const respondWithBadGateway: RequestHandler = (route) =>
  route.fulfill({ status: 502, contentType: 'text/html', body: 'Bad Gateway' });

const WRITE_HANDLERS: Partial<Record<State, RequestHandler>> = {
  saving: leaveUnanswered,
  'save-error': respondWithBadGateway,
};

const READ_HANDLERS: Partial<Record<State, RequestHandler>> = {
  loading: leaveUnanswered,
  error: respondWithBadGateway,
  missing: (route) => route.fulfill({ status: 404, json: { code: 'not_found', message: 'Not found' } }),
};

const appPool = new DemoAppPool();

function getDefaultStates({ login, route, prepare, buttons }: ScreenDefinition): State[] {
  if (login === null || prepare || buttons) return [];
  return ['offline', 'loading', 'error', typeof route === 'function' ? 'missing' : 'empty'];
}

/** `prepare` and `submit` can leave drafts, dialogs and permissions behind. */
function changesAppState({ prepare }: ScreenDefinition, state: State): boolean {
  return prepare !== undefined || state in WRITE_HANDLERS;
}

function hasState(screen: ScreenDefinition, state: State): boolean {
  if (state in WRITE_HANDLERS) return screen.submit !== undefined;
  return state === 'loaded' || (screen.states ?? getDefaultStates(screen)).includes(state);
}

/** Empties the query cache and sends the next reads to `handleRead`, or to the server when it is undefined. */
async function setReadHandler(page: Page, handleRead: RequestHandler | undefined): Promise<void> {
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
  { route = '/', prepare, buttons = [], submit }: ScreenDefinition,
  login: LoginName | null,
  state: State,
): Promise<void> {
  if (state in READ_HANDLERS) await setReadHandler(app.page, READ_HANDLERS[state]);
  if (login) await app.navigate(typeof route === 'function' ? await route(await getDemoClient(login)) : route);
  await prepare?.(app.page, app);
  const handleWrite = WRITE_HANDLERS[state];
  if (handleWrite && submit) await submitForm(app.page, [...buttons, submit], handleWrite);
  if (state === 'offline') {
    await waitUntilSettled(app.page, state);
    await app.goOffline();
  }
}

/** Presses `buttons` and sends the writes that they cause to `handleWrite`. */
async function submitForm(page: Page, buttons: ButtonName[], handleWrite: RequestHandler): Promise<void> {
  // Closing the app removes the page's routes first, which would send an unanswered write to the server.
  const context = page.context();
  await context.route(`${getServiceUrl('api')}/**`, (route) =>
    route.request().method() === 'GET' ? route.continue() : handleWrite(route),
  );
  await page.evaluate(() => automation.keepToastsVisible());
  await pressButtonsByName(page, buttons);
}

/** Returns the violations of all variants. */
async function captureVariants(
  app: AppDriver,
  screenPath: string,
  state: State,
  screen: ScreenDefinition,
): Promise<string[]> {
  const { page } = app;
  const buttons = state in WRITE_HANDLERS ? [] : (screen.buttons ?? []);
  const hasStaleText = changesAppState(screen, state);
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
    if (variant === 'korean' && hasStaleText) {
      await waitUntilSettled(page, state);
      if (screen.repeatsPrepare) await screen.prepare?.(page, app);
      await page.evaluate(() => automation.retranslatePage());
    }
    if (screen.scrollsToEnd) await scrollToEnd(page, state);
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
    const { name, login: screenLogin = 'member' } = screen;
    for (const state of selection.states.filter((candidate) => hasState(screen, candidate))) {
      test(`${feature}/${name} ${state}`, async ({ browser }) => {
        const login = state === 'empty' ? 'emptyCompany' : screenLogin;
        const app = await appPool.acquireApp(browser, login);
        await showScreen(app, screen, login, state);
        violations.push(...(await captureVariants(app, `${feature}/${name}`, state, screen)));
        await annotateRoutes(app.page);
        expect(
          app.uncaughtErrors.map((error) => error.stack),
          'uncaught errors in the app',
        ).toEqual([]);

        if (changesAppState(screen, state) || !login) return app.close();
        await appPool.releaseApp(login, app);
        if (state in READ_HANDLERS) await setReadHandler(app.page, undefined);
      });
    }
  }
}

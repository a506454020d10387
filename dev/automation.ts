import { getActionFromState, getStateFromPath, StackActions } from '@react-navigation/native';

import { LINKING } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import { STACK_ROUTES } from '@/navigation/stackRoutes';
import type { RouteTarget } from '@/navigation/types';
import { type LanguagePreference, setLanguagePreference } from '@/stores/preferences';
import type { Credentials } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import type { SyncEngine } from '@/sync/engine';

import { setFontScale } from './platform/fontScale';
import { recordTranslations, retranslatePage } from './retranslation';
import { getDevServerUrl } from './serverUrl';

/** A link path such as `reports/123`, or a route's name and params. */
export type Destination = string | RouteTarget;

/** What browser tests and the screenshot command call inside the page. */
type Automation = {
  signIn(credentials: Omit<Credentials, 'serverUrl'>): Promise<void>;
  isNavigationReady(): boolean;
  navigateTo(destination: Destination): void;
  /** Unmounts every screen and shows the More tab, which is the cheapest to render. */
  resetNavigation(): void;
  getRouteName(): string | undefined;
  listRouteNames(): string[];
  setLanguage(language: LanguagePreference): Promise<void>;
  retranslatePage(): void;
  /** Keeps each toast on screen until the next one replaces it. */
  keepToastsVisible(): void;
  /** Changes the simulated system text size. 1 is the default. */
  setFontScale(fontScale: number): void;
  isFetching(): boolean;
  /** Drops the data of closed screens from memory, so that they next open from storage. */
  evictUnusedQueries(): void;
  /** Forgets every response and disables retries, so that a screen shows the outcome of its next request at once. */
  resetQueries(): Promise<void>;
};

declare global {
  var automation: Automation;
}

function navigateTo(destination: Destination): void {
  if (typeof destination !== 'string') {
    navigationRef.dispatch(StackActions.push(destination.name, destination.params));
    return;
  }
  const state = getStateFromPath(destination, LINKING.config);
  const action = state && getActionFromState(state, LINKING.config);
  if (!action) throw new Error(`No route has path=${destination}`);
  navigationRef.dispatch(action);
}

function keepToastsVisible(): void {
  useToastStore.subscribe(({ toast }, previousState) => {
    if (!toast && previousState.toast) useToastStore.setState(previousState);
  });
}

export function exposeAutomation(engine: SyncEngine): void {
  recordTranslations();
  globalThis.automation = {
    signIn: (credentials) => engine.signIn({ ...credentials, serverUrl: getDevServerUrl() }),
    isNavigationReady: () => navigationRef.isReady(),
    navigateTo,
    resetNavigation: () => navigationRef.resetRoot({ routes: [{ name: 'Tabs', params: { screen: 'More' } }] }),
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
    listRouteNames: () => Object.keys(STACK_ROUTES),
    setLanguage: setLanguagePreference,
    retranslatePage,
    keepToastsVisible,
    setFontScale,
    isFetching: () => Boolean(engine.getAccount()?.queryClient.isFetching()),
    evictUnusedQueries: () => void engine.getAccount()?.queryClient.resetQueries({ type: 'inactive' }),
    async resetQueries() {
      const account = engine.getAccount();
      if (!account) return;
      await account.clearQueryCache();
      const defaultOptions = account.queryClient.getDefaultOptions();
      account.queryClient.setDefaultOptions({
        ...defaultOptions,
        queries: { ...defaultOptions.queries, retry: false },
      });
      // A query that is already mounted refetches with the options that it has.
      for (const query of account.queryClient.getQueryCache().getAll())
        query.setOptions({ ...query.options, retry: false });
      void account.queryClient.resetQueries();
    },
  };
}

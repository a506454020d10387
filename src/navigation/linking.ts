import type { LinkingOptions } from '@react-navigation/native';

import { STACK_ROUTES } from './stackRoutes';
import type { RootParams } from './types';

const stackPaths = Object.entries<{ path?: string }>(STACK_ROUTES).flatMap(([name, { path }]) =>
  path ? [[name, path]] : [],
);

export const LINKING: LinkingOptions<RootParams> = {
  prefixes: ['crewday://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Chat: 'chat', Organization: 'organization', Work: 'work', More: 'more' } },
      ...Object.fromEntries(stackPaths),
    },
  },
};

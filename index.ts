import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeAdapters } from '@/platform/adapters';
import { createSyncEngine } from '@/sync/engine';

const engine = createSyncEngine(createNativeAdapters(), process.env.EXPO_PUBLIC_SERVER_URL);
engine.start();

registerRootComponent(() => createElement(App, { engine }));

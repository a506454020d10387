import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createSyncEngine } from '@/sync/engine';

import { createDevAdapters } from './platform/adapters';
import { getDevServerUrl } from './serverUrl';

const engine = createSyncEngine(createDevAdapters(), getDevServerUrl());
engine.start();

registerRootComponent(() => createElement(App, { engine }));

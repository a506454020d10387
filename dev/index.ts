import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createSyncEngine } from '@/sync/engine';

import { exposeAutomation } from './automation';
import { createDevAdapters } from './platform/adapters';
import { installBrowserFontScale } from './platform/fontScale';
import { applyBrowserHangulStyle } from './platform/hangulStyle';
import { getDevServerUrl } from './serverUrl';

applyBrowserHangulStyle();
installBrowserFontScale();

const engine = createSyncEngine(createDevAdapters(), getDevServerUrl());
engine.start();
exposeAutomation(engine);

registerRootComponent(() => createElement(App, { engine }));

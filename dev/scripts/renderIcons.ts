/** Renders the app's icons and splash image from assets/logo.svg. */
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findChromium } from '../../e2e/support/findChromium';
import { ROOT_DIRECTORY } from './lib/paths';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');

const IMAGES = [
  // iOS rounds the corners itself and rejects transparency.
  { name: 'icon.png', size: 1024, css: 'rect { rx: 0 }' },
  // Android shows the central 72 of an adaptive icon's 108 units.
  { name: 'adaptive-icon.png', size: 1024, css: 'rect { display: none } svg { scale: calc(72 / 108) }' },
  { name: 'notification-icon.png', size: 96, css: 'rect { display: none } circle { fill: white } svg { scale: 1.5 }' },
  { name: 'splash.png', size: 512, css: '' },
];

const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, css } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0; overflow: hidden } ${css}</style>${logo}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, name), omitBackground: true });
}
await browser.close();

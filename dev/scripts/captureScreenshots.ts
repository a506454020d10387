/** `npm run screenshots -- [feature...] [--screen a,b] [--state a,b] [--variant a,b] [--output directory]` */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand, runScript } from './lib/script';

await runScript(async () => {
  const { values, positionals: features } = parseArgs({
    allowPositionals: true,
    options: {
      screen: { type: 'string' },
      state: { type: 'string' },
      variant: { type: 'string' },
      output: { type: 'string', default: '.data/screenshots' },
    },
  });
  const env = {
    SCREENSHOT_FEATURES: features.join(',') || undefined,
    SCREENSHOT_SCREENS: values.screen,
    SCREENSHOT_STATES: values.state,
    SCREENSHOT_VARIANTS: values.variant,
    SCREENSHOT_DIRECTORY: path.resolve(values.output),
  };
  console.log(`Writing screenshots to ${env.SCREENSHOT_DIRECTORY}`);
  await runCommand({ env })`playwright test --config e2e/screenshots/playwright.config.ts`;
});

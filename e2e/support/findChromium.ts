import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell creates no browser window for each context, which halves the CPU time of opening the app.
const COMMAND_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns CHROMIUM_PATH, or else the path of an installed Chromium or Chrome. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH=${configuredPath} does not exist.`);
    return configuredPath;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory: string) => path.join(directory, name)),
  );
  const installedPath = [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!installedPath) throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  return installedPath;
}

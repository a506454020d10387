import { execFileSync } from 'node:child_process';

import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { getWarnings, setupAllComponents } from 'react-native-css-interop/test';

function compileStylesheet(): string {
  return execFileSync('node_modules/.bin/tailwindcss', ['--input', 'src/theme/global.css', '--no-autoprefixer'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
}

/** Makes NativeWind resolve `className` as it does on a phone. Under Jest it otherwise ignores the prop. */
export function enableNativeStyles(): void {
  const styles = cssToReactNativeRuntime(compileStylesheet(), { inlineRem: 16 });
  setupAllComponents();
  beforeEach(() => StyleSheet.registerCompiled(styles));
}

/** Returns the rendered classes that have no equivalent in React Native. */
export function getUnsupportedClassNames(): string[] {
  return [...getWarnings().keys()];
}

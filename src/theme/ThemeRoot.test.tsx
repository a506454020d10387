import { render, screen } from 'nativewind/dist/test';
import { View } from 'react-native';

import tailwindConfig from '../../tailwind.config';
import type { ColorScheme } from './colors';
import { ThemeRoot } from './ThemeRoot';

// This renderer compiles the classes and resolves them with the style runtime that phones use.
async function renderClasses(scheme: ColorScheme, className: string) {
  await render(
    <ThemeRoot scheme={scheme}>
      <View testID="styled" className={className} />
    </ThemeRoot>,
    { config: { theme: tailwindConfig.theme } },
  );
  return screen.getByTestId('styled');
}

test.each([
  ['light', 'rgba(255, 255, 255, 1)'],
  ['dark', 'rgba(32, 35, 45, 1)'],
] as const)('a color class resolves to the %s palette', async (scheme, backgroundColor) => {
  expect(await renderClasses(scheme, 'bg-surface')).toHaveStyle({ backgroundColor });
});

test('a color class accepts an opacity modifier', async () => {
  expect(await renderClasses('light', 'bg-black/50')).toHaveStyle({ backgroundColor: 'rgba(0, 0, 0, 0.5)' });
});

test('start and end classes resolve to direction-aware styles', async () => {
  expect(await renderClasses('light', 'ps-[6px] me-[4px]')).toHaveStyle({ paddingStart: 6, marginEnd: 4 });
});

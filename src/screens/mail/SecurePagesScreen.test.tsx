import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderWithProviders } from '@tests/render';

import type { RootParams } from '@/navigation/types';

import { SecurePagesScreen } from './SecurePagesScreen';

const Stack = createNativeStackNavigator<RootParams>();
const PAGE_SIZE = { width: 210, height: 297 };

async function renderPages() {
  const app = await startSignedInEngine();
  app.server.on('GET /mails/:id/files/:fileId/pages', () => ({ pages: [PAGE_SIZE, PAGE_SIZE] }));
  const params = { mailId: 'mail-1', fileId: 'lease', name: 'Lease.pdf' };
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="SecurePages" component={SecurePagesScreen} initialParams={params} />
    </Stack.Navigator>,
    app,
  );
  await screen.findByText('Page 1 of 2');
  return app;
}

test('stops at the last page', async () => {
  await renderPages();

  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('blocks screenshots', async () => {
  const { platform } = await renderPages();

  expect(platform.screenProtection.acquireProtection).toHaveBeenCalledTimes(1);
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDocumentEntry, buildFolder } from '@tests/documents';
import { startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';

import type { RootParams } from '@/navigation/types';

import { FolderScreen } from './FolderScreen';

// The first render of a test file also loads React Native's lazy modules.
const FIRST_RENDER_TIMEOUT_MS = 30_000;

const Stack = createNativeStackNavigator<RootParams>();

async function renderFolder(rights: { canManage?: boolean; isReadOnly?: boolean } = {}) {
  const app = await startSignedInEngine();
  app.server.on('GET /folders/:id', () => buildFolder(rights));
  app.server.on('GET /folders/:id/entries', () => ({ items: [buildDocumentEntry(rights)], nextCursor: null }));
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Folder" component={FolderScreen} initialParams={{ folderId: 'finance' }} />
    </Stack.Navigator>,
    app,
  );
  await screen.findByText('Rates.pdf', {}, { timeout: FIRST_RENDER_TIMEOUT_MS });
  return app;
}

async function renameDocument(name: string) {
  await pressButton('Options for Rates.pdf');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByDisplayValue('Rates'), name);
  await pressButton('Save');
}

test('a rename keeps the extension', async () => {
  const { server } = await renderFolder();
  server.on('POST /folder-entries/:id/rename', () => ({}));

  await renameDocument('Carrier rates');

  await waitFor(() =>
    expect(server.getRequests('POST /folder-entries/:id/rename')).toMatchObject([
      { body: { name: 'Carrier rates.pdf' } },
    ]),
  );
});

test('a refused name returns to the prompt with the reason', async () => {
  const { server } = await renderFolder();
  server.on('POST /folder-entries/:id/rename', () =>
    refuse(409, 'folder_entry_name_taken', { message: 'Name taken.' }),
  );

  await renameDocument('Budget');

  expect(await screen.findByText('Name taken.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Budget')).toBeOnTheScreen();
});

test('a document of another member can be shared but not deleted', async () => {
  await renderFolder({ canManage: false });

  await pressButton('Options for Rates.pdf');

  expect(await screen.findByRole('button', { name: 'Share to chat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move to trash' })).toBeNull();
});

test('a closed project’s folder explains why it has no upload button', async () => {
  await renderFolder({ canManage: false, isReadOnly: true });

  expect(await screen.findByText(/^Read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

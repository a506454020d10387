import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDirectory } from '@tests/directory';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { installFakeServer } from '@tests/fakeServer';
import { renderWithProviders } from '@tests/render';
import type { ComponentProps } from 'react';

import { Button } from '@/components/Button';

import { MembersField } from './memberFields';
import { pickMembers } from './pickMembers';

function startApp() {
  const server = installFakeServer();
  server.on('GET /directory', buildDirectory);
  return startSignedInEngine({ server });
}

async function openPicker(app: SignedInApp, props: Partial<ComponentProps<typeof MembersField>> = {}) {
  const onChange = jest.fn();
  renderWithProviders(<MembersField label="To" value={[]} onChange={onChange} {...props} />, app);
  fireEvent.press(await screen.findByRole('button', { name: /^To,/ }));
  return onChange;
}

test('a department adds its active members and those of its subdepartments, except excluded ones', async () => {
  const onChange = await openPicker(await startApp(), { excludedIds: ['member-1'] });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Everyone in Operations' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done (2)' }));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['mina', 'omar']));
});

test('a selection past the limit is refused with a message that names the limit', async () => {
  await openPicker(await startApp(), { limit: 2 });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Everyone in Operations' }));

  expect(screen.getByText('You can choose up to 2 people.', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('No one selected yet')).toBeOnTheScreen();
});

test('isOrdered shows the selection in picking order', async () => {
  renderWithProviders(
    <Button
      label="Add"
      onPress={() => pickMembers({ title: 'Approvers', selectedIds: ['mina', 'omar'], isOrdered: true })}
    />,
    await startApp(),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Add' }));
  const [firstChip] = await screen.findAllByRole('button', { name: /^Remove/ });

  expect(firstChip).toHaveAccessibleName(/Mina/);
});

test('allowedIds hides every other member', async () => {
  await openPicker(await startApp(), { allowedIds: ['omar'] });

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('allowed members are listed in the order of the directory', async () => {
  await openPicker(await startApp(), { allowedIds: ['omar', 'mina'] });

  const [firstOption] = await screen.findAllByRole('checkbox');

  expect(firstOption).toHaveTextContent(/Mina/);
});

test('a required selection cannot be confirmed while it is empty', async () => {
  renderWithProviders(<></>, await startApp());

  act(() => void pickMembers({ title: 'Add members', isRequired: true }));

  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
});

test('members are listed after a restart without a connection', async () => {
  const app = await startApp();
  await waitFor(async () => expect(await app.account.directoryFile.readDirectory()).not.toBeNull());
  setOnline(false);

  await openPicker(await restartEngine(app));

  expect(await screen.findByRole('checkbox', { name: /Mina Kim/ })).toBeOnTheScreen();
});

test('erasing the account deletes the stored directory', async () => {
  const { account } = await startApp();
  await waitFor(async () => expect(await account.directoryFile.readDirectory()).not.toBeNull());

  await account.erase();

  expect(await account.directoryFile.readDirectory()).toBeNull();
});

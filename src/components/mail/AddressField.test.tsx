import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { buildDirectory } from '@tests/directory';
import { startSignedInEngine } from '@tests/engine';
import { createFakePermissionsAdapter } from '@tests/fakeCapture';
import { installFakeServer } from '@tests/fakeServer';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';
import { useState } from 'react';

import { buildAddressEntry } from '@/lib/mail/mailContent';

import { AddressField } from './AddressField';

function ToField() {
  const [entry, setEntry] = useState(buildAddressEntry([]));
  return <AddressField label="To" value={entry} onChange={setEntry} isRefused={() => false} />;
}

async function renderField() {
  const server = installFakeServer();
  server.on('GET /directory', buildDirectory);
  const app = await startSignedInEngine({ server });
  renderWithProviders(<ToField />, app);
  return jest.mocked(app.platform);
}

async function openContacts() {
  await pressButton('Add recipients: To');
  fireEvent.press(await screen.findByRole('radio', { name: 'Phone contacts' }));
}

test('adds a suggested member', async () => {
  await renderField();

  fireEvent.changeText(screen.getByLabelText('To'), 'Mina K');
  await pressButton(/^Mina Kim/);

  expect(await screen.findByRole('button', { name: 'Remove Mina Kim' })).toBeVisible();
});

describe('Backspace', () => {
  const pressBackspace = () =>
    fireEvent(screen.getByLabelText('To'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  const queryChip = () => screen.queryByRole('button', { name: 'Remove carrier@example.org' });

  beforeEach(async () => {
    await renderField();
    await fireEventAsync.changeText(screen.getByLabelText('To'), 'carrier@example.org,');
  });

  test('keeps the last address when Android reports the key after the change that it caused', () => {
    fireEvent.changeText(screen.getByLabelText('To'), 'ㄱ');

    fireEvent.changeText(screen.getByLabelText('To'), '');
    pressBackspace();

    expect(queryChip()).toBeVisible();
  });

  test('removes the last address when pressed twice in an empty input', () => {
    pressBackspace();
    pressBackspace();

    expect(queryChip()).toBeNull();
  });
});

test('adds the address of a phone contact', async () => {
  const { contacts } = await renderField();
  contacts.pickContact.mockResolvedValue({ name: 'Northline', emails: ['carrier@example.org'] });

  await openContacts();

  expect(await screen.findByRole('button', { name: 'Remove carrier@example.org' })).toBeVisible();
});

test('says that a contact has no address', async () => {
  const { contacts } = await renderField();
  contacts.pickContact.mockResolvedValue({ name: 'Northline', emails: [] });

  await openContacts();

  expect(await screen.findByText('Northline has no email address in your contacts.')).toBeOnTheScreen();
});

test('links to the settings when contacts access is refused', async () => {
  const { permissions } = await renderField();
  Object.assign(permissions, createFakePermissionsAdapter({ contacts: 'denied' }));

  await openContacts();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

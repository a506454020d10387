import { fireEvent, screen } from '@testing-library/react-native';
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

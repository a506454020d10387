import { waitFor } from '@testing-library/react-native';
import { buildDirectory, buildMember } from '@tests/directory';
import { startSignedInEngine } from '@tests/engine';
import { createFakeAdapters } from '@tests/fakeAdapters';
import { createFakePermissionsAdapter } from '@tests/fakeCapture';
import { installFakeServer } from '@tests/fakeServer';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';
import type { ReactElement } from 'react';

import { MemberActions } from './MemberActions';
import { SaveContactRow } from './SaveContactRow';

const MINA = buildMember('mina', 'Mina Kim', {
  phones: ['+12025550142', '+12025550117'],
  formattedPhones: ['+1 202-555-0142', '+1 202-555-0117'],
});

async function renderSignedIn(element: ReactElement, platform = createFakeAdapters()) {
  const server = installFakeServer();
  server.on('GET /directory', buildDirectory);
  await renderWithProviders(element, await startSignedInEngine({ server, platform }));
  return platform;
}

test('Text opens the SMS app at once for a member with one number', async () => {
  const { links } = await renderSignedIn(<MemberActions member={{ ...MINA, phones: ['+12025550142'] }} />);

  await pressButton('Text');

  expect(links.openUrl).toHaveBeenCalledWith('sms:+12025550142');
});

test('Call dials the chosen one of several numbers', async () => {
  const { links } = await renderSignedIn(<MemberActions member={MINA} />);

  await pressButton('Call');
  await pressButton('+1 202-555-0117');

  await waitFor(() => expect(jest.mocked(links.openUrl).mock.calls).toEqual([['tel:+12025550117']]));
});

test('Save to contacts passes the member and the company to the address book', async () => {
  const { contacts } = await renderSignedIn(<SaveContactRow member={MINA} />);

  await pressButton('Save to contacts');

  expect(contacts.saveContact).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Mina Kim', company: 'Harbor Supply', phones: MINA.phones, email: MINA.email }),
  );
});

test('refused contacts access saves nothing and links to Settings', async () => {
  const platform = createFakeAdapters({ permissions: createFakePermissionsAdapter({ contacts: 'denied' }) });
  await renderSignedIn(<SaveContactRow member={MINA} />, platform);

  await pressButton('Save to contacts');
  await pressButton('Open Settings');

  expect(platform.contacts.saveContact).not.toHaveBeenCalled();
  expect(platform.links.openSettings).toHaveBeenCalled();
});

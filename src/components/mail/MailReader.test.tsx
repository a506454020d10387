import { screen, waitFor } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { buildMail } from '@tests/mail';
import { renderWithProviders } from '@tests/render';
import { Image } from 'expo-image';

import type { MailView } from '@/api/generated/types.gen';
import { describePickedFile } from '@/sync/uploads/upload';

import { MailReader } from './MailReader';

const PHOTO = describePickedFile({ uri: '', name: 'site.jpg', mime: 'image/jpeg' }, 'photo', 1000);

async function renderMail(fields: Partial<MailView>) {
  const app = await startSignedInEngine();
  app.server.on('GET /mails/:id', () => buildMail(fields));
  app.server.on('POST /mails/:id/read', () => null);
  renderWithProviders(<MailReader mailId="mail-1" />, app);
  await screen.findByText('The landlord agreed.');
  return app;
}

test('marks an unread mail read', async () => {
  const { server } = await renderMail({ isUnread: true });

  await waitFor(() => expect(server.getRequests('POST /mails/:id/read')).toMatchObject([{ body: { isRead: true } }]));
});

test('names an address that the mail did not reach', async () => {
  await renderMail({
    deliveries: [{ address: 'carrier@example.org', state: 'refused', attemptCount: 1, serverReply: '' }],
  });

  expect(screen.getByText('Not delivered to carrier@example.org.')).toBeVisible();
});

test('allows screenshots of ordinary mail', async () => {
  const { platform } = await renderMail({});

  expect(platform.screenProtection.acquireProtection).not.toHaveBeenCalled();
});

describe('secure mail', () => {
  test('blocks screenshots until it is closed', async () => {
    const { platform } = await renderMail({ secure: true });
    expect(platform.screenProtection.acquireProtection).toHaveBeenCalledTimes(1);

    screen.unmount();

    expect(platform.screenProtection.releaseProtection).toHaveBeenCalledTimes(1);
  });

  test('has no selectable text', async () => {
    await renderMail({ secure: true });

    expect(screen.UNSAFE_queryAllByProps({ selectable: true })).toHaveLength(0);
  });

  test('loads a photo as an uncached page', async () => {
    await renderMail({ secure: true, attachments: [PHOTO] });

    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      cachePolicy: 'none',
      source: { uri: expect.stringContaining('/mails/mail-1/files/photo/pages/0') },
    });
  });
});

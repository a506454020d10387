import { screen, userEvent } from '@testing-library/react-native';
import { buildPage, buildRoom, ROOM_ID } from '@tests/chat';
import { startSignedInEngine } from '@tests/engine';
import { renderWithProviders } from '@tests/render';

import { Button } from '@/components/Button';
import { Conversation } from '@/components/chat/Conversation';

import { useShareToChat } from './useShareToChat';

const link = { sourceType: 'event', sourceId: 'event-1', title: 'Safety briefing' } as const;

function ShareButton() {
  const shareToChat = useShareToChat();
  return <Button label="Share" onPress={() => shareToChat({ link })} />;
}

test('a shared item is sent to the chosen room, where it appears as a card', async () => {
  const app = await startSignedInEngine();
  app.server.on('GET /rooms', () => ({ items: [buildRoom()], nextCursor: null }));
  app.server.on('GET /rooms/:id', () => ({ ...buildRoom(), members: [] }));
  app.server.on('GET /rooms/:id/messages', () => buildPage(1, 1));
  await renderWithProviders(
    <>
      <ShareButton />
      <Conversation roomId={ROOM_ID} />
    </>,
    app,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Shift leads/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByRole('button', { name: /Safety briefing/ })).toBeOnTheScreen();
  expect(app.server.sockets[0]?.sentEvents.at(-1)).toMatchObject({
    type: 'message.send',
    data: { roomId: ROOM_ID, link },
  });
});

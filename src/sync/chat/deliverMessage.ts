import { type MessageCreate, type MessageView, sendMessage } from '@/api/generated';
import type { OutgoingMessage } from '@/lib/chat/message';

import type { AccountContext } from '../accountModule';
import { toAttachmentFields } from '../drafts/draft';
import type { SocketClient } from '../socket/socketClient';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 4_000;

function toMessageBody({ id, kind, text, link, mentionLabels, replyTo, attachments }: OutgoingMessage): MessageCreate {
  const mentions = mentionLabels.map(({ memberId }) => memberId);
  return { id, kind, text, link, mentions, replyToId: replyTo?.id, ...toAttachmentFields(attachments) };
}

/** Resolves with null when the socket is closed, refuses the frame or does not answer. */
function sendThroughSocket(
  socket: SocketClient,
  roomId: string,
  body: MessageCreate,
  signal: AbortSignal,
): Promise<MessageView | null> {
  return new Promise((resolve) => {
    const stopWaiting = (): void => resolveDelivery(null);
    const timer = setTimeout(stopWaiting, ACKNOWLEDGEMENT_TIMEOUT_MS);
    signal.addEventListener('abort', stopWaiting);
    const unsubscribers = [
      socket.subscribe('message.new', (message) => message.id === body.id && resolveDelivery(message)),
      socket.subscribe('error', (error) => error.id === body.id && resolveDelivery(null)),
    ];
    function resolveDelivery(message: MessageView | null): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopWaiting);
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve(message);
    }
    if (!socket.send('message.send', { ...body, roomId })) resolveDelivery(null);
  });
}

/** Sends through the socket, or else through HTTP, which also reports a refusal in full. The id makes both one message. */
export async function deliverMessage(
  { http }: AccountContext,
  socket: SocketClient,
  outgoingMessage: OutgoingMessage,
  signal: AbortSignal,
): Promise<MessageView> {
  const { roomId } = outgoingMessage;
  const body = toMessageBody(outgoingMessage);
  const message = await sendThroughSocket(socket, roomId, body, signal);
  return message ?? (await sendMessage({ axios: http, path: { id: roomId }, body, signal, throwOnError: true })).data;
}

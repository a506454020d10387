import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRetryableStatus, toApiFailure } from '@/api/errors';
import type { MessageView } from '@/api/generated';
import type { MessageContent, OutgoingMessage } from '@/lib/chat/message';
import { getFileIds } from '@/sync/drafts/draft';

import { type AccountContext, type AccountModule, manageSubscriptions } from '../accountModule';
import type { SocketClient } from '../socket/socketClient';
import type { UploadQueue } from '../uploads/uploadQueue';
import type { ChatCache } from './chatCache';
import { deliverMessage } from './deliverMessage';

const KEY_PREFIX = 'outgoingMessage/';

/** Unlike the write queue, the outbox never retries by itself: a message that arrives hours late can mislead. */
export interface Outbox extends AccountModule {
  /** Holds the messages in the order in which they were written. */
  store: StoreApi<{ messages: OutgoingMessage[] }>;
  /** Shows the message at once. Rejects when the phone cannot store it; it is then still sent from memory. */
  enqueueMessage(roomId: string, content: MessageContent): Promise<void>;
  retryMessage(messageId: string): void;
  /** Removes a message and its files. Does nothing while its request is in flight. */
  discardMessage(messageId: string): void;
  /** Settles the outgoing copy of a message that the server has. */
  acknowledgeMessage(message: MessageView): void;
}

type Dependencies = { socket: SocketClient; uploads: UploadQueue; cache: ChatCache };

export function createOutbox(context: AccountContext, { socket, uploads, cache }: Dependencies): Outbox {
  const { storage, memberId } = context;
  const { recordError } = context.platform.crashReporter;
  const store = createStore<{ messages: OutgoingMessage[] }>(() => ({ messages: [] }));
  // One delivery per room at a time keeps the messages in order.
  const deliveriesByRoomId = new Map<string, { messageId: string; completion: Promise<void> }>();
  const sessionEnd = new AbortController();
  let isRunning = false;

  const listUnsentMessages = (): OutgoingMessage[] =>
    store.getState().messages.filter(({ state }) => state !== 'acknowledged');
  const findUnsentMessage = (messageId: string): OutgoingMessage | undefined =>
    listUnsentMessages().find(({ id }) => id === messageId);
  const isInFlight = ({ id, roomId }: OutgoingMessage): boolean => deliveriesByRoomId.get(roomId)?.messageId === id;

  function replaceMessage(message: OutgoingMessage): void {
    store.setState(({ messages }) => ({
      messages: messages.map((other) => (other.id === message.id ? message : other)),
    }));
  }

  function setMessageState(messageId: string, state: 'sending' | 'failed', refusal?: string): void {
    const message = findUnsentMessage(messageId);
    if (!message) return;
    const updatedMessage = { ...message, state, refusal };
    replaceMessage(updatedMessage);
    storage.write(KEY_PREFIX + messageId, updatedMessage).catch(recordError);
  }

  function deleteStoredMessage(message: OutgoingMessage): void {
    storage
      .remove(KEY_PREFIX + message.id)
      .then(() => uploads.removeUploads(getFileIds(message)))
      .catch(recordError);
  }

  function acknowledgeMessage({ id, sequence }: MessageView): void {
    const message = findUnsentMessage(id);
    if (!message) return;
    // It stays in memory, because a timeline that is catching up does not show it yet.
    replaceMessage({ ...message, state: 'acknowledged', sequence });
    deleteStoredMessage(message);
  }

  async function attemptDelivery(message: OutgoingMessage): Promise<void> {
    try {
      const sentMessage = await deliverMessage(context, socket, message, sessionEnd.signal);
      cache.applyMessage(sentMessage);
      acknowledgeMessage(sentMessage);
    } catch (error) {
      if (!isAxiosError(error)) recordError(error);
      const failure = toApiFailure(error);
      if (failure.code === 'file_missing' && (await uploads.reuploadFiles(failure.details.fileIds as string[]))) return;
      const isRefusal = failure.status !== 401 && !isRetryableStatus(failure.status);
      setMessageState(message.id, 'failed', isRefusal ? failure.message : undefined);
    }
  }

  function sendWaitingMessages(): void {
    if (!isRunning) return;
    for (const message of listUnsentMessages()) {
      if (message.state !== 'sending' || isInFlight(message)) continue;
      const uploadStatus = uploads.getStatus(getFileIds(message));
      if (!onlineManager.isOnline() || uploadStatus === 'failed') {
        setMessageState(message.id, 'failed');
      } else if (uploadStatus === 'ready' && !deliveriesByRoomId.has(message.roomId)) {
        const completion = attemptDelivery(message).then(() => {
          deliveriesByRoomId.delete(message.roomId);
          sendWaitingMessages();
        });
        deliveriesByRoomId.set(message.roomId, { messageId: message.id, completion });
      }
    }
  }

  return {
    store,
    acknowledgeMessage,
    async enqueueMessage(roomId, content) {
      const createdAt = new Date().toISOString();
      const message: OutgoingMessage = {
        ...content,
        id: randomUUID(),
        roomId,
        senderId: memberId,
        createdAt,
        state: 'sending',
      };
      store.setState({ messages: [...listUnsentMessages(), message] });
      const storageWrite = storage.write(KEY_PREFIX + message.id, message);
      sendWaitingMessages();
      await storageWrite;
    },
    retryMessage(messageId) {
      const message = findUnsentMessage(messageId);
      if (!message) return;
      getFileIds(message).forEach(uploads.retryUpload);
      setMessageState(messageId, 'sending');
      sendWaitingMessages();
    },
    discardMessage(messageId) {
      const message = findUnsentMessage(messageId);
      if (!message || isInFlight(message)) return;
      store.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
      deleteStoredMessage(message);
    },
    async load() {
      const messages = await storage.readAll<OutgoingMessage>(KEY_PREFIX);
      store.setState({ messages: messages.sort((first, second) => first.createdAt.localeCompare(second.createdAt)) });
    },
    ...manageSubscriptions(() => {
      isRunning = true;
      sendWaitingMessages();
      return [
        uploads.subscribe(sendWaitingMessages),
        onlineManager.subscribe(sendWaitingMessages),
        socket.subscribe('message.new', acknowledgeMessage),
        () => (isRunning = false),
        () => sessionEnd.abort(),
      ];
    }),
    async flush() {
      if (listUnsentMessages().some(({ state }) => state === 'sending')) await uploads.flush();
      while (deliveriesByRoomId.size > 0)
        await Promise.all([...deliveriesByRoomId.values()].map(({ completion }) => completion));
    },
    countUnsent: () => listUnsentMessages().length,
  };
}

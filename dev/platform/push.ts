import type { PushHandler, PushMessage, PushService } from '@/platform/push';

export type ScriptedPushService = PushService & {
  /** Delivers `messages` in order, and resolves when they have been handled. */
  emitMessages(...messages: PushMessage[]): Promise<void>;
};

/** A `PushService` for tests that needs no server. */
export function createScriptedPushService(): ScriptedPushService {
  const handlers = new Set<PushHandler>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emitMessages(...messages) {
      if (!isRegistered) throw new Error('emitMessages was called before register');
      for (const message of messages) await Promise.all([...handlers].map((handler) => handler(message)));
    },
  };
}

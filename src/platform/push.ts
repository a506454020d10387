/** The item that a tap opens. */
export type PushSource = { sourceType: string; sourceId: string; parentId?: string | null };

export type PushMessage = { id: string; title: string; body: string; source: PushSource };

export type PushHandler = (message: PushMessage) => Promise<void>;

/** Delivers a member's new notifications to this phone. */
export interface PushService {
  /** Subscribes this phone for the session that `token` authenticates. */
  register(token: string): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: PushHandler): () => void;
  /** Fetches what a service that cannot wake the app has missed. The background task calls it. */
  catchUp?(): Promise<void>;
}

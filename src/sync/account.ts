import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildRequestHeaders, createHttpClient } from '@/api/http';
import { buildSocketUrl } from '@/api/serverUrl';
import type { PlatformAdapters } from '@/platform/adapters';
import type { Profile } from '@/stores/session';

import { type AccountContext, type AccountModule, combineModules, manageSubscriptions } from './accountModule';
import { createCallerDirectorySync } from './callerDirectory';
import { type CaptureStore, createCaptureStore } from './captureStore';
import { createDirectoryFile, type DirectoryFile } from './directoryFile';
import { createEventReminders } from './calendar/eventReminders';
import { type ChatModule, createChatModule } from './chat/chatModule';
import { DRAFT_KINDS } from './drafts/draftKinds';
import { createDraftStore, type DraftStore } from './drafts/draftStore';
import { createMemberValues, type MemberValues } from './memberValues';
import { createPushDisplay } from './push/pushDisplay';
import { createServerPushService } from './push/serverPushService';
import { createPersistedQueryCache } from './queryCache';
import { createRefusalNotices } from './refusalNotices';
import { createReportReminders } from './reports/reportReminders';
import { createProfileObserver } from './session/profileObserver';
import type { Session } from './session/sessionStorage';
import { createQueryInvalidation } from './socket/queryInvalidation';
import { createSocketClient, type SocketClient } from './socket/socketClient';
import { createJsonStorage } from './storage';
import { createUploadQueue, type UploadQueue } from './uploads/uploadQueue';
import { createWriteQueue, type WriteQueue } from './writes/writeQueue';

/** Everything that the app holds for one session of one member. No part of it is shared with another session. */
export interface Account extends AccountContext, Required<AccountModule> {
  socket: SocketClient;
  captures: CaptureStore;
  uploads: UploadQueue;
  writeQueue: WriteQueue;
  drafts: DraftStore;
  chat: ChatModule;
  values: MemberValues;
  directoryFile: DirectoryFile;
  clearQueryCache(): Promise<void>;
  /** Sends one request, so that a session that the server has ended is reported. */
  checkSession(): void;
  /** Stops the account permanently and keeps its stored data. */
  close(): void;
}

type AccountListener = { onUnauthorized(code: string): void; onProfile(profile: Profile): void };

export function createAccount(platform: PlatformAdapters, session: Session, listener: AccountListener): Account {
  const { token } = session;
  const { serverUrl } = session.identity;
  const memberId = session.profile.member.id;
  const storage = createJsonStorage(`member/${memberId}`);
  const { queryClient, clearQueryCache } = createPersistedQueryCache(storage, platform.crashReporter);
  const context: AccountContext = {
    memberId,
    platform,
    storage,
    queryClient,
    serverUrl,
    http: createHttpClient(serverUrl, { token, onUnauthorized: listener.onUnauthorized }),
    getRequestHeaders: () => buildRequestHeaders(token),
    reportUnauthorized: listener.onUnauthorized,
  };

  const socket = createSocketClient(context, buildSocketUrl(serverUrl, token));
  const captures = createCaptureStore(context);
  const uploads = createUploadQueue(context);
  const writeQueue = createWriteQueue(context, uploads);
  const drafts = createDraftStore(context, { writeQueue, uploads, socket, kinds: DRAFT_KINDS });
  const chat = createChatModule(context, { socket, uploads, writeQueue });
  const profileObserver = createProfileObserver(context);
  const values = createMemberValues(storage);
  const directoryFile = createDirectoryFile(context);

  const flushModules = (): void => void modules.flush();
  const subscriptions = manageSubscriptions(() => [
    onlineManager.subscribe(flushModules),
    focusManager.subscribe(flushModules),
    socket.subscribe('resync', flushModules),
    profileObserver.subscribe(({ data }) => data && listener.onProfile(data)),
  ]);

  const modules = combineModules(platform.crashReporter, [
    captures,
    uploads,
    writeQueue,
    // Precedes `drafts`, whose handling of a refusal ends the wait that the notice checks for.
    createRefusalNotices(writeQueue, drafts),
    drafts,
    directoryFile,
    createReportReminders(context, { drafts, writeQueue, values }),
    createEventReminders(context, writeQueue),
    chat,
    platform.callerId ? createCallerDirectorySync(context, { callerId: platform.callerId, values }) : {},
    createQueryInvalidation(queryClient, socket),
    createPushDisplay(platform, platform.pushService ?? createServerPushService(context, socket), token),
    subscriptions,
    socket,
  ]);

  function closeAccount(): void {
    modules.stop();
    storage.close();
    queryClient.clear();
  }

  return {
    ...context,
    ...modules,
    socket,
    captures,
    uploads,
    writeQueue,
    drafts,
    chat,
    values,
    directoryFile,
    clearQueryCache,
    checkSession: () => void profileObserver.refetch(),
    close: closeAccount,
    async flush() {
      await modules.flush();
      // The uploads that have just finished release the drafts and writes that waited for them.
      await drafts.flush();
    },
    async erase() {
      closeAccount();
      await Promise.all([storage.erase(), modules.erase()]);
    },
  };
}

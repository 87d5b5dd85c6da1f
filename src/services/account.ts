import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '../../contracts/schemas/common';
import type { Session, User } from '../../contracts/schemas/users';
import type { PlatformAdapters } from '../platform/types';
import type { SessionStore } from '../stores/sessionStore';
import { toClientError } from '../utils/clientError';
import { createHttpClient, type HttpClient } from './api/httpClient';
import { revokeSession } from './api/users';
import { createFileCache, type FileCache } from './fileCache';
import { Outbox } from './outbox/outbox';
import { OutboxStorage } from './outbox/outboxStorage';
import { markOutboxPaused } from './outbox/pausedOutbox';
import { createQueryCache, type QueryCache } from './queryCache';

const REVOCATION_RETRY_MS = 5000;

/** Everything that belongs to one session. Nothing in it is shared with the next account. */
export interface AccountServices {
  http: HttpClient;
  queryCache: QueryCache;
  fileCache: FileCache;
  outbox: Outbox;
  /** Unsubmitted form values by form name. */
  drafts: Map<string, Record<string, string>>;
  saveUser(user: User): Promise<void>;
  /** Ends the session and erases the cache, the outbox and local files. */
  signOut(): Promise<void>;
}

/** Shows a created record at once, also when the list cannot be fetched again. */
function prependRecord(
  queryClient: QueryClient,
  queryKey: unknown[],
  record: { id: string },
): void {
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>({ queryKey }, (data) => {
    if (!data || data.pages.some((page) => page.items.some((item) => item.id === record.id)))
      return data;
    return {
      ...data,
      pages: data.pages.map((page, index) =>
        index === 0 ? { ...page, items: [record, ...page.items] } : page,
      ),
    };
  });
}

/** The token is already erased from storage, so retries last only while the app is open. */
function revokeWithRetry(http: HttpClient): void {
  revokeSession(http).catch((error: unknown) => {
    if (toClientError(error).isTransient)
      setTimeout(() => revokeWithRetry(http), REVOCATION_RETRY_MS);
  });
}

export function createAccountServices(
  { apiUrl, files }: PlatformAdapters,
  sessionStore: SessionStore,
  { token, user: { id: accountId } }: Session,
): AccountServices {
  const queryCache = createQueryCache(accountId);
  const { queryClient } = queryCache;
  const http = createHttpClient({ apiUrl, files, token, onRefusal: handleRefusal });
  const fileCache = createFileCache(accountId, http, files);
  const outbox = new Outbox(
    new OutboxStorage(accountId, AsyncStorage, files),
    http,
    (item, record) => {
      prependRecord(
        queryClient,
        [item.resource, { userId: item.fields.userId ?? accountId }],
        record,
      );
      void queryClient.invalidateQueries();
    },
  );
  const isCurrentSession = (): boolean => sessionStore.getState().session?.token === token;

  /** Keeps the outbox, which resumes when the same user signs in again. */
  async function endSession(): Promise<void> {
    const { session } = sessionStore.getState();
    if (session?.token !== token) return;
    if (outbox.store.getState().items.length > 0) await markOutboxPaused(session.user);
    await Promise.all([queryCache.eraseCache(), fileCache.eraseFiles()]).finally(
      sessionStore.getState().clearSession,
    );
  }

  function handleRefusal(status: number): void {
    if (status === 401) void endSession();
    // The role or the vehicle link may have changed.
    if (status === 403 || status === 404)
      void queryClient.invalidateQueries({ queryKey: ['profile'] }, { cancelRefetch: false });
  }

  return {
    http,
    queryCache,
    fileCache,
    outbox,
    drafts: new Map(),
    async saveUser(user) {
      const { session, saveSession } = sessionStore.getState();
      if (isCurrentSession() && JSON.stringify(user) !== JSON.stringify(session?.user))
        await saveSession({ token, user });
    },
    async signOut() {
      outbox.stopSending();
      await Promise.all([outbox.discardAllItems(), queryCache.eraseCache()])
        .then(() => files.deletePath(accountId))
        .finally(endSession);
      revokeWithRetry(http);
    },
  };
}

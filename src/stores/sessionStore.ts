import { createStore, type StoreApi } from 'zustand';
import type { Session } from '../../contracts/schemas/users';
import type { SecretStorage } from '../platform/types';

interface SessionState {
  session: Session | null;
  restoreSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** When `storage` fails, a restore ends at Sign-in and a new session lasts until the app closes. */
export function createSessionStore(storage: SecretStorage): SessionStore {
  const reportStorageFailure = (error: Error): void =>
    console.warn('Session storage failed:', error.name);
  return createStore<SessionState>((setState) => ({
    session: null,
    restoreSession: () =>
      storage
        .readSecret()
        .then((text) => {
          const session = JSON.parse(text ?? 'null') as Session | null;
          if (session?.token && session.user.id) setState({ session });
        })
        .catch(reportStorageFailure),
    async saveSession(session) {
      setState({ session });
      await storage.writeSecret(JSON.stringify(session)).catch(reportStorageFailure);
    },
    async clearSession() {
      setState({ session: null });
      await storage.deleteSecret().catch(reportStorageFailure);
    },
  }));
}

import { createStore, type StoreApi } from 'zustand';
import type { Session } from '../../contracts/schemas/users';
import type { SecretStorage } from '../platform/types';

interface Credentials {
  session: Session | null;
  /** Tokens of sign-outs that the server has not confirmed yet. */
  unrevokedTokens: string[];
}

type StoredCredentials = Partial<Session & Pick<Credentials, 'unrevokedTokens'>>;

interface SessionState extends Credentials {
  restoreSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  /** `unrevokedToken` is kept until `confirmRevocation`. */
  clearSession(unrevokedToken?: string): Promise<void>;
  confirmRevocation(token: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** When `storage` fails, a restore ends at Sign-in and a new session lasts until the app closes. */
export function createSessionStore(storage: SecretStorage): SessionStore {
  const reportStorageFailure = (error: Error): void =>
    console.warn('Session storage failed:', error.name);

  return createStore<SessionState>((setState, getState) => {
    function saveCredentials(changes: Partial<Credentials>): Promise<void> {
      setState(changes);
      const { session, unrevokedTokens } = getState();
      return session || unrevokedTokens.length > 0
        ? storage.writeSecret(JSON.stringify({ ...session, unrevokedTokens }))
        : storage.deleteSecret();
    }

    return {
      session: null,
      unrevokedTokens: [],
      restoreSession: () =>
        storage
          .readSecret()
          .then((text) => {
            const {
              token,
              user,
              unrevokedTokens = [],
            }: StoredCredentials = JSON.parse(text ?? '{}');
            setState({ session: token && user?.id ? { token, user } : null, unrevokedTokens });
          })
          .catch(reportStorageFailure),
      saveSession: (session) => saveCredentials({ session }).catch(reportStorageFailure),
      clearSession: (unrevokedToken) =>
        saveCredentials({
          session: null,
          unrevokedTokens: getState().unrevokedTokens.concat(unrevokedToken ?? []),
        })
          // A failed write must not leave the session stored.
          .catch(() => storage.deleteSecret())
          .catch(reportStorageFailure),
      confirmRevocation: (token) =>
        saveCredentials({
          unrevokedTokens: getState().unrevokedTokens.filter((other) => other !== token),
        }).catch(reportStorageFailure),
    };
  });
}

import { useQueries, type QueryState } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDevice } from '../contexts/DeviceContext';
import { revokeSession } from '../services/api/auth';
import { createHttpClient } from '../services/api/httpClient';
import { updateProfile } from '../services/api/users';
import { getRetryDelayMs } from '../utils/backoff';
import { toClientError } from '../utils/clientError';

/** Sends each unconfirmed sign-out at start, on reconnection and with backoff, until it arrives. */
export function useSessionRevocation(): void {
  const { apiUrl, files, sessionStore } = useDevice();
  const pendingSignOuts = useStore(sessionStore, (state) => state.pendingSignOuts);
  useQueries({
    queries: pendingSignOuts.map(({ token, unsyncedLanguage }) => ({
      queryKey: ['revocation', token],
      async queryFn() {
        const http = createHttpClient({ apiUrl, files, token });
        if (unsyncedLanguage)
          await updateProfile(http, { language: unsyncedLanguage }).catch((error: unknown) => {
            // A refusal must not keep the token valid.
            if (toClientError(error).isTransient) throw error;
          });
        await revokeSession(http).catch((error: unknown) => {
          if (toClientError(error).code !== 'UNAUTHENTICATED') throw error;
        });
        await sessionStore.getState().confirmRevocation(token);
        return null;
      },
      refetchInterval: ({ state }: { state: QueryState }) =>
        getRetryDelayMs(state.errorUpdateCount),
      gcTime: 0,
    })),
  });
}

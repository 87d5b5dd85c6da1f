import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDevice } from '../contexts/DeviceContext';
import { revokeSession } from '../services/api/auth';
import { createHttpClient } from '../services/api/httpClient';
import { toClientError } from '../utils/clientError';

const RETRY_INTERVAL_MS = 10_000;

/** Sends each unconfirmed sign-out at start, on reconnection and periodically, until it arrives. */
export function useSessionRevocation(): void {
  const { apiUrl, files, sessionStore } = useDevice();
  const tokens = useStore(sessionStore, (state) => state.unrevokedTokens);
  useQueries({
    queries: tokens.map((token) => ({
      queryKey: ['revocation', token],
      async queryFn() {
        await revokeSession(createHttpClient({ apiUrl, files, token })).catch((error: unknown) => {
          if (toClientError(error).code !== 'UNAUTHENTICATED') throw error;
        });
        await sessionStore.getState().confirmRevocation(token);
        return null;
      },
      refetchInterval: RETRY_INTERVAL_MS,
      gcTime: 0,
    })),
  });
}

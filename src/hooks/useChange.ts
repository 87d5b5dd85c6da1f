import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAccount } from '../contexts/AccountContext';
import type { HttpClient } from '../services/api/httpClient';
import { withIdempotencyKeys } from '../services/api/idempotencyKeys';
import { invalidateResources, type Resource } from '../services/queryKeys';
import { useAttempt } from '../stores/attemptStore';

/** The functions `Name` of an API module, as `useChange` returns them. */
export type Changes<Module, Name extends keyof Module> = {
  [Key in Name]: Module[Key] extends (
    http: HttpClient,
    ...parameters: infer Parameters
  ) => infer Result
    ? (...parameters: Parameters) => Result
    : never;
};

/**
 * Binds `sendChange` to the account and gives its requests an idempotency key. Afterwards
 * `resources` are fetched again, also after a failure. A lost reply rejects with an
 * `UnknownOutcomeError`. The returned function keeps working after its component has unmounted.
 */
export function useChange<Parameters extends unknown[], Result>(
  sendChange: (http: HttpClient, ...parameters: Parameters) => Promise<Result>,
  resources: readonly Resource[],
): (...parameters: Parameters) => Promise<Result> {
  const { http } = useAccount();
  const queryClient = useQueryClient();
  // Until the screen shows a change, an identical call is a double tap and shares its result.
  const resultsRef = useRef(new Map<string, Promise<Result>>());

  return (...parameters) => {
    const results = resultsRef.current;
    const callKey = JSON.stringify([useAttempt.getState().attemptId, parameters]);
    const result =
      results.get(callKey) ??
      sendChange(withIdempotencyKeys(http), ...parameters).then(
        (value) => {
          void invalidateResources(queryClient, resources).then(() => results.delete(callKey));
          return value;
        },
        (error: unknown) => {
          results.delete(callKey);
          void invalidateResources(queryClient, resources);
          throw error;
        },
      );
    results.set(callKey, result);
    return result;
  };
}

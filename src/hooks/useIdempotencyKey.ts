import { randomUUID } from 'expo-crypto';
import { useAccount } from '../contexts/AccountContext';
import { toClientError } from '../utils/clientError';

/**
 * Returns a function that runs a request with the key of `formName`. The key is kept while the
 * outcome is unknown, also when the form is closed and opened again.
 */
export function useIdempotencyKey(
  formName: string,
): (sendRequest: (key: string) => Promise<unknown>) => Promise<void> {
  const { drafts } = useAccount();
  return async (sendRequest) => {
    const key = drafts.get(formName)?.key ?? randomUUID();
    drafts.delete(formName);
    await sendRequest(key).catch((error: unknown) => {
      if (toClientError(error).isTransient) drafts.set(formName, { key });
      throw error;
    });
  };
}

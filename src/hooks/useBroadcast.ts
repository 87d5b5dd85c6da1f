import type { BroadcastAudience, BroadcastPreview } from '../../contracts/schemas/broadcasts';
import * as api from '../services/api/notifications';
import { ClientError, toClientError } from '../utils/clientError';
import { useApiQuery } from './useApi';
import { useChange } from './useChange';

interface Broadcast {
  preview: { data: BroadcastPreview | undefined; error: Error | null; refetch(): Promise<unknown> };
  /** Sends to the previewed count. If that has changed, it sends nothing and updates `preview`. */
  sendBroadcast(text?: string): Promise<void>;
}

export function useBroadcast(audience: BroadcastAudience): Broadcast {
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery(
    ['broadcastPreview', audience],
    (http) => api.fetchBroadcastPreview(http, audience),
    { isPolled: false },
  );
  const sendChange = useChange(api.sendBroadcast, []);
  return {
    // A count that an earlier dialog cached may be outdated.
    preview: { data: isFetchedAfterMount ? data : undefined, error, refetch },
    async sendBroadcast(text) {
      try {
        await sendChange({ ...audience, text, expectedCount: data?.recipientCount ?? 0 });
      } catch (failure) {
        if (toClientError(failure).code !== 'STATUS_CONFLICT') throw failure;
        await refetch();
        throw new ClientError('RECIPIENTS_CHANGED');
      }
    },
  };
}

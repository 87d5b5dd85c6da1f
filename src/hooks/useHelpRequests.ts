import { MINUTE_MS } from '../../contracts/calendar';
import type { HelpReason } from '../../contracts/enums';
import { isCurrentHelpRequest, isEmergency } from '../../contracts/helpRules';
import type { HelpRequest } from '../../contracts/schemas/alerts';
import { useAccount } from '../contexts/AccountContext';
import { fetchHelpRequests, requestHelp } from '../services/api/alerts';
import { useApiQuery } from './useApi';
import { useChange } from './useChange';
import { useServerTime } from './useServerTime';

declare module '../services/queryKeys' {
  interface ResourceKeys {
    helpRequests: [];
  }
}

/** Returns the user's newest current request of each reason: emergencies first, then newest first. */
export function useHelpRequests({ isPolled }: { isPolled: boolean }): HelpRequest[] {
  const nowMs = useServerTime(MINUTE_MS);
  const { data } = useApiQuery(['helpRequests'], fetchHelpRequests, {
    isPersisted: true,
    isPolled,
  });
  const requests = data?.items.filter((request) => isCurrentHelpRequest(request, nowMs)) ?? [];
  return requests
    .filter((request) => request === requests.find(({ reason }) => reason === request.reason))
    .sort(
      (first, second) => Number(isEmergency(second.reason)) - Number(isEmergency(first.reason)),
    );
}

/**
 * Sends no `Idempotency-Key`. The server joins repeats by their reason, and after a lost reply a
 * reused key would refuse a request with another reason.
 */
export function useHelpRequestAction(): (reason: HelpReason) => Promise<HelpRequest> {
  const { http } = useAccount();
  return useChange((_keyedHttp, reason: HelpReason) => requestHelp(http, reason), ['helpRequests']);
}

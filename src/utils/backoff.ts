/** The delays of all automatic retries. Jitter keeps a fleet from reconnecting simultaneously. */
import { MINUTE_MS, SECOND_MS } from '../../contracts/calendar';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Between 0.5 and 1, drawn once per app start. React Query evaluates `refetchInterval` on every
 * render and restarts its timer when the value changes, so a draw per call could prevent the retry.
 */
const JITTER_FACTOR = 1 - Math.random() / 2;

/** Returns between half and all of `maxDelayMs`. */
export function applyJitter(maxDelayMs: number): number {
  return Math.round(maxDelayMs * JITTER_FACTOR);
}

/** `retryCount` is 0 before the first retry. */
export function getRetryDelayMs(retryCount: number): number {
  return applyJitter(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
}

import { MINUTE_MS } from '../../../../contracts/calendar';

interface ChargeReading {
  atMs: number;
  socPct: number;
}

/** A change below this many points is flicker of the charge reading. */
export const SIGNIFICANT_CHANGE_PCT = 3;
/** Across a longer silence the vehicle may have been both driven and charged. */
export const MAX_REPORT_GAP_MS = 30 * MINUTE_MS;

const MIN_SWAP_CHANGE_PCT = 10;
const MAX_CHANGE_PCT_PER_MINUTE = 2.5;

/** Detects a change of charge that is too fast for charging or driving. */
export function isBatterySwap(earlier: ChargeReading, later: ChargeReading): boolean {
  const changePct = Math.abs(later.socPct - earlier.socPct);
  return (
    changePct >= MIN_SWAP_CHANGE_PCT &&
    changePct > ((later.atMs - earlier.atMs) / MINUTE_MS) * MAX_CHANGE_PCT_PER_MINUTE
  );
}

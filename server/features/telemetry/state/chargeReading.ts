/** Pairs each charge with the latest odometer total: some trackers send them in separate reports. */
import { MINUTE_MS } from '../../../../contracts/calendar';
import type { Sample } from './sample';

/** Across a longer silence the vehicle may have been both driven and charged. */
export const MAX_REPORT_GAP_MS = 30 * MINUTE_MS;
const MAX_ODOMETER_AGE_MS = 2 * MINUTE_MS;

export interface ChargeReading {
  atMs: number;
  socPct: number;
  odometerKm: number | null;
}

export const INITIAL_CHARGE_READING: ChargeReading = { atMs: 0, socPct: 0, odometerKm: null };

export function createChargeReading(
  { atMs, socPct }: Sample,
  odometer: { closingValue: number | null; closingAtMs: number },
): ChargeReading | undefined {
  if (socPct === undefined) return undefined;
  const isPaired = atMs - odometer.closingAtMs <= MAX_ODOMETER_AGE_MS;
  return { atMs, socPct, odometerKm: isPaired ? odometer.closingValue : null };
}

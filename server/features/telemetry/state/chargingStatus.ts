/** Combines the tracker's charging flag, the inferred charging and the vehicle's motion. */
import { MINUTE_MS } from '../../../../contracts/calendar';
import type { BatteryState } from './battery';
import { isChargeRising, type ChargingState } from './charging';
import type { CounterState } from './counters';
import type { MotionState } from './motion';

const MAX_FLAG_LAG_MS = 2 * MINUTE_MS;

/** A subset of `VehicleState`. */
export interface ChargingInputs {
  tracking: { battery: BatteryState; motion: MotionState; odometer: CounterState };
  analysis: { charging: ChargingState };
}

export function hasCurrentFlag({ socAtMs, chargingAtMs }: BatteryState): boolean {
  return socAtMs - chargingAtMs <= MAX_FLAG_LAG_MS;
}

export function hasMovedSince({ hasMoved, atMs }: MotionState, timeMs: number): boolean {
  return hasMoved && atMs > timeMs;
}

/**
 * The tracker's own flag wins while it is as recent as the charge; otherwise the state is inferred.
 * Driving away ends either.
 */
export function getChargingStatus({
  tracking: { battery, motion },
  analysis,
}: ChargingInputs): boolean | null {
  const readingAtMs = Math.max(battery.socAtMs, battery.chargingAtMs);
  if (readingAtMs > 0 && hasMovedSince(motion, readingAtMs)) return false;
  return hasCurrentFlag(battery)
    ? battery.isCharging
    : isChargeRising(analysis.charging, battery.socAtMs);
}

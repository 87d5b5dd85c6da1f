import { getDayStartMs, HOUR_MS } from '../../contracts/calendar';
import type { Notification } from '../../contracts/schemas/notifications';
import type { Telemetry } from '../../contracts/schemas/telemetry';

/** 06:00 in Asia/Kolkata. */
const NIGHT_END_OFFSET_MS = 6 * HOUR_MS;
/** Smaller changes are sensor noise. */
const MIN_RECHARGE_PCT = 3;
const MIN_TRIP_KM = 0.3;

/** True from a `charging_stopped` notification until charging resumes, the vehicle moves or the night ends. */
export function isChargingInterrupted(
  notifications: Notification[],
  { vehicleId, isCharging, socPct, odometerKm }: Telemetry,
  nowMs: number,
): boolean {
  const stop = notifications.find(
    ({ kind, recordId }) => kind === 'charging_stopped' && recordId === vehicleId,
  );
  if (!stop || isCharging) return false;
  const hasRecharged = (socPct ?? NaN) - (stop.values.socPct ?? NaN) >= MIN_RECHARGE_PCT;
  const hasMoved = (odometerKm ?? NaN) - (stop.values.odometerKm ?? NaN) > MIN_TRIP_KM;
  const isNightOver =
    getDayStartMs(nowMs - NIGHT_END_OFFSET_MS) > Date.parse(stop.createdAt) - NIGHT_END_OFFSET_MS;
  return !hasRecharged && !hasMoved && !isNightOver;
}

import { HOUR_MS, MINUTE_MS } from '../../../../contracts/calendar';
import { selectSamplesWith, type Sample } from '../history/sampleCodec';
import { isBatterySwap, MAX_REPORT_GAP_MS, SIGNIFICANT_CHANGE_PCT } from './batterySwap';

export const CHARGE_WINDOW_MS = HOUR_MS;
const MAX_STATIONARY_DRIFT_KM = 0.3;
/** Without a new high for this long, the charger counts as disconnected. */
const MAX_PLATEAU_MS = 15 * MINUTE_MS;

type Reading = Sample & { socPct: number };

/** Returns the trailing readings during which the vehicle stood still with one battery. */
function selectStationaryTail(readings: Reading[], last: Reading): Reading[] {
  const boundaryIndex = readings.findLastIndex((reading, index) => {
    const next = readings[index + 1];
    if (!next) return false;
    const distanceKm =
      reading.odometerKm && last.odometerKm ? last.odometerKm - reading.odometerKm : 0;
    return (
      last.atMs - reading.atMs > CHARGE_WINDOW_MS ||
      next.atMs - reading.atMs > MAX_REPORT_GAP_MS ||
      distanceKm > MAX_STATIONARY_DRIFT_KM ||
      isBatterySwap(reading, next)
    );
  });
  return readings.slice(boundaryIndex + 1);
}

/** Returns the points of charge gained per minute, or null unless `samples` end in a steady rise. */
export function estimateChargeRate(samples: Sample[]): number | null {
  const readings = selectSamplesWith(samples, 'socPct');
  const last = readings.at(-1);
  if (!last) return null;
  const tail = selectStationaryTail(readings, last);
  const trough = tail.reduce((lowest, reading) =>
    reading.socPct <= lowest.socPct ? reading : lowest,
  );
  const rise = tail.slice(tail.indexOf(trough) + 1);
  const [firstRisen] = rise;
  if (!firstRisen) return null;

  // Measuring between two steps of the reading cancels its rounding, and ignores a single jump.
  const peak = rise.reduce((highest, reading) =>
    reading.socPct > highest.socPct ? reading : highest,
  );
  const gainedPct = peak.socPct - firstRisen.socPct;
  const hasStopped = last.atMs - peak.atMs > MAX_PLATEAU_MS || peak.socPct - last.socPct > 2;
  if (hasStopped || gainedPct < SIGNIFICANT_CHANGE_PCT || peak.atMs === firstRisen.atMs)
    return null;
  return gainedPct / ((peak.atMs - firstRisen.atMs) / MINUTE_MS);
}

import { DAY_MS, MINUTE_MS } from '../../../../contracts/calendar';
import type { DailySummary } from '../history/repository';
import type { Sample } from '../history/sampleCodec';
import { isBatterySwap, MAX_REPORT_GAP_MS, SIGNIFICANT_CHANGE_PCT } from './batterySwap';
import { isPlausibleStep } from './counters';

export const ESTIMATE_WINDOW_MS = 14 * DAY_MS;
const HALF_LIFE_MS = 5 * DAY_MS;
const MIN_OBSERVED_PCT = 40;
const MAX_ODOMETER_AGE_MS = 2 * MINUTE_MS;
const MAX_PARKED_DISTANCE_KM = 1;

type Reading = Sample & { socPct: number; odometerKm: number };
type Discharge = Pick<DailySummary, 'dischargeKm' | 'dischargePct'>;

/** Gives each charge value the latest odometer value: some trackers send them in separate reports. */
function pairReadings(samples: Sample[]): Reading[] {
  const readings: Reading[] = [];
  let [odometerKm, odometerAtMs] = [0, -Infinity];
  for (const { atMs, socPct, odometerKm: reportedKm } of samples) {
    if (reportedKm !== undefined && (reportedKm > 0 || odometerKm === 0)) {
      odometerKm = reportedKm;
      odometerAtMs = atMs;
    }
    if (socPct !== undefined && atMs - odometerAtMs <= MAX_ODOMETER_AGE_MS)
      readings.push({ atMs, socPct, odometerKm });
  }
  return readings;
}

function isContinuous(previous: Reading, next: Reading): boolean {
  const elapsedMs = next.atMs - previous.atMs;
  const distanceKm = next.odometerKm - previous.odometerKm;
  if (isBatterySwap(previous, next) || !isPlausibleStep('odometerKm', distanceKm, elapsedMs))
    return false;
  const wasParked =
    distanceKm <= MAX_PARKED_DISTANCE_KM &&
    Math.abs(next.socPct - previous.socPct) < SIGNIFICANT_CHANGE_PCT;
  return elapsedMs <= MAX_REPORT_GAP_MS || wasParked;
}

/**
 * Sums distance and net charge used over the discharge runs in `samples`. A run goes from a peak
 * of the charge to its lowest value, so flicker inside it cancels out.
 */
export function measureDischarge(samples: Sample[]): Discharge {
  const total: Discharge = { dischargeKm: 0, dischargePct: 0 };
  const [first, ...rest] = pairReadings(samples);
  if (!first) return total;
  let [peak, trough, previous] = [first, first, first];

  function closeRun(): void {
    const usedPct = peak.socPct - trough.socPct;
    const distanceKm = trough.odometerKm - peak.odometerKm;
    if (usedPct < SIGNIFICANT_CHANGE_PCT || distanceKm <= 0) return;
    total.dischargePct += usedPct;
    total.dischargeKm += distanceKm;
  }

  for (const reading of rest) {
    const hasRisen =
      reading.socPct > peak.socPct || reading.socPct - trough.socPct >= SIGNIFICANT_CHANGE_PCT;
    if (hasRisen || !isContinuous(previous, reading)) {
      closeRun();
      peak = trough = reading;
    } else if (reading.socPct <= trough.socPct) {
      trough = reading;
    }
    previous = reading;
  }
  closeRun();
  return total;
}

/** Returns kilometres per point of charge, weighted to recent days, or null with too little history. */
export function estimateKmPerPct(summaries: DailySummary[]): number | null {
  const drivingDays = summaries.filter((day) => day.dischargePct > 0);
  const newestDayMs = Math.max(...drivingDays.map((day) => day.dayStartMs));
  let [observedPct, weightedPct, weightedKm] = [0, 0, 0];
  for (const day of drivingDays) {
    const ageMs = newestDayMs - day.dayStartMs;
    if (ageMs >= ESTIMATE_WINDOW_MS) continue;
    const weight = 0.5 ** (ageMs / HALF_LIFE_MS);
    observedPct += day.dischargePct;
    weightedPct += day.dischargePct * weight;
    weightedKm += day.dischargeKm * weight;
  }
  return observedPct >= MIN_OBSERVED_PCT ? weightedKm / weightedPct : null;
}

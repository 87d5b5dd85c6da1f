import type { Metric } from '../../../../contracts/telemetryRules';

/** The corrected values of one report, as history keeps them. Counters are the vehicle's totals. */
export interface Sample extends Partial<Record<Metric, number>> {
  atMs: number;
  isCharging?: boolean;
}

export const SAMPLE_TIME_UNIT_MS = 10;

/** Rounds down, so that a stored temperature never reaches a threshold that the report did not. */
function floorToHundredths(value: number | undefined): number | undefined {
  return value && Math.floor(value * 100 + 1e-6) / 100;
}

/**
 * Reduces `values` to the precision of history, so that a replay computes exactly what the live
 * pass did. Returns undefined when there is no value to keep.
 */
export function createSample(values: Sample): Sample | undefined {
  const { atMs, socPct, sohPct, tempC, runHours, odometerKm, isCharging } = values;
  if ((socPct ?? sohPct ?? tempC ?? runHours ?? odometerKm ?? isCharging) === undefined)
    return undefined;
  return {
    atMs: atMs - (atMs % SAMPLE_TIME_UNIT_MS),
    socPct: floorToHundredths(socPct),
    sohPct: floorToHundredths(sohPct),
    tempC: floorToHundredths(tempC),
    runHours: runHours && Math.fround(runHours),
    odometerKm: odometerKm && Math.fround(odometerKm),
    isCharging,
  };
}

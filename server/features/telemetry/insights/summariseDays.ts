import { DAY_MS, getDayStartMs } from '../../../../contracts/calendar';
import { groupBy } from '../../../utils/groupBy';
import type { DailySummary } from '../history/repository';
import { selectSamplesWith, type Sample } from '../history/sampleCodec';
import { measureCounterIncrease } from './counters';
import { measureDischarge } from './rangeEstimator';

function summariseDay(
  dayStartMs: number,
  samples: Sample[],
  previousDay: DailySummary | undefined,
): DailySummary {
  // The previous day's closing values open the day; after a day without reports nothing does.
  const opening: Sample = {
    atMs: dayStartMs,
    odometerKm: previousDay?.closingOdometerKm ?? undefined,
    runHours: previousDay?.closingRunHours ?? undefined,
  };
  const [odometer, runHours] = (['odometerKm', 'runHours'] as const).map((counter) =>
    samples.some((sample) => sample[counter] !== undefined)
      ? measureCounterIncrease([opening, ...samples], counter)
      : undefined,
  );
  const healthValues = Float64Array.from(
    selectSamplesWith(samples, 'sohPct'),
    (sample) => sample.sohPct,
  ).sort();
  return {
    dayStartMs,
    sampleCount: samples.length,
    distanceKm: odometer?.increase ?? null,
    runHours: runHours?.increase ?? null,
    sohPct: healthValues[Math.floor(healthValues.length / 2)] ?? null,
    closingOdometerKm: odometer?.closingValue ?? null,
    closingRunHours: runHours?.closingValue ?? null,
    ...measureDischarge(samples),
  };
}

/**
 * Recomputes each day that `samples` cover. A stored summary of more samples is kept, since the
 * buckets that it was computed from have expired.
 */
export function summariseDays(
  samples: Sample[],
  storedDays: DailySummary[],
): { allDays: DailySummary[]; changedDays: DailySummary[] } {
  const days = new Map(storedDays.map((day) => [day.dayStartMs, day]));
  const changedDays: DailySummary[] = [];
  for (const [dayStartMs, daySamples] of groupBy(samples, (sample) => getDayStartMs(sample.atMs))) {
    if (daySamples.length < (days.get(dayStartMs)?.sampleCount ?? 0)) continue;
    const summary = summariseDay(dayStartMs, daySamples, days.get(dayStartMs - DAY_MS));
    days.set(dayStartMs, summary);
    changedDays.push(summary);
  }
  return { allDays: [...days.values()], changedDays };
}

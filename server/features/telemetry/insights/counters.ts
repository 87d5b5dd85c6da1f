import { HOUR_MS } from '../../../../contracts/calendar';
import { selectSamplesWith, type Sample } from '../history/sampleCodec';

type Counter = 'odometerKm' | 'runHours';

const MAX_INCREASE_PER_HOUR: Record<Counter, number> = { odometerKm: 200, runHours: 1.1 };
/** Allows for counters that report whole units, or catch up after a short stall. */
const STEP_TOLERANCE: Record<Counter, number> = { odometerKm: 5, runHours: 1 };

/** Tells a real change of `counter` from a reset, a replaced tracker or a corrupt value. */
export function isPlausibleStep(counter: Counter, step: number, elapsedMs: number): boolean {
  const tolerance = STEP_TOLERANCE[counter];
  return (
    step >= -tolerance && step <= tolerance + (elapsedMs / HOUR_MS) * MAX_INCREASE_PER_HOUR[counter]
  );
}

/** Sums the increases of `counter` above its high-water mark, which an implausible step resets. */
export function measureCounterIncrease(
  samples: Sample[],
  counter: Counter,
): { increase: number; closingValue: number } | undefined {
  const [first, ...rest] = selectSamplesWith(samples, counter);
  if (!first) return undefined;
  let closingValue: number = first[counter];
  let closingAtMs = first.atMs;
  let increase = 0;
  for (const { [counter]: value, atMs } of rest) {
    if (value === 0 && closingValue > 0) continue;
    const step = value - closingValue;
    const isPlausible = isPlausibleStep(counter, step, atMs - closingAtMs);
    if (isPlausible && step > 0) increase += step;
    if (!isPlausible || step > 0) closingValue = value;
    closingAtMs = atMs;
  }
  return { increase, closingValue };
}

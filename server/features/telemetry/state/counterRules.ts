import { HOUR_MS } from '../../../../contracts/calendar';
import { MAX_SPEED_KPH } from './position';

export interface CounterRules {
  metric: 'odometerKm' | 'runHours';
  maxIncreasePerHour: number;
  /** How much GPS must measure before the counter is judged against it. */
  comparisonWindow: number;
  /** Allows for whole units, a short stall and the catch-up of one `comparisonWindow`. */
  stepTolerance: number;
}

export const ODOMETER_RULES: CounterRules = {
  metric: 'odometerKm',
  maxIncreasePerHour: MAX_SPEED_KPH,
  comparisonWindow: 5,
  stepTolerance: 6,
};

export const RUN_HOURS_RULES: CounterRules = {
  metric: 'runHours',
  maxIncreasePerHour: 1.1,
  comparisonWindow: 1.25,
  stepTolerance: 1.5,
};

/** Tells a real change of a counter from a reset, another counter or a corrupt value. */
export function isPlausibleStep(
  { maxIncreasePerHour, stepTolerance }: CounterRules,
  step: number,
  elapsedMs: number,
): boolean {
  return (
    step >= -stepTolerance && step <= stepTolerance + (elapsedMs / HOUR_MS) * maxIncreasePerHour
  );
}

/** Sums a counter's increase within a day. What it made during a silence counts where that ends. */
import { isPlausibleStep, type CounterRules } from './counterRules';

export interface DailyCounterState {
  /** Null until the day has a value. */
  increase: number | null;
  /** The high-water mark, which an implausible step resets. It carries over into the next day. */
  closingValue: number | null;
  closingAtMs: number;
  /** The last large step that was counted, which a fall of the same size takes back. */
  lastLargeStep: number;
}

export const INITIAL_DAILY_COUNTER: DailyCounterState = {
  increase: null,
  closingValue: null,
  closingAtMs: 0,
  lastLargeStep: 0,
};

export function startCounterDay(state: DailyCounterState): DailyCounterState {
  return { ...state, increase: null, lastLargeStep: 0 };
}

export function reduceDailyCounter(
  rules: CounterRules,
  state: DailyCounterState,
  value: number | undefined,
  atMs: number,
): DailyCounterState {
  if (value === undefined || (value === 0 && state.closingValue)) return state;
  const highWaterMark = state.closingValue ?? value;
  const step = value - highWaterMark;
  const increase = state.increase ?? 0;
  if (!isPlausibleStep(rules, step, atMs - state.closingAtMs)) {
    const isReverted = step < 0 && -step <= state.lastLargeStep + rules.stepTolerance;
    return {
      increase: isReverted ? Math.max(0, increase + step) : increase,
      closingValue: value,
      closingAtMs: atMs,
      lastLargeStep: 0,
    };
  }
  return {
    increase: increase + Math.max(0, step),
    closingValue: Math.max(value, highWaterMark),
    closingAtMs: atMs,
    lastLargeStep: step > rules.stepTolerance ? step : state.lastLargeStep,
  };
}

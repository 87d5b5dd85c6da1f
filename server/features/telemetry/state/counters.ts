/**
 * Keeps a vehicle's total kilometres or hours continuous over sources that disagree, reset or
 * stick, and over a change of tracker. GPS stands in while no source is usable.
 */
import { isInRange } from '../../../../contracts/telemetryRules';
import { isPlausibleStep, type CounterRules } from './counterRules';
import type { SourceValues } from './report';

/** A counter that makes less than this share of what GPS measures is unusable. */
const MIN_GPS_SHARE = 0.1;

export interface CounterState {
  total: number | null;
  /** When `total` was last confirmed. */
  atMs: number;
  /** Time of the newest reading if that was out of range, else 0. */
  invalidAtMs: number;
  /** Index of the best source seen. */
  bestRank: number | null;
  /** `total` less the reading of the best source. */
  offset: number;
  /** Whether the lesser sources are known to count from another origin. */
  isLesserSourceDetached: boolean;
  /** Whether the newest reading contributed only its increment. */
  isIncremental: boolean;
  lastReadings: (number | null)[];
  lastReadingsAtMs: number;
  /** The total before a large rise, which may be taken back until the total changes again. */
  totalBeforeJump: number | null;
  /** Added to `total` for display. Once it is set, no reading makes the total jump. */
  adjustment: number | null;
  isFromGps: boolean;
  /** What GPS and the counter measured in the current comparison window. */
  gpsIncrease: number;
  counterIncrease: number;
}

export const INITIAL_COUNTER: CounterState = {
  total: null,
  atMs: 0,
  invalidAtMs: 0,
  bestRank: null,
  offset: 0,
  isLesserSourceDetached: false,
  isIncremental: false,
  lastReadings: [],
  lastReadingsAtMs: 0,
  totalBeforeJump: null,
  adjustment: null,
  isFromGps: false,
  gpsIncrease: 0,
  counterIncrease: 0,
};

interface Reading {
  value: number;
  rank: number;
  atMs: number;
  /** The plausible change since the same source's value in the previous report. */
  increment: number | undefined;
}

/** Returns the total that `reading` implies when that is a plausible step from `total`. */
function findDirectTotal(
  rules: CounterRules,
  state: CounterState,
  total: number,
  { value, rank, atMs }: Reading,
): number | undefined {
  if (state.isLesserSourceDetached && rank > (state.bestRank ?? rank)) return undefined;
  const shiftedValue = rank === state.bestRank ? value + state.offset : value;
  const nearest = Math.abs(shiftedValue - total) <= Math.abs(value - total) ? shiftedValue : value;
  const isReset = nearest < total / 2;
  return !isReset && isPlausibleStep(rules, nearest - total, atMs - state.atMs)
    ? nearest
    : undefined;
}

/** Whether `reading` sets the total although it is no plausible step from it. */
function isAuthoritative(
  rules: CounterRules,
  state: CounterState,
  total: number,
  { value, rank }: Reading,
): boolean {
  const { adjustment, bestRank, totalBeforeJump } = state;
  if (adjustment !== null || value === 0 || rank > (bestRank ?? rank)) return false;
  const isJumpUndone = totalBeforeJump !== null && value >= totalBeforeJump - rules.stepTolerance;
  return value > total || rank < (bestRank ?? rank) || isJumpUndone;
}

function applyReading(rules: CounterRules, state: CounterState, reading: Reading): CounterState {
  const { value, rank, atMs, increment } = reading;
  const previousTotal = state.total ?? value;
  let total = findDirectTotal(rules, state, previousTotal, reading);
  if (total === undefined && isAuthoritative(rules, state, previousTotal, reading)) total = value;
  if (total === undefined && increment === undefined && state.bestRank !== null) return state;
  total ??= previousTotal + (increment ?? 0);

  let totalBeforeJump = total === previousTotal ? state.totalBeforeJump : null;
  if (total - previousTotal > rules.stepTolerance) totalBeforeJump = previousTotal;
  const isBest = rank <= (state.bestRank ?? rank);
  const isIncremental = total !== value;
  return {
    ...state,
    total,
    atMs,
    totalBeforeJump,
    isIncremental,
    bestRank: isBest ? rank : state.bestRank,
    offset: isBest ? total - value : state.offset,
    isLesserSourceDetached: isBest ? state.isLesserSourceDetached : isIncremental,
    isFromGps: false,
  };
}

function applyReadings(
  rules: CounterRules,
  state: CounterState,
  values: SourceValues,
  atMs: number,
): CounterState {
  const readings = values.map((value) =>
    value !== undefined && isInRange(rules.metric, value) ? value : null,
  );
  // A unit that is booting, or whose controller is asleep, reports 0.
  const rank = readings.some(Boolean) ? readings.findIndex(Boolean) : readings.indexOf(0);
  const value = readings[rank];
  if (typeof value !== 'number') return state.isFromGps ? state : { ...state, invalidAtMs: atMs };

  const change = value - (state.lastReadings[rank] ?? NaN);
  const isIncrement =
    change >= -value && isPlausibleStep(rules, change, atMs - state.lastReadingsAtMs);
  const counterIncrease = state.counterIncrease + (isIncrement ? change : 0);
  const isAdvancing = counterIncrease >= rules.comparisonWindow * MIN_GPS_SHARE;
  const isUsable = isAdvancing || !state.isFromGps || (state.bestRank === null && value > 0);
  const next = isUsable
    ? applyReading(rules, state, { value, rank, atMs, increment: isIncrement ? change : undefined })
    : state;
  const hasAdvanced = isAdvancing || (!isIncrement && next.total !== state.total);
  const lesserValue = readings.findLast(Boolean) ?? value;
  return {
    ...next,
    invalidAtMs: 0,
    lastReadings: readings,
    lastReadingsAtMs: atMs,
    isLesserSourceDetached:
      lesserValue === value
        ? next.isLesserSourceDetached
        : Math.abs(lesserValue - value) > rules.stepTolerance,
    gpsIncrease: hasAdvanced ? 0 : state.gpsIncrease,
    counterIncrease: hasAdvanced ? 0 : counterIncrease,
  };
}

/** Adds what GPS has measured to the total when there is no usable counter. */
function applyGpsIncrease(
  rules: CounterRules,
  state: CounterState,
  gpsStep: number,
  atMs: number,
): CounterState {
  const isWindowFull = state.gpsIncrease >= rules.comparisonWindow;
  const hasNoCounter = state.lastReadingsAtMs === 0 && state.gpsIncrease > 0;
  if (!state.isFromGps && !isWindowFull && !hasNoCounter) return state;
  const increase = state.isFromGps ? gpsStep : state.gpsIncrease - state.counterIncrease;
  return {
    ...state,
    total: (state.total ?? 0) + increase,
    atMs,
    invalidAtMs: 0,
    isFromGps: true,
    gpsIncrease: isWindowFull ? 0 : state.gpsIncrease,
    counterIncrease: isWindowFull ? 0 : state.counterIncrease,
  };
}

export function reduceCounter(
  rules: CounterRules,
  state: CounterState,
  values: SourceValues | undefined,
  gpsStep: number | undefined,
  atMs: number,
): CounterState {
  const isLate = atMs < (state.isFromGps ? state.lastReadingsAtMs : getCounterTime(state));
  let next = gpsStep ? { ...state, gpsIncrease: state.gpsIncrease + gpsStep } : state;
  if (values && !isLate) next = applyReadings(rules, next, values, atMs);
  return gpsStep === undefined
    ? next
    : applyGpsIncrease(rules, next, gpsStep, Math.max(atMs, next.atMs));
}

/** Returns the total at `atMs`, the time of the report that carried `values` and led to `state`. */
export function getTotalAt(
  rules: CounterRules,
  state: CounterState,
  values: SourceValues | undefined,
  atMs: number,
  hasFix: boolean,
): number | undefined {
  // Without a counter, GPS counts from 0 at the first fix.
  if (state.total === null) return hasFix ? 0 : undefined;
  if (atMs > state.atMs) return undefined;
  if (atMs === state.atMs) return state.total;
  const value = state.isFromGps ? undefined : values?.[state.bestRank ?? 0];
  if (value === undefined || !isInRange(rules.metric, value)) return undefined;
  const total = value + state.offset;
  return isPlausibleStep(rules, state.total - total, state.atMs - atMs) ? total : undefined;
}

export function getCounterTime(state: CounterState): number {
  return state.invalidAtMs || state.atMs;
}

export function getDisplayedTotal({ total, adjustment, invalidAtMs }: CounterState): number | null {
  return total === null || invalidAtMs ? null : Math.round((total + (adjustment ?? 0)) * 1e6) / 1e6;
}

/** Forgets the old tracker's sources. The total continues from where it stands. */
export function carryOverCounter({ total, atMs, adjustment }: CounterState): CounterState {
  return total
    ? { ...INITIAL_COUNTER, total, atMs, adjustment: adjustment ?? 0 }
    : { ...INITIAL_COUNTER, total, atMs, adjustment };
}

/** Makes the counter show `displayedTotal`, without a step in history or in the day's total. */
export function calibrateCounter(
  state: CounterState,
  displayedTotal: number,
  nowMs: number,
): CounterState {
  const total = state.total ?? displayedTotal;
  return {
    ...state,
    total,
    atMs: state.atMs || nowMs,
    invalidAtMs: 0,
    adjustment: displayedTotal - total,
  };
}

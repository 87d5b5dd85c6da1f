/** Infers charging, and its rate, from the steps of a charge that rises while the vehicle stands. */
import { MINUTE_MS } from '../../../../contracts/calendar';
import {
  MAX_STATIONARY_DRIFT_KM,
  SIGNIFICANT_CHANGE_PCT,
} from '../../../../contracts/telemetryRules';
import { isBatterySwap } from './batterySwap';
import { MAX_REPORT_GAP_MS, type ChargeReading } from './chargeReading';

/** A slower rise is a resting pack's recovery. */
export const MAX_MS_PER_PCT = 15 * MINUTE_MS;
const RATE_WINDOW_MS = 40 * MINUTE_MS;
/** A step is missing once it has taken this many times its usual duration, plus the margin. */
const STEP_TIMEOUT_FACTOR = 2;
const STEP_TIMEOUT_MARGIN_MS = MINUTE_MS;
export const MIN_STEP_PCT = 0.5;

export interface ChargingState {
  /** The highest charge since the vehicle stopped. */
  peakPct: number;
  /** When the charge stepped up to `peakPct`; 0 before the first step. */
  stepAtMs: number;
  stepPct: number;
  /** Whether the last step came after a pause. */
  wasPaused: boolean;
  /** The rise since the first step, pauses left out. */
  gainedPct: number;
  /** Measured between steps, which cancels the rounding of the charge. */
  msPerPct: number;
  startOdometerKm: number | null;
}

export const INITIAL_CHARGING: ChargingState = {
  peakPct: 0,
  stepAtMs: 0,
  stepPct: 0,
  wasPaused: false,
  gainedPct: 0,
  msPerPct: 0,
  startOdometerKm: null,
};

function isOverdue(elapsedMs: number, stepPct: number, msPerPct: number): boolean {
  return elapsedMs > STEP_TIMEOUT_FACTOR * stepPct * msPerPct + STEP_TIMEOUT_MARGIN_MS;
}

function applyStep(state: ChargingState, { atMs, socPct }: ChargeReading): ChargingState {
  const stepPct = socPct - state.peakPct;
  const next = { ...state, peakPct: socPct, stepAtMs: atMs, stepPct, wasPaused: false };
  if (state.stepAtMs === 0) return next;

  const elapsedMs = atMs - state.stepAtMs;
  const msPerPct = elapsedMs / stepPct;
  const isEstablished = state.gainedPct >= SIGNIFICANT_CHANGE_PCT;
  const isSlow = state.gainedPct > 0 && isOverdue(elapsedMs, stepPct, state.msPerPct);
  if (isSlow && !state.wasPaused) return { ...next, wasPaused: true };

  // Two slow steps in a row are a tapering charger. An early fast step exposes an earlier pause.
  const hasRateChanged = isSlow || (!isEstablished && isOverdue(state.msPerPct, 1, msPerPct));
  const weightPct = hasRateChanged ? 0 : Math.min(state.gainedPct, RATE_WINDOW_MS / state.msPerPct);
  return {
    ...next,
    gainedPct: state.gainedPct + stepPct,
    msPerPct: (weightPct * state.msPerPct + elapsedMs) / (weightPct + stepPct),
  };
}

export function reduceCharging(
  state: ChargingState,
  previous: ChargeReading,
  reading: ChargeReading,
): ChargingState {
  const { atMs, socPct, odometerKm } = reading;
  const fallPct = state.peakPct - socPct;
  const isInterrupted =
    atMs - previous.atMs > MAX_REPORT_GAP_MS ||
    Math.abs((odometerKm ?? NaN) - (state.startOdometerKm ?? NaN)) > MAX_STATIONARY_DRIFT_KM ||
    isBatterySwap(socPct - previous.socPct, atMs - previous.atMs) ||
    (state.stepAtMs === 0 ? fallPct > 0 : fallPct >= SIGNIFICANT_CHANGE_PCT);
  if (isInterrupted) return { ...INITIAL_CHARGING, peakPct: socPct, startOdometerKm: odometerKm };
  return -fallPct >= MIN_STEP_PCT ? applyStep(state, reading) : state;
}

/** Returns the points gained per minute while charging, or null until a steady rise has been seen. */
export function getChargeRate({ gainedPct, msPerPct }: ChargingState): number | null {
  const isSteady =
    gainedPct >= SIGNIFICANT_CHANGE_PCT && msPerPct > 0 && msPerPct <= MAX_MS_PER_PCT;
  return isSteady ? MINUTE_MS / msPerPct : null;
}

/** Whether the charge was still rising at `atMs`, the time of its newest reading. */
export function isChargeRising(state: ChargingState, atMs: number): boolean {
  return (
    getChargeRate(state) !== null &&
    !isOverdue(atMs - state.stepAtMs, state.stepPct, state.msPerPct)
  );
}

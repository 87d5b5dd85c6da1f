/** Raises one alert per level in each episode of heat. */
import { HOUR_MS, MINUTE_MS } from '../../../../contracts/calendar';
import type { AlertKind } from '../../../../contracts/enums';
import { CRITICAL_TEMP_C, isStale, WARNING_TEMP_C } from '../../../../contracts/telemetryRules';
import type { BatteryState } from './battery';
import { isBatterySwap } from './batterySwap';
import type { Sample } from './sample';
import { appendValue, type MinimumQueue } from './slidingMinimum';

const SPIKE_RISE_C = 8;
const SPIKE_WINDOW_MS = 10 * MINUTE_MS;
/** A rise from here or lower to the warning level is a spike, so lower readings need no entries. */
const SPIKE_FLOOR_C = WARNING_TEMP_C - SPIKE_RISE_C;
const MAX_SWAPPED_OUT_PCT = 40;
const SWAP_CONFIRMATION_MS = 2 * MINUTE_MS;
const COOLDOWN_MS = 10 * MINUTE_MS;
/** A tracker that went silent while hot never reports the cooldown, so silence ends an episode too. */
const MAX_EPISODE_SILENCE_MS = HOUR_MS;

const LEVELS = { heat_spike: 1, heat_critical: 2 } satisfies Partial<Record<AlertKind, number>>;

export interface HeatState {
  recentTemps: MinimumQueue;
  /** The level of the open episode's highest alert, else 0. */
  level: number;
  lastHotAtMs: number;
  /** Start of the episode's current run of cool readings, else 0. */
  coolSinceMs: number;
  /** Time of a spike that may yet turn out to be a swap, else 0. */
  pendingSpikeAtMs: number;
}

export const INITIAL_HEAT: HeatState = {
  recentTemps: [],
  level: 0,
  lastHotAtMs: 0,
  coolSinceMs: 0,
  pendingSpikeAtMs: 0,
};

export interface HeatEvent {
  kind: keyof typeof LEVELS;
  atMs: number;
  tempC: number;
}

export function recordAlert(state: HeatState, { kind, atMs }: Omit<HeatEvent, 'tempC'>): HeatState {
  return { ...state, level: LEVELS[kind], lastHotAtMs: Math.max(atMs, state.lastHotAtMs) };
}

export function endEpisode(state: HeatState): HeatState {
  return { ...state, level: 0, lastHotAtMs: 0, coolSinceMs: 0 };
}

/** Only a rise of the charge is a swap: a fast fall with heat is a failing pack. */
function applyCharge(
  state: HeatState,
  { atMs, socPct }: Sample,
  previous: BatteryState,
): HeatState {
  if (socPct === undefined || previous.socPct === null || atMs < previous.socAtMs) return state;
  return isBatterySwap(socPct - previous.socPct, atMs - previous.socAtMs)
    ? { ...state, recentTemps: [], pendingSpikeAtMs: 0 }
    : state;
}

function applyTemperature(state: HeatState, { atMs, tempC }: Sample): HeatState {
  // Exactly 0 between other readings is a sensor dropout, not a cold battery.
  if (!tempC || atMs < (state.recentTemps.at(-1)?.[0] ?? 0)) return state;
  const recentTemps = appendValue(
    state.recentTemps,
    atMs,
    Math.max(tempC, SPIKE_FLOOR_C),
    atMs - SPIKE_WINDOW_MS,
  );
  const isHot = tempC >= WARNING_TEMP_C;
  const isSpike = tempC - (recentTemps[0]?.[1] ?? tempC) > SPIKE_RISE_C - 1e-6;
  const pendingSpikeAtMs = isHot ? state.pendingSpikeAtMs || (isSpike ? atMs : 0) : 0;
  const isOpen =
    atMs - state.lastHotAtMs <= MAX_EPISODE_SILENCE_MS &&
    atMs - (state.coolSinceMs || atMs) < COOLDOWN_MS;
  if (!isOpen) return { ...INITIAL_HEAT, recentTemps, pendingSpikeAtMs };
  return {
    recentTemps,
    level: state.level,
    lastHotAtMs: isHot ? atMs : state.lastHotAtMs,
    coolSinceMs: isHot ? 0 : state.coolSinceMs || atMs,
    pendingSpikeAtMs,
  };
}

/** A new pack may report its temperature before its charge, so after a low charge a spike waits. */
function isAwaitingCharge(
  { pendingSpikeAtMs }: HeatState,
  { atMs, socPct }: Sample,
  previous: BatteryState,
): boolean {
  const mayBeSwap = socPct === undefined && (previous.socPct ?? Infinity) <= MAX_SWAPPED_OUT_PCT;
  return mayBeSwap && atMs - pendingSpikeAtMs < SWAP_CONFIRMATION_MS;
}

export function reduceHeat(
  previousState: HeatState,
  reading: Sample,
  previousBattery: BatteryState,
  receivedAtMs: number,
): { state: HeatState; event?: HeatEvent } {
  let state = applyTemperature(applyCharge(previousState, reading, previousBattery), reading);
  const { atMs, tempC } = reading;
  let event: HeatEvent | undefined;
  if (state.pendingSpikeAtMs && !isAwaitingCharge(state, reading, previousBattery)) {
    const [newestAtMs = 0, newestTempC = 0] = state.recentTemps.at(-1) ?? [];
    if (!state.level) event = { kind: 'heat_spike', atMs: newestAtMs, tempC: newestTempC };
    state = { ...state, pendingSpikeAtMs: 0 };
  }
  if (tempC && tempC >= CRITICAL_TEMP_C && state.level < LEVELS.heat_critical)
    event = { kind: 'heat_critical', atMs, tempC };
  if (!event || isStale(event.atMs, receivedAtMs)) return { state };
  return { state: recordAlert(state, event), event };
}

import { HOUR_MS, MINUTE_MS } from '../../../../contracts/calendar';
import type { HeatAlertLevel } from '../../../../contracts/enums';
import { CRITICAL_TEMP_C, isStale, WARNING_TEMP_C } from '../../../../contracts/telemetryRules';
import { selectSamplesWith, type Sample } from '../history/sampleCodec';
import { isBatterySwap } from '../insights/batterySwap';

const SPIKE_RISE_C = 8;
export const SPIKE_WINDOW_MS = 10 * MINUTE_MS;
const MAX_SWAPPED_OUT_PCT = 40;
const SWAP_CONFIRMATION_MS = 2 * MINUTE_MS;
const COOLDOWN_MS = 10 * MINUTE_MS;
/** A tracker that went silent while hot never reports the cooldown, so silence ends an episode too. */
export const MAX_EPISODE_SILENCE_MS = HOUR_MS;

/** A period of heat for which an alert of `level` was raised. */
export interface Episode {
  level: HeatAlertLevel;
  lastHotAtMs: number;
}

export interface HeatEvaluation {
  /** The episode that is open after the last sample. */
  episode?: Episode;
  /** The reading that opened or escalated it. */
  trigger?: Reading;
}

type Reading = Sample & { tempC: number };

function isSpike(samples: Sample[], reading: Reading, nowMs: number): boolean {
  const charges = selectSamplesWith(samples, 'socPct');
  // A new pack may report its temperature before its charge, so after a low charge the decision waits.
  const lastCharge = charges.at(-1);
  const mayBeSwap =
    lastCharge && lastCharge.atMs < reading.atMs && lastCharge.socPct <= MAX_SWAPPED_OUT_PCT;
  if (mayBeSwap && nowMs - reading.atMs < SWAP_CONFIRMATION_MS) return false;

  const firstOfNewBattery = charges.findLast((sample, index) => {
    const previous = charges[index - 1];
    return previous && previous.atMs < reading.atMs && isBatterySwap(previous, sample);
  });
  const fromMs = Math.max(reading.atMs - SPIKE_WINDOW_MS, firstOfNewBattery?.atMs ?? 0);
  // A temperature of exactly 0 just before a hot one is a sensor dropout, not a cold battery.
  return samples.some(
    ({ atMs, tempC }) =>
      tempC &&
      atMs >= fromMs &&
      atMs <= reading.atMs &&
      reading.tempC - tempC > SPIKE_RISE_C - 1e-6,
  );
}

function hasEnded({ lastHotAtMs }: Episode, readings: Reading[], atMs: number): boolean {
  const lastHotIndex = readings.findLastIndex(
    (reading) => reading.atMs < atMs && reading.tempC >= WARNING_TEMP_C,
  );
  const firstCool = readings.find(
    (reading, index) => index > lastHotIndex && reading.atMs >= lastHotAtMs,
  );
  return (
    atMs - lastHotAtMs > MAX_EPISODE_SILENCE_MS || atMs - (firstCool?.atMs ?? atMs) >= COOLDOWN_MS
  );
}

/** Advances `openEpisode` over the fresh, hot readings in `samples`, which are sorted oldest first. */
export function evaluateHeat(
  samples: Sample[],
  openEpisode: Episode | undefined,
  nowMs: number,
): HeatEvaluation {
  const readings = selectSamplesWith(samples, 'tempC');
  let episode = openEpisode;
  let trigger: Reading | undefined;
  for (const reading of readings) {
    if (reading.tempC < WARNING_TEMP_C || isStale(reading.atMs, nowMs)) continue;
    if (
      episode &&
      !trigger &&
      reading.atMs > episode.lastHotAtMs &&
      hasEnded(episode, readings, reading.atMs)
    )
      episode = undefined;
    const lastHotAtMs = Math.max(reading.atMs, episode?.lastHotAtMs ?? 0);
    let level = episode?.level;
    if (reading.tempC >= CRITICAL_TEMP_C) level = 'critical';
    else if (!level && isSpike(samples, reading, nowMs)) level = 'spike';
    if (level !== episode?.level) trigger = reading;
    episode = level && { level, lastHotAtMs };
  }
  return { episode, trigger };
}

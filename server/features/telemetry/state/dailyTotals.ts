/** The totals of the open day other than its counters. */
import type { Discharge } from './range';
import type { Sample } from './sample';

export interface DayState {
  /** 0 before the first sample. */
  startMs: number;
  lastSampleAtMs: number;
  sampleCount: number;
  sohSum: number;
  sohCount: number;
  dischargeKm: number;
  dischargePct: number;
  /** The day's distance from before the current driver's link. */
  distanceBeforeLinkKm: number;
}

export const INITIAL_DAY: DayState = {
  startMs: 0,
  lastSampleAtMs: 0,
  sampleCount: 0,
  sohSum: 0,
  sohCount: 0,
  dischargeKm: 0,
  dischargePct: 0,
  distanceBeforeLinkKm: 0,
};

export function reduceDay(
  state: DayState,
  { atMs, sohPct }: Sample,
  discharge: Discharge | undefined,
  distanceBeforeLinkKm: number,
): DayState {
  // A repeated report has the time of its first copy, and must not weigh twice.
  const isRepeat = atMs === state.lastSampleAtMs;
  const hasHealth = sohPct !== undefined && (!isRepeat || state.sohCount === 0);
  return {
    startMs: state.startMs,
    lastSampleAtMs: atMs,
    sampleCount: state.sampleCount + Number(!isRepeat),
    sohSum: state.sohSum + (hasHealth ? sohPct : 0),
    sohCount: state.sohCount + Number(hasHealth),
    dischargeKm: state.dischargeKm + (discharge?.distanceKm ?? 0),
    dischargePct: state.dischargePct + (discharge?.usedPct ?? 0),
    distanceBeforeLinkKm,
  };
}

export function getMeanHealth({ sohSum, sohCount }: DayState): number | null {
  return sohCount > 0 ? sohSum / sohCount : null;
}

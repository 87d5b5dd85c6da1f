import { DAY_MS, getDayStartMs, toTimestamp } from '../../../../contracts/calendar';
import type { HistoryPeriod } from '../../../../contracts/enums';
import { HISTORY_BUCKET_MS } from '../../../../contracts/limits';
import type { History, HistoryPoint } from '../../../../contracts/schemas/telemetry';
import type { Executor } from '../../../database/database';
import { groupBy } from '../../../utils/groupBy';
import { loadDailySummaries, loadSamples, type DailySummary } from './repository';
import { getBucketStartMs, selectSamplesWith, type Sample } from './sampleCodec';

const PERIOD_DAYS = { month: 30, year: 365 };

function buildBucketSeries(
  samples: Sample[],
  metric: 'socPct' | 'tempC',
  reduceValues: (previous: number, next: number) => number,
): HistoryPoint[] {
  const buckets = groupBy(selectSamplesWith(samples, metric), (sample) =>
    getBucketStartMs(sample.atMs),
  );
  return Array.from(buckets, ([startMs, bucketSamples]) => ({
    at: toTimestamp(startMs),
    value: bucketSamples
      .map((sample) => sample[metric])
      .reduce((previous, next) => reduceValues(previous, next)),
  }));
}

function buildDailySeries(
  summaries: DailySummary[],
  field: 'distanceKm' | 'runHours' | 'sohPct',
): HistoryPoint[] {
  return summaries.flatMap(({ dayStartMs, [field]: value }) =>
    value === null ? [] : { at: toTimestamp(dayStartMs), value: Math.round(value * 10) / 10 },
  );
}

export async function getHistory(
  executor: Executor,
  vehicleId: string,
  period: HistoryPeriod,
  nowMs: number,
): Promise<History> {
  const to = toTimestamp(nowMs);
  if (period === 'day') {
    const fromMs = getBucketStartMs(nowMs - DAY_MS);
    const samples =
      (await loadSamples(executor, [{ vehicleId, fromMs }], nowMs)).get(vehicleId) ?? [];
    const series = {
      socPct: buildBucketSeries(samples, 'socPct', (_previous, next) => next),
      tempC: buildBucketSeries(samples, 'tempC', Math.max),
    };
    return { period, from: toTimestamp(fromMs), to, stepSeconds: HISTORY_BUCKET_MS / 1000, series };
  }
  const fromMs = getDayStartMs(nowMs) - (PERIOD_DAYS[period] - 1) * DAY_MS;
  const summaries =
    (await loadDailySummaries(executor, [{ vehicleId, fromMs }])).get(vehicleId) ?? [];
  const series =
    period === 'month'
      ? {
          distanceKm: buildDailySeries(summaries, 'distanceKm'),
          runHours: buildDailySeries(summaries, 'runHours'),
        }
      : { sohPct: buildDailySeries(summaries, 'sohPct') };
  return { period, from: toTimestamp(fromMs), to, stepSeconds: DAY_MS / 1000, series };
}

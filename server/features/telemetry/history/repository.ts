import { sql } from 'kysely';
import { MAX_REPORT_AGE_MS } from '../../../../contracts/limits';
import type { Executor } from '../../../database/database';
import type { Tables } from '../../../database/tables';
import { groupBy } from '../../../utils/groupBy';
import { decodeBuckets, getBucketStartMs, type Bucket, type Sample } from './sampleCodec';

export type DailySummary = Omit<Tables['dailySummaries'], 'vehicleId'>;

export interface HistoryRange {
  vehicleId: string;
  fromMs: number;
}

/** Returns each vehicle's samples from the bucket that holds its `fromMs` up to `toMs`. */
export async function loadSamples(
  executor: Executor,
  ranges: HistoryRange[],
  toMs: number,
): Promise<Map<string, Sample[]>> {
  const startTimes = ranges.map((range) => getBucketStartMs(range.fromMs));
  // The constant bounds prune partitions at plan time; `offset 0` keeps one index scan per vehicle.
  const { rows } = await sql<Bucket & { vehicleId: string }>`
    select bucket.*
    from unnest(${ranges.map((range) => range.vehicleId)}::uuid[], ${startTimes}::bigint[]) as input(id, from_ms),
    lateral (
      select * from history_buckets
      where vehicle_id = input.id and start_ms >= input.from_ms and start_ms between ${Math.min(toMs, ...startTimes)} and ${toMs}
      offset 0
    ) as bucket`.execute(executor);
  const bucketsByVehicle = groupBy(rows, (row) => row.vehicleId);
  return new Map(
    Array.from(bucketsByVehicle, ([vehicleId, buckets]) => [vehicleId, decodeBuckets(buckets)]),
  );
}

/** Returns each vehicle's daily summaries from its `fromMs` on, oldest first. */
export async function loadDailySummaries(
  executor: Executor,
  ranges: HistoryRange[],
): Promise<Map<string, DailySummary[]>> {
  const { rows } = await sql<Tables['dailySummaries']>`
    select summary.*
    from unnest(${ranges.map((range) => range.vehicleId)}::uuid[], ${ranges.map((range) => range.fromMs)}::bigint[]) as input(id, from_ms),
    lateral (
      select * from daily_summaries where vehicle_id = input.id and day_start_ms >= input.from_ms order by day_start_ms
    ) as summary`.execute(executor);
  return groupBy(rows, (row) => row.vehicleId);
}

export async function deleteExpiredSummaries(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('dailySummaries')
    .where('dayStartMs', '<', nowMs - MAX_REPORT_AGE_MS)
    .execute();
}

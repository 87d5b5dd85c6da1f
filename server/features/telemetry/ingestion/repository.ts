/** The single statement that stores a batch of reports in the snapshots and in history. */
import { CompiledQuery } from 'kysely';
import { STALE_AFTER_MS } from '../../../../contracts/telemetryRules';
import { encodeByteaArray, encodeFloat8Array } from '../../../database/binaryArrays';
import type { Database, Executor } from '../../../database/database';
import { encodeBuckets } from '../history/sampleCodec';
import type { DeviceUpdate } from './mergeReports';

const INPUT_COLUMNS: Record<string, (update: DeviceUpdate) => number | null | undefined> = {
  soc_pct: (update) => update.socPct?.socPct,
  soc_at_ms: (update) => update.socPct?.atMs,
  soh_pct: (update) => update.sohPct?.sohPct,
  soh_at_ms: (update) => update.sohPct?.atMs,
  temp_c: (update) => update.tempC?.tempC,
  temp_at_ms: (update) => update.tempC?.atMs,
  run_hours: (update) => update.runHours?.runHours,
  run_hours_at_ms: (update) => update.runHours?.atMs,
  odometer_km: (update) => update.odometerKm?.odometerKm,
  odometer_at_ms: (update) => update.odometerKm?.atMs,
  lat: (update) => update.fix?.lat,
  lng: (update) => update.fix?.lng,
  fix_at_ms: (update) => update.fix?.atMs,
  is_charging: (update) => update.isCharging && Number(update.isCharging.isCharging),
  charging_at_ms: (update) => update.isCharging?.atMs,
  reported_at_ms: (update) => update.reports.at(-1)?.atMs,
  dirty_from_ms: (update) => update.reports[0]?.atMs,
};
const COLUMN_NAMES = Object.keys(INPUT_COLUMNS);
const FIRST_COLUMN_PARAMETER = 6;

function buildAssignments(condition: string, columns: string[]): string {
  return columns
    .map(
      (column) =>
        `${column} = case when ${condition} then excluded.${column} else stored.${column} end`,
    )
    .join(',');
}

function keepNewest(timeColumn: string, ...valueColumns: string[]): string {
  return buildAssignments(`excluded.${timeColumn} >= coalesce(stored.${timeColumn}, 0)`, [
    timeColumn,
    ...valueColumns,
  ]);
}

/** Any other reading outranks 0, whatever their times, so the arrival order does not matter. */
function keepNewestCounter(timeColumn: string, valueColumn: string): string {
  const condition = `excluded.${timeColumn} is not null and (stored.${timeColumn} is null
    or (excluded.${valueColumn} is distinct from 0, excluded.${timeColumn})
    >= (stored.${valueColumn} is distinct from 0, stored.${timeColumn}))`;
  return buildAssignments(condition, [timeColumn, valueColumn]);
}

// Both inserts run in vehicle order, so concurrent batches cannot deadlock.
// analysis_priority is 2 after a backlog and 1 when the charging state may have changed.
const STORE_REPORTS_SQL = `
  with input as materialized (
    select (select id from vehicles where tracker_device_id = device_id) as vehicle_id, report.*
    from unnest(
      (select $2::text[]),
      ${COLUMN_NAMES.map((_name, index) => `(select $${FIRST_COLUMN_PARAMETER + index}::float8[])`).join(',')}
    ) with ordinality as report(device_id, ${COLUMN_NAMES.join(',')}, device_index)
  ), snapshots as (
    insert into telemetry_snapshots as stored (vehicle_id, received_at_ms, ${COLUMN_NAMES.join(',')})
    select vehicle_id, $1, ${COLUMN_NAMES.map((name) => (name === 'is_charging' ? 'is_charging = 1' : name)).join(',')}
    from input where vehicle_id is not null order by vehicle_id
    on conflict (vehicle_id) do update set
      ${keepNewest('soc_at_ms', 'soc_pct')},
      ${keepNewest('soh_at_ms', 'soh_pct')},
      ${keepNewest('temp_at_ms', 'temp_c')},
      ${keepNewest('fix_at_ms', 'lat', 'lng')},
      ${keepNewest('charging_at_ms', 'is_charging')},
      ${keepNewest('reported_at_ms')},
      ${keepNewestCounter('run_hours_at_ms', 'run_hours')},
      ${keepNewestCounter('odometer_at_ms', 'odometer_km')},
      received_at_ms = excluded.received_at_ms,
      revision = stored.revision + 1,
      dirty_from_ms = least(stored.dirty_from_ms, excluded.dirty_from_ms),
      analysis_priority = greatest(stored.analysis_priority, case
        when excluded.received_at_ms - excluded.dirty_from_ms > ${STALE_AFTER_MS} then 2
        when excluded.soc_pct > stored.soc_pct or stored.charge_pct_per_minute is not null then 1
        else 0 end)
  ), history as (
    insert into history_buckets as stored (vehicle_id, start_ms, samples)
    select vehicle_id, start_ms, samples
    from unnest((select $3::float8[]), (select $4::float8[]), (select $5::bytea[])) as bucket(device_index, start_ms, samples)
    join input on input.device_index = bucket.device_index::bigint
    where vehicle_id is not null order by vehicle_id, start_ms
    on conflict (vehicle_id, start_ms) do update set samples = stored.samples || excluded.samples
    where position(excluded.samples in stored.samples) = 0 and length(stored.samples) < 16384
  )
  select device_id as "deviceId" from input where vehicle_id is null`;

function buildParameters(updates: DeviceUpdate[], receivedAtMs: number): unknown[] {
  const buckets: { deviceIndex: number; startMs: number; samples: Buffer }[] = [];
  updates.forEach((update, index) => {
    for (const { startMs, samples } of encodeBuckets(update.reports))
      buckets.push({ deviceIndex: index + 1, startMs, samples });
  });
  return [
    receivedAtMs,
    updates.map((update) => update.deviceId),
    encodeFloat8Array(buckets, (bucket) => bucket.deviceIndex),
    encodeFloat8Array(buckets, (bucket) => bucket.startMs),
    encodeByteaArray(buckets.map((bucket) => bucket.samples)),
    ...Object.values(INPUT_COLUMNS).map((getValue) => encodeFloat8Array(updates, getValue)),
  ];
}

/** Stores `updates` with one prepared statement and returns the ids of unknown devices. */
export async function storeUpdates(
  { pool }: Database,
  updates: DeviceUpdate[],
  receivedAtMs: number,
): Promise<string[]> {
  const { rows } = await pool.query<{ deviceId: string }>({
    name: 'store_reports',
    text: STORE_REPORTS_SQL,
    values: buildParameters(updates, receivedAtMs),
  });
  return rows.map((row) => row.deviceId);
}

/** Like `storeUpdates`, inside `transaction`, which then holds the lock of each snapshot. */
export async function storeUpdatesInTransaction(
  transaction: Executor,
  updates: DeviceUpdate[],
  receivedAtMs: number,
): Promise<string[]> {
  const { rows } = await transaction.executeQuery<{ deviceId: string }>(
    CompiledQuery.raw(STORE_REPORTS_SQL, buildParameters(updates, receivedAtMs)),
  );
  return rows.map((row) => row.deviceId);
}

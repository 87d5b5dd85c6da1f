import { sql, type NotNull } from 'kysely';
import type { Executor } from '../../../database/database';
import { matchAnyId } from '../../../database/queryHelpers';
import type { DailySummary } from '../history/repository';

export interface DirtyVehicle {
  vehicleId: string;
  dirtyFromMs: number;
  revision: number;
}

export interface VehicleInsight {
  vehicleId: string;
  revision: number;
  kmPerPct: number | null;
  chargePctPerMinute: number | null;
  changedDays: DailySummary[];
}

/** Returns false while another process holds the analysis lock. */
export async function tryLockAnalysis(transaction: Executor): Promise<boolean> {
  const { rows } =
    await sql`select 1 where pg_try_advisory_xact_lock(hashtextextended('analysis', 0))`.execute(
      transaction,
    );
  return rows.length > 0;
}

/** Lists the vehicles with unanalysed reports, most urgent first. */
export function listDirtyVehicles(executor: Executor, limit: number): Promise<DirtyVehicle[]> {
  return executor
    .selectFrom('telemetrySnapshots')
    .select(['vehicleId', 'dirtyFromMs', 'revision'])
    .where('dirtyFromMs', 'is not', null)
    .orderBy('analysisPriority', 'desc')
    .orderBy('dirtyFromMs')
    .limit(limit)
    .$narrowType<{ dirtyFromMs: NotNull }>()
    .execute();
}

/** A vehicle stays dirty when a report has changed its `revision` since it was listed. */
export async function saveInsights(
  transaction: Executor,
  insights: VehicleInsight[],
): Promise<void> {
  const days = insights.flatMap(({ vehicleId, changedDays }) =>
    changedDays.map((day) => ({ ...day, vehicleId })),
  );
  await sql`
    insert into daily_summaries
    select input.* from json_to_recordset(${JSON.stringify(days)}) as input(
      "vehicleId" uuid, "dayStartMs" bigint, "sampleCount" integer, "distanceKm" float8, "runHours" float8, "sohPct" float8,
      "closingOdometerKm" float8, "closingRunHours" float8, "dischargeKm" float8, "dischargePct" float8
    ) where exists (select from vehicles where id = "vehicleId")
    on conflict (vehicle_id, day_start_ms) do update set
      sample_count = excluded.sample_count, distance_km = excluded.distance_km,
      run_hours = excluded.run_hours, soh_pct = excluded.soh_pct,
      closing_odometer_km = excluded.closing_odometer_km, closing_run_hours = excluded.closing_run_hours,
      discharge_km = excluded.discharge_km, discharge_pct = excluded.discharge_pct`.execute(
    transaction,
  );

  // Ingestion locks snapshots in vehicle order too.
  const vehicleIds = insights.map((insight) => insight.vehicleId);
  await transaction
    .selectFrom('telemetrySnapshots')
    .select('revision')
    .where(matchAnyId('vehicleId', vehicleIds))
    .orderBy('vehicleId')
    .forNoKeyUpdate()
    .execute();
  await sql`
    update telemetry_snapshots as stored set
      km_per_pct = coalesce("kmPerPct", km_per_pct),
      charge_pct_per_minute = "chargePctPerMinute",
      dirty_from_ms = case when stored.revision <> input.revision then dirty_from_ms end,
      analysis_priority = case when stored.revision <> input.revision then analysis_priority else 0 end
    from json_to_recordset(${JSON.stringify(insights, ['vehicleId', 'revision', 'kmPerPct', 'chargePctPerMinute'])})
      as input("vehicleId" uuid, revision bigint, "kmPerPct" float8, "chargePctPerMinute" float8)
    where vehicle_id = "vehicleId"`.execute(transaction);
}

import { sql, type Selectable } from 'kysely';
import { createBatchLoader } from '../../database/batchLoader';
import type { Database } from '../../database/database';
import type { Tables } from '../../database/tables';

const SNAPSHOT_COLUMNS = [
  'socPct',
  'socAtMs',
  'sohPct',
  'sohAtMs',
  'tempC',
  'tempAtMs',
  'runHours',
  'runHoursAtMs',
  'odometerKm',
  'odometerAtMs',
  'lat',
  'lng',
  'fixAtMs',
  'isCharging',
  'chargingAtMs',
  'receivedAtMs',
  'kmPerPct',
  'chargePctPerMinute',
] as const;

export interface Snapshot extends Pick<
  Selectable<Tables['telemetrySnapshots']>,
  (typeof SNAPSHOT_COLUMNS)[number]
> {
  registrationNo: string;
  assignedUserId: string | null;
}

export function createSnapshotLoader(
  database: Database,
): (vehicleId: string) => Promise<Snapshot | undefined> {
  // Compiled once and run as a prepared statement.
  const { sql: text } = sql`
    select input.ordinality, registration_no as "registrationNo", assigned_user_id as "assignedUserId",
      ${sql.join(SNAPSHOT_COLUMNS.map((column) => sql`${sql.ref(column)} as ${sql.raw(`"${column}"`)}`))}
    from unnest((select $1::uuid[])) with ordinality as input(id)
    join vehicles using (id)
    join telemetry_snapshots on vehicle_id = input.id`.compile(database);
  return createBatchLoader<Snapshot>(
    async (vehicleIds) =>
      (await database.pool.query({ name: 'load_snapshots', text, values: [vehicleIds] })).rows,
  );
}

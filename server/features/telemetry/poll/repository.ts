import { sql, type Selectable } from 'kysely';
import { createBatchLoader } from '../../../database/batchLoader';
import type { Database } from '../../../database/database';
import { prepareStatement } from '../../../database/preparedStatements';
import type { Tables } from '../../../database/tables';

const SNAPSHOT_COLUMNS = [
  'registrationNo',
  'assignedUserId',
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
  'receivedAtMs',
  'kmPerPct',
  'chargePctPerMinute',
  'isTempOverRange',
  'packVoltage',
  'packVoltageAtMs',
  'dayStartMs',
  'dayDistanceKm',
  'dayDistanceBeforeLinkKm',
  'linkedAtMs',
] as const;

const EMPTY_SNAPSHOT = Object.fromEntries(SNAPSHOT_COLUMNS.map((column) => [column, null]));

export type Snapshot = Pick<
  Selectable<Tables['telemetrySnapshots'] & Tables['vehicles']>,
  (typeof SNAPSHOT_COLUMNS)[number]
>;

function unpackSnapshot(values: unknown[]): Snapshot {
  const snapshot: Record<string, unknown> = { ...EMPTY_SNAPSHOT };
  SNAPSHOT_COLUMNS.forEach((column, index) => (snapshot[column] = values[index]));
  return snapshot as Snapshot;
}

export function createSnapshotLoader(
  database: Database,
): (vehicleId: string) => Promise<Snapshot | undefined> {
  // One JSON array per row is parsed faster than a text column per value.
  const text = sql`
    select input.ordinality, json_build_array(${sql.join(SNAPSHOT_COLUMNS.map((column) => sql.ref(column)))}) as "values"
    from unnest((select $1::uuid[])) with ordinality as input(id)
    join vehicles using (id)
    join telemetry_snapshots on vehicle_id = input.id`.compile(database).sql;
  const selectSnapshots = prepareStatement<{ ordinality: number; values: unknown[] }>(
    'load_snapshots',
    text,
  );
  const loadRow = createBatchLoader((vehicleIds) => selectSnapshots(database, [vehicleIds]));
  return async (vehicleId) => {
    const row = await loadRow(vehicleId);
    return row && unpackSnapshot(row.values);
  };
}

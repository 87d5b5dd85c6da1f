import { sql, type Selectable } from 'kysely';
import type { Actor } from '../../../utils/authorization';
import { createBatchLoader } from '../../../database/batchLoader';
import type { Database } from '../../../database/database';
import type { Tables } from '../../../database/tables';
import type { Clock } from '../../../config/dependencies';
import { createSessionLoader } from '../../registry/sessions/repository';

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
  'chargingAtMs',
  'receivedAtMs',
  'kmPerPct',
  'chargePctPerMinute',
] as const;

const EMPTY_SNAPSHOT = Object.fromEntries(SNAPSHOT_COLUMNS.map((column) => [column, null]));

export type Snapshot = Pick<
  Selectable<Tables['telemetrySnapshots'] & Tables['vehicles']>,
  (typeof SNAPSHOT_COLUMNS)[number]
>;

/** A session's user, with the snapshot of their own vehicle when `ownVehicleId` is set. */
export type PollingActor = Actor & {
  ownVehicleId: string | null;
  packedSnapshot: unknown[] | null;
};

/** One JSON array per row is parsed faster than twenty text columns. */
function buildSnapshotSubquery(database: Database, vehicleIdColumn: string): string {
  return sql`(
    select json_build_array(${sql.join(SNAPSHOT_COLUMNS.map((column) => sql.ref(column)))})
    from vehicles join telemetry_snapshots on telemetry_snapshots.vehicle_id = vehicles.id
    where vehicles.id = ${sql.ref(vehicleIdColumn)}
  ) as "packedSnapshot"`.compile(database).sql;
}

export function unpackSnapshot(values: unknown[] | null | undefined): Snapshot | undefined {
  if (!values) return undefined;
  const snapshot: Record<string, unknown> = { ...EMPTY_SNAPSHOT };
  SNAPSHOT_COLUMNS.forEach((column, index) => (snapshot[column] = values[index]));
  return snapshot as Snapshot;
}

export function createPollingActorLoader(
  database: Database,
  clock: Clock,
): (tokenHash: string) => Promise<PollingActor | undefined> {
  const columns = [
    'users.vehicle_id as "ownVehicleId"',
    buildSnapshotSubquery(database, 'users.vehicleId'),
  ];
  return createSessionLoader(database, clock, 'load_polling_actors', columns);
}

export function createSnapshotLoader(
  database: Database,
): (vehicleId: string) => Promise<Snapshot | undefined> {
  const text = `
    select input.ordinality, ${buildSnapshotSubquery(database, 'input.id')}
    from unnest((select $1::uuid[])) with ordinality as input(id)`;
  const loadRow = createBatchLoader<{ packedSnapshot: unknown[] | null }>(
    async (vehicleIds) =>
      (await database.pool.query({ name: 'load_snapshots', text, values: [vehicleIds] })).rows,
  );
  return async (vehicleId) => unpackSnapshot((await loadRow(vehicleId))?.packedSnapshot);
}

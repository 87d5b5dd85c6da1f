/** Reads vehicles' states, and holds their row locks until the transaction ends. */
import { CompiledQuery } from 'kysely';
import type { Executor } from '../../../database/database';
import { matchAnyId } from '../../../database/queryHelpers';
import { loadLastSummaries } from '../history/repository';
import type { VehicleContext } from '../state/report';
import { decodeState } from '../state/stateCodec';
import { INITIAL_STATE, type VehicleState } from '../state/vehicleState';
import { restoreState } from './restoreState';

export interface LockedVehicle extends VehicleContext {
  vehicleId: string;
  deviceId: string;
  state: VehicleState;
  /** Time of the oldest sample that the analysis has not seen. */
  replayFromMs: number | null;
}

type StoredVehicle = Omit<LockedVehicle, 'state'> & { state: Buffer | null; needsRestore: boolean };

const SELECT_STATES_SQL = `
  select vehicle_id as "vehicleId", tracker_device_id as "deviceId", state, replay_from_ms as "replayFromMs",
    tracker_assigned_at_ms as "trackerAssignedAtMs", linked_at_ms as "linkedAtMs",
    state is null and reported_at_ms is not null as "needsRestore"
  from vehicles join telemetry_snapshots on vehicle_id = vehicles.id`;

// Every batch locks in vehicle order, so concurrent batches cannot deadlock.
const LOCK_BY_DEVICE_SQL = `${SELECT_STATES_SQL}
  where tracker_device_id = any((select $1::text[])::text[])
  order by vehicle_id for no key update of telemetry_snapshots`;

const LOCK_BY_ID_SQL = `${SELECT_STATES_SQL}
  where vehicle_id = $1 for no key update of telemetry_snapshots`;

const LOCK_FOR_REPLAY_SQL = `${SELECT_STATES_SQL}
  where replay_from_ms is not null
  order by replay_from_ms limit 1 for no key update of telemetry_snapshots skip locked`;

async function restoreStates(
  transaction: Executor,
  vehicleIds: string[],
): Promise<Map<string, VehicleState>> {
  if (vehicleIds.length === 0) return new Map();
  const summaries = await loadLastSummaries(transaction, vehicleIds, Number.MAX_SAFE_INTEGER);
  const snapshots = await transaction
    .selectFrom('telemetrySnapshots')
    .selectAll()
    .where(matchAnyId('vehicleId', vehicleIds))
    .execute();
  return new Map(
    snapshots.map((row) => [row.vehicleId, restoreState(row, summaries.get(row.vehicleId))]),
  );
}

async function lockVehicles(
  transaction: Executor,
  text: string,
  values: unknown[],
): Promise<LockedVehicle[]> {
  const { rows } = await transaction
    .withoutPlugins()
    .executeQuery<StoredVehicle>(CompiledQuery.raw(text, values));
  const restoredStates = await restoreStates(
    transaction,
    rows.filter((row) => row.needsRestore).map((row) => row.vehicleId),
  );
  return rows.map((row) => ({
    ...row,
    state: row.state
      ? decodeState(row.state)
      : (restoredStates.get(row.vehicleId) ?? INITIAL_STATE),
  }));
}

export async function lockVehiclesByDevice(
  transaction: Executor,
  deviceIds: string[],
): Promise<LockedVehicle[]> {
  const vehicles = await lockVehicles(transaction, LOCK_BY_DEVICE_SQL, [deviceIds]);
  // A statement that waited for the lock has the new state, but the old tracker id.
  return vehicles.filter(
    (vehicle) => vehicle.trackerAssignedAtMs >= vehicle.state.tracking.receipt.trackerAssignedAtMs,
  );
}

export async function lockVehicle(
  transaction: Executor,
  vehicleId: string,
): Promise<LockedVehicle | undefined> {
  return (await lockVehicles(transaction, LOCK_BY_ID_SQL, [vehicleId]))[0];
}

export async function lockNextVehicleToReplay(
  transaction: Executor,
): Promise<LockedVehicle | undefined> {
  return (await lockVehicles(transaction, LOCK_FOR_REPLAY_SQL, []))[0];
}

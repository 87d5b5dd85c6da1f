import { sql } from 'kysely';
import type { Vehicle, VehicleCreation } from '../../../../contracts/schemas/vehicles';
import type { Executor } from '../../../database/database';
import { acquireTransactionLock } from '../../../database/queryHelpers';
import { requireFound } from '../../../utils/errors';

/** Every vehicle has a snapshot; the outer join lets the planner drop it when only ids are selected. */
export function selectVehicles(executor: Executor) {
  return executor
    .selectFrom('vehicles')
    .leftJoin('telemetrySnapshots as snapshot', 'snapshot.vehicleId', 'vehicles.id')
    .leftJoin('users', 'users.id', 'vehicles.assignedUserId')
    .selectAll('vehicles')
    .select([
      'users.name as driverName',
      'users.phone as driverPhone',
      'socPct',
      'tempC',
      'lat',
      'lng',
    ])
    .select(sql<string | null>`to_timestamp(fix_at_ms / 1000::float8)`.as('fixAt'))
    .select(sql<string | null>`to_timestamp(reported_at_ms / 1000::float8)`.as('reportedAt'));
}

export async function getVehicle(executor: Executor, vehicleId: string): Promise<Vehicle> {
  return requireFound(
    await selectVehicles(executor).where('vehicles.id', '=', vehicleId).executeTakeFirst(),
  );
}

/** Serialises vehicle edits and imports, so that each one plans against the current fleet. */
export function lockFleet(transaction: Executor): Promise<void> {
  return acquireTransactionLock(transaction, 'fleet');
}

export async function insertVehicle(executor: Executor, vehicle: VehicleCreation): Promise<string> {
  return (
    await executor.insertInto('vehicles').values(vehicle).returning('id').executeTakeFirstOrThrow()
  ).id;
}

export async function updateVehicle(
  executor: Executor,
  vehicleId: string,
  vehicle: VehicleCreation,
): Promise<void> {
  await executor.updateTable('vehicles').set(vehicle).where('id', '=', vehicleId).execute();
}

export async function deleteVehicleRows(transaction: Executor, vehicleId: string): Promise<void> {
  // History has no foreign key, which would cost ingestion a row lock per bucket.
  await transaction.deleteFrom('historyBuckets').where('vehicleId', '=', vehicleId).execute();
  await transaction.deleteFrom('vehicles').where('id', '=', vehicleId).execute();
}

export async function unlinkDriver(transaction: Executor, userId: string): Promise<void> {
  await transaction
    .updateTable('vehicles')
    .set({ assignedUserId: null })
    .where('assignedUserId', '=', userId)
    .execute();
}

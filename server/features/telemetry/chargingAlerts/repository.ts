import type { Executor } from '../../../database/database';
import { matchAnyId } from '../../../database/queryHelpers';

/** Maps each of `vehicleIds` to its driver and odometer, unless that driver has disabled the alert. */
export async function findRecipients(
  executor: Executor,
  vehicleIds: string[],
): Promise<Map<string, { userId: string; odometerKm: number | null }>> {
  const rows = await executor
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'assignedUserId')
    .leftJoin('telemetrySnapshots', 'telemetrySnapshots.vehicleId', 'vehicles.id')
    .select(['vehicles.id as vehicleId', 'users.id as userId', 'telemetrySnapshots.odometerKm'])
    .where(matchAnyId('vehicles.id', vehicleIds))
    .where('isChargingAlertEnabled', '=', true)
    .execute();
  return new Map(rows.map((row) => [row.vehicleId, row]));
}

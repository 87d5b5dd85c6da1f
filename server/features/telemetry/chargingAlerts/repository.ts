import type { Executor } from '../../../database/database';
import { matchAnyId } from '../../../database/queryHelpers';

/** Maps each of `vehicleIds` to its driver's id, unless that driver has disabled the alert. */
export async function findRecipientIds(
  executor: Executor,
  vehicleIds: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'assignedUserId')
    .select(['vehicles.id as vehicleId', 'users.id as userId'])
    .where(matchAnyId('vehicles.id', vehicleIds))
    .where('isChargingAlertEnabled', '=', true)
    .execute();
  return new Map(rows.map(({ vehicleId, userId }) => [vehicleId, userId]));
}

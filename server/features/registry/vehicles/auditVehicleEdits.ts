import type { VehicleCreation } from '../../../../contracts/schemas/vehicles';
import { recordAuditEvents, type AuditSubject } from '../../../common/audit/repository';
import type { Executor } from '../../../database/database';

type VehicleFields = Required<VehicleCreation>;

export async function auditVehicleEdits(
  transaction: Executor,
  actorId: string,
  edits: [before: VehicleFields & { id: string }, after: VehicleFields][],
): Promise<void> {
  const [updates, unlinks, links]: [AuditSubject[], AuditSubject[], AuditSubject[]] = [[], [], []];
  for (const [before, after] of edits) {
    const vehicleId = before.id;
    if (
      before.registrationNo !== after.registrationNo ||
      before.trackerDeviceId !== after.trackerDeviceId
    )
      updates.push({ vehicleId });
    if (before.assignedUserId === after.assignedUserId) continue;
    if (before.assignedUserId) unlinks.push({ vehicleId, userId: before.assignedUserId });
    if (after.assignedUserId) links.push({ vehicleId, userId: after.assignedUserId });
  }
  await recordAuditEvents(transaction, actorId, 'vehicle_updated', updates);
  await recordAuditEvents(transaction, actorId, 'vehicle_unlinked', unlinks);
  await recordAuditEvents(transaction, actorId, 'vehicle_linked', links);
}

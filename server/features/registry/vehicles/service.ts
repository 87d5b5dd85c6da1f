import { parseDeviceId, parseRegistrationNo } from '../../../../contracts/fields';
import type {
  Vehicle,
  VehicleCreation,
  VehicleUpdate,
} from '../../../../contracts/schemas/vehicles';
import type { Executor } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import { requireValid } from '../../../utils/errors';
import { recordAuditEvents, type AuditSubject } from '../../../common/audit/repository';
import { lockUser } from '../users/repository';
import {
  deleteVehicleRows,
  getVehicle,
  insertVehicle,
  lockFleet,
  updateVehicle,
} from './repository';

/** Normalises `input` and locks the driver that it names. */
async function prepareVehicle(
  transaction: Executor,
  input: VehicleCreation,
): Promise<Required<VehicleCreation>> {
  const vehicle = {
    registrationNo: requireValid('registrationNo', parseRegistrationNo(input.registrationNo)),
    trackerDeviceId: requireValid('trackerDeviceId', parseDeviceId(input.trackerDeviceId)),
    assignedUserId: input.assignedUserId ?? null,
  };
  if (vehicle.assignedUserId) await lockUser(transaction, vehicle.assignedUserId);
  return vehicle;
}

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

export function createVehicle(
  { database }: Dependencies,
  actorId: string,
  creation: VehicleCreation,
): Promise<Vehicle> {
  return database.transaction().execute(async (transaction) => {
    await lockFleet(transaction);
    const vehicle = await prepareVehicle(transaction, creation);
    const vehicleId = await insertVehicle(transaction, vehicle);
    await recordAuditEvents(transaction, actorId, 'vehicle_created', { vehicleId });
    await auditVehicleEdits(transaction, actorId, [
      [{ ...vehicle, id: vehicleId, assignedUserId: null }, vehicle],
    ]);
    return getVehicle(transaction, vehicleId);
  });
}

export function editVehicle(
  { database }: Dependencies,
  actorId: string,
  vehicleId: string,
  update: VehicleUpdate,
): Promise<Vehicle> {
  return database.transaction().execute(async (transaction) => {
    await lockFleet(transaction);
    const previous = await getVehicle(transaction, vehicleId);
    const vehicle = await prepareVehicle(transaction, { ...previous, ...update });
    await updateVehicle(transaction, vehicleId, vehicle);
    await auditVehicleEdits(transaction, actorId, [[previous, vehicle]]);
    return getVehicle(transaction, vehicleId);
  });
}

export function deleteVehicle(
  { database }: Dependencies,
  actorId: string,
  vehicleId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockFleet(transaction);
    const { assignedUserId: userId } = await getVehicle(transaction, vehicleId);
    await recordAuditEvents(transaction, actorId, 'vehicle_deleted', { vehicleId, userId });
    await deleteVehicleRows(transaction, vehicleId);
  });
}

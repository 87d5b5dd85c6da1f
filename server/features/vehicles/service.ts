import { parseDeviceId, parseRegistrationNo } from '../../../contracts/fields';
import type { Vehicle, VehicleCreation, VehicleUpdate } from '../../../contracts/schemas/vehicles';
import type { Executor } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { requireValid } from '../../errors';
import { recordAuditEvents } from '../audit/repository';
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

async function auditLinkChange(
  transaction: Executor,
  actorId: string,
  vehicleId: string,
  oldUserId: string | null,
  newUserId: string | null,
): Promise<void> {
  if (oldUserId === newUserId) return;
  if (oldUserId)
    await recordAuditEvents(transaction, actorId, 'vehicle_unlinked', {
      vehicleId,
      userId: oldUserId,
    });
  if (newUserId)
    await recordAuditEvents(transaction, actorId, 'vehicle_linked', {
      vehicleId,
      userId: newUserId,
    });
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
    await auditLinkChange(transaction, actorId, vehicleId, null, vehicle.assignedUserId);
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
    if (
      vehicle.registrationNo !== previous.registrationNo ||
      vehicle.trackerDeviceId !== previous.trackerDeviceId
    ) {
      await recordAuditEvents(transaction, actorId, 'vehicle_updated', { vehicleId });
    }
    await auditLinkChange(
      transaction,
      actorId,
      vehicleId,
      previous.assignedUserId,
      vehicle.assignedUserId,
    );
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
    const { assignedUserId, registrationNo } = await getVehicle(transaction, vehicleId);
    await deleteVehicleRows(transaction, vehicleId);
    await recordAuditEvents(transaction, actorId, 'vehicle_deleted', {
      vehicleId,
      userId: assignedUserId,
      details: { registrationNo },
    });
  });
}

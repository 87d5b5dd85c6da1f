import { parseDeviceId, parseRegistrationNo } from '../../../../contracts/fields';
import type {
  Vehicle,
  VehicleCreation,
  VehiclePrecondition,
  VehicleUpdate,
} from '../../../../contracts/schemas/vehicles';
import { recordAuditEvents } from '../../../common/audit/repository';
import { runChange } from '../../../common/idempotency/runChange';
import type { Dependencies } from '../../../config/dependencies';
import type { Executor } from '../../../database/database';
import type { Actor } from '../../../utils/authorization';
import { assertPrecondition, parseOptionalField, requireValid } from '../../../utils/errors';
import { lockUser } from '../../registry/users/repository';
import { auditVehicleEdits } from '../../registry/vehicles/auditVehicleEdits';
import {
  deleteVehicleRecord,
  getVehicleRecord,
  insertVehicle,
  lockFleet,
  updateVehicle,
} from '../../registry/vehicles/repository';
import {
  deleteTelemetry,
  discardTelemetry,
  setOdometer,
} from '../../telemetry/adjustments/service';
import { getVehicle } from '../../telemetry/vehicleList/repository';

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

export function createVehicle(
  dependencies: Dependencies,
  actor: Actor,
  creation: VehicleCreation,
): Promise<Vehicle> {
  return runChange(dependencies, actor, async (transaction) => {
    await lockFleet(transaction);
    const vehicle = await prepareVehicle(transaction, creation);
    const vehicleId = await insertVehicle(transaction, vehicle);
    await recordAuditEvents(transaction, actor.id, 'vehicle_created', { vehicleId });
    await auditVehicleEdits(transaction, actor.id, [
      [{ ...vehicle, id: vehicleId, assignedUserId: null }, vehicle],
    ]);
    return getVehicle(transaction, vehicleId);
  });
}

function assertVehicleUnchanged(update: VehicleUpdate, vehicle: Required<VehicleCreation>): void {
  assertPrecondition(update.expectedAssignedUserId, vehicle.assignedUserId, [
    'vehicle_linked',
    'vehicle_unlinked',
  ]);
  assertPrecondition(
    parseOptionalField('expectedTrackerDeviceId', update.expectedTrackerDeviceId, parseDeviceId),
    vehicle.trackerDeviceId,
    ['vehicle_updated'],
  );
  assertPrecondition(
    parseOptionalField(
      'expectedRegistrationNo',
      update.expectedRegistrationNo,
      parseRegistrationNo,
    ),
    vehicle.registrationNo,
    ['vehicle_updated'],
  );
}

export function editVehicle(
  dependencies: Dependencies,
  actor: Actor,
  vehicleId: string,
  update: VehicleUpdate,
): Promise<Vehicle> {
  return runChange(dependencies, actor, async (transaction) => {
    await lockFleet(transaction);
    const previous = await getVehicleRecord(transaction, vehicleId);
    assertVehicleUnchanged(update, previous);
    const vehicle = await prepareVehicle(transaction, { ...previous, ...update });
    await updateVehicle(transaction, vehicleId, vehicle);
    await auditVehicleEdits(transaction, actor.id, [[previous, vehicle]]);
    if (update.discardTelemetry) {
      // Correcting an id keeps what the vehicle's earlier trackers sent.
      const fromMs =
        vehicle.trackerDeviceId === previous.trackerDeviceId ? 0 : previous.trackerAssignedAtMs;
      await discardTelemetry(transaction, vehicleId, fromMs, dependencies.clock.now());
      await recordAuditEvents(transaction, actor.id, 'vehicle_telemetry_discarded', { vehicleId });
    }
    if (update.odometerKm !== undefined) {
      await setOdometer(transaction, vehicleId, update.odometerKm, dependencies.clock.now());
      await recordAuditEvents(transaction, actor.id, 'vehicle_odometer_set', { vehicleId });
    }
    return getVehicle(transaction, vehicleId);
  });
}

export function deleteVehicle(
  dependencies: Dependencies,
  actor: Actor,
  vehicleId: string,
  precondition: VehiclePrecondition,
): Promise<void> {
  const expectedAssignedUserId =
    precondition.expectedAssignedUserId === '' ? null : precondition.expectedAssignedUserId;
  return runChange(dependencies, actor, async (transaction) => {
    await lockFleet(transaction);
    const vehicle = await getVehicleRecord(transaction, vehicleId);
    assertVehicleUnchanged({ ...precondition, expectedAssignedUserId }, vehicle);
    const userId = vehicle.assignedUserId;
    await recordAuditEvents(transaction, actor.id, 'vehicle_deleted', { vehicleId, userId });
    await deleteTelemetry(transaction, vehicleId);
    await deleteVehicleRecord(transaction, vehicleId);
  });
}

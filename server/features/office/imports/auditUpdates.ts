import type { Executor } from '../../../database/database';
import { recordAuditEvents } from '../../../common/audit/repository';
import { auditVehicleEdits } from '../../registry/vehicles/auditVehicleEdits';
import type { FleetState } from './fleetState';
import type { ImportPlan } from './planImport';

/** Records each change to an existing driver or vehicle, as an edit on its own page would. */
export async function auditUpdates(
  transaction: Executor,
  actorId: string,
  state: FleetState,
  plan: ImportPlan,
): Promise<void> {
  const storedDriverIds = new Set(state.drivers.map((driver) => driver.id));
  const renamedDrivers = plan.drivers.filter((driver) => storedDriverIds.has(driver.id));
  await recordAuditEvents(
    transaction,
    actorId,
    'user_renamed',
    renamedDrivers.map((driver) => ({ userId: driver.id })),
  );

  const plannedVehicles = new Map(plan.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  await auditVehicleEdits(
    transaction,
    actorId,
    state.vehicles.map((before) => [before, plannedVehicles.get(before.id) ?? before]),
  );
}

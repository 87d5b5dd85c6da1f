import { createHash, randomUUID } from 'node:crypto';
import type { ImportColumn } from '../../../../contracts/importRules';
import type {
  ImportChange,
  ImportError,
  ImportWarning,
} from '../../../../contracts/schemas/imports';
import { findConflicts, findRowError, findWarnings } from './checkRows';
import {
  createRowMatcher,
  isLoanChanged,
  mergeLoan,
  type DriverRecord,
  type FleetState,
  type VehicleRecord,
} from './fleetState';
import type { ImportRow } from './parseRows';

export interface ImportPlan {
  /** Covers `errors`, `changes` and the ids of the stored records that they apply to. */
  planHash: string;
  errors: ImportError[];
  warnings: ImportWarning[];
  changes: ImportChange[];
  /** New and changed drivers. */
  drivers: DriverRecord[];
  /** New and changed vehicles. */
  vehicles: VehicleRecord[];
}

function listChangedFields(
  row: ImportRow,
  oldValues: Record<ImportColumn, string | undefined>,
): ImportChange['fields'] {
  return (Object.keys(oldValues) as ImportColumn[]).flatMap((columnName) => {
    const newValue = row[columnName];
    return newValue === undefined || newValue === oldValues[columnName]
      ? []
      : { columnName, oldValue: oldValues[columnName] || null, newValue };
  });
}

/** Computes the writes that bring `state` to `rows`. An empty cell keeps the stored value. */
export function planImport(rows: ImportRow[], state: FleetState): ImportPlan {
  const matchRow = createRowMatcher(rows, state);
  const hash = createHash('sha256');
  const plannedRows = new Map<VehicleRecord, ImportRow>();
  const rowErrors: ImportError[] = [];
  const warnings: ImportWarning[] = [];
  const changes: ImportChange[] = [];
  const drivers: DriverRecord[] = [];

  for (const row of rows) {
    const { rowNumber, registrationNo, driverPhone } = row;
    const match = matchRow(row);
    const { vehicle, linkedDriver, namedDriver } = match;
    const error = findRowError(row, match);
    if (error) {
      rowErrors.push(error);
      continue;
    }
    const fields = listChangedFields(row, {
      registrationNo: vehicle?.registrationNo,
      trackerDeviceId: vehicle?.trackerDeviceId,
      driverPhone: (registrationNo ? linkedDriver : namedDriver)?.phone,
      driverName: namedDriver?.name,
      loanNumber: namedDriver?.loanNumber ?? undefined,
      emiAmount: namedDriver?.emiAmount?.toString(),
      emiDueDay: namedDriver?.emiDueDay?.toString(),
    });
    if (fields.length === 0) continue;
    const isUpdate = registrationNo ? vehicle : namedDriver;
    const change: ImportChange = {
      rowNumber,
      action: isUpdate ? 'update' : 'create',
      registrationNo: registrationNo ?? null,
      createsAccount: driverPhone !== undefined && !namedDriver,
      fields,
    };
    changes.push(change);
    warnings.push(...findWarnings(change, match));
    hash.update(JSON.stringify([change, vehicle?.id, linkedDriver?.id, namedDriver?.id]));

    const vehicleId = vehicle?.id ?? (registrationNo ? randomUUID() : null);
    let assignedUserId = namedDriver?.id ?? null;
    const name = row.driverName ?? namedDriver?.name ?? '';
    const phone = driverPhone ?? namedDriver?.phone;
    if (phone && (name !== namedDriver?.name || isLoanChanged(row, namedDriver))) {
      assignedUserId ??= randomUUID();
      drivers.push({ id: assignedUserId, phone, name, vehicleId, ...mergeLoan(row, namedDriver) });
    }
    const trackerDeviceId = row.trackerDeviceId ?? vehicle?.trackerDeviceId;
    if (vehicleId && registrationNo && trackerDeviceId)
      plannedRows.set({ id: vehicleId, registrationNo, trackerDeviceId, assignedUserId }, row);
  }
  const errors = [...rowErrors, ...findConflicts(state.vehicles, plannedRows)];
  return {
    planHash: hash.update(JSON.stringify(errors)).digest('hex'),
    errors,
    warnings,
    changes,
    drivers,
    vehicles: [...plannedRows.keys()],
  };
}

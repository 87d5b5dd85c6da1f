import { randomUUID } from 'node:crypto';
import type { ImportColumn, ImportErrorCode } from '../../../../contracts/enums';
import type { ImportChange, ImportError } from '../../../../contracts/schemas/vehicles';
import type { ImportRow } from './parseRows';

export interface DriverRecord {
  id: string;
  phone: string;
  name: string;
  vehicleId: string | null;
}

export interface VehicleRecord {
  id: string;
  registrationNo: string;
  trackerDeviceId: string;
  assignedUserId: string | null;
}

/** The stored drivers and vehicles that an import names, and those linked to them. */
export interface FleetState {
  /** Numbers that accounts have moved away from, as after a lost SIM. */
  retiredPhones: Set<string>;
  drivers: DriverRecord[];
  vehicles: VehicleRecord[];
}

export interface ImportPlan {
  errors: ImportError[];
  changes: ImportChange[];
  /** New and renamed drivers. */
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

function isRoundedFrom(storedId: string, importedId: string): boolean {
  const zeroCount = /0{5,}$/.exec(importedId)?.[0].length ?? 0;
  return (
    zeroCount > 0 &&
    importedId !== storedId &&
    Math.abs(Number(importedId) - Number(storedId)) < 10 ** zeroCount
  );
}

/** Returns the column and cause that keep `row` from being applied. */
function findRowFault(
  row: ImportRow,
  vehicle: VehicleRecord | undefined,
  linkedDriver: DriverRecord | undefined,
): [ImportColumn, ImportErrorCode] | undefined {
  if (row.trackerDeviceId && !row.registrationNo) return ['registrationNo', 'VALUE_MISSING'];
  if (row.registrationNo && !vehicle && !row.trackerDeviceId)
    return ['trackerDeviceId', 'VALUE_MISSING'];
  if (row.driverName && !row.driverPhone && row.driverName !== linkedDriver?.name)
    return ['driverPhone', 'VALUE_MISSING'];
  if (
    vehicle?.trackerDeviceId.startsWith('0') &&
    row.trackerDeviceId === vehicle.trackerDeviceId.replace(/^0+/, '')
  ) {
    return ['trackerDeviceId', 'LEADING_ZERO_LOST'];
  }
  if (vehicle && isRoundedFrom(vehicle.trackerDeviceId, row.trackerDeviceId ?? ''))
    return ['trackerDeviceId', 'NUMBER_ROUNDED'];
  return undefined;
}

/** Reports each tracker and driver that two vehicles would share once `plannedRows` are applied. */
function findConflicts(
  storedVehicles: VehicleRecord[],
  plannedRows: Map<VehicleRecord, ImportRow>,
): ImportError[] {
  const plannedIds = new Set(Array.from(plannedRows.keys(), (vehicle) => vehicle.id));
  const finalVehicles = [
    ...storedVehicles.filter((vehicle) => !plannedIds.has(vehicle.id)),
    ...plannedRows.keys(),
  ];
  const checks = [
    ['trackerDeviceId', 'trackerDeviceId', 'TRACKER_IN_USE'],
    ['assignedUserId', 'driverPhone', 'DRIVER_HAS_VEHICLE'],
  ] as const;
  return checks.flatMap(([field, columnName, code]) => {
    const useCounts = new Map<string | null, number>();
    for (const vehicle of finalVehicles)
      useCounts.set(vehicle[field], (useCounts.get(vehicle[field]) ?? 0) + 1);
    return [...plannedRows]
      .filter(([vehicle, row]) => row[columnName] && useCounts.get(vehicle[field]) !== 1)
      .map(([, row]) => ({ rowNumber: row.rowNumber, columnName, code, value: row[columnName] }));
  });
}

/** Computes the writes that bring `state` to `rows`. An empty cell keeps the stored value. */
export function planImport(rows: ImportRow[], state: FleetState): ImportPlan {
  const vehiclesByRegistration = new Map(
    state.vehicles.map((vehicle) => [vehicle.registrationNo, vehicle]),
  );
  const driversByPhone = new Map(state.drivers.map((driver) => [driver.phone, driver]));
  const driversById = new Map(state.drivers.map((driver) => [driver.id, driver]));
  const plannedRows = new Map<VehicleRecord, ImportRow>();
  const errors: ImportError[] = [];
  const changes: ImportChange[] = [];
  const drivers: DriverRecord[] = [];

  for (const row of rows) {
    const { rowNumber, registrationNo, driverPhone } = row;
    const vehicle = vehiclesByRegistration.get(registrationNo ?? '');
    const linkedDriver = driversById.get(vehicle?.assignedUserId ?? '');
    const namedDriver = driverPhone ? driversByPhone.get(driverPhone) : linkedDriver;
    const createsAccount = driverPhone !== undefined && !namedDriver;
    const isRetired = createsAccount && state.retiredPhones.has(driverPhone);
    const fault = isRetired
      ? (['driverPhone', 'PHONE_RETIRED'] as const)
      : findRowFault(row, vehicle, linkedDriver);
    if (fault) {
      errors.push({ rowNumber, columnName: fault[0], code: fault[1], value: row[fault[0]] });
      continue;
    }
    const fields = listChangedFields(row, {
      registrationNo: vehicle?.registrationNo,
      trackerDeviceId: vehicle?.trackerDeviceId,
      driverPhone: (registrationNo ? linkedDriver : namedDriver)?.phone,
      driverName: namedDriver?.name,
    });
    if (fields.length === 0) continue;
    const isUpdate = registrationNo ? vehicle : namedDriver;
    changes.push({
      rowNumber,
      action: isUpdate ? 'update' : 'create',
      registrationNo: registrationNo ?? null,
      createsAccount,
      fields,
    });

    const vehicleId = vehicle?.id ?? (registrationNo ? randomUUID() : null);
    let assignedUserId = namedDriver?.id ?? null;
    const name = row.driverName ?? namedDriver?.name ?? '';
    if (driverPhone && name !== namedDriver?.name) {
      assignedUserId ??= randomUUID();
      drivers.push({ id: assignedUserId, phone: driverPhone, name, vehicleId });
    }
    const trackerDeviceId = row.trackerDeviceId ?? vehicle?.trackerDeviceId;
    if (vehicleId && registrationNo && trackerDeviceId)
      plannedRows.set({ id: vehicleId, registrationNo, trackerDeviceId, assignedUserId }, row);
  }
  return {
    errors: [...errors, ...findConflicts(state.vehicles, plannedRows)],
    changes,
    drivers,
    vehicles: [...plannedRows.keys()],
  };
}

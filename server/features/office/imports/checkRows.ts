import type {
  ImportChange,
  ImportError,
  ImportWarning,
} from '../../../../contracts/schemas/imports';
import { isLoanChanged, type DriverRecord, type RowMatch, type VehicleRecord } from './fleetState';
import type { ImportRow } from './parseRows';

type RowFault = Pick<ImportError, 'code' | 'account'> & Pick<ImportWarning, 'columnName'>;

const IMEI_LENGTH = 15;
/** An id with more non-digits than this, look-alikes of digits aside, is not meant as an IMEI. */
const MAX_IMEI_TYPO_COUNT = 1;

/** Ignores case, spacing, punctuation and nukta. An empty name equals no name. */
function isSameName(firstName = '', secondName = ''): boolean {
  const [firstKey, secondKey] = [firstName, secondName].map((name) =>
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\u093c|[^\p{L}\p{M}\p{N}]/gu, ''),
  );
  return firstKey !== '' && firstKey === secondKey;
}

function isRoundedFrom(storedId: string, importedId: string): boolean {
  const zeroCount = /0{5,}$/.exec(importedId)?.[0].length ?? 0;
  return (
    zeroCount > 0 &&
    importedId !== storedId &&
    Math.abs(Number(importedId) - Number(storedId)) < 10 ** zeroCount
  );
}

/** True for a wrong Luhn check digit, one digit too few or too many, or letters in place of digits. */
function isSuspectImei(deviceId: string): boolean {
  const typoCount = deviceId.replace(/[\dOILSBZ]/gi, '').length;
  if (typoCount > MAX_IMEI_TYPO_COUNT || Math.abs(deviceId.length - IMEI_LENGTH) > 1) return false;
  if (/\D/.test(deviceId)) return true;
  const checksum = Array.from(deviceId, (digit, index) => Number(digit) * (1 + (index % 2))).reduce(
    (sum, product) => sum + (product > 9 ? product - 9 : product),
    0,
  );
  return deviceId.length !== IMEI_LENGTH || checksum % 10 !== 0;
}

function toAccount({ id, name, phone }: DriverRecord): ImportError['account'] {
  return { id, name, phone };
}

function findAccountFault(
  row: ImportRow,
  { linkedDriver, namedDriver, formerPhoneOwner, isLinkedDriverListed }: RowMatch,
): RowFault | undefined {
  const { driverPhone, driverName, registrationNo } = row;
  if (!driverPhone) return undefined;
  const changesName = driverName !== undefined && driverName !== namedDriver?.name;
  const changesLink = registrationNo !== undefined && driverPhone !== linkedDriver?.phone;

  if (
    formerPhoneOwner &&
    (!namedDriver || changesName || changesLink || isLoanChanged(row, namedDriver))
  ) {
    // Whoever holds a lost SIM can create its account. Only staff can give that account a vehicle.
    const isPhoneReassigned =
      Boolean(namedDriver?.vehicleId) &&
      linkedDriver?.id !== formerPhoneOwner.id &&
      !isSameName(driverName, formerPhoneOwner.name);
    if (!isPhoneReassigned)
      return {
        columnName: 'driverPhone',
        code: 'PHONE_RETIRED',
        account: toAccount(formerPhoneOwner),
      };
  }
  if (namedDriver?.role === 'staff' && changesName)
    return { columnName: 'driverName', code: 'STAFF_ACCOUNT', account: toAccount(namedDriver) };
  // A file that lists both numbers describes two drivers with the same name.
  if (
    linkedDriver &&
    changesLink &&
    !isLinkedDriverListed &&
    isSameName(driverName ?? namedDriver?.name, linkedDriver.name)
  ) {
    return { columnName: 'driverPhone', code: 'PHONE_CHANGED', account: toAccount(linkedDriver) };
  }
  return undefined;
}

/** Detects `storedId` as a spreadsheet rewrites it in a numeric cell. */
function findNumericIdFault(
  row: ImportRow,
  columnName: 'trackerDeviceId' | 'loanNumber',
  storedId: string | null | undefined,
): RowFault | undefined {
  const importedId = row[columnName];
  if (!storedId || !importedId) return undefined;
  if (storedId.startsWith('0') && importedId === storedId.replace(/^0+/, ''))
    return { columnName, code: 'LEADING_ZERO_LOST' };
  return isRoundedFrom(storedId, importedId) ? { columnName, code: 'NUMBER_ROUNDED' } : undefined;
}

function findValueFault(
  row: ImportRow,
  { vehicle, linkedDriver, namedDriver, isLinkedDriverListed }: RowMatch,
): RowFault | undefined {
  if (row.trackerDeviceId && !row.registrationNo)
    return { columnName: 'registrationNo', code: 'VALUE_MISSING' };
  if (row.registrationNo && !vehicle && !row.trackerDeviceId)
    return { columnName: 'trackerDeviceId', code: 'VALUE_MISSING' };
  if (row.driverName && !row.driverPhone && row.driverName !== linkedDriver?.name)
    return { columnName: 'driverPhone', code: 'VALUE_MISSING' };
  // Without a phone the loan is that of the vehicle's driver, unless another row describes them.
  if (
    !row.driverPhone &&
    isLoanChanged(row, linkedDriver) &&
    (!linkedDriver || isLinkedDriverListed)
  )
    return { columnName: 'driverPhone', code: 'VALUE_MISSING' };
  if (row.emiAmount && Number(row.emiAmount) < (namedDriver?.minEmiAmount ?? 0))
    return { columnName: 'emiAmount', code: 'EMI_EXCEEDED' };
  return (
    findNumericIdFault(row, 'trackerDeviceId', vehicle?.trackerDeviceId) ??
    findNumericIdFault(row, 'loanNumber', namedDriver?.loanNumber)
  );
}

/** Returns the error that keeps `row` from being applied to the stored records in `match`. */
export function findRowError(row: ImportRow, match: RowMatch): ImportError | undefined {
  const fault = findAccountFault(row, match) ?? findValueFault(row, match);
  return fault && { ...fault, rowNumber: row.rowNumber, value: row[fault.columnName] };
}

export function findWarnings(
  { rowNumber, fields }: ImportChange,
  { namedDriver, linkedDriver, isLinkedDriverListed }: RowMatch,
): ImportWarning[] {
  return fields.flatMap(({ columnName, newValue: value }): ImportWarning[] => {
    if (columnName === 'trackerDeviceId' && isSuspectImei(value))
      return [{ rowNumber, columnName, code: 'IMEI_SUSPECT', value }];
    if (columnName !== 'driverPhone') return [];
    if (namedDriver?.role === 'staff')
      return [{ rowNumber, columnName, code: 'STAFF_LINKED', value }];
    // May be a changed phone that PHONE_CHANGED misses, because the name is absent or respelled.
    if (linkedDriver && !isLinkedDriverListed && !namedDriver?.name)
      return [{ rowNumber, columnName, code: 'DRIVER_REPLACED', value }];
    return [];
  });
}

/** Reports each tracker and driver that two vehicles would share once `plannedRows` are applied. */
export function findConflicts(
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
    // The parser refuses repeated cells, so a conflict is with a vehicle that keeps a stored value.
    const vehiclesByKeptValue = new Map(
      finalVehicles
        .filter((vehicle) => !plannedRows.get(vehicle)?.[columnName])
        .map((vehicle) => [vehicle[field], vehicle]),
    );
    return [...plannedRows].flatMap(([vehicle, row]) => {
      const value = row[columnName];
      const otherVehicle = value && vehiclesByKeptValue.get(vehicle[field]);
      if (!otherVehicle) return [];
      return {
        rowNumber: row.rowNumber,
        columnName,
        code,
        value,
        otherRegistrationNo: otherVehicle.registrationNo,
      };
    });
  });
}

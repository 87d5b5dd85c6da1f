import { EMPTY_LOAN, hasLoanChanges } from '../../../../contracts/emi/emiRules';
import type { Role } from '../../../../contracts/enums';
import type { Loan } from '../../../../contracts/schemas/loans';
import type { ImportRow } from './parseRows';

export interface DriverRecord extends Loan {
  id: string;
  phone: string;
  name: string;
  vehicleId: string | null;
}

export interface StoredDriver extends DriverRecord {
  role: Role;
  /** Numbers that the account has moved away from, as after a lost SIM. */
  previousPhones: string[] | null;
  /** The lowest EMI that covers the pending redemptions; null without any. */
  minEmiAmount: number | null;
}

export interface VehicleRecord {
  id: string;
  registrationNo: string;
  trackerDeviceId: string;
  assignedUserId: string | null;
}

/** The stored records that an import names, those linked to them, and every moved account. */
export interface FleetState {
  drivers: StoredDriver[];
  vehicles: VehicleRecord[];
}

/** The stored records that one row refers to. */
export interface RowMatch {
  vehicle?: VehicleRecord;
  /** The current driver of `vehicle`. */
  linkedDriver?: StoredDriver;
  /** True when any row holds the phone of `linkedDriver`. */
  isLinkedDriverListed: boolean;
  /** The account of the row's phone; `linkedDriver` when that cell is empty. */
  namedDriver?: StoredDriver;
  /** Another account that has moved away from the row's phone. */
  formerPhoneOwner?: StoredDriver;
}

/** Returns `storedLoan` with the filled loan cells of `row` applied. */
export function mergeLoan(row: ImportRow, storedLoan: Loan = EMPTY_LOAN): Loan {
  return {
    loanNumber: row.loanNumber ?? storedLoan.loanNumber,
    emiAmount: row.emiAmount ? Number(row.emiAmount) : storedLoan.emiAmount,
    emiDueDay: row.emiDueDay ? Number(row.emiDueDay) : storedLoan.emiDueDay,
  };
}

export function isLoanChanged(row: ImportRow, storedLoan: Loan = EMPTY_LOAN): boolean {
  return hasLoanChanges(storedLoan, mergeLoan(row, storedLoan));
}

export function createRowMatcher(
  rows: ImportRow[],
  { drivers, vehicles }: FleetState,
): (row: ImportRow) => RowMatch {
  const listedPhones = new Set(rows.map((row) => row.driverPhone));
  const vehiclesByRegistration = new Map(
    vehicles.map((vehicle) => [vehicle.registrationNo, vehicle]),
  );
  const driversById = new Map(drivers.map((driver) => [driver.id, driver]));
  const driversByPhone = new Map(drivers.map((driver) => [driver.phone, driver]));
  const driversByPreviousPhone = new Map(
    drivers.flatMap((driver) =>
      (driver.previousPhones ?? [])
        .filter((phone) => phone !== driver.phone)
        .map((phone) => [phone, driver] as const),
    ),
  );
  return ({ registrationNo = '', driverPhone = '' }) => {
    const vehicle = vehiclesByRegistration.get(registrationNo);
    const linkedDriver = driversById.get(vehicle?.assignedUserId ?? '');
    return {
      vehicle,
      linkedDriver,
      isLinkedDriverListed: listedPhones.has(linkedDriver?.phone ?? ''),
      namedDriver: driverPhone ? driversByPhone.get(driverPhone) : linkedDriver,
      formerPhoneOwner: driversByPreviousPhone.get(driverPhone),
    };
  };
}

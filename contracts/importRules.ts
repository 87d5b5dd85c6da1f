import { LOAN_FIELDS } from './enums';

export const IMPORT_COLUMNS = [
  'registrationNo',
  'trackerDeviceId',
  'driverPhone',
  'driverName',
  ...LOAN_FIELDS,
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

export const IMPORT_ERROR_CODES = [
  'COLUMN_MISSING',
  'COLUMN_AMBIGUOUS',
  'SHEET_AMBIGUOUS',
  'SHEET_MISSING',
  'QUOTE_UNCLOSED',
  'CELL_OUT_OF_RANGE',
  'VALUE_MISSING',
  'VALUE_REPEATED',
  'NUMBER_ROUNDED',
  'TEXT_ENCODING_LOST',
  'REGISTRATION_INVALID',
  'DEVICE_ID_INVALID',
  'LEADING_ZERO_LOST',
  'PHONE_INVALID',
  'PHONE_RETIRED',
  'PHONE_CHANGED',
  'STAFF_ACCOUNT',
  'NAME_INVALID',
  'LOAN_NUMBER_INVALID',
  'EMI_AMOUNT_INVALID',
  'EMI_EXCEEDED',
  'DUE_DAY_INVALID',
  'TRACKER_IN_USE',
  'DRIVER_HAS_VEHICLE',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['driver', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const ONBOARDING_FILTERS = ['kyc_incomplete', 'agreement_unsigned', 'no_vehicle'] as const;
export type OnboardingFilter = (typeof ONBOARDING_FILTERS)[number];

export const VEHICLE_STATUSES = ['overheated', 'low_charge', 'stale', 'unassigned'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const TRACKER_FAULTS = [
  'never_reported',
  'silent',
  'no_battery_fields',
  'corrected',
] as const;
export type TrackerFault = (typeof TRACKER_FAULTS)[number];

export const TRACKER_CORRECTIONS = [
  'clock',
  'gps_distance',
  'odometer_increments',
  'gps_run_hours',
] as const;
export type TrackerCorrection = (typeof TRACKER_CORRECTIONS)[number];

export const REPORT_REJECTION_CODES = [
  'DEVICE_UNKNOWN',
  'TIMESTAMP_INVALID',
  'REPORT_INVALID',
] as const;
export type ReportRejectionCode = (typeof REPORT_REJECTION_CODES)[number];

/** Sorted by severity, worst first. */
export const ALERT_KINDS = ['heat_critical', 'heat_spike'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_STATUSES = ['open', 'acknowledged'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

/** `unconfirmed`: the gateway timed out and may have sent the message. */
export const SMS_STATUSES = [
  'queued',
  'sent',
  'unconfirmed',
  'expired',
  'template_missing',
] as const;
export type SmsStatus = (typeof SMS_STATUSES)[number];

export const HISTORY_PERIODS = ['day', 'month', 'year'] as const;
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

export const REFERRAL_STATUSES = ['submitted', 'joined', 'rejected'] as const;
export type ReferralStatus = (typeof REFERRAL_STATUSES)[number];

export const COIN_ENTRY_TYPES = ['earn', 'redeem'] as const;
export type CoinEntryType = (typeof COIN_ENTRY_TYPES)[number];

export const COIN_ENTRY_STATUSES = ['pending', 'converted'] as const;
export type CoinEntryStatus = (typeof COIN_ENTRY_STATUSES)[number];

export const DOCUMENT_TYPES = [
  'aadhaar',
  'pan',
  'driving_licence',
  'address_proof',
  'photo',
  'bank_passbook',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_SIDES = ['front', 'back'] as const;
export type DocumentSide = (typeof DOCUMENT_SIDES)[number];

export const DOCUMENT_STATUSES = ['uploaded', 'under_review', 'approved', 'rejected'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;

export const REJECT_REASON_CODES = [
  'blurred',
  'cropped',
  'wrong_document',
  'name_mismatch',
  'expired',
  'pdf_locked',
] as const;
export type RejectReasonCode = (typeof REJECT_REASON_CODES)[number];

export const IMPORT_COLUMNS = [
  'registrationNo',
  'trackerDeviceId',
  'driverPhone',
  'driverName',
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
  'TRACKER_IN_USE',
  'DRIVER_HAS_VEHICLE',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export const IMPORT_WARNING_CODES = ['IMEI_SUSPECT', 'STAFF_LINKED', 'DRIVER_REPLACED'] as const;

export const AUDIT_ACTIONS = [
  'user_created',
  'user_renamed',
  'user_phone_changed',
  'user_replaced',
  'staff_added',
  'staff_removed',
  'sign_in_code_created',
  'deletion_requested',
  'deletion_cancelled',
  'deletion_completed',
  'vehicle_created',
  'vehicle_updated',
  'vehicle_linked',
  'vehicle_unlinked',
  'vehicle_odometer_set',
  'vehicle_telemetry_discarded',
  'vehicle_deleted',
  'vehicles_imported',
  'ingest_key_created',
  'ingest_key_revoked',
  'alert_acknowledged',
  'referral_joined',
  'referral_rejected',
  'redemption_created',
  'redemption_converted',
  'redemption_cancelled',
  'redemptions_exported',
  'coin_entry_reversed',
  'document_uploaded',
  'document_read',
  'document_review_started',
  'document_approved',
  'document_rejected',
  'document_deleted',
  'agreement_created',
  'agreement_sent',
  'agreement_signed',
  'agreement_read',
  'agreement_deleted',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

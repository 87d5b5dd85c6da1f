import type { ReportRejectionCode } from '../../../../../contracts/enums';
import type { Metric } from '../../../../../contracts/telemetryRules';

/** A decoder's output. Undefined means absent; NaN means present but unreadable. */
export interface TelemetryReport extends Partial<Record<Metric, number>> {
  deviceId: string;
  reportedAtMs?: number;
  lat?: number;
  lng?: number;
  fixAtMs?: number;
  isCharging?: boolean;
}

export interface Fix {
  lat: number;
  lng: number;
  atMs: number;
}

/** A report ready to store. A null metric was out of range; an undefined one was absent. */
export interface NormalisedReport extends Record<Metric, number | null | undefined> {
  deviceId: string;
  atMs: number;
  fix: Fix | undefined;
  isCharging: boolean | undefined;
}

export interface RejectedReport {
  /** Empty when the report has no readable device id. */
  deviceId: string;
  code: ReportRejectionCode;
}

export type DecodedReport = TelemetryReport | RejectedReport;

export const UNREADABLE_REPORT: RejectedReport = { deviceId: '', code: 'REPORT_INVALID' };

export function isRejected(report: object): report is RejectedReport {
  return 'code' in report;
}

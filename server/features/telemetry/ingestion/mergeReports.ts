import {
  isStale,
  METRICS,
  WARNING_TEMP_C,
  type Metric,
} from '../../../../contracts/telemetryRules';
import { groupBy } from '../../../utils/groupBy';
import type { Fix, NormalisedReport } from './decoders/report';

/** The reports of one device in a batch, reduced to one snapshot row. */
export interface DeviceUpdate extends Record<Metric | 'isCharging', NormalisedReport | undefined> {
  deviceId: string;
  /** Oldest first. */
  reports: NormalisedReport[];
  fix: Fix | undefined;
}

/** A rebooted unit reports 0 for its counters, so 0 never replaces an earlier reading. */
function isCounter(metric: Metric): boolean {
  return metric === 'runHours' || metric === 'odometerKm';
}

function mergeDeviceReports(deviceId: string, reports: NormalisedReport[]): DeviceUpdate {
  reports.sort((first, second) => first.atMs - second.atMs);
  const update: DeviceUpdate = {
    deviceId,
    reports,
    socPct: undefined,
    sohPct: undefined,
    tempC: undefined,
    runHours: undefined,
    odometerKm: undefined,
    isCharging: undefined,
    fix: undefined,
  };
  for (const report of reports) {
    for (const metric of METRICS) {
      const value = report[metric];
      const isReset =
        value === 0 &&
        isCounter(metric) &&
        update[metric] !== undefined &&
        update[metric][metric] !== 0;
      if (value !== undefined && !isReset) update[metric] = report;
    }
    if (report.isCharging !== undefined) update.isCharging = report;
    if (report.fix && report.fix.atMs >= (update.fix?.atMs ?? 0)) update.fix = report.fix;
  }
  return update;
}

/** Selects, per device and field, the report that holds the newest value. */
export function mergeReports(reports: NormalisedReport[]): DeviceUpdate[] {
  const reportsByDevice = groupBy(reports, (report) => report.deviceId);
  return Array.from(reportsByDevice, ([deviceId, deviceReports]) =>
    mergeDeviceReports(deviceId, deviceReports),
  );
}

export function hasFreshHotReport({ reports }: DeviceUpdate, nowMs: number): boolean {
  return reports.some(
    (report) => (report.tempC ?? 0) >= WARNING_TEMP_C && !isStale(report.atMs, nowMs),
  );
}

import { MAX_REPORT_AGE_MS } from '../../../../contracts/limits';
import { isInRange, type Metric } from '../../../../contracts/telemetryRules';
import type { Fix, NormalisedReport, RejectedReport, TelemetryReport } from './decoders/report';

/** Caps `timeMs` at the time of receipt. Returns undefined when it is unreadable or too old. */
function normaliseTime(timeMs: number, receivedAtMs: number): number | undefined {
  return timeMs >= receivedAtMs - MAX_REPORT_AGE_MS ? Math.min(timeMs, receivedAtMs) : undefined;
}

function normaliseMetric(metric: Metric, value: number | undefined): number | null | undefined {
  return value === undefined || isInRange(metric, value) ? value : null;
}

function normaliseFix(
  { lat = NaN, lng = NaN }: TelemetryReport,
  atMs: number | undefined,
): Fix | undefined {
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid && atMs !== undefined ? { lat, lng, atMs } : undefined;
}

export function normaliseReport(
  report: TelemetryReport,
  receivedAtMs: number,
): NormalisedReport | RejectedReport {
  const { deviceId } = report;
  const atMs = normaliseTime(report.reportedAtMs ?? receivedAtMs, receivedAtMs);
  if (atMs === undefined) return { deviceId, code: 'TIMESTAMP_INVALID' };
  // A sleeping battery controller reports zero for all of its values.
  const battery: Partial<TelemetryReport> =
    report.socPct === 0 && report.sohPct === 0 ? {} : report;
  return {
    deviceId,
    atMs,
    socPct: normaliseMetric('socPct', battery.socPct),
    sohPct: normaliseMetric('sohPct', battery.sohPct),
    tempC: normaliseMetric('tempC', battery.tempC),
    runHours: normaliseMetric('runHours', report.runHours),
    odometerKm: normaliseMetric('odometerKm', report.odometerKm),
    fix: normaliseFix(report, normaliseTime(report.fixAtMs ?? atMs, receivedAtMs)),
    isCharging: battery.isCharging,
  };
}

import type { TFunction } from 'i18next';
import type { Telemetry } from '../../contracts/schemas/telemetry';
import {
  getDisplayValue,
  getTemperatureLevel,
  isLowCharge,
  isStale,
  type Metric,
  type TemperatureLevel,
} from '../../contracts/telemetryRules';
import { formatAge, formatDuration, formatNumber } from './format';

export interface MetricReading {
  value: number | null;
  measuredAt: string | null;
  isStale: boolean;
}

function buildReading(
  value: number | null,
  measuredAt: string | null,
  nowMs: number,
): MetricReading {
  return {
    value,
    measuredAt,
    isStale: measuredAt !== null && isStale(Date.parse(measuredAt), nowMs),
  };
}

export function readMetric(telemetry: Telemetry, metric: Metric, nowMs: number): MetricReading {
  return buildReading(
    getDisplayValue(metric, telemetry[metric]),
    telemetry.measuredAt[metric],
    nowMs,
  );
}

/** A cache written by 1.0.0 lacks both `packVoltage` fields. */
export function readVoltage({ packVoltage, measuredAt }: Telemetry, nowMs: number): MetricReading {
  return buildReading(packVoltage ?? null, measuredAt.packVoltage ?? null, nowMs);
}

export function getHeatLevel({
  tempC,
  isTempOverRange,
}: Pick<Telemetry, 'tempC' | 'isTempOverRange'>): TemperatureLevel {
  return isTempOverRange ? 'critical' : getTemperatureLevel(getDisplayValue('tempC', tempC) ?? 0);
}

export function getChargeState(telemetry: Telemetry, nowMs: number): 'charging' | 'low' | 'normal' {
  const charge = readMetric(telemetry, 'socPct', nowMs);
  if (telemetry.isCharging && !charge.isStale) return 'charging';
  return charge.value !== null && isLowCharge(charge.value) ? 'low' : 'normal';
}

export function describeRange(t: TFunction, { estimatedRangeKm }: Telemetry): string | null {
  return estimatedRangeKm === null
    ? null
    : t('home.range', { km: formatNumber(Math.round(estimatedRangeKm)) });
}

export function describeCharging(
  t: TFunction,
  { socPct, estimatedMinutesToFull }: Telemetry,
): string {
  if (getDisplayValue('socPct', socPct) === 100) return t('home.full');
  if (!estimatedMinutesToFull) return t('home.charging');
  const duration = formatDuration(t, Math.ceil(estimatedMinutesToFull / 5) * 5);
  return t('home.chargingUntilFull', { duration });
}

/** The text that Home reads aloud: the age of old values first, then any warning, charge and range. */
export function buildSpokenSummary(t: TFunction, telemetry: Telemetry, nowMs: number): string {
  const charge = readMetric(telemetry, 'socPct', nowMs);
  const temperature = readMetric(telemetry, 'tempC', nowMs);
  const voltage = readVoltage(telemetry, nowMs);
  const staleSince = [charge.value === null ? voltage : charge, temperature].find(
    (reading) => reading.isStale,
  )?.measuredAt;
  const level = getHeatLevel(telemetry);
  const sentences = [
    staleSince && t('speech.stale', { age: formatAge(t, staleSince, nowMs) }),
    level !== 'normal' && t(`home.heatAdvice.${level}`),
    charge.value === null
      ? t('speech.chargeUnknown')
      : t('speech.charge', { percent: charge.value }),
    charge.value === null &&
      voltage.value !== null &&
      t('speech.voltage', { volts: formatNumber(voltage.value) }),
    telemetry.estimatedRangeKm !== null &&
      t('speech.range', { km: Math.round(telemetry.estimatedRangeKm) }),
    getChargeState(telemetry, nowMs) === 'low' && t('home.lowCharge'),
  ];
  return sentences.filter(Boolean).join(' ');
}

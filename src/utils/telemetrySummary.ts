import type { TFunction } from 'i18next';
import type { Telemetry } from '../../contracts/schemas/telemetry';
import {
  getDisplayValue,
  getTemperatureLevel,
  isLowCharge,
  isStale,
  type Metric,
} from '../../contracts/telemetryRules';
import { formatAge, formatNumber } from './format';

export interface MetricReading {
  value: number | null;
  measuredAt: string | null;
  isStale: boolean;
}

export function readMetric(telemetry: Telemetry, metric: Metric, nowMs: number): MetricReading {
  const measuredAt = telemetry.measuredAt[metric];
  return {
    value: getDisplayValue(metric, telemetry[metric]),
    measuredAt,
    isStale: measuredAt !== null && isStale(Date.parse(measuredAt), nowMs),
  };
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
  const totalMinutes = Math.ceil(estimatedMinutesToFull / 5) * 5;
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const duration = [
    hours > 0 && t('duration.hours', { count: hours }),
    minutes > 0 && t('duration.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
  return t('home.chargingUntilFull', { duration });
}

/** The text that Home reads aloud: the age of old values first, then any warning, charge and range. */
export function buildSpokenSummary(t: TFunction, telemetry: Telemetry, nowMs: number): string {
  const charge = readMetric(telemetry, 'socPct', nowMs);
  const temperature = readMetric(telemetry, 'tempC', nowMs);
  const staleSince = [charge, temperature].find((reading) => reading.isStale)?.measuredAt;
  const level = getTemperatureLevel(temperature.value ?? 0);
  const sentences = [
    staleSince && t('speech.stale', { age: formatAge(t, staleSince, nowMs) }),
    level !== 'normal' && t(`home.heatAdvice.${level}`),
    charge.value === null
      ? t('speech.chargeUnknown')
      : t('speech.charge', { percent: charge.value }),
    telemetry.estimatedRangeKm !== null &&
      t('speech.range', { km: Math.round(telemetry.estimatedRangeKm) }),
    getChargeState(telemetry, nowMs) === 'low' && t('home.lowCharge'),
  ];
  return sentences.filter(Boolean).join(' ');
}

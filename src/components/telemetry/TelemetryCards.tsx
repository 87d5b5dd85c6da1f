import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryPeriod } from '../../../contracts/enums';
import type { Telemetry } from '../../../contracts/schemas/telemetry';
import type { Metric } from '../../../contracts/telemetryRules';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAge, joinCaption } from '../../utils/format';
import { buildSpokenSummary, getHeatLevel, readMetric } from '../../utils/telemetrySummary';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SpeakButton } from '../ui/SpeakButton';
import { ChargeCard } from './ChargeCard';
import { MetricCard, type TelemetryCardProps } from './MetricCard';

const CARD_ROWS = [
  ['tempC', 'sohPct'],
  ['runHours', 'odometerKm'],
] as const;
const METRIC_PERIODS: Record<Metric, HistoryPeriod> = {
  socPct: 'day',
  tempC: 'day',
  runHours: 'month',
  odometerKm: 'month',
  sohPct: 'year',
};

export function TelemetryCards({ telemetry }: { telemetry: Telemetry }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const { measuredAt, isStale } = readMetric(telemetry, 'tempC', nowMs);
  const level = getHeatLevel(telemetry);
  const getCardProps = (metric: Metric): TelemetryCardProps => ({
    telemetry,
    nowMs,
    onPress: () =>
      router.navigate(
        `/history/${telemetry.vehicleId}?period=${METRIC_PERIODS[metric]}&metric=${metric}`,
      ),
  });
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
          {telemetry.registrationNo}
        </AppText>
        <SpeakButton isIconOnly text={buildSpokenSummary(t, telemetry, nowMs)} />
      </Row>
      {level !== 'normal' && (
        <Notice
          tone={level === 'critical' ? 'danger' : 'warning'}
          message={joinCaption(
            isStale && measuredAt && formatAge(t, measuredAt, nowMs),
            t(`home.heatAdvice.${level}`),
          )}
        />
      )}
      <ChargeCard {...getCardProps('socPct')} />
      {CARD_ROWS.map((metrics) => (
        <Row key={metrics[0]} wraps style={{ alignItems: 'stretch' }}>
          {metrics.map((metric) => (
            <MetricCard key={metric} metric={metric} {...getCardProps(metric)} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

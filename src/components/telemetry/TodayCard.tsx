import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, MISSING_VALUE } from '../../utils/format';
import { getTodayDistanceKm } from '../../utils/telemetrySummary';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import type { TelemetryCardProps } from './MetricCard';

export function TodayCard({ telemetry, nowMs, onPress }: TelemetryCardProps): ReactNode {
  const { t } = useTranslation();
  const distanceKm = getTodayDistanceKm(telemetry, nowMs);
  return (
    <Card onPress={onPress} style={{ padding: 12 }}>
      <Row>
        <IconTile size={28} name="today-outline" />
        <Row grows wraps gap="xs" style={{ justifyContent: 'space-between' }}>
          <Column gap="none">
            <AppText variant="label">{t('home.today')}</AppText>
            <AppText variant="caption">{t('home.openWeek')}</AppText>
          </Column>
          <AppText variant="heading">
            {distanceKm === null ? MISSING_VALUE : `${formatNumber(distanceKm)} ${t('units.km')}`}
          </AppText>
        </Row>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

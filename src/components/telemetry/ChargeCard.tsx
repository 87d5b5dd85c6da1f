import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme/tokens';
import { MISSING_VALUE } from '../../utils/format';
import {
  describeCharging,
  describeRange,
  getChargeState,
  readMetric,
} from '../../utils/telemetrySummary';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import type { TelemetryCardProps } from './MetricCard';
import { ReadingAge } from './ReadingAge';

const STATE_TONES = { charging: 'success', low: 'warning', normal: 'brand' } as const;

export function ChargeCard({ telemetry, nowMs, onPress }: TelemetryCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reading = readMetric(telemetry, 'socPct', nowMs);
  const state = getChargeState(telemetry, nowMs);
  const range = describeRange(t, telemetry);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row wraps gap="xs" style={styles.heading}>
        <AppText variant="label">{t('metrics.socPct')}</AppText>
        <ReadingAge reading={reading} nowMs={nowMs} />
      </Row>
      <Row gap="md">
        <AppText variant="display">
          {reading.value === null ? MISSING_VALUE : `${reading.value}%`}
        </AppText>
        <Row grows gap="none" aria-hidden>
          <Column grows style={[styles.battery, { borderColor: colors.outline }]}>
            <ProgressBar
              label={t('metrics.socPct')}
              height={40}
              fraction={(reading.value ?? 0) / 100}
              tone={reading.isStale ? 'neutral' : STATE_TONES[state]}
            />
          </Column>
          <View style={[styles.terminal, { backgroundColor: colors.outline }]} />
        </Row>
      </Row>
      {range !== null && (
        <AppText variant="title" tone={reading.isStale ? 'neutral' : 'brand'}>
          {range}
        </AppText>
      )}
      {state === 'charging' && (
        <Chip tone="success" icon="flash-outline" label={describeCharging(t, telemetry)} />
      )}
      {state === 'low' && (
        <Chip tone="warning" icon="battery-dead-outline" label={t('home.lowCharge')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 12 },
  heading: { justifyContent: 'space-between' },
  battery: { borderWidth: 2, borderRadius: radii.md, padding: 3 },
  terminal: {
    width: 5,
    height: 18,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
});

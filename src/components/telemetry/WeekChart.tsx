import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_MS } from '../../../contracts/calendar';
import type { History, HistoryPoint } from '../../../contracts/schemas/telemetry';
import { sumPoints } from '../../utils/chartGeometry';
import { formatDate, formatHours, formatNumber } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { SpeakButton } from '../ui/SpeakButton';

const DAYS_PER_WEEK = 7;

function findValue(points: HistoryPoint[], timeMs: number): number | null {
  return points.find(({ at }) => Date.parse(at) === timeMs)?.value ?? null;
}

interface Usage {
  distanceKm: number | null;
  runHours: number | null;
}

function buildSpokenUsage(t: TFunction, label: string, { distanceKm, runHours }: Usage): string {
  const figures = [
    distanceKm !== null && t('history.spokenDistance', { km: formatNumber(distanceKm) }),
    runHours !== null && formatHours(t, runHours, 'spokenDuration'),
  ];
  return t('speech.sentence', {
    text: `${label}: ${figures.filter(Boolean).join(', ') || t('history.noData')}`,
  });
}

interface TotalsProps extends Usage {
  variant: 'strong' | 'value';
}

function Totals({ distanceKm, runHours, variant }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps style={styles.spread}>
      <AppText variant={variant}>{`${formatNumber(distanceKm)} ${t('units.km')}`}</AppText>
      <Row gap="xs">
        <Icon name="time-outline" size={18} />
        <AppText>{formatHours(t, runHours)}</AppText>
      </Row>
    </Row>
  );
}

interface WeekChartProps {
  history: History;
}

/** One bar per day, newest first, each labelled with its distance and hours. */
export function WeekChart({ history }: WeekChartProps): ReactNode {
  const { t } = useTranslation();
  const { distanceKm: distances = [], runHours: hours = [] } = history.series;
  const maxDistanceKm = Math.max(1, ...distances.map((point) => point.value));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_item, index) => {
    const startMs = Date.parse(history.from) + index * DAY_MS;
    const [distanceKm, runHours] = [findValue(distances, startMs), findValue(hours, startMs)];
    return { startMs, distanceKm, runHours, hasData: (distanceKm ?? runHours) !== null };
  });
  const firstIndex = days.findIndex((day) => day.hasData);
  if (firstIndex < 0)
    return (
      <Card>
        <AppText>{t('history.empty')}</AppText>
      </Card>
    );

  const listedDays = days.slice(firstIndex).reverse();
  const total = { distanceKm: sumPoints(distances), runHours: sumPoints(hours) };
  const sentences = [
    buildSpokenUsage(t, t('history.weekTotal'), total),
    ...listedDays.map((day) => buildSpokenUsage(t, formatDate(t, day.startMs, 'weekday'), day)),
  ];
  return (
    <>
      <Card>
        <Row style={styles.spread}>
          <AppText variant="strong" role="heading" aria-level={2}>
            {t('history.weekTotal')}
          </AppText>
          <SpeakButton isIconOnly text={sentences.join(' ')} />
        </Row>
        <Totals variant="value" {...total} />
      </Card>
      <Card>
        <Column role="list">
          {listedDays.map(({ startMs, distanceKm, runHours, hasData }) => (
            <View key={startMs} role="listitem">
              <AppText variant="small">{formatDate(t, startMs, 'weekday')}</AppText>
              {hasData ? (
                <>
                  <Totals variant="strong" distanceKm={distanceKm} runHours={runHours} />
                  <View aria-hidden>
                    <ProgressBar
                      label={t('history.series.distanceKm')}
                      fraction={(distanceKm ?? 0) / maxDistanceKm}
                    />
                  </View>
                </>
              ) : (
                <AppText>{t('history.noData')}</AppText>
              )}
            </View>
          ))}
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
});

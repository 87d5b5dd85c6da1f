import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { DAY_MS } from '../../../contracts/calendar';
import type { History } from '../../../contracts/schemas/telemetry';
import { CRITICAL_TEMP_C, LOW_CHARGE_PCT, WARNING_TEMP_C } from '../../../contracts/telemetryRules';
import { useTheme } from '../../contexts/ThemeContext';
import type { Tone } from '../../theme/colors';
import {
  buildBarPath,
  buildLinePath,
  createChartScale,
  findNearestPoint,
  sumPoints,
} from '../../utils/chartGeometry';
import { formatDate, formatHours, formatNumber, joinCaption } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

export type SeriesName = keyof History['series'];

interface ChartDefinition {
  unit: 'percent' | 'celsius' | 'km' | 'hours';
  /** Labelled values; the axis extends beyond them to fit the data. A bar chart has none. */
  ticks?: number[];
  bands?: [from: number, to: number, tone: Tone][];
}

const CHARTS: Record<SeriesName, ChartDefinition> = {
  socPct: {
    unit: 'percent',
    ticks: [0, LOW_CHARGE_PCT, 60, 100],
    bands: [[0, LOW_CHARGE_PCT, 'warning']],
  },
  tempC: {
    unit: 'celsius',
    ticks: [15, 30, WARNING_TEMP_C, CRITICAL_TEMP_C, 65],
    bands: [
      [WARNING_TEMP_C, CRITICAL_TEMP_C, 'warning'],
      [CRITICAL_TEMP_C, Infinity, 'danger'],
    ],
  },
  sohPct: { unit: 'percent', ticks: [70, 80, 90, 100] },
  distanceKm: { unit: 'km' },
  runHours: { unit: 'hours' },
};
/** A longer time axis is labelled with months. */
const MAX_DAY_LABEL_SPAN_MS = 90 * DAY_MS;
const AXIS_LABEL_WIDTH_PX = 84;
const SPARSE_POINT_COUNT = 3;
const HEIGHT_PX = 140;
const AXIS_WIDTH_PX = 34;
const MARKER_RADIUS_PX = 4;
/** Keeps a marker on the plot's edge inside the canvas. */
const PADDING_PX = MARKER_RADIUS_PX + 1;
const CANVAS_HEIGHT_PX = HEIGHT_PX + 2 * PADDING_PX;

interface HistoryChartProps {
  history: History;
  seriesName: SeriesName;
}

export function HistoryChart({ history, seriesName }: HistoryChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedAt, setSelectedAt] = useState<string>();
  const { unit, ticks: lineTicks, bands = [] } = CHARTS[seriesName];
  const points = history.series[seriesName] ?? [];
  const values = points.map((point) => point.value);
  const barTop = Math.ceil(Math.max(1, ...values) / 10) * 10;
  const ticks = lineTicks ?? [0, barTop / 2, barTop];
  const maxValue = Math.max(...ticks, ...values);
  const scale = createChartScale(
    history,
    points,
    [Math.min(...ticks, ...values), maxValue],
    width,
    HEIGHT_PX,
  );
  const { fromMs, toMs } = scale;
  const isIntraday = history.period === 'day';
  const axisDateStyle = toMs - fromMs > MAX_DAY_LABEL_SPAN_MS ? 'month' : 'dayMonth';
  const selectedPoint = points.find(({ at }) => at === selectedAt) ?? points[points.length - 1];
  const selectPoint = (x: number): void => setSelectedAt(findNearestPoint(points, scale, x)?.at);
  const axisTimes =
    width >= 3 * AXIS_LABEL_WIDTH_PX * textScale
      ? [fromMs, (fromMs + toMs) / 2, toMs]
      : [fromMs, toMs];
  const canvasWidth = width + 2 * PADDING_PX;
  const lineWidth = points.length <= SPARSE_POINT_COUNT ? 6 : 2;
  const formatValue = (value: number): string =>
    unit === 'hours'
      ? formatHours(t, value)
      : `${formatNumber(value)}${unit === 'percent' ? '' : ' '}${t(`units.${unit}`)}`;
  const summary = lineTicks
    ? t('history.lowestHighest', {
        lowest: formatValue(Math.min(...values)),
        highest: formatValue(Math.max(...values)),
      })
    : t('history.total', {
        total: formatValue(Math.round(sumPoints(points) ?? 0)),
      });

  return (
    <Card>
      <View>
        <AppText variant="strong" role="heading" aria-level={2}>
          {t(`history.series.${seriesName}`)}
        </AppText>
        <AppText variant="small">{points.length > 0 ? summary : t('history.empty')}</AppText>
      </View>
      {selectedPoint && (
        <AppText variant="label" tone="brand">
          {joinCaption(
            formatDate(t, selectedPoint.at, isIntraday ? 'dateTime' : 'date'),
            formatValue(selectedPoint.value),
          )}
        </AppText>
      )}
      <View
        aria-hidden
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg
          width={canvasWidth}
          height={CANVAS_HEIGHT_PX}
          viewBox={`${-PADDING_PX} ${-PADDING_PX} ${canvasWidth} ${CANVAS_HEIGHT_PX}`}
          style={styles.canvas}
        >
          {bands.map(([from, to, tone]) => {
            const top = scale.getY(Math.min(to, maxValue));
            return (
              <Rect
                key={tone}
                width={width}
                y={top}
                height={scale.getY(from) - top}
                fill={colors.tones[tone].tint}
              />
            );
          })}
          <Path
            d={ticks.map((tick) => `M0 ${scale.getY(tick)}H${width}`).join('')}
            stroke={colors.divider}
          />
          <Path
            d={lineTicks ? buildLinePath(points, scale) : buildBarPath(points, scale)}
            fill="none"
            stroke={colors.tones.brand.text}
            strokeWidth={lineTicks ? lineWidth : scale.getX(fromMs) * 1.4}
            strokeLinecap={lineTicks ? 'round' : 'butt'}
            strokeLinejoin="round"
          />
          {selectedPoint && (
            <Circle
              cx={scale.getX(Date.parse(selectedPoint.at))}
              cy={scale.getY(selectedPoint.value)}
              r={MARKER_RADIUS_PX}
              fill={colors.card}
              stroke={colors.tones.brand.text}
              strokeWidth={2}
            />
          )}
        </Svg>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            style={[styles.tick, { top: scale.getY(tick) - 8 }]}
          >
            {tick}
          </AppText>
        ))}
        <Row style={styles.timeAxis}>
          {axisTimes.map((timeMs) => (
            <AppText key={timeMs} variant="caption" isCentered>
              {formatDate(t, timeMs, isIntraday ? 'time' : axisDateStyle)}
            </AppText>
          ))}
        </Row>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => selectPoint(nativeEvent.locationX)}
          onResponderMove={({ nativeEvent }) => selectPoint(nativeEvent.locationX)}
          onPointerMove={({ nativeEvent }) => selectPoint(nativeEvent.offsetX)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: AXIS_WIDTH_PX, marginTop: 8 },
  canvas: { margin: -PADDING_PX },
  tick: {
    position: 'absolute',
    left: -AXIS_WIDTH_PX - 10,
    width: AXIS_WIDTH_PX + 4,
    textAlign: 'right',
  },
  timeAxis: { justifyContent: 'space-between', alignItems: 'flex-start', marginTop: 4 },
});

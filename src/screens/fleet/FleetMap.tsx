import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../../contracts/schemas/vehicles';
import { isLowCharge, isStale } from '../../../contracts/telemetryRules';
import { MapPanel } from '../../components/telemetry/MapPanel';
import { TEMPERATURE_TONES } from '../../components/telemetry/MetricCard';
import { AppText } from '../../components/ui/AppText';
import { MoreButton } from '../../components/ui/InlineList';
import { Row } from '../../components/ui/Layout';
import type { PagedQuery } from '../../hooks/useApi';
import { useServerTime } from '../../hooks/useServerTime';
import type { MapMarker } from '../../platform/types';
import { spacing } from '../../theme/tokens';
import { getHeatLevel } from '../../utils/telemetrySummary';

function buildMarker(vehicle: Vehicle, nowMs: number): MapMarker[] {
  const { id, lat, lng, fixAt, socPct, registrationNo } = vehicle;
  if (lat === null || lng === null || fixAt === null) return [];
  const warningTone =
    TEMPERATURE_TONES[getHeatLevel(vehicle)] ??
    (isLowCharge(socPct ?? 100) ? 'warning' : undefined);
  return [
    {
      id,
      lat,
      lng,
      subject: 'vehicle',
      label: registrationNo,
      tone: warningTone ?? (isStale(Date.parse(fixAt), nowMs) ? 'neutral' : 'brand'),
    },
  ];
}

/** Plots the loaded vehicles of the list. */
export function FleetMap({
  query,
  onSelect,
}: {
  query: PagedQuery<Vehicle>;
  onSelect(vehicleId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const [hasMoved, setHasMoved] = useState(false);
  const markers = (query.data ?? []).flatMap((vehicle) => buildMarker(vehicle, nowMs));
  return (
    <>
      <MapPanel
        markers={markers}
        focus={hasMoved ? null : markers}
        onUserMove={() => setHasMoved(true)}
        onMarkerPress={onSelect}
      />
      <Row wraps style={{ padding: spacing.sm }}>
        <AppText variant="caption">{t('fleet.mapLegend', { count: markers.length })}</AppText>
        <MoreButton query={query} />
      </Row>
    </>
  );
}

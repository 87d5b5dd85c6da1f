import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { isStale } from '../../../contracts/telemetryRules';
import { MapPanel } from '../../components/telemetry/MapPanel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { TaskButton } from '../../components/ui/TaskButton';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhonePosition } from '../../hooks/usePhonePosition';
import { useServerTime } from '../../hooks/useServerTime';
import { useOwnTelemetry } from '../../hooks/useTelemetry';
import type { MapMarker } from '../../platform/types';
import { spacing } from '../../theme/tokens';
import { formatAge } from '../../utils/format';
import { LocationExplainer } from './LocationExplainer';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getMapsAppUrl } = useDevice();
  const hasVehicle = useAccount().user.vehicleId !== null;
  const nowMs = useServerTime();
  const { query: telemetry, hasAskedServer, isAskingServer } = useOwnTelemetry();
  const { lat = null, lng = null, fixAt = null } = telemetry.data ?? {};
  const fix =
    lat !== null && lng !== null && fixAt !== null
      ? { lat, lng, age: formatAge(t, fixAt, nowMs), isFresh: !isStale(Date.parse(fixAt), nowMs) }
      : null;
  // A cached fix is usually old, so the permission prompt waits for the server's answer.
  const needsFallback = !fix?.isFresh && hasAskedServer;
  const phone = usePhonePosition(needsFallback && !isAskingServer);
  const phoneResult = needsFallback && !phone.isError ? phone.data : undefined;

  const markers: MapMarker[] = [];
  if (fix)
    markers.push({
      ...fix,
      id: 'vehicle',
      subject: 'vehicle',
      tone: fix.isFresh ? 'brand' : 'neutral',
      label: t(fix.isFresh ? 'map.states.vehicle' : 'map.lastKnown'),
    });
  if (typeof phoneResult === 'object')
    markers.push({
      ...phoneResult,
      id: 'phone',
      subject: 'phone',
      tone: 'brand',
      label: t('map.phoneMarker'),
    });

  let state: 'vehicle' | 'phone' | 'denied' | 'unavailable' | 'searching' =
    needsFallback && phone.errorUpdateCount > 0 ? 'unavailable' : 'searching';
  if (fix?.isFresh) state = 'vehicle';
  else if (phoneResult) state = phoneResult === 'denied' ? 'denied' : 'phone';
  // The map follows its subject until the user moves it, and again when the subject changes.
  const [movedInState, setMovedInState] = useState<string>();

  function recentreMap(): void {
    setMovedInState(undefined);
    if (needsFallback) void phone.refetch();
  }

  return (
    <Screen kind="tab" title={t('map.title')} hasFailedPoll={telemetry.isError}>
      <MapPanel
        markers={markers}
        focus={movedInState === state ? null : markers.filter((marker) => marker.id === state)}
        onUserMove={() => setMovedInState(state)}
      />
      <ScrollView
        style={[styles.card, { borderColor: colors.divider }]}
        contentContainerStyle={styles.cardContent}
      >
        <Row>
          <Column grows gap="none" role="status">
            <AppText variant="strong">{t(`map.states.${state}`)}</AppText>
            <AppText variant="small">
              {fix
                ? t(fix.isFresh ? 'home.updated' : 'map.lastSeen', { age: fix.age })
                : t(hasVehicle ? 'map.noFix' : 'map.noVehicle')}
            </AppText>
          </Column>
          <Button
            isIconOnly
            variant="secondary"
            icon="locate-outline"
            label={t('map.recentre')}
            onPress={recentreMap}
          />
        </Row>
        {state === 'denied' && <LocationExplainer onRetry={phone.refetch} />}
        {state === 'unavailable' && (
          <TaskButton label={t('common.retry')} onPress={phone.refetch} />
        )}
        {fix && (
          <TaskButton
            variant="secondary"
            icon="navigate-outline"
            label={t('map.openInMapsApp')}
            onPress={() => Linking.openURL(getMapsAppUrl(fix))}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, borderTopWidth: 1 },
  cardContent: { padding: spacing.md, gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/account/CallButton';
import { Chip } from '../../components/ui/Chip';
import { MoreButton } from '../../components/ui/InlineList';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { TaskButton } from '../../components/ui/TaskButton';
import { useServerTime } from '../../hooks/useServerTime';
import { useHeatAlerts, useVehicleActions } from '../../hooks/useVehicles';
import { formatAge, joinCaption } from '../../utils/format';

export function HeatAlertList({ onSelect }: { onSelect(vehicleId: string): void }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const query = useHeatAlerts();
  const { acknowledgeHeatAlert } = useVehicleActions();
  return (
    <>
      {query.data?.map((alert) => (
        <ListRow
          key={alert.id}
          icon="flame-outline"
          tone="danger"
          title={alert.registrationNo}
          caption={joinCaption(alert.driverName, formatAge(t, alert.raisedAt, nowMs))}
          chips={
            <Chip
              tone="danger"
              icon="warning-outline"
              label={t(`fleet.alerts.${alert.level}`, { tempC: Math.floor(alert.tempC) })}
            />
          }
          onPress={() => onSelect(alert.vehicleId)}
        >
          <Row wraps>
            <CallButton phone={alert.driverPhone} />
            <TaskButton
              grows
              variant="danger"
              label={t('fleet.acknowledge')}
              onPress={() => acknowledgeHeatAlert(alert.id)}
            />
          </Row>
        </ListRow>
      ))}
      <MoreButton query={query} />
    </>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import type { Telemetry } from '../../../contracts/schemas/telemetry';
import type { Vehicle } from '../../../contracts/schemas/vehicles';
import { isStale } from '../../../contracts/telemetryRules';
import { CallButton } from '../../components/account/CallButton';
import { FormDialog } from '../../components/forms/FormDialog';
import { DriverPickerDialog } from '../../components/staff/PickerDialogs';
import { TrackerChips } from '../../components/staff/TrackerChips';
import { MapPanel } from '../../components/telemetry/MapPanel';
import { TelemetryCards } from '../../components/telemetry/TelemetryCards';
import { AppText } from '../../components/ui/AppText';
import { ConfirmButton, DialogButton } from '../../components/ui/ConfirmDialog';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { TaskButton } from '../../components/ui/TaskButton';
import { useDevice } from '../../contexts/DeviceContext';
import { useServerTime } from '../../hooks/useServerTime';
import { useTelemetry } from '../../hooks/useTelemetry';
import { useVehicle, useVehicleActions } from '../../hooks/useVehicles';
import { formatAge, formatPerson, formatPhone } from '../../utils/format';
import { goBack } from '../../utils/goBack';
import { OpenAlertList, PastAlertSection } from './AlertLists';
import { buildVehicleUpdate, VehicleDialog } from './VehicleDialog';

function PositionSection({
  telemetry: { vehicleId, registrationNo, lat, lng, fixAt },
}: {
  telemetry: Telemetry;
}): ReactNode {
  const { t } = useTranslation();
  const { getMapsAppUrl } = useDevice();
  const nowMs = useServerTime();
  const [hasMoved, setHasMoved] = useState(false);
  if (lat === null || lng === null || fixAt === null) return null;
  const tone = isStale(Date.parse(fixAt), nowMs) ? 'neutral' : 'brand';
  return (
    <Section title={t('map.states.vehicle')}>
      <AppText variant="small">{t('home.updated', { age: formatAge(t, fixAt, nowMs) })}</AppText>
      <View style={{ height: 220 }}>
        <MapPanel
          markers={[{ id: vehicleId, lat, lng, tone, subject: 'vehicle', label: registrationNo }]}
          focus={hasMoved ? null : [{ lat, lng }]}
          onUserMove={() => setHasMoved(true)}
        />
      </View>
      <TaskButton
        variant="secondary"
        icon="navigate-outline"
        label={t('map.openInMapsApp')}
        onPress={() => Linking.openURL(getMapsAppUrl({ lat, lng }))}
      />
    </Section>
  );
}

function DriverLinkSection({
  vehicle: { id, assignedUserId, driverName, driverPhone, registrationNo },
}: {
  vehicle: Vehicle;
}): ReactNode {
  const { t } = useTranslation();
  const { updateVehicle } = useVehicleActions();
  return (
    <Section title={t('roles.driver')}>
      {assignedUserId ? (
        <ListRow
          icon="person-outline"
          title={driverName || t('common.noName')}
          caption={formatPhone(driverPhone)}
          onPress={() => router.navigate(`/driver/${assignedUserId}`)}
        >
          <Row wraps>
            <CallButton phone={driverPhone} />
            <ConfirmButton
              variant="dangerOutline"
              label={t('vehicle.unlink')}
              message={t('vehicle.unlinkQuestion', {
                name: formatPerson(t, driverName, driverPhone),
                registrationNo,
              })}
              onConfirm={() =>
                updateVehicle(id, { assignedUserId: null, expectedAssignedUserId: assignedUserId })
              }
            />
          </Row>
        </ListRow>
      ) : (
        <DialogButton
          icon="link-outline"
          label={t('vehicle.linkDriver')}
          renderDialog={(closeDialog) => (
            <DriverPickerDialog
              title={t('vehicle.linkDriver')}
              onPick={(user) =>
                updateVehicle(id, { assignedUserId: user.id, expectedAssignedUserId: null })
              }
              onClose={closeDialog}
            />
          )}
        />
      )}
    </Section>
  );
}

export function VehicleDetail({
  vehicleId,
  onRemoved,
}: {
  vehicleId: string;
  onRemoved(): void;
}): ReactNode {
  const { t } = useTranslation();
  const telemetryQuery = useTelemetry(vehicleId);
  const { updateVehicle, deleteVehicle } = useVehicleActions();
  return (
    <ScrollBody>
      <QueryView query={useVehicle(vehicleId)}>
        {(vehicle) => (
          <>
            <AppText variant="heading" role="heading" aria-level={2}>
              {vehicle.registrationNo}
            </AppText>
            <QueryView query={telemetryQuery}>
              {(telemetry) => <TelemetryCards telemetry={telemetry} />}
            </QueryView>
            <OpenAlertList vehicleId={vehicleId} />
            <DriverLinkSection vehicle={vehicle} />
            {telemetryQuery.data && <PositionSection telemetry={telemetryQuery.data} />}
            <ListRow
              icon="radio-outline"
              title={vehicle.trackerDeviceId}
              caption={t('fields.trackerDeviceId')}
              chips={<TrackerChips vehicle={vehicle} />}
            />
            <Row wraps>
              <DialogButton
                grows
                variant="secondary"
                label={t('vehicle.edit')}
                renderDialog={(closeDialog) => (
                  <VehicleDialog
                    title={t('vehicle.edit')}
                    vehicle={vehicle}
                    onSubmit={(values) =>
                      updateVehicle(vehicleId, buildVehicleUpdate(vehicle, values))
                    }
                    onClose={closeDialog}
                  />
                )}
              />
              <DialogButton
                grows
                variant="secondary"
                label={t('vehicle.setOdometer')}
                renderDialog={(closeDialog) => (
                  <FormDialog
                    title={t('vehicle.setOdometer')}
                    fields={{ odometerKm: { kind: 'odometerKm', label: t('fields.odometerKm') } }}
                    onSubmit={({ odometerKm }) =>
                      updateVehicle(vehicleId, { odometerKm: Number(odometerKm) })
                    }
                    onClose={closeDialog}
                  >
                    <AppText>
                      {t('vehicle.odometerHint', { registrationNo: vehicle.registrationNo })}
                    </AppText>
                  </FormDialog>
                )}
              />
              <ConfirmButton
                grows
                variant="dangerOutline"
                label={t('vehicle.remove')}
                message={t('vehicle.removeQuestion', { registrationNo: vehicle.registrationNo })}
                onConfirm={() => deleteVehicle(vehicle).then(onRemoved)}
              />
            </Row>
            <PastAlertSection vehicleId={vehicleId} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}

export function VehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('vehicle.title')} hasRefreshButton>
      <VehicleDetail vehicleId={id} onRemoved={() => goBack('/fleet')} />
    </Screen>
  );
}

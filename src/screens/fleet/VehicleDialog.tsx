import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDeviceId } from '../../../contracts/fields';
import type { Vehicle, VehicleCreation, VehicleUpdate } from '../../../contracts/schemas/vehicles';
import { FormDialog } from '../../components/forms/FormDialog';

const TRACKER_CHANGES = ['replaced', 'mistyped'] as const;

type VehicleFormValues = VehicleCreation & Pick<VehicleUpdate, 'discardTelemetry'>;

/** Keeps only the edited fields, each with its value in `displayedVehicle` as the precondition. */
export function buildVehicleUpdate(
  displayedVehicle: Vehicle,
  { registrationNo, trackerDeviceId, discardTelemetry }: VehicleFormValues,
): VehicleUpdate {
  const { registrationNo: expectedRegistrationNo, trackerDeviceId: expectedTrackerDeviceId } =
    displayedVehicle;
  return {
    ...(registrationNo !== expectedRegistrationNo && { registrationNo, expectedRegistrationNo }),
    ...(trackerDeviceId !== expectedTrackerDeviceId && {
      trackerDeviceId,
      expectedTrackerDeviceId,
      discardTelemetry,
    }),
  };
}

interface VehicleDialogProps {
  title: string;
  vehicle?: Vehicle;
  onSubmit(values: VehicleFormValues): Promise<unknown>;
  onClose(): void;
}

export function VehicleDialog({
  vehicle,
  onSubmit,
  ...dialogProps
}: VehicleDialogProps): ReactNode {
  const { t } = useTranslation();
  const [hasNewTrackerId, setHasNewTrackerId] = useState(false);
  return (
    <FormDialog<'registrationNo' | 'trackerDeviceId' | 'trackerChange'>
      {...dialogProps}
      fields={{
        registrationNo: {
          kind: 'registrationNo',
          label: t('fields.registrationNo'),
          initialValue: vehicle?.registrationNo,
          errorCodes: ['REGISTRATION_IN_USE'],
        },
        trackerDeviceId: {
          kind: 'deviceId',
          label: t('fields.trackerDeviceId'),
          initialValue: vehicle?.trackerDeviceId,
          errorCodes: ['TRACKER_IN_USE'],
        },
        trackerChange: {
          kind: 'choice',
          label: t('vehicle.trackerChange.question'),
          isHidden: !hasNewTrackerId,
          options: TRACKER_CHANGES.map((value) => ({
            value,
            label: t(`vehicle.trackerChange.${value}`),
            hint: t(`vehicle.trackerChange.${value}Hint`),
          })),
        },
      }}
      onChange={({ trackerDeviceId = '' }) =>
        setHasNewTrackerId(
          vehicle !== undefined && parseDeviceId(trackerDeviceId) !== vehicle.trackerDeviceId,
        )
      }
      onSubmit={({ trackerChange, ...values }) =>
        onSubmit(trackerChange === 'mistyped' ? { ...values, discardTelemetry: true } : values)
      }
    />
  );
}

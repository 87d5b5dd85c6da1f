import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle, VehicleCreation } from '../../../contracts/schemas/vehicles';
import { FormDialog } from '../../components/forms/FormDialog';

interface VehicleDialogProps {
  title: string;
  vehicle?: Vehicle;
  onSubmit(values: VehicleCreation): Promise<unknown>;
  onClose(): void;
}

export function VehicleDialog({ vehicle, ...dialogProps }: VehicleDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDialog<'registrationNo' | 'trackerDeviceId'>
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
      }}
    />
  );
}

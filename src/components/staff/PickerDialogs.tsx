import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../contracts/schemas/users';
import type { Vehicle, VehicleQuery } from '../../../contracts/schemas/vehicles';
import { useTask } from '../../hooks/useTask';
import { useUsers } from '../../hooks/useUsers';
import { useVehicles } from '../../hooks/useVehicles';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { InlineList } from '../ui/InlineList';
import { ErrorNotice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { UserRow } from './UserRow';
import { VehicleRow } from './VehicleRow';

const PAGE_SIZE = 10;

interface PickerProps<Item> {
  title: string;
  onPick(item: Item): Promise<unknown>;
  onClose(): void;
}

function PickerFrame({
  title,
  onClose,
  children,
}: PropsWithChildren<Omit<PickerProps<never>, 'onPick'>>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button grows variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      {children}
    </Dialog>
  );
}

/** Offers the accounts that have no vehicle. */
export function DriverPickerDialog({ onPick, ...frameProps }: PickerProps<User>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const users = useUsers({ query, onboarding: 'no_vehicle', limit: PAGE_SIZE });
  const { runTask, error } = useTask((user: User) => onPick(user).then(frameProps.onClose));
  return (
    <PickerFrame {...frameProps}>
      <SearchField label={t('drivers.search')} onSearch={setQuery} />
      <ErrorNotice error={error} />
      <InlineList
        query={users}
        emptyText={t('vehicle.noFreeDriver')}
        renderItem={(user) => <UserRow user={user} onPress={() => runTask(user)} />}
      />
    </PickerFrame>
  );
}

export function VehiclePickerDialog({
  onPick,
  vehicleStatus,
  ...frameProps
}: PickerProps<Vehicle> & Pick<VehicleQuery, 'vehicleStatus'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const vehicles = useVehicles({ query, vehicleStatus, limit: PAGE_SIZE });
  const { runTask, error } = useTask((vehicle: Vehicle) =>
    onPick(vehicle).then(frameProps.onClose),
  );
  return (
    <PickerFrame {...frameProps}>
      <SearchField label={t('fleet.search')} onSearch={setQuery} />
      <ErrorNotice error={error} />
      <InlineList
        query={vehicles}
        emptyText={t(vehicleStatus ? 'driver.noFreeVehicle' : 'fleet.empty')}
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} onPress={() => runTask(vehicle)} />}
      />
    </PickerFrame>
  );
}

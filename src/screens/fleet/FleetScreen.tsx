import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VEHICLE_STATUSES } from '../../../contracts/enums';
import { VehicleRow } from '../../components/staff/VehicleRow';
import { Button } from '../../components/ui/Button';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { DialogButton } from '../../components/ui/ConfirmDialog';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SplitView } from '../../components/ui/SplitView';
import { useTheme } from '../../contexts/ThemeContext';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useVehicleActions, useVehicleCounts, useVehicles } from '../../hooks/useVehicles';
import { OpenAlertList } from './AlertLists';
import { FleetMap } from './FleetMap';
import { VehicleDetail } from './VehicleDetail';
import { VehicleDialog } from './VehicleDialog';

const FILTERS = ['all', ...VEHICLE_STATUSES] as const;
const INLINE_MAP_HEIGHT_PX = 340;

export function FleetScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isMapShown, setIsMapShown] = useState(false);
  const vehicles = useVehicles({ query, vehicleStatus: filter === 'all' ? undefined : filter });
  const { data: counts } = useVehicleCounts();
  const { createVehicle } = useVehicleActions();
  const { selectedId, selectItem } = useDetailSelection('/vehicle');
  const map = <FleetMap query={vehicles} onSelect={selectItem} key={filter + query} />;
  const hasInlineMap = isMapShown && !isWide;

  const header = (
    <>
      <OpenAlertList onSelect={selectItem} />
      <Row wraps>
        <DialogButton
          grows
          icon="add"
          label={t('fleet.add')}
          renderDialog={(closeDialog) => (
            <VehicleDialog
              title={t('fleet.add')}
              onSubmit={(values) => createVehicle(values).then(({ id }) => selectItem(id))}
              onClose={closeDialog}
            />
          )}
        />
        <Button
          variant="secondary"
          icon={hasInlineMap ? 'close' : 'map-outline'}
          label={t('map.title')}
          onPress={() => (isWide ? selectItem(undefined) : setIsMapShown(!isMapShown))}
        />
        <Button
          grows
          isIconOnly
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('import.title')}
          onPress={() => router.navigate('/import')}
        />
      </Row>
      {hasInlineMap && (
        <Column gap="none" style={{ height: INLINE_MAP_HEIGHT_PX }}>
          {map}
        </Column>
      )}
      <SearchField label={t('fleet.search')} onSearch={setQuery} />
      <ChoiceGroup
        label={t('common.filter')}
        values={FILTERS}
        selected={filter}
        onSelect={setFilter}
        getLabel={(value) => t(`fleet.filters.${value}`)}
        getCount={(value) =>
          value === 'all' ? undefined : counts?.[value === 'low_charge' ? 'lowCharge' : value]
        }
      />
    </>
  );
  return (
    <Screen
      kind="tab"
      title={t('fleet.title')}
      hasRefreshButton
      hasFailedPoll={vehicles.error !== null}
    >
      <SplitView
        detail={
          selectedId ? (
            <VehicleDetail
              key={selectedId}
              vehicleId={selectedId}
              onRemoved={() => selectItem(undefined)}
            />
          ) : (
            map
          )
        }
      >
        <PagedList
          header={header}
          query={vehicles}
          emptyState={{
            icon: 'bus-outline',
            title: t('fleet.empty'),
            hint: t(query || filter !== 'all' ? 'common.changeFilter' : 'fleet.emptyHint'),
          }}
          renderItem={(vehicle) => (
            <VehicleRow
              vehicle={vehicle}
              isSelected={vehicle.id === selectedId}
              onPress={() => selectItem(vehicle.id)}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
}

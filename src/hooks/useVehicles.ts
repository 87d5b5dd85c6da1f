import type { UseQueryResult } from '@tanstack/react-query';
import type { Vehicle, VehicleCounts, VehicleQuery } from '../../contracts/schemas/vehicles';
import * as api from '../services/api/vehicles';
import { useAction, useApiQuery, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useVehicles(filter: VehicleQuery): PagedQuery<Vehicle> {
  return usePagedQuery('vehicles', api.fetchVehicles, filter, { isPolled: true });
}

export function useVehicle(vehicleId: string): UseQueryResult<Vehicle> {
  return useApiQuery(['vehicle', vehicleId], (http) => api.fetchVehicle(http, vehicleId));
}

export function useVehicleCounts(): UseQueryResult<VehicleCounts> {
  return useApiQuery(['vehicleCounts'], api.fetchVehicleCounts, { isPolled: true });
}

export function useVehicleActions(): Actions<
  typeof api,
  'createVehicle' | 'updateVehicle' | 'deleteVehicle' | 'importVehicles'
> {
  return {
    createVehicle: useAction(api.createVehicle),
    updateVehicle: useAction(api.updateVehicle),
    deleteVehicle: useAction(api.deleteVehicle),
    importVehicles: useAction(api.importVehicles),
  };
}

import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../contracts/calendar';
import type { FleetConfig } from '../../contracts/schemas/office';
import { useDevice } from '../contexts/DeviceContext';
import { fetchFleetConfig } from '../services/api/office';

/** Every field is optional to the app, so the result is empty until the settings have loaded. */
export function useFleetConfig(): Partial<FleetConfig> {
  const { publicHttp } = useDevice();
  const { data } = useQuery({
    queryKey: ['fleetConfig'],
    queryFn: () => fetchFleetConfig(publicHttp),
    staleTime: MINUTE_MS,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  return data ?? {};
}

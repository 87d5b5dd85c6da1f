import type { Alert, AlertQuery } from '../../contracts/schemas/alerts';
import * as api from '../services/api/alerts';
import { useAction, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useAlerts(filter: AlertQuery): PagedQuery<Alert> {
  return usePagedQuery('alerts', api.fetchAlerts, filter, { isPolled: true });
}

export function useAlertActions(): Actions<typeof api, 'acknowledgeAlert'> {
  return { acknowledgeAlert: useAction(api.acknowledgeAlert) };
}

import type { Alert, AlertQuery } from '../../contracts/schemas/alerts';
import * as api from '../services/api/alerts';
import { usePagedQuery, type PagedQuery } from './useApi';
import { useChange, type Changes } from './useChange';

export function useAlerts(filter: AlertQuery): PagedQuery<Alert> {
  return usePagedQuery('alerts', api.fetchAlerts, filter);
}

export function useAlertActions(): Changes<typeof api, 'acknowledgeAlert'> {
  return { acknowledgeAlert: useChange(api.acknowledgeAlert, ['alerts', 'vehicles']) };
}

import type { Alert, AlertQuery } from '../../../contracts/schemas/alerts';
import type { Page } from '../../../contracts/schemas/common';
import type { HttpClient } from './httpClient';

export function fetchAlerts(http: HttpClient, query: AlertQuery): Promise<Page<Alert>> {
  return http.get('/alerts', query);
}

export function acknowledgeAlert(http: HttpClient, alertId: string): Promise<void> {
  return http.post(`/alerts/${alertId}/acknowledge`);
}

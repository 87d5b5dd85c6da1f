import type { UseQueryResult } from '@tanstack/react-query';
import type { AuditEvent, AuditQuery, QueueCounts } from '../../contracts/schemas/office';
import type { SystemStatus } from '../../contracts/schemas/status';
import { useAccount } from '../contexts/AccountContext';
import { fetchAuditEvents, fetchQueueCounts, fetchSystemStatus } from '../services/api/office';
import { useApiQuery, usePagedQuery, type PagedQuery } from './useApi';

export function useQueueCounts({ isPolled = false } = {}): UseQueryResult<QueueCounts> {
  return useApiQuery(['queueCounts'], fetchQueueCounts, {
    enabled: useAccount().user.role === 'staff',
    isPolled,
  });
}

/** Not polled, since a poll fetches every loaded page of a long log. */
export function useAuditEvents(filter: AuditQuery): PagedQuery<AuditEvent> {
  return usePagedQuery('auditEvents', fetchAuditEvents, filter, {
    isPersisted: false,
    isPolled: false,
  });
}

export function useSystemStatus(): UseQueryResult<SystemStatus> {
  return useApiQuery(['systemStatus'], fetchSystemStatus);
}

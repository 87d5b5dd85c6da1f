import type { TrackerFault } from '../../contracts/enums';
import type { IngestKey, ReportRejection } from '../../contracts/schemas/trackers';
import type { Vehicle } from '../../contracts/schemas/vehicles';
import * as api from '../services/api/trackers';
import { usePagedQuery, type PagedQuery } from './useApi';
import { useChange, type Changes } from './useChange';

declare module '../services/queryKeys' {
  interface ResourceKeys {
    ingestKeys: ListKey;
    trackerFaults: ListKey;
    reportRejections: ListKey;
  }
}

export function useIngestKeys(): PagedQuery<IngestKey> {
  return usePagedQuery('ingestKeys', api.fetchIngestKeys, {});
}

export function useTrackerFaults(fault: TrackerFault): PagedQuery<Vehicle> {
  return usePagedQuery('trackerFaults', api.fetchTrackerFaults, { fault });
}

export function useReportRejections(): PagedQuery<ReportRejection> {
  return usePagedQuery('reportRejections', api.fetchReportRejections, {});
}

export function useIngestKeyActions(): Changes<typeof api, 'createIngestKey' | 'revokeIngestKey'> {
  return {
    createIngestKey: useChange(api.createIngestKey, ['ingestKeys']),
    revokeIngestKey: useChange(api.revokeIngestKey, ['ingestKeys']),
  };
}

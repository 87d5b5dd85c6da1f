import type { TrackerFault } from '../../contracts/enums';
import type { IngestKey, ReportRejection } from '../../contracts/schemas/trackers';
import type { Vehicle } from '../../contracts/schemas/vehicles';
import * as api from '../services/api/trackers';
import { useAction, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useIngestKeys(): PagedQuery<IngestKey> {
  return usePagedQuery('ingestKeys', api.fetchIngestKeys, {});
}

export function useTrackerFaults(fault: TrackerFault): PagedQuery<Vehicle> {
  return usePagedQuery('trackerFaults', api.fetchTrackerFaults, { fault }, { isPolled: true });
}

export function useReportRejections(): PagedQuery<ReportRejection> {
  return usePagedQuery('reportRejections', api.fetchReportRejections, {}, { isPolled: true });
}

export function useIngestKeyActions(): Actions<typeof api, 'createIngestKey' | 'revokeIngestKey'> {
  return {
    createIngestKey: useAction(api.createIngestKey),
    revokeIngestKey: useAction(api.revokeIngestKey),
  };
}

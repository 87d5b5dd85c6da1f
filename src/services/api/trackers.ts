import type { Page, PageQuery } from '../../../contracts/schemas/common';
import type {
  IngestKey,
  IngestKeyCreation,
  IngestKeySecret,
  ReportRejection,
  TrackerFaultQuery,
} from '../../../contracts/schemas/trackers';
import type { Vehicle } from '../../../contracts/schemas/vehicles';
import type { HttpClient } from './httpClient';

export function fetchIngestKeys(http: HttpClient, query: PageQuery): Promise<Page<IngestKey>> {
  return http.get('/ingest-keys', query);
}

export function createIngestKey(
  http: HttpClient,
  creation: IngestKeyCreation,
): Promise<IngestKeySecret> {
  return http.post('/ingest-keys', creation);
}

export function revokeIngestKey(http: HttpClient, keyId: string): Promise<void> {
  return http.delete(`/ingest-keys/${keyId}`);
}

export function fetchTrackerFaults(
  http: HttpClient,
  query: TrackerFaultQuery,
): Promise<Page<Vehicle>> {
  return http.get('/diagnostics/trackers', query);
}

export function fetchReportRejections(
  http: HttpClient,
  query: PageQuery,
): Promise<Page<ReportRejection>> {
  return http.get('/diagnostics/rejections', query);
}

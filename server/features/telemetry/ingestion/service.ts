import type { IngestResult } from '../../../../contracts/schemas/trackers';
import { createBatchQueue } from '../../../database/batchQueue';
import { isForeignKeyViolation } from '../../../database/errorMapping';
import type { Dependencies } from '../../../config/dependencies';
import { recordRejections } from './diagnostics/repository';
import { raiseHeatAlerts } from '../heatAlerts/service';
import { hasFreshHotReport, mergeReports } from './mergeReports';
import { normaliseReport } from './normaliseReport';
import {
  isRejected,
  type DecodedReport,
  type NormalisedReport,
  type RejectedReport,
} from './decoders/report';
import { storeUpdates, storeUpdatesInTransaction } from './repository';

const COMMIT_CONCURRENCY = 2;

/** Commits snapshots, history and alerts together, and returns the ids of unknown devices. */
async function commitReports(
  dependencies: Dependencies,
  reports: NormalisedReport[],
): Promise<Set<string>> {
  const { database, clock } = dependencies;
  const nowMs = clock.now();
  const updates = mergeReports(reports);
  const hotDeviceIds = updates
    .filter((update) => hasFreshHotReport(update, nowMs))
    .map((update) => update.deviceId);
  if (hotDeviceIds.length === 0) return new Set(await storeUpdates(database, updates, nowMs));
  return database.transaction().execute(async (transaction) => {
    const unknownDeviceIds = await storeUpdatesInTransaction(transaction, updates, nowMs);
    await raiseHeatAlerts(transaction, hotDeviceIds, nowMs);
    return new Set(unknownDeviceIds);
  });
}

interface ReportIngester {
  ingestReports(reports: DecodedReport[], allowedDeviceId: string | null): Promise<IngestResult>;
  assertCapacity(): void;
}

/** The one path from decoded reports to storage. It resolves only after the commit. */
export function createReportIngester(dependencies: Dependencies): ReportIngester {
  const reportQueue = createBatchQueue(COMMIT_CONCURRENCY, (reports: NormalisedReport[]) =>
    commitReports(dependencies, reports).catch((error: unknown) => {
      // A vehicle that is removed during the commit must not fail the other reports of its batch.
      if (!isForeignKeyViolation(error)) throw error;
      return commitReports(dependencies, reports);
    }),
  );
  const rejectionQueue = createBatchQueue(1, (rejections: RejectedReport[]) =>
    recordRejections(dependencies.database, rejections),
  );

  const ingestReports: ReportIngester['ingestReports'] = async (
    decodedReports,
    allowedDeviceId,
  ) => {
    const receivedAtMs = dependencies.clock.now();
    const reports = decodedReports.map((report): NormalisedReport | RejectedReport => {
      if (isRejected(report)) return report;
      const isAllowed = allowedDeviceId === null || allowedDeviceId === report.deviceId;
      return isAllowed
        ? normaliseReport(report, receivedAtMs)
        : { deviceId: report.deviceId, code: 'DEVICE_UNKNOWN' };
    });
    const unknownDeviceIds = await reportQueue.submitItems(
      reports.filter((report): report is NormalisedReport => !isRejected(report)),
    );

    const rejectedReports: (RejectedReport & { index: number })[] = [];
    reports.forEach((report, index) => {
      if (isRejected(report)) rejectedReports.push({ ...report, index });
      else if (unknownDeviceIds.has(report.deviceId))
        rejectedReports.push({ deviceId: report.deviceId, code: 'DEVICE_UNKNOWN', index });
    });
    if (rejectedReports.length > 0) await rejectionQueue.submitItems(rejectedReports);
    return { acceptedCount: reports.length - rejectedReports.length, rejectedReports };
  };
  return { ingestReports, assertCapacity: reportQueue.assertCapacity };
}

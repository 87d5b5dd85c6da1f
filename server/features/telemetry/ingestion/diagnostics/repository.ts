import { sql } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../../../contracts/calendar';
import type { Page, PageQuery } from '../../../../../contracts/schemas/common';
import type { ReportRejection } from '../../../../../contracts/schemas/trackers';
import type { Database, Executor } from '../../../../database/database';
import { fetchSequencePage } from '../../../../database/pagination';
import { acquireTransactionLock } from '../../../../database/queryHelpers';
import type { RejectedReport } from '../decoders/report';

const MAX_REJECTION_ROWS = 1000;

/** Counts `rejections` per device and code, and keeps only the most recently seen rows. */
export function recordRejections(database: Database, rejections: RejectedReport[]): Promise<void> {
  const deviceIds = rejections.map((rejection) => rejection.deviceId);
  const codes = rejections.map((rejection) => rejection.code);
  return database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, 'report-rejections');
    await sql`
      insert into report_rejections as stored (device_id, code, report_count)
      select device_id, code, count(*) from unnest(${deviceIds}::text[], ${codes}::text[]) as input(device_id, code)
      group by device_id, code
      on conflict (device_id, code) do update set
        report_count = stored.report_count + excluded.report_count,
        sequence_no = excluded.sequence_no,
        last_seen_at = excluded.last_seen_at`.execute(transaction);
    await sql`
      delete from report_rejections where sequence_no <= (
        select sequence_no from report_rejections order by sequence_no desc offset ${MAX_REJECTION_ROWS} limit 1
      )`.execute(transaction);
  });
}

export function listRejections(
  executor: Executor,
  page: PageQuery,
): Promise<Page<ReportRejection>> {
  const query = executor
    .selectFrom('reportRejections')
    .leftJoin('vehicles', 'vehicles.trackerDeviceId', 'reportRejections.deviceId')
    .selectAll('reportRejections')
    .select('registrationNo');
  return fetchSequencePage(query, 'reportRejections', page);
}

export async function deleteExpiredRejections(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('reportRejections')
    .where('lastSeenAt', '<', toTimestamp(nowMs - 7 * DAY_MS))
    .execute();
}

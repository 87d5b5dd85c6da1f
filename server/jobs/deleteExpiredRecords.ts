import { DAY_MS, toTimestamp } from '../../contracts/calendar';
import { MAX_REPORT_AGE_MS } from '../../contracts/limits';
import type { Dependencies } from '../dependencies';

export async function deleteExpiredRecords({ database, clock }: Dependencies): Promise<void> {
  const getCutoff = (ageDays: number): string => toTimestamp(clock.now() - ageDays * DAY_MS);
  const statements = [
    database.deleteFrom('sessions').where('expiresAt', '<', getCutoff(0)),
    // Codes count against the daily SMS limits after they expire.
    database.deleteFrom('signInCodes').where('createdAt', '<', getCutoff(1)),
    database.deleteFrom('signInStates').where('updatedAt', '<', getCutoff(1)),
    // An outbox can retry for as long as a driver's session lasts.
    database.deleteFrom('idempotencyKeys').where('createdAt', '<', getCutoff(200)),
    database.deleteFrom('reportRejections').where('lastSeenAt', '<', getCutoff(7)),
    database.deleteFrom('heatAlerts').where('raisedAt', '<', getCutoff(400)),
  ];
  for (const statement of statements) await statement.execute();
}

export async function deleteExpiredSummaries({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('dailySummaries')
    .where('dayStartMs', '<', clock.now() - MAX_REPORT_AGE_MS)
    .execute();
}

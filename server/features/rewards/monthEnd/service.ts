import type { BulkConversionResult, RedemptionFilter } from '../../../../contracts/schemas/rewards';
import type { Actor } from '../../../utils/authorization';
import type { Dependencies } from '../../../config/dependencies';
import { AppError } from '../../../utils/errors';
import { recordAuditEvents } from '../../../common/audit/repository';
import { listAllRedemptions, lockCoinEntries } from '../coins/repository';
import { convertLockedEntries } from '../coins/service';
import { formatRedemptionCsv } from './redemptionCsv';
import { getExportedEntryIds, insertExport } from './repository';

/** Exports pending entries unless `status` says otherwise, and remembers which ones the file holds. */
export function exportRedemptions(
  { database }: Dependencies,
  actor: Actor,
  { userId, emiMonth, status = 'pending' }: RedemptionFilter,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const redemptions = await listAllRedemptions(transaction, { userId, emiMonth, status });
    if (status === 'pending' && redemptions.length > 0) {
      const totalCoins = redemptions.reduce((total, { coins }) => total + coins, 0);
      await insertExport(transaction, {
        emiMonth,
        totalCoins,
        entryIds: redemptions.map(({ id }) => id),
        createdBy: actor.id,
      });
    }
    await recordAuditEvents(transaction, actor.id, 'redemptions_exported', {
      details: { emiMonth, rowCount: redemptions.length },
    });
    return formatRedemptionCsv(redemptions);
  });
}

/** Converts the export's pending entries. The actor's own stay pending, for a colleague to convert. */
export function convertExport(
  { database }: Dependencies,
  actor: Actor,
  exportId: string,
): Promise<BulkConversionResult> {
  return database.transaction().execute(async (transaction) => {
    const entries = await lockCoinEntries(
      transaction,
      await getExportedEntryIds(transaction, exportId),
    );
    const pendingEntries = entries.filter((entry) => entry.status === 'pending');
    const convertibleEntries = pendingEntries.filter((entry) => entry.userId !== actor.id);
    if (convertibleEntries.length === 0 && pendingEntries.length > 0)
      throw new AppError('OWN_RECORD');
    await convertLockedEntries(transaction, actor, convertibleEntries);
    return { convertedCount: convertibleEntries.length };
  });
}

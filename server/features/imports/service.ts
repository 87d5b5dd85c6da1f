import type { ImportResult } from '../../../contracts/schemas/vehicles';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvents } from '../audit/repository';
import { lockFleet } from '../vehicles/repository';
import { createImportFailure } from './importErrors';
import { parseImportFile } from './parseRows';
import { planImport } from './planImport';
import { applyImportPlan, loadFleetState } from './repository';

/** Applies every row of `content` or none. With `isDryRun` it only reports the changes. */
export async function importFleet(
  { database }: Dependencies,
  actorId: string,
  content: Buffer,
  isDryRun: boolean,
): Promise<ImportResult> {
  const { rows, errors, ignoredHeaders } = await parseImportFile(content);
  const { changes } = await database.transaction().execute(async (transaction) => {
    await lockFleet(transaction);
    const plan = planImport(rows, await loadFleetState(transaction, rows));
    if (errors.length + plan.errors.length > 0)
      throw createImportFailure([...errors, ...plan.errors]);
    if (!isDryRun && plan.changes.length > 0) {
      await applyImportPlan(transaction, plan);
      await recordAuditEvents(transaction, actorId, 'vehicles_imported', {
        details: { rowCount: plan.changes.length },
      });
    }
    return plan;
  });
  const createdCount = changes.filter((change) => change.action === 'create').length;
  return {
    createdCount,
    updatedCount: changes.length - createdCount,
    unchangedCount: rows.length - changes.length,
    ignoredHeaders,
    changes,
  };
}

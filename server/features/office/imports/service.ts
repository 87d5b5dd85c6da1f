import type { ImportError, ImportQuery, ImportResult } from '../../../../contracts/schemas/imports';
import type { Dependencies } from '../../../config/dependencies';
import { recordAuditEvents } from '../../../common/audit/repository';
import { AppError } from '../../../utils/errors';
import { lockFleet } from '../../registry/vehicles/repository';
import { auditUpdates } from './auditUpdates';
import { createImportFailure } from './importErrors';
import { parseImportFile, type ParsedImport } from './parseRows';
import { planImport } from './planImport';
import { applyImportPlan, loadFleetState } from './repository';

/** A value that is missing because no heading was recognised for it is one error, at the header. */
function explainAbsentColumns(
  errors: ImportError[],
  { rowNumber, columns }: ParsedImport['header'],
): ImportError[] {
  const error = errors.find(({ columnName }) => columnName && !columns.includes(columnName));
  return error ? [{ rowNumber, columnName: error.columnName, code: 'COLUMN_MISSING' }] : errors;
}

/** Applies every row of `content` or none. With `dryRun` it only reports the changes. */
export async function importFleet(
  { database }: Dependencies,
  actorId: string,
  content: Buffer,
  query: ImportQuery,
): Promise<ImportResult> {
  const { rows, errors, header, ignoredHeaders, sheetSelection } = await parseImportFile(content, query.sheetName);
  const { changes, warnings, planHash } = await database.transaction().execute(async (transaction) => {
    await lockFleet(transaction);
    const state = await loadFleetState(transaction, rows);
    const plan = planImport(rows, state);
    if (query.planHash !== undefined && query.planHash !== plan.planHash)
 throw new AppError('STATUS_CONFLICT', { field: 'planHash' }, { message: 'planHash differs from the current plan; nothing was imported' });
    if (errors.length + plan.errors.length > 0)
      throw createImportFailure([...errors, ...explainAbsentColumns(plan.errors, header)], sheetSelection);
    if (!query.dryRun && plan.changes.length > 0) {
      await applyImportPlan(transaction, plan);
      await auditUpdates(transaction, actorId, state, plan);
      await recordAuditEvents(transaction, actorId, 'vehicles_imported', {
        details: { rowCount: plan.changes.length },
      });
    }
    return plan;
  });
  const createdCount = changes.filter((change) => change.action === 'create').length;
  return {
 ...sheetSelection, planHash,
    createdCount,
    updatedCount: changes.length - createdCount,
    unchangedCount: rows.length - changes.length,
    ignoredHeaders,
    warnings,
 changes,
  };
}

import { hash } from 'node:crypto';
import type { ImportError, ImportQuery, ImportResult } from '../../../../contracts/schemas/imports';
import type { Dependencies } from '../../../config/dependencies';
import { recordAuditEvents } from '../../../common/audit/repository';
import { runChange } from '../../../common/idempotency/runChange';
import type { Executor } from '../../../database/database';
import type { Actor } from '../../../utils/authorization';
import { AppError } from '../../../utils/errors';
import { lockFleet } from '../../registry/vehicles/repository';
import { auditUpdates } from './auditUpdates';
import type { FleetState } from './fleetState';
import { createImportFailure } from './importErrors';
import { parseImportFile, type ParsedImport } from './parseRows';
import { planImport, type ImportPlan } from './planImport';
import { applyImportPlan, loadFleetState, lockUnchangedDrivers } from './repository';

/** A value that is missing because no heading was recognised for it is one error, at the header. */
function explainAbsentColumns(
  errors: ImportError[],
  { rowNumber, columns }: ParsedImport['header'],
): ImportError[] {
  const error = errors.find(({ columnName }) => columnName && !columns.includes(columnName));
  return error ? [{ rowNumber, columnName: error.columnName, code: 'COLUMN_MISSING' }] : errors;
}

function createPlanConflict(): AppError {
  return new AppError(
    'STATUS_CONFLICT',
    { field: 'planHash' },
    { message: 'planHash differs from the current plan; nothing was imported' },
  );
}

async function savePlan(
  transaction: Executor,
  actorId: string,
  state: FleetState,
  plan: ImportPlan,
): Promise<void> {
  // Account edits do not take the fleet lock, so one may have committed since `state` was read.
  const plannedIds = new Set(plan.drivers.map((driver) => driver.id));
  const renamedDrivers = state.drivers.filter((driver) => plannedIds.has(driver.id));
  if ((await lockUnchangedDrivers(transaction, renamedDrivers)) < renamedDrivers.length)
    throw createPlanConflict();
  await applyImportPlan(transaction, plan);
  await auditUpdates(transaction, actorId, state, plan);
  await recordAuditEvents(transaction, actorId, 'vehicles_imported', {
    details: { rowCount: plan.changes.length },
  });
}

/**
 * Applies every row of `content` or none. With `dryRun` it only reports the changes.
 * `changes` and `warnings` name people, so they are not stored and a repeat gets them empty.
 */
export async function importFleet(
  dependencies: Dependencies,
  actor: Actor,
  content: Buffer,
  { dryRun = false, sheetName, planHash }: ImportQuery,
): Promise<ImportResult> {
  const { rows, errors, header, ignoredHeaders, sheetSelection } = await parseImportFile(
    content,
    sheetName,
  );
  let rowDetails: Pick<ImportResult, 'changes' | 'warnings'> = { changes: [], warnings: [] };
  const summary = await runChange(
    dependencies,
    actor,
    async (transaction) => {
      await lockFleet(transaction);
      const state = await loadFleetState(transaction, rows);
      const plan = planImport(rows, state);
      if (planHash !== undefined && planHash !== plan.planHash) throw createPlanConflict();
      const allErrors = [...errors, ...explainAbsentColumns(plan.errors, header)];
      if (allErrors.length > 0) throw createImportFailure(allErrors, sheetSelection);

      const { changes, warnings } = plan;
      if (!dryRun && changes.length > 0) await savePlan(transaction, actor.id, state, plan);
      rowDetails = { changes, warnings };
      const createdCount = changes.filter((change) => change.action === 'create').length;
      return {
        planHash: plan.planHash,
        createdCount,
        updatedCount: changes.length - createdCount,
        unchangedCount: rows.length - changes.length,
      };
    },
    { input: { contentHash: hash('sha256', content), dryRun, sheetName, planHash } },
  );
  return { ...sheetSelection, ...summary, ignoredHeaders, ...rowDetails };
}

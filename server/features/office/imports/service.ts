import { subtle } from 'node:crypto';
import { hasLoanChanges } from '../../../../contracts/emi/emiRules';
import type { ImportQuery, ImportResult } from '../../../../contracts/schemas/imports';
import { incrementInboxRevisions } from '../../../common/notifications/inboxRevisions';
import type { Dependencies } from '../../../config/dependencies';
import { recordAuditEvents } from '../../../common/audit/repository';
import { runChange } from '../../../common/idempotency/runChange';
import type { Executor } from '../../../database/database';
import type { Actor } from '../../../utils/authorization';
import { auditVehicleEdits } from '../../registry/vehicles/auditVehicleEdits';
import { lockFleet } from '../../registry/vehicles/repository';
import { hasExceededEmi } from '../../rewards/coins/repository';
import { createPlanConflict } from './importErrors';
import type { BatchedLists } from './importSession';
import {
  applyImportPlan,
  listMovedDrivers,
  loadFleetState,
  lockUnchangedDrivers,
} from './repository';
import { createWorkerQueue, readBatches, type ImportWorker } from './workerClient';

const withImportWorker = createWorkerQueue();

async function sendFleetState(transaction: Executor, worker: ImportWorker): Promise<void> {
  for await (const rows of readBatches(worker, 'rows'))
    await worker.callMethod('addFleetState', await loadFleetState(transaction, rows));
  await worker.callMethod('addFleetState', {
    drivers: await listMovedDrivers(transaction),
    vehicles: [],
  });
}

/** Locks the edited drivers, audits their changes and has their apps refetch a changed loan. */
async function prepareDriverEdits(
  transaction: Executor,
  actorId: string,
  edits: BatchedLists['driverEdits'],
): Promise<void> {
  const storedDrivers = edits.map(([before]) => before);
  const nameEdits = edits.flatMap(([before, after]) => (before.name === after.name ? [] : after));
  const loanEdits = edits.flatMap(([before, after]) =>
    hasLoanChanges(before, after) ? after : [],
  );
  // Account edits and redemptions do not take the fleet lock, so one may have committed since the plan.
  if (
    (await lockUnchangedDrivers(transaction, storedDrivers)) < storedDrivers.length ||
    (await hasExceededEmi(transaction, loanEdits))
  )
    throw createPlanConflict();
  for (const [action, drivers] of [
    ['user_renamed', nameEdits],
    ['user_loan_changed', loanEdits],
  ] as const) {
    const subjects = drivers.map(({ id }) => ({ userId: id }));
    await recordAuditEvents(transaction, actorId, action, subjects);
  }
  await incrementInboxRevisions(
    transaction,
    loanEdits.map(({ id }) => id),
  );
}

/** Writes the plan, and audits each change to a stored record as an edit on its own page would. */
async function savePlan(
  transaction: Executor,
  actorId: string,
  worker: ImportWorker,
  rowCount: number,
): Promise<void> {
  for await (const edits of readBatches(worker, 'driverEdits'))
    await prepareDriverEdits(transaction, actorId, edits);
  await applyImportPlan(transaction, {
    rowCount,
    driversJson: await worker.callMethod('serializeRecords', 'drivers'),
    vehiclesJson: await worker.callMethod('serializeRecords', 'vehicles'),
  });
  for await (const edits of readBatches(worker, 'vehicleEdits'))
    await auditVehicleEdits(transaction, actorId, edits);
  await recordAuditEvents(transaction, actorId, 'vehicles_imported', { details: { rowCount } });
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
  const contentHash = Buffer.from(await subtle.digest('SHA-256', content)).toString('hex');
  return withImportWorker(async (worker) => {
    const fileSummary = await worker.callMethod('parseFile', content, sheetName);
    let rowDetails: Pick<ImportResult, 'changes' | 'warnings'> = { changes: [], warnings: [] };
    const storedSummary = await runChange(
      dependencies,
      actor,
      async (transaction) => {
        await lockFleet(transaction);
        await sendFleetState(transaction, worker);
        const { changes, warnings, ...summary } = await worker.callMethod('createPlan', planHash);
        const rowCount = summary.createdCount + summary.updatedCount;
        if (!dryRun && rowCount > 0) await savePlan(transaction, actor.id, worker, rowCount);
        rowDetails = { changes, warnings };
        return summary;
      },
      { input: { contentHash, dryRun, sheetName, planHash } },
    );
    return { ...fileSummary, ...storedSummary, ...rowDetails };
  });
}

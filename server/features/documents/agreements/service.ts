import type { AuditAction } from '../../../../contracts/auditActions';
import { getDayStartMs, MINUTE_MS, toTimestamp } from '../../../../contracts/calendar';
import { parseCalendarDate, parseTitle } from '../../../../contracts/fields';
import type {
  Agreement,
  AgreementCreation,
  AgreementPrecondition,
} from '../../../../contracts/schemas/agreements';
import { assertNotOwnRecord, assertOwnerOrStaff, type Actor } from '../../../utils/authorization';
import type { Executor } from '../../../database/database';
import type { Dependencies } from '../../../config/dependencies';
import {
  AppError,
  assertPrecondition,
  createValidationError,
  requireValid,
} from '../../../utils/errors';
import { recordAuditEvents } from '../../../common/audit/repository';
import { deleteFiles, type StoredFile } from '../../../common/files/service';
import { runChange } from '../../../common/idempotency/runChange';
import { notifyUsers, withdrawNotifications } from '../../../common/notifications/notifyUsers';
import { lockUser } from '../../registry/users/repository';
import {
  deleteAgreementRow,
  getAgreement,
  insertAgreement,
  refreshSignatureStatus,
  updateAgreement,
} from './repository';

const CLIENT_CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

async function recordChange(
  transaction: Executor,
  actor: Actor,
  action: AuditAction,
  { id, userId }: Agreement,
): Promise<void> {
  await refreshSignatureStatus(transaction, userId);
  await recordAuditEvents(transaction, actor.id, action, { userId, recordId: id });
}

async function lockAgreement(transaction: Executor, agreementId: string): Promise<Agreement> {
  await lockUser(transaction, (await getAgreement(transaction, agreementId)).userId);
  return getAgreement(transaction, agreementId);
}

/** Accepts a calendar date or an ISO 8601 time that is not in the future. */
function parseSignedAt(input: string | undefined, nowMs: number): string {
  if (input === undefined) return toTimestamp(nowMs);
  const [datePart = '', timePart] = input.split('T');
  const date = requireValid('signedAt', parseCalendarDate(datePart));
  const signedAtMs = timePart === undefined ? getDayStartMs(Date.parse(date)) : Date.parse(input);
  if (!(signedAtMs <= nowMs + CLIENT_CLOCK_TOLERANCE_MS))
    throw createValidationError('signedAt', 'must be a date that is not in the future');
  return toTimestamp(signedAtMs);
}

export function createAgreement(
  dependencies: Dependencies,
  actor: Actor,
  creation: AgreementCreation,
): Promise<Agreement> {
  const input = {
    userId: creation.userId,
    title: requireValid('title', parseTitle(creation.title)),
  };
  return runChange(
    dependencies,
    actor,
    async (transaction) => {
      await lockUser(transaction, input.userId);
      const agreement = await getAgreement(transaction, await insertAgreement(transaction, input));
      await recordChange(transaction, actor, 'agreement_created', agreement);
      return agreement;
    },
    { input },
  );
}

type StatusChange =
  { status: 'sent' } | { status: 'signed'; fileKey: string; sizeBytes: number; signedAt: string };

/** Moves an agreement one step along pending, sent, signed. `input` is passed to `runChange`. */
export function advanceAgreement(
  dependencies: Dependencies,
  actor: Actor,
  agreementId: string,
  change: StatusChange,
  input?: object,
): Promise<Agreement> {
  return runChange(
    dependencies,
    actor,
    async (transaction) => {
      const agreement = await lockAgreement(transaction, agreementId);
      if (change.status === 'signed') assertNotOwnRecord(actor, agreement.userId);
      if (agreement.status !== (change.status === 'sent' ? 'pending' : 'sent'))
        throw new AppError('STATUS_CONFLICT');
      await updateAgreement(transaction, agreementId, change);
      await recordChange(transaction, actor, `agreement_${change.status}`, agreement);
      await notifyUsers(transaction, dependencies, {
        userId: agreement.userId,
        kind: `agreement_${change.status}`,
        values: { title: agreement.title },
        recordId: agreementId,
      });
      return { ...agreement, ...change };
    },
    { input },
  );
}

export function signAgreement(
  dependencies: Dependencies,
  actor: Actor,
  agreementId: string,
  { fileKey, sizeBytes }: StoredFile,
  signedAtInput?: string,
): Promise<Agreement> {
  const signedAt = parseSignedAt(signedAtInput, dependencies.clock.now());
  return advanceAgreement(
    dependencies,
    actor,
    agreementId,
    {
      status: 'signed',
      fileKey,
      sizeBytes,
      signedAt,
    },
    { sizeBytes, signedAtInput },
  );
}

export async function deleteAgreement(
  dependencies: Dependencies,
  actor: Actor,
  agreementId: string,
  { expectedStatus }: AgreementPrecondition,
): Promise<void> {
  const { fileKey } = await runChange(dependencies, actor, async (transaction) => {
    const agreement = await lockAgreement(transaction, agreementId);
    assertNotOwnRecord(actor, agreement.userId);
    assertPrecondition(expectedStatus, agreement.status, ['agreement_sent', 'agreement_signed']);
    await deleteAgreementRow(transaction, agreementId);
    await withdrawNotifications(transaction, agreement.userId, agreementId);
    await recordChange(transaction, actor, 'agreement_deleted', agreement);
    return agreement;
  });
  await deleteFiles(dependencies, [fileKey]);
}

export async function authorizeAgreementRead(
  { database }: Dependencies,
  actor: Actor,
  agreementId: string,
): Promise<StoredFile> {
  const { userId, fileKey, sizeBytes } = await getAgreement(database, agreementId);
  assertOwnerOrStaff(actor, userId);
  if (fileKey === null || sizeBytes === null) throw new AppError('NOT_FOUND');
  if (actor.role === 'staff')
    await recordAuditEvents(database, actor.id, 'agreement_read', {
      userId,
      recordId: agreementId,
    });
  return { fileKey, sizeBytes, mimeType: 'application/pdf' };
}

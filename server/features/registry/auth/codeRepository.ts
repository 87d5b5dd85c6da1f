import type { Insertable, Selectable } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../../contracts/calendar';
import type { Executor } from '../../../database/database';
import { acquireTransactionLock } from '../../../database/queryHelpers';
import type { Tables } from '../../../database/tables';

export type SignInCode = Selectable<Tables['signInCodes']>;

export interface SignInState {
  failureCount: number;
  lockedUntil: string | null;
}

/** Locks the number's row, which serialises its code requests and guesses across processes. */
export function lockSignInState(
  transaction: Executor,
  phoneHash: Buffer,
  nowMs: number,
): Promise<SignInState> {
  const updatedAt = toTimestamp(nowMs);
  return transaction
    .insertInto('signInStates')
    .values({ phoneHash, updatedAt })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ updatedAt }))
    .returning(['failureCount', 'lockedUntil'])
    .executeTakeFirstOrThrow();
}

/** Like `lockSignInState`, but stores nothing for a number that has requested no code. */
export function lockExistingSignInState(
  transaction: Executor,
  phoneHash: Buffer,
): Promise<SignInState | undefined> {
  return transaction
    .selectFrom('signInStates')
    .select(['failureCount', 'lockedUntil'])
    .where('phoneHash', '=', phoneHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSignInState(
  transaction: Executor,
  phoneHash: Buffer,
  state: SignInState,
): Promise<void> {
  await transaction
    .updateTable('signInStates')
    .set(state)
    .where('phoneHash', '=', phoneHash)
    .execute();
}

/** Returns the number's codes created after `sinceMs`, newest first. */
export function listCodes(
  executor: Executor,
  phoneHash: Buffer,
  sinceMs: number,
): Promise<SignInCode[]> {
  return executor
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .where('createdAt', '>', toTimestamp(sinceMs))
    .orderBy('createdAt', 'desc')
    .execute();
}

/**
 * Locks a quota and returns the creation times that count against it, newest first: those of
 * `addressHash`, or with null those of all numbers without an account.
 */
export async function lockQuotaUsage(
  transaction: Executor,
  addressHash: Buffer | null,
  limit: number,
): Promise<{ createdAt: string }[]> {
  await acquireTransactionLock(
    transaction,
    `sms-quota:${addressHash?.toString('hex') ?? 'new-numbers'}`,
  );
  const query = transaction
    .selectFrom('signInCodes')
    .select('createdAt')
    .orderBy('createdAt', 'desc')
    .limit(limit);
  return addressHash
    ? query.where('addressHash', '=', addressHash).execute()
    : query.where('hasAccount', '=', false).where('status', '!=', 'unsent').execute();
}

export async function countNewNumberCodes(executor: Executor, sinceMs: number): Promise<number> {
  const { codeCount } = await executor
    .selectFrom('signInCodes')
    .select((builder) => builder.fn.countAll().as('codeCount'))
    .where('hasAccount', '=', false)
    .where('status', '!=', 'unsent')
    .where('createdAt', '>', toTimestamp(sinceMs))
    .executeTakeFirstOrThrow();
  return Number(codeCount);
}

export function insertCode(
  executor: Executor,
  code: Insertable<Tables['signInCodes']>,
): Promise<{ id: string }> {
  return executor.insertInto('signInCodes').values(code).returning('id').executeTakeFirstOrThrow();
}

export async function setCodeStatus(
  executor: Executor,
  codeId: string,
  status: SignInCode['status'],
): Promise<void> {
  await executor.updateTable('signInCodes').set({ status }).where('id', '=', codeId).execute();
}

export async function voidIssuedCodes(executor: Executor, phoneHash: Buffer): Promise<void> {
  await executor
    .updateTable('signInCodes')
    .set({ status: 'voided' })
    .where('phoneHash', '=', phoneHash)
    .where('status', '=', 'issued')
    .execute();
}

/** Keeps codes for a day, since they count against the daily SMS limits after they expire. */
export async function deleteExpiredCodes(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('signInCodes')
    .where('createdAt', '<', toTimestamp(nowMs - DAY_MS))
    .execute();
  await executor
    .deleteFrom('signInStates')
    .where('updatedAt', '<', toTimestamp(nowMs - DAY_MS))
    .execute();
}

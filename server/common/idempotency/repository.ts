import { sql } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../contracts/calendar';
import type { Executor } from '../../database/database';
import type { Dependencies } from '../../config/dependencies';
import { AppError } from '../../utils/errors';
import { computeKeyedHash } from '../../utils/secrets';

interface IdempotentRequest {
  userId: string;
  scope: 'referrals' | 'documents' | 'redemptions' | 'agreements';
  key: string | undefined;
  /** The normalised input. Reusing `key` with another input is refused. */
  input: object;
}

/** Superseded by `runChange(dependencies, actor, createRecord, { input })`. */
export function runIdempotentTransaction<Result extends object>(
  { database, config }: Dependencies,
  { userId, scope, key, input }: IdempotentRequest,
  createRecord: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    if (key === undefined) return createRecord(transaction);
    const identity = { userId, scope, key };
    const requestHash = computeKeyedHash(config.secretKey, 'request', JSON.stringify(input));
    // A concurrent repeat blocks on this row until the first transaction ends.
    const claim = await transaction
      .insertInto('idempotencyKeys')
      .values({ ...identity, requestHash })
      .onConflict((conflict) => conflict.columns(['userId', 'scope', 'key']).doUpdateSet({ key }))
      .returning(['requestHash', 'response'])
      .executeTakeFirstOrThrow();
    if (!claim.requestHash.equals(requestHash)) throw new AppError('IDEMPOTENCY_KEY_REUSED');
    if (claim.response) return claim.response as Result;

    const response = await createRecord(transaction);
    await transaction
      .updateTable('idempotencyKeys')
      .set({ response })
      .where((builder) => builder.and(identity))
      .execute();
    return response;
  });
}

interface KeyIdentity {
  userId: string;
  scope: string;
  key: string;
}

/** Inserts or locks the key's row. A concurrent repeat blocks until `transaction` ends. */
export function claimKey(
  transaction: Executor,
  identity: KeyIdentity,
  requestHash: Buffer,
): Promise<{ isNew: boolean; requestHash: Buffer; response: unknown }> {
  return (
    transaction
      .insertInto('idempotencyKeys')
      .values({ ...identity, requestHash })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'scope', 'key']).doUpdateSet({ key: identity.key }),
      )
      // `xmax` is 0 in a row that the statement inserted rather than updated.
      .returning(['requestHash', 'response', sql<boolean>`xmax = 0`.as('isNew')])
      .executeTakeFirstOrThrow()
  );
}

export async function storeResponse(
  transaction: Executor,
  identity: KeyIdentity,
  response: unknown,
): Promise<void> {
  await transaction
    .updateTable('idempotencyKeys')
    .set({ response: sql`${JSON.stringify(response ?? null)}::jsonb` })
    .where((builder) => builder.and(identity))
    .execute();
}

/** Deletes the keys of `userId`, and every response that contains that id or one of `recordIds`. */
export async function eraseStoredResponses(
  executor: Executor,
  userId: string,
  recordIds: string[],
): Promise<void> {
  const patterns = [userId, ...recordIds].map((id) => `%${id}%`);
  await sql`
    delete from idempotency_keys
    where user_id = ${userId} or response::text like any(${patterns})`.execute(executor);
}

/** An outbox can retry for as long as a driver's session lasts. */
export async function deleteExpiredKeys(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', toTimestamp(nowMs - 200 * DAY_MS))
    .execute();
}

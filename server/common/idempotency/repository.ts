import { sql } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../contracts/calendar';
import type { Executor } from '../../database/database';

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

export async function hasStoredKey(executor: Executor, identity: KeyIdentity): Promise<boolean> {
  const row = await executor
    .selectFrom('idempotencyKeys')
    .select('key')
    .where((builder) => builder.and(identity))
    .executeTakeFirst();
  return row !== undefined;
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

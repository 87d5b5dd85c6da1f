import { sql } from 'kysely';
import type { Executor } from '../../database/database';

const MAX_BATCH_SIZE = 500;

/** Returns the ids of the rows that another transaction has locked. */
async function incrementUnlockedRows(executor: Executor, userIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with incremented as (
      update users set inbox_revision = inbox_revision + 1
      where id = any(array(select id from users where id = any(${userIds}::uuid[]) for no key update skip locked))
      returning id
    )
    select id from users where id = any(${userIds}::uuid[]) except select id from incremented`.execute(
    executor,
  );
  return rows.map(({ id }) => id);
}

/** Queues one job per batch. The jobs are staggered, and so are the refetches that they cause. */
async function scheduleIncrements(executor: Executor, userIds: string[]): Promise<void> {
  await sql`
    select count(graphile_worker.add_job(
      'incrementInboxRevisions', payload, run_at => clock_timestamp() + (batch_index + 1) * interval '250 ms'
    ))
    from (
      select (ordinality - 1) / ${MAX_BATCH_SIZE} as batch_index, json_build_object('userIds', json_agg(id)) as payload
      from unnest(${userIds}::uuid[]) with ordinality as input(id) group by 1
    ) as batch`.execute(executor);
}

/**
 * Increments `users.inbox_revision`, which tells a polling app to refetch its inbox. A job takes
 * over locked rows and more than `MAX_BATCH_SIZE` ids. The caller therefore never waits for a lock,
 * whatever its lock order, and a bulk change holds none that a sign-in needs.
 */
export async function incrementInboxRevisions(
  executor: Executor,
  userIds: string[],
): Promise<void> {
  const deferredIds =
    userIds.length > MAX_BATCH_SIZE ? userIds : await incrementUnlockedRows(executor, userIds);
  if (deferredIds.length > 0) await scheduleIncrements(executor, deferredIds);
}

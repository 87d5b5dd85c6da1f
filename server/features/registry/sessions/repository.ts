import { sql } from 'kysely';
import { toTimestamp } from '../../../../contracts/calendar';
import { SESSION_LIFETIME_MS } from '../../../../contracts/limits';
import { prepareStatement } from '../../../database/preparedStatements';
import type { Actor } from '../../../utils/authorization';
import { createBatchLoader } from '../../../database/batchLoader';
import type { Database, Executor } from '../../../database/database';
import type { Clock } from '../../../config/dependencies';
import { generateToken, hashToken } from '../../../utils/secrets';

/** Selects the user of each valid session. `$1` is the token hashes and `$2` the current time. */
export const SELECT_ACTORS_SQL = `
  select input.ordinality, users.id, users.role
  from unnest((select $1::bytea[])) with ordinality as input(token_hash)
  join sessions using (token_hash)
  join users on users.id = sessions.user_id
  where sessions.expires_at > (select $2::timestamptz)`;

const selectActors = prepareStatement<Actor & { ordinality: number }>(
  'load_actors',
  SELECT_ACTORS_SQL,
);

export function createSessionLoader(
  database: Database,
  clock: Clock,
): (tokenHash: string) => Promise<Actor | undefined> {
  return createBatchLoader((tokenHashes) =>
    selectActors(database, [tokenHashes, toTimestamp(clock.now())]),
  );
}

/** Returns the bearer token of the new session. */
export async function createSession(
  executor: Executor,
  user: Actor,
  nowMs: number,
): Promise<string> {
  const token = generateToken();
  const expiresAt = toTimestamp(nowMs + SESSION_LIFETIME_MS[user.role]);
  await executor
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt })
    .execute();
  return token;
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function applyStaffSessionLifetime(
  executor: Executor,
  userId: string,
  nowMs: number,
): Promise<void> {
  await executor
    .updateTable('sessions')
    .set({ expiresAt: sql`least(expires_at, ${toTimestamp(nowMs + SESSION_LIFETIME_MS.staff)})` })
    .where('userId', '=', userId)
    .execute();
}

export async function deleteExpiredSessions(executor: Executor, nowMs: number): Promise<void> {
  await executor.deleteFrom('sessions').where('expiresAt', '<', toTimestamp(nowMs)).execute();
}

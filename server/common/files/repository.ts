import { sql } from 'kysely';
import type { Executor } from '../../database/database';

export async function findUnreferencedKeys(
  executor: Executor,
  fileKeys: string[],
): Promise<string[]> {
  const { rows } = await sql<{ candidate: string }>`
    select candidate from unnest(${fileKeys}::uuid[]) as candidate
    where not exists (select from documents where file_key = candidate and not is_file_deleted)
      and not exists (select from agreements where file_key = candidate)`.execute(executor);
  return rows.map((row) => row.candidate);
}

export async function hasStoredFiles(executor: Executor): Promise<boolean> {
  const { rows } = await sql`
    select 1 from documents union all select 1 from agreements where file_key is not null limit 1`.execute(
    executor,
  );
  return rows.length > 0;
}

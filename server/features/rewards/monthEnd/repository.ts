import { sql, type Insertable } from 'kysely';
import type { Page } from '../../../../contracts/schemas/common';
import type { RedemptionExport, RedemptionQuery } from '../../../../contracts/schemas/rewards';
import type { Executor } from '../../../database/database';
import { fetchSequencePage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';
import { requireFound } from '../../../utils/errors';

export async function insertExport(
  executor: Executor,
  record: Insertable<Tables['redemptionExports']>,
): Promise<void> {
  await executor.insertInto('redemptionExports').values(record).execute();
}

export async function getExportedEntryIds(executor: Executor, exportId: string): Promise<string[]> {
  return requireFound(
    await executor
      .selectFrom('redemptionExports')
      .select('entryIds')
      .where('id', '=', exportId)
      .executeTakeFirst(),
  ).entryIds;
}

/** Lists the exports that still hold a pending entry, newest first. */
export function listOpenExports(
  executor: Executor,
  { emiMonth, ...page }: RedemptionQuery,
): Promise<Page<RedemptionExport>> {
  const counts = sql<{ pendingCount: number; cancelledCount: number }>`lateral (
    select count(*) filter (where status = 'pending') as pending_count, cardinality(entry_ids) - count(*) as cancelled_count
    from coin_entries where id = any(entry_ids))`;
  const query = executor
    .selectFrom('redemptionExports')
    .innerJoin('users', 'users.id', 'redemptionExports.createdBy')
    .innerJoin(counts.as('counts'), (join) => join.on('pendingCount', '>', 0))
    .select([
      'redemptionExports.id',
      'sequenceNo',
      'redemptionExports.createdAt',
      'totalCoins',
      'pendingCount',
      'cancelledCount',
      'users.name as exporterName',
    ])
    .select(sql<number>`cardinality(entry_ids)`.as('entryCount'));
  return fetchSequencePage(
    emiMonth ? query.where('emiMonth', '=', emiMonth) : query,
    'redemptionExports',
    page,
  );
}

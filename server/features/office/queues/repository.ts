import type { QueueCounts } from '../../../../contracts/schemas/office';
import type { Executor } from '../../../database/database';
import { countCapped } from '../../../database/queryHelpers';

export function getQueueCounts(executor: Executor): Promise<QueueCounts> {
  return executor
    .selectNoFrom([
      countCapped(
        executor
          .selectFrom('documents')
          .where('status', 'in', ['uploaded', 'under_review'])
          .orderBy('sequenceNo'),
      ).as('documents'),
      countCapped(
        executor.selectFrom('referrals').where('status', '=', 'submitted').orderBy('sequenceNo'),
      ).as('referrals'),
      countCapped(
        executor
          .selectFrom('coinEntries')
          .where('type', '=', 'redeem')
          .where('status', '=', 'pending')
          .where('reversedAt', 'is', null)
          .orderBy('sequenceNo'),
      ).as('redemptions'),
      countCapped(
        executor
          .selectFrom('agreements')
          .where('status', 'in', ['pending', 'sent'])
          .orderBy('sequenceNo'),
      ).as('agreements'),
      countCapped(executor.selectFrom('users').where('deletionRequestedAt', 'is not', null)).as(
        'deletions',
      ),
      countCapped(executor.selectFrom('alerts').where('acknowledgedAt', 'is', null)).as('alerts'),
    ])
    .executeTakeFirstOrThrow();
}

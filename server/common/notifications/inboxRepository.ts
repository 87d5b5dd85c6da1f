import { sql } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../contracts/calendar';
import {
  NOTIFICATION_RETENTION_DAYS,
  type NotificationKind,
} from '../../../contracts/notificationKinds';
import type { Page, PageQuery } from '../../../contracts/schemas/common';
import type {
  Notification,
  NotificationSelection,
  NotificationValues,
  UnreadCounts,
} from '../../../contracts/schemas/notifications';
import type { Executor } from '../../database/database';
import { fetchSequencePage } from '../../database/pagination';
import { matchAnyId } from '../../database/queryHelpers';

export interface NotificationGroup {
  userIds: string[];
  kind: NotificationKind;
  values: NotificationValues;
  recordId?: string;
}

function getRetentionStart(nowMs: number): string {
  return toTimestamp(nowMs - NOTIFICATION_RETENTION_DAYS * DAY_MS);
}

/** Inserts one row for each of a group's `userIds` whose account is not erased. */
export async function insertNotifications(
  transaction: Executor,
  groups: NotificationGroup[],
  nowMs: number,
): Promise<void> {
  await sql`
    insert into notifications (user_id, kind, template_values, record_id, created_at)
    select user_id, kind, "values", "recordId", ${toTimestamp(nowMs)}
    from json_to_recordset(${JSON.stringify(groups)})
      as input("userIds" uuid[], kind text, "values" jsonb, "recordId" uuid),
      unnest("userIds") as user_id
    where (select phone from users where id = user_id) is not null`.execute(transaction);
}

export function listNotifications(
  executor: Executor,
  userId: string,
  page: PageQuery,
  nowMs: number,
): Promise<Page<Notification>> {
  const query = executor
    .selectFrom('notifications')
    .select([
      'id',
      'sequenceNo',
      'kind',
      'templateValues as values',
      'recordId',
      'createdAt',
      'readAt',
    ])
    .where('userId', '=', userId)
    .where('createdAt', '>', getRetentionStart(nowMs));
  return fetchSequencePage(query, 'notifications', page);
}

export async function countUnreadNotifications(
  executor: Executor,
  userId: string,
  nowMs: number,
): Promise<UnreadCounts> {
  const rows = await executor
    .selectFrom('notifications')
    .select(['kind', sql<number>`count(*)`.as('rowCount')])
    .where('userId', '=', userId)
    .where('createdAt', '>', getRetentionStart(nowMs))
    .where('readAt', 'is', null)
    .groupBy('kind')
    .execute();
  return {
    unreadCount: rows.reduce((total, { rowCount }) => total + rowCount, 0),
    unreadCountByKind: Object.fromEntries(rows.map(({ kind, rowCount }) => [kind, rowCount])),
  };
}

export async function markNotificationsRead(
  executor: Executor,
  userId: string,
  { notificationIds = [], kinds = [] }: NotificationSelection,
  nowMs: number,
): Promise<void> {
  await executor
    .updateTable('notifications')
    .set({ readAt: toTimestamp(nowMs) })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(sql<boolean>`(${matchAnyId('id', notificationIds)} or kind = any(${kinds}))`)
    .execute();
}

export async function deleteRecordNotifications(
  transaction: Executor,
  userId: string,
  recordId: string,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('recordId', '=', recordId)
    .execute();
}

/** Deletes the inbox of `userId`, and the referee's name from the notifications of `referralIds`. */
export async function eraseNotifications(
  transaction: Executor,
  userId: string,
  referralIds: string[],
): Promise<void> {
  await transaction.deleteFrom('notifications').where('userId', '=', userId).execute();
  await sql`
    update notifications set template_values = template_values - 'refereeName' - 'reason'
    where template_values ? 'refereeName' and ${matchAnyId('recordId', referralIds)}`.execute(
    transaction,
  );
}

/** Also deletes those of erased accounts, such as a row that committed during the erasure. */
export async function deleteExpiredNotifications(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('notifications')
    .where('createdAt', '<=', getRetentionStart(nowMs))
    .execute();
  await executor
    .deleteFrom('notifications')
    .where('userId', 'in', executor.selectFrom('users').select('id').where('phone', 'is', null))
    .execute();
}

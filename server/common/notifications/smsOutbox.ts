/** What features call to queue, inspect and erase their SMS. `sendQueuedSms` delivers them. */
import { sql, type RawBuilder } from 'kysely';
import { DAY_MS, toTimestamp } from '../../../contracts/calendar';
import type { SmsStatus } from '../../../contracts/enums';
import type { SmsTemplateName } from '../../../contracts/notificationKinds';
import type { Executor } from '../../database/database';
import { matchAnyId } from '../../database/queryHelpers';

/** Stored values; the lowest is sent first. Sign-in codes precede all of them: see `sendDirectSms`. */
export const SMS_PRIORITIES = {
  driverSafety: 1,
  officeAlert: 2,
  notification: 3,
  bulk: 4,
} as const;

const RETENTION_MS = 400 * DAY_MS;

/** An account gets the text in its own language, any other number in English. */
export type SmsRecipient = { userId: string } | { phone: string; topic: string };

/**
 * A `topic` limits the rate of a number's messages, and is the `{kind}` of the count that replaces
 * the excess.
 */
export type NewSms = SmsRecipient & {
  templateName: Exclude<SmsTemplateName, 'signInCode'>;
  templateValues: Record<string, string>;
  priority: (typeof SMS_PRIORITIES)[keyof typeof SMS_PRIORITIES];
  /** The record that caused the message; absent when several did. */
  sourceId?: string;
  expiresAt: string;
};

/**
 * Queues `messages` and the job that sends them once `transaction` commits.
 * It only inserts, so concurrent transactions never wait for each other.
 */
export async function enqueueSms(
  transaction: Executor,
  messages: NewSms[],
  nowMs: number,
): Promise<void> {
  if (messages.length === 0) return;
  const now = toTimestamp(nowMs);
  await sql`
    with message as (
      insert into sms_messages (
        user_id, phone, topic, template_name, template_values, priority, source_id, expires_at, created_at, next_attempt_at
      )
      select *, ${now}, ${now} from json_to_recordset(${JSON.stringify(messages)}) as input(
        "userId" uuid, phone text, topic text, "templateName" text, "templateValues" jsonb,
        priority smallint, "sourceId" uuid, "expiresAt" timestamptz
      )
    )
    select 1 from graphile_worker.add_job('sendQueuedSms', priority => -1)`.execute(transaction);
}

/** Selects the status of the alert message of `sourceIdColumn`: an account's, or else the first. */
export function selectSmsStatus(sourceIdColumn: string): RawBuilder<SmsStatus | null> {
  return sql`(
    select coalesce(count_message.status, message.status) from sms_messages as message
    left join sms_messages as count_message on count_message.id = message.merged_into_id
    where message.source_id = ${sql.ref(sourceIdColumn)} and message.priority < ${SMS_PRIORITIES.notification}
    order by message.user_id is null, message.sequence_no limit 1
  )`;
}

/** Deletes the messages that `sourceIds` caused, so that the queued ones are not sent. */
export async function deleteSourceSms(transaction: Executor, sourceIds: string[]): Promise<void> {
  await transaction.deleteFrom('smsMessages').where(matchAnyId('sourceId', sourceIds)).execute();
}

/** Keeps the sent messages of `sourceId`, which count towards their recipient's limit. */
export async function cancelQueuedSms(transaction: Executor, sourceId: string): Promise<void> {
  await transaction
    .deleteFrom('smsMessages')
    .where('sourceId', '=', sourceId)
    .where('status', '=', 'queued')
    .execute();
}

/** Deletes the messages to the account `userId` and to each of its `phones`. */
export async function deleteUserSms(
  transaction: Executor,
  userId: string,
  phones: string[],
): Promise<void> {
  await transaction
    .deleteFrom('smsMessages')
    .where((builder) => builder('userId', '=', userId).or('phone', 'in', phones))
    .execute();
}

export async function deleteExpiredSms(executor: Executor, nowMs: number): Promise<void> {
  await executor
    .deleteFrom('smsMessages')
    .where('createdAt', '<', toTimestamp(nowMs - RETENTION_MS))
    .execute();
  await executor
    .deleteFrom('smsGatewayReservations')
    .where('expiresAt', '<', toTimestamp(nowMs))
    .execute();
}

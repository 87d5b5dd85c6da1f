/** Limits notifications to one SMS per template and account in `WINDOW_MS`. */
import { sql, type RawBuilder } from 'kysely';
import { MINUTE_MS, toTimestamp } from '../../../contracts/calendar';
import type { SmsTemplateName } from '../../../contracts/notificationKinds';
import type { Executor } from '../../database/database';
import { updateMessage, type QueuedSms } from './deliveryRepository';
import { SMS_PRIORITIES } from './smsOutbox';

const WINDOW_MS = 10 * MINUTE_MS;

/**
 * Merges `message` into a possibly delivered one that was sent within `WINDOW_MS` of `nowMs` or
 * queued within `WINDOW_MS` of `message`, and returns whether it did. `transaction` must hold the
 * outbox lock, so the limit needs no lock in the transactions that queue messages.
 */
export async function mergeRepeatedMessage(
  transaction: Executor,
  message: QueuedSms,
  nowMs: number,
): Promise<boolean> {
  if (message.priority < SMS_PRIORITIES.notification) return false;
  const createdAtMs = Date.parse(message.createdAt);
  const { rows } = await sql<{ id: string }>`
    select id from sms_messages
    where user_id = ${message.userId} and template_name = ${message.templateName}
      and id <> ${message.id} and send_count > 0 and status <> 'merged'
      and (
        last_attempt_at > ${toTimestamp(nowMs - WINDOW_MS)}
        or created_at > ${toTimestamp(createdAtMs - WINDOW_MS)} and created_at < ${toTimestamp(createdAtMs + WINDOW_MS)}
      )
    limit 1`.execute(transaction);
  if (!rows[0]) return false;
  await updateMessage(transaction, message.id, {
    status: 'merged',
    mergedIntoId: rows[0].id,
    leasedUntil: null,
  });
  return true;
}

/** Matches the `users` whose message of `templateName` is queued or newer than `WINDOW_MS`. */
export function matchRecentRecipient(
  templateName: SmsTemplateName,
  nowMs: number,
): RawBuilder<boolean> {
  return sql`exists (
    select from sms_messages where user_id = users.id and template_name = ${templateName}
      and (status = 'queued' or coalesce(last_attempt_at, created_at) > ${toTimestamp(nowMs - WINDOW_MS)})
  )`;
}

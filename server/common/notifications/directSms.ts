import { setTimeout as sleep } from 'node:timers/promises';
import { toTimestamp } from '../../../contracts/calendar';
import { getSmsFailure, SMS_GATEWAY_TIMEOUT_MS, type SmsMessage } from '../../adapters/smsGateway';
import type { Dependencies } from '../../config/dependencies';
import { callGateway, THROTTLE_PAUSE_MS } from './callGateway';

const RESERVATION_POLL_INTERVAL_MS = 100;

/**
 * Sends `message` ahead of the outbox and stores nothing of it, so it may hold a sign-in code.
 * Rejects with the gateway's error.
 */
export async function sendDirectSms(
  dependencies: Dependencies,
  message: SmsMessage,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const { id } = await database
    .insertInto('smsGatewayReservations')
    .values({ expiresAt: toTimestamp(clock.now() + SMS_GATEWAY_TIMEOUT_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await callGateway(dependencies, message);
  } catch (error) {
    if (getSmsFailure(error) !== 'throttled') throw error;
    // A bulk send may have exhausted the gateway's rate limit. The reservation suspends it.
    await sleep(THROTTLE_PAUSE_MS);
    await callGateway(dependencies, message);
  } finally {
    // The reservation expires by itself, so this error must not replace the gateway's result.
    await database
      .deleteFrom('smsGatewayReservations')
      .where('id', '=', id)
      .execute()
      .catch((error: unknown) => logger.warn({ err: error }, 'SMS reservation was not released'));
  }
}

/**
 * Resolves once no process has a direct message at the gateway. The wait is bounded, so that a
 * stream of sign-in requests cannot starve the outbox.
 */
export async function waitForDirectSms({ database, clock }: Dependencies): Promise<void> {
  const deadlineMs = clock.now() + SMS_GATEWAY_TIMEOUT_MS;
  while (clock.now() < deadlineMs) {
    const reservation = await database
      .selectFrom('smsGatewayReservations')
      .select('id')
      .where('expiresAt', '>', toTimestamp(clock.now()))
      .limit(1)
      .executeTakeFirst();
    if (!reservation) return;
    await sleep(RESERVATION_POLL_INTERVAL_MS);
  }
}

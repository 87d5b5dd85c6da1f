import { SECOND_MS } from '../../../contracts/calendar';
import { getSmsFailure, type SmsMessage } from '../../adapters/smsGateway';
import type { Dependencies } from '../../config/dependencies';
import { saveGatewayOutcome } from './deliveryRepository';

export const THROTTLE_PAUSE_MS = SECOND_MS;

/**
 * Sends `message` and stores the outcome for the system status. Rejects with the gateway's error.
 * With `isBulk`, reaching the gateway's rate limit is expected and is not stored as a failure.
 */
export async function callGateway(
  { database, smsGateway, clock, logger }: Dependencies,
  message: SmsMessage,
  { isBulk = false } = {},
): Promise<void> {
  // A database error must not replace the gateway's result, or a sent message would be repeated.
  const saveOutcome = (outcome: 'success' | 'failure'): Promise<void> =>
    saveGatewayOutcome(database, outcome, clock.now()).catch((error: unknown) =>
      logger.warn({ err: error }, 'SMS gateway outcome was not stored'),
    );
  try {
    await smsGateway.sendMessage(message);
  } catch (error) {
    if (!isBulk || getSmsFailure(error) !== 'throttled') await saveOutcome('failure');
    throw error;
  }
  await saveOutcome('success');
}

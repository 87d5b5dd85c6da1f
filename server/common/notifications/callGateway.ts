import type { SmsMessage } from '../../adapters/smsGateway';
import type { Dependencies } from '../../config/dependencies';
import { saveGatewayOutcome } from './deliveryRepository';

/** Sends `message` and stores the outcome for the system status. Rejects with the gateway's error. */
export async function callGateway(
  { database, smsGateway, clock, logger }: Dependencies,
  message: SmsMessage,
): Promise<void> {
  let isAccepted = false;
  try {
    await smsGateway.sendMessage(message);
    isAccepted = true;
  } finally {
    // A database error must not replace the gateway's result, or a sent message would be repeated.
    await saveGatewayOutcome(database, isAccepted ? 'success' : 'failure', clock.now()).catch(
      (error: unknown) => logger.warn({ err: error }, 'SMS gateway outcome was not stored'),
    );
  }
}
